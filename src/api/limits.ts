// The server enforces these limits (docs/api.md). Characters are Unicode code points.

export const MAX_SHORT_TEXT_LENGTH = 500
export const MAX_TRANSCRIPT_LENGTH = 20_000
export const MIN_PASSWORD_LENGTH = 8
export const MAX_PASSWORD_BYTES = 72
export const MAX_MEDIA_BYTES = 10 * 1024 * 1024
export const MAX_JSON_BODY_BYTES = 4 * 1024 * 1024
export const MAX_PUSH_RECORD_COUNT = 100
export const MAX_LINKED_CARD_COUNT = 100
