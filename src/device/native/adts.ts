// Indexed by the header's sampling frequency field (ISO/IEC 14496-3).
const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025,
  8000, 7350,
]
const HEADER_LENGTH = 7
const SAMPLES_PER_BLOCK = 1024

/**
 * Sums the complete frames of an ADTS stream, given as one character per byte. A stream cut off by
 * a killed app ends in a partial frame. Returns null if there is no complete frame.
 */
export function measureAdtsDurationMs(bytes: string): number | null {
  let durationMs = 0
  let offset = 0
  const readByte = (index: number): number => bytes.charCodeAt(offset + index)

  while (offset + HEADER_LENGTH <= bytes.length) {
    const hasSyncWord = readByte(0) === 0xff && (readByte(1) & 0xf6) === 0xf0
    const sampleRate = SAMPLE_RATES[(readByte(2) >> 2) & 0x0f]
    const frameLength =
      ((readByte(3) & 0x03) << 11) | (readByte(4) << 3) | (readByte(5) >> 5)
    const isComplete =
      frameLength >= HEADER_LENGTH && offset + frameLength <= bytes.length
    if (!hasSyncWord || !sampleRate || !isComplete) break

    const blockCount = (readByte(6) & 0x03) + 1
    durationMs += (blockCount * SAMPLES_PER_BLOCK * 1000) / sampleRate
    offset += frameLength
  }
  return durationMs > 0 ? durationMs : null
}
