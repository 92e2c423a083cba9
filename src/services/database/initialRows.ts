// The server's defaults for a new record, shown until the server returns its own row.

const UNPROCESSED = {
  status: 'queued',
  errorCode: null,
  errorMessage: null,
  deleted: false,
} as const

export const INITIAL_RECAP = {
  ...UNPROCESSED,
  audioRemoteKey: null,
  failedStep: null,
  transcriptOriginal: null,
  transcriptEnglish: null,
  transcriptOriginalEdited: false,
  transcriptEnglishEdited: false,
  cardIds: [],
}

export const INITIAL_CARD = {
  ...UNPROCESSED,
  imageRemoteKey: null,
  name: null,
  company: null,
  title: null,
  phone: null,
  email: null,
  website: null,
  savedToDevice: false,
}

export const INITIAL_HIGHLIGHT = {
  sourceQuote: null,
  amountVerified: true,
  deleted: false,
}

export const INITIAL_ACTION_ITEM = { deleted: false }
