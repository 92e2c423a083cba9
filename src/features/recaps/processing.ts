import type { Recap, RecapStatus } from '@/api/generated'
import type { RecapView } from '@/services/records'
import type { RecapFields } from '@/services/types'

export const PROCESSING_STEPS = [
  'uploading',
  'transcribing',
  'translating',
  'extracting',
] as const

type ProcessingStep = (typeof PROCESSING_STEPS)[number]
export type TranscriptField = 'transcriptOriginal' | 'transcriptEnglish'

export type StatusPhase = 'queued' | 'running' | 'ready' | 'failed'

export function getStatusPhase(status: RecapStatus): StatusPhase {
  return status === 'queued' || status === 'ready' || status === 'failed'
    ? status
    : 'running'
}

/** Returns the running or failed step, or null for a recap that is queued or ready. */
export function getCurrentStep(
  recap: Pick<Recap, 'status' | 'failedStep'>
): ProcessingStep | null {
  const name = recap.status === 'failed' ? recap.failedStep : recap.status
  return PROCESSING_STEPS.find((step) => step === name) ?? null
}

/**
 * Tells whether highlights and action items can be shown and edited. They stay during a re-run,
 * and after a failed extraction the user can add them to the English text by hand.
 */
export function hasResults(recap: RecapView): boolean {
  return (
    recap.status === 'ready' ||
    recap.highlights.length + recap.actionItems.length > 0 ||
    (recap.status === 'failed' && recap.transcriptEnglish !== null)
  )
}

export function isAwaitingUpload(recap: Recap): boolean {
  return (
    recap.audioRemoteKey === null &&
    (recap.status === 'queued' || recap.status === 'uploading')
  )
}

export function isEnglishRecap(recap: Pick<Recap, 'language'>): boolean {
  return recap.language === 'en'
}

/** An English recap has one text: its original, of which the server keeps an English copy. */
export function getEnglishField(
  recap: Pick<Recap, 'language'>
): TranscriptField {
  return isEnglishRecap(recap) ? 'transcriptOriginal' : 'transcriptEnglish'
}

export function getTranscriptLanguage(
  recap: Pick<Recap, 'language'>,
  field: TranscriptField
): string {
  return field === 'transcriptEnglish' ? 'en' : recap.language
}

/** Tells whether saving `fields` re-runs a step whose output the user has edited. */
export function replacesEditedText(
  recap: Recap,
  fields: Partial<RecapFields>
): boolean {
  if (fields.language !== undefined && fields.language !== recap.language) {
    return recap.transcriptOriginalEdited || recap.transcriptEnglishEdited
  }
  return (
    fields.transcriptOriginal !== undefined && recap.transcriptEnglishEdited
  )
}
