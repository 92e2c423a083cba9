/** UTF-16 offsets into a string; `end` is exclusive. */
export interface TextRange {
  start: number
  end: number
}

interface TextSegment {
  text: string
  isMarked: boolean
}

/** Splits `text` at the bounds of `ranges`, which may overlap and come in any order. */
export function splitByRanges(
  text: string,
  ranges: readonly TextRange[]
): TextSegment[] {
  const segments: TextSegment[] = []
  let offset = 0
  for (const range of [...ranges].sort((a, b) => a.start - b.start)) {
    const start = Math.max(range.start, offset)
    if (range.end <= start) continue
    segments.push(
      { text: text.slice(offset, start), isMarked: false },
      { text: text.slice(start, range.end), isMarked: true }
    )
    offset = range.end
  }
  segments.push({ text: text.slice(offset), isMarked: false })
  return segments.filter((segment) => segment.text !== '')
}
