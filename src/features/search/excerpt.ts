import type { TextRange } from '@/components'

export interface Excerpt {
  text: string
  /** Sorted and disjoint, within `text`. */
  ranges: TextRange[]
}

const ELLIPSIS = '…'
// Two lines of a result hold about 80 characters, so both anchors fit with this much context.
const CONTEXT_LENGTH = 14
const TAIL_LENGTH = 100

const CONTINUES_CHARACTER = /[\p{M}\udc00-\udfff]/u

/** Moves `offset` towards `limit` up to a space, or in unspaced scripts up to a whole character. */
function findBoundary(text: string, offset: number, limit: number): number {
  if (offset <= 0) return 0
  if (offset >= text.length) return text.length
  const step = Math.sign(limit - offset)
  for (let index = offset; index !== limit; index += step) {
    if (text[index] === ' ') return step > 0 ? index + 1 : index
  }
  if (text[limit - 1] === ' ' && step > 0) return limit
  let index = offset
  while (index !== limit && CONTINUES_CHARACTER.test(text.charAt(index)))
    index += step
  return index
}

function listWindows(text: string, anchors: TextRange[]): TextRange[] {
  const windows: TextRange[] = []
  anchors.forEach((anchor, index) => {
    const lengthAfter =
      index === anchors.length - 1 ? TAIL_LENGTH : CONTEXT_LENGTH
    const start = findBoundary(
      text,
      anchor.start - CONTEXT_LENGTH,
      anchor.start
    )
    const end = findBoundary(text, anchor.end + lengthAfter, anchor.end)
    const previous = windows.at(-1)
    if (previous && start <= previous.end + CONTEXT_LENGTH) previous.end = end
    else windows.push({ start, end })
  })
  return windows
}

/** Cuts `text` down to the surroundings of `anchors`, and moves `ranges` along. Both are sorted. */
export function createExcerpt(
  text: string,
  anchors: TextRange[],
  ranges: TextRange[]
): Excerpt {
  const windows = listWindows(
    text,
    anchors.length > 0 ? anchors : [{ start: 0, end: 0 }]
  )
  const excerpt: Excerpt = { text: '', ranges: [] }

  for (const { start, end } of windows) {
    if (start > 0)
      excerpt.text += excerpt.text === '' ? ELLIPSIS : ` ${ELLIPSIS} `
    const shift = excerpt.text.length - start
    excerpt.text += text.slice(start, end).replace(/\s/g, ' ')
    for (const range of ranges) {
      if (range.start >= start && range.end <= end) {
        excerpt.ranges.push({
          start: range.start + shift,
          end: range.end + shift,
        })
      }
    }
  }
  if (windows.at(-1)!.end < text.length) excerpt.text += ELLIPSIS
  return excerpt
}
