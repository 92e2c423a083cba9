/** The loudest bar is drawn at full height unless it is below this level, so silence stays flat. */
const MIN_FULL_SCALE_LEVEL = 50

/** Resamples `levels` (0 to 100) to `barCount` relative heights (0 to 1). */
export function computeBarHeights(
  levels: readonly number[],
  barCount: number
): number[] {
  const levelsPerBar = levels.length / barCount
  const means = Array.from({ length: barCount }, (_, barIndex) => {
    const start = Math.floor(barIndex * levelsPerBar)
    const end = Math.max(start + 1, Math.floor((barIndex + 1) * levelsPerBar))
    const sum = levels
      .slice(start, end)
      .reduce((total, level) => total + level, 0)
    return sum / (end - start)
  })
  const fullScaleLevel = Math.max(MIN_FULL_SCALE_LEVEL, ...means)
  return means.map((mean) => mean / fullScaleLevel)
}
