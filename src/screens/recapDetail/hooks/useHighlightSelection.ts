import { useState } from 'react'
import { AccessibilityInfo } from 'react-native'

import type { Highlight } from '@/api/generated'
import type { TextRange } from '@/components'
import { getEnglishField } from '@/features/recaps/processing'
import { extractSentence, findSourceRange } from '@/features/recaps/sourceQuote'
import type { RecapView } from '@/services/records'

export interface TranscriptMark {
  range: TextRange
  /** Changes with every press, so that pressing the same highlight again scrolls again. */
  pressCount: number
}

export interface HighlightSelection {
  selectedId: string | null
  mark: TranscriptMark | null
  editedHighlight: Highlight | null
  /** Marks the highlight's phrase, or opens its editor if the text has no such phrase. */
  pressHighlight(highlight: Highlight): void
  /** Null closes the editor. */
  editHighlight(highlight: Highlight | null): void
}

export function useHighlightSelection(recap: RecapView): HighlightSelection {
  const [lastPress, setLastPress] = useState({ highlightId: '', pressCount: 0 })
  const [editedHighlight, editHighlight] = useState<Highlight | null>(null)
  const transcript = recap[getEnglishField(recap)] ?? ''
  // Derived on each render, so that the mark follows edits of the text and of the highlight.
  const selected = recap.highlights.find(
    ({ id }) => id === lastPress.highlightId
  )
  const selectedRange = selected && findSourceRange(transcript, selected)

  function pressHighlight(highlight: Highlight) {
    const range = findSourceRange(transcript, highlight)
    if (!range) return editHighlight(highlight)
    setLastPress({
      highlightId: highlight.id,
      pressCount: lastPress.pressCount + 1,
    })
    AccessibilityInfo.announceForAccessibility(
      extractSentence(transcript, range).text
    )
  }

  return {
    selectedId: selectedRange ? lastPress.highlightId : null,
    mark: selectedRange
      ? { range: selectedRange, pressCount: lastPress.pressCount }
      : null,
    editedHighlight,
    pressHighlight,
    editHighlight,
  }
}
