import { MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH } from '@/api/limits'

function countUtf8Bytes(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0
  if (codePoint < 0x80) return 1
  if (codePoint < 0x800) return 2
  return codePoint < 0x10000 ? 3 : 4
}

/** Returns the error code that the API would answer for a new `password`, or null if it is valid. */
export function validateNewPassword(
  password: string
): 'password_too_short' | 'password_too_long' | null {
  const characters = [...password]
  if (characters.length < MIN_PASSWORD_LENGTH) return 'password_too_short'
  const byteCount = characters.reduce(
    (total, character) => total + countUtf8Bytes(character),
    0
  )
  return byteCount > MAX_PASSWORD_BYTES ? 'password_too_long' : null
}
