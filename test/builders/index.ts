import type {
  ActionItem,
  Card,
  Highlight,
  Recap,
  Settings,
} from '@/api/generated'
import type { CardView, RecapView } from '@/services/records'
import type { NewRecap } from '@/services/types'

// In the past, so that an edit made during a test is always newer.
const DEFAULT_TIME = '2026-04-16T02:30:00.000Z'

const DELIVERED = {
  isUploadPending: false,
  uploadDelayReason: null,
  rejection: null,
}

let lastIdNumber = 0

function generateId(prefix: string): string {
  lastIdNumber += 1
  return `${prefix}-${lastIdNumber}`
}

/** `dayKey` follows `recordedAt` and `utcOffsetMinutes` unless it is given. */
export function buildNewRecap(overrides: Partial<NewRecap> = {}): NewRecap {
  const { recordedAt = DEFAULT_TIME, utcOffsetMinutes = 480 } = overrides
  const localTime = new Date(Date.parse(recordedAt) + utcOffsetMinutes * 60_000)
  return {
    id: generateId('recap'),
    recordedAt,
    dayKey: localTime.toISOString().slice(0, 10),
    utcOffsetMinutes,
    event: 'Canton Fair',
    vendorName: 'Lotus Gems',
    booth: 'B12',
    durationSec: 64,
    waveformLevels: Array.from(
      { length: 64 },
      (_, index) => 20 + ((index * 37) % 70)
    ),
    language: 'en',
    ...overrides,
  }
}

/** Builds a `ready` recap. */
export function buildRecap(overrides: Partial<Recap> = {}): Recap {
  const recap = buildNewRecap(overrides)
  return {
    audioRemoteKey: `${recap.id}.aac`,
    status: 'ready',
    failedStep: null,
    errorCode: null,
    errorMessage: null,
    transcriptOriginal: 'Blue sapphire at 28 dollars per carat.',
    transcriptEnglish: 'Blue sapphire at 28 dollars per carat.',
    transcriptOriginalEdited: false,
    transcriptEnglishEdited: false,
    cardIds: [],
    updatedAt: DEFAULT_TIME,
    deleted: false,
    ...recap,
  }
}

export function buildRecapView(overrides: Partial<RecapView> = {}): RecapView {
  return {
    ...DELIVERED,
    highlights: [],
    actionItems: [],
    ...buildRecap(overrides),
  }
}

/** Builds a verified price. */
export function buildHighlight(overrides: Partial<Highlight> = {}): Highlight {
  return {
    id: generateId('highlight'),
    recapId: 'recap',
    position: lastIdNumber,
    kind: 'price',
    text: 'Blue sapphire',
    amount: 28,
    currency: 'USD',
    unit: 'carat',
    sourceQuote: '28 dollars per carat',
    amountVerified: true,
    updatedAt: DEFAULT_TIME,
    deleted: false,
    ...overrides,
  }
}

export function buildActionItem(
  overrides: Partial<ActionItem> = {}
): ActionItem {
  return {
    id: generateId('action'),
    recapId: 'recap',
    position: lastIdNumber,
    text: 'Ask for samples',
    dueHint: null,
    done: false,
    updatedAt: DEFAULT_TIME,
    deleted: false,
    ...overrides,
  }
}

/** Builds a `ready` card. */
export const UNREAD_CARD_FIELDS = {
  name: null,
  company: null,
  title: null,
  phone: null,
  email: null,
  website: null,
}

export function buildCard(overrides: Partial<Card> = {}): Card {
  const { id = generateId('card') } = overrides
  return {
    id,
    imageRemoteKey: `${id}.jpg`,
    name: 'Mei Chen',
    company: 'Lotus Gems',
    title: 'Sales Manager',
    phone: '+1 202 555 0142',
    email: 'mei@example.com',
    website: 'example.com',
    savedToDevice: false,
    status: 'ready',
    errorCode: null,
    errorMessage: null,
    createdAt: DEFAULT_TIME,
    updatedAt: DEFAULT_TIME,
    deleted: false,
    ...overrides,
  }
}

export function buildCardView(overrides: Partial<CardView> = {}): CardView {
  return { ...DELIVERED, ...buildCard(overrides) }
}

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return {
    preferredLanguage: 'en',
    defaultRecipient: null,
    currentEvent: null,
    updatedAt: '2020-01-01T00:00:00.000Z',
    ...overrides,
  }
}
