import { z } from 'zod'

import { UNSENT_VALUE_PREFIX } from '@/services/database/localValues'
import type { LocalValues } from '@/services/types'

const MARKERS_KEY = `${UNSENT_VALUE_PREFIX}recordingMarkers`

const markerSchema = z.object({
  audioPath: z.string(),
  /** Null until the recorder has stopped. */
  durationMs: z.number().nullable(),
  recap: z.object({
    id: z.string(),
    recordedAt: z.string(),
    dayKey: z.string(),
    utcOffsetMinutes: z.number(),
    event: z.string().nullable(),
    vendorName: z.string().nullable(),
    booth: z.string().nullable(),
    language: z.string(),
    waveformLevels: z.array(z.number()),
  }),
})

/** Describes an audio file that is not a recap yet, so that a later launch can make it one. */
export type RecordingMarker = z.infer<typeof markerSchema>

// All markers share one key, so the caller must not run these functions concurrently.

export async function readMarkers(
  localValues: LocalValues
): Promise<RecordingMarker[]> {
  const entries = await localValues.getValue(MARKERS_KEY)
  return Array.isArray(entries)
    ? entries.flatMap((entry) => markerSchema.safeParse(entry).data ?? [])
    : []
}

export async function writeMarker(
  localValues: LocalValues,
  marker: RecordingMarker
): Promise<void> {
  const otherMarkers = await readOtherMarkers(localValues, marker)
  await localValues.setValue(MARKERS_KEY, [...otherMarkers, marker])
}

export async function removeMarker(
  localValues: LocalValues,
  marker: RecordingMarker
): Promise<void> {
  const otherMarkers = await readOtherMarkers(localValues, marker)
  await (otherMarkers.length > 0
    ? localValues.setValue(MARKERS_KEY, otherMarkers)
    : localValues.removeValue(MARKERS_KEY))
}

async function readOtherMarkers(
  localValues: LocalValues,
  marker: RecordingMarker
): Promise<RecordingMarker[]> {
  const markers = await readMarkers(localValues)
  return markers.filter(({ recap }) => recap.id !== marker.recap.id)
}
