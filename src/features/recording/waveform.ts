const WAVEFORM_LEVEL_COUNT = 68

/** Averages the recorder's `levels` (0 to 1) into a recap's `waveformLevels` (0 to 100). */
export function computeWaveformLevels(levels: readonly number[]): number[] {
  const bucketCount = Math.min(levels.length, WAVEFORM_LEVEL_COUNT)
  return Array.from({ length: bucketCount }, (_, index) => {
    const bucket = levels.slice(
      Math.floor((index * levels.length) / bucketCount),
      Math.floor(((index + 1) * levels.length) / bucketCount)
    )
    const sum = bucket.reduce((total, level) => total + level, 0)
    return Math.round((100 * sum) / bucket.length)
  })
}
