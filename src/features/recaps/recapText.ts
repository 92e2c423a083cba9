import type { TFunction } from 'i18next'

import type { Highlight, Recap } from '@/api/generated'
import type { Formatters } from '@/i18n/formatters'

import { formatMoney, formatQuantity, inflectUnit } from './amountText'
import { hasAmount } from './highlights'
import type { AmountHighlight } from './highlights'
import { getCurrentStep } from './processing'
import { getRecordedLocalTime } from './recapTime'

const DESCRIBED_ERROR_CODES = [
  'no_speech',
  'invalid_audio',
  'processing_limit',
  'timeout',
  'model_unavailable',
  'interrupted',
] as const

/** Extracted units are English. Any other unit is shown as extracted. */
const TRANSLATED_UNITS = [
  'carat',
  'gram',
  'ton',
  'meter',
  'yard',
  'piece',
  'unit',
  'pair',
  'set',
  'roll',
  'machine',
  'metre',
  'kilogram',
  'tonne',
  'strand',
] as const

/** A booth that the user typed as "Booth 12" or "Hall 3, stand 12" needs no prefix. */
const LABELLED_BOOTH = /^(booth|stand|stall|hall)\b|展位|बूथ/i

type RecapTime = Pick<Recap, 'recordedAt' | 'utcOffsetMinutes'>

interface AmountParts {
  /** "$28" or "50" */
  amount: string
  /** " / carat", " carats", or empty. */
  suffix: string
}

export interface RecapText {
  /** The vendor, or else "Booth F-031", or else "Booth visit, 14:58". */
  getTitle(recap: RecapTime & Pick<Recap, 'vendorName' | 'booth'>): string
  /** The time of day where the recap was recorded. */
  getTime(recap: RecapTime): string
  getBoothLabel(booth: string): string
  /** "Translation timed out" */
  getFailureTitle(
    recap: Pick<Recap, 'status' | 'failedStep' | 'errorCode'>
  ): string
  /** "carat" or "carats", in the interface language if it is a common unit. */
  getUnitName(unit: string, count: number): string
  getAmountParts(highlight: AmountHighlight): AmountParts
  /** "$28 / carat", "MOQ 50 carats", or the text of a highlight without an amount. */
  getHighlightValue(highlight: Highlight): string
  /** The value, followed by a warning if the amount is unverified. */
  getHighlightLabel(highlight: Highlight): string
}

export function createRecapText(
  t: TFunction<'recaps'>,
  { locale, formatTime }: Formatters
): RecapText {
  const text: RecapText = {
    getTitle(recap) {
      if (recap.vendorName) return recap.vendorName
      if (recap.booth) return text.getBoothLabel(recap.booth)
      return t('untitled', { time: text.getTime(recap) })
    },

    getTime: (recap) => formatTime(getRecordedLocalTime(recap)),

    getBoothLabel: (booth) =>
      LABELLED_BOOTH.test(booth) ? booth : t('booth', { booth }),

    getFailureTitle(recap) {
      const code = DESCRIBED_ERROR_CODES.find(
        (code) => code === recap.errorCode
      )
      const step = t(`step.${getCurrentStep(recap) ?? 'unknown'}`)
      return t(`failure.${code ?? 'other'}`, { step })
    },

    getUnitName(unit, count) {
      const key = TRANSLATED_UNITS.find((name) => name === unit)
      return key ? t(`unit.${key}`, { count }) : inflectUnit(unit, count)
    },

    getAmountParts({ kind, amount, currency, unit }) {
      return kind === 'price' || currency !== null
        ? {
            amount: formatMoney(amount, currency, locale),
            suffix: unit ? ` / ${text.getUnitName(unit, 1)}` : '',
          }
        : {
            amount: formatQuantity(amount, locale),
            suffix: unit ? ` ${text.getUnitName(unit, amount)}` : '',
          }
    },

    getHighlightValue(highlight) {
      if (!hasAmount(highlight)) return highlight.text
      const { amount, suffix } = text.getAmountParts(highlight)
      const prefix = highlight.kind === 'moq' ? `${t('kind.moq')} ` : ''
      return `${prefix}${amount}${suffix}`
    },

    getHighlightLabel(highlight) {
      const label = text.getHighlightValue(highlight)
      return highlight.amountVerified ? label : t('unverified', { label })
    },
  }
  return text
}
