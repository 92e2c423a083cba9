/** Mono AAC, which keeps three minutes of speech under 1 MB. */
export const RECORDING_FORMAT = {
  AudioQuality: 'low',
  AudioSamplingRate: 22_050,
  AudioChannels: 1,
  AudioEncodingBitRate: 32_000,
} as const
