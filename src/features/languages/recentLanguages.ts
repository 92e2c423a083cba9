import type { RecordState } from '@/services/records'

const RECENT_LANGUAGE_COUNT = 3
const INSPECTED_RECAP_COUNT = 200

/** Returns `selectedTag`, the preferred language and the newest recaps' languages, without repeats. */
export function selectRecentLanguageTags(
  { recapIds, recaps, settings }: RecordState,
  selectedTag: string
): string[] {
  const recordedTags = recapIds
    .slice(0, INSPECTED_RECAP_COUNT)
    .flatMap((id) => recaps.get(id)?.language ?? [])
  const tags = new Set([
    selectedTag,
    settings.preferredLanguage,
    ...recordedTags,
  ])
  return [...tags].slice(0, RECENT_LANGUAGE_COUNT)
}
