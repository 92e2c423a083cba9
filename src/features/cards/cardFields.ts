import type { Card } from '@/api/generated'
import type { NewContact } from '@/device'
import { normalizeEmail } from '@/features/auth/email'
import { normalizeShortText } from '@/features/recaps/textFields'
import type { CardFields } from '@/services/types'

const PHONE_SEPARATOR = ';'

export type CardDetails = Omit<CardFields, 'savedToDevice'>

export interface CardFormValues {
  name: string
  company: string
  title: string
  /** One entry for each row of the form, so never empty. */
  phone: string[]
  email: string
  website: string
}

function splitPhoneNumbers(phone: string | null): string[] {
  const numbers = (phone ?? '')
    .split(PHONE_SEPARATOR)
    .flatMap((number) => normalizeShortText(number) ?? [])
  return [...new Set(numbers)]
}

function joinPhoneNumbers(numbers: string[]): string | null {
  const cleanNumbers = splitPhoneNumbers(numbers.join(PHONE_SEPARATOR))
  return cleanNumbers.join(`${PHONE_SEPARATOR} `) || null
}

export function toFormValues(card: CardDetails): CardFormValues {
  const numbers = splitPhoneNumbers(card.phone)
  return {
    name: card.name ?? '',
    company: card.company ?? '',
    title: card.title ?? '',
    phone: numbers.length > 0 ? numbers : [''],
    email: card.email ?? '',
    website: card.website ?? '',
  }
}

export function toCardDetails(values: CardFormValues): CardDetails {
  return {
    name: normalizeShortText(values.name),
    company: normalizeShortText(values.company),
    title: normalizeShortText(values.title),
    phone: joinPhoneNumbers(values.phone),
    email: normalizeEmail(values.email) || null,
    website: normalizeShortText(values.website),
  }
}

/** Leaves out empty fields, so that writing the result lets reading fill them. */
export function selectFilledDetails(card: CardDetails): Partial<CardDetails> {
  const details = Object.entries(toCardDetails(toFormValues(card)))
  return Object.fromEntries(details.filter(([, value]) => value !== null))
}

export function hasDetails(card: CardDetails): boolean {
  return Object.keys(selectFilledDetails(card)).length > 0
}

export function toContact({ phone, ...details }: CardDetails): NewContact {
  return { ...details, phoneNumbers: splitPhoneNumbers(phone) }
}

export function isAwaitingReading({ status }: Pick<Card, 'status'>): boolean {
  return status !== 'ready' && status !== 'failed'
}
