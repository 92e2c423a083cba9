import { foldText } from '@/features/search/foldText'

export const RESET_CODE_LENGTH = 6

const WHOLE_CODE_PATTERN = new RegExp(
  `(?<!\\d)\\d{${RESET_CODE_LENGTH}}(?!\\d)`
)

/** Extracts the ASCII digits of a code from typed or pasted `text` in any script. */
export function parseResetCode(text: string): string {
  const foldedText = foldText(text)
  return (
    WHOLE_CODE_PATTERN.exec(foldedText)?.[0] ??
    foldedText.replace(/\D/g, '').slice(0, RESET_CODE_LENGTH)
  )
}
