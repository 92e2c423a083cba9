import type { StoreApi } from 'zustand'
import { createStore } from 'zustand/vanilla'
import { shallow } from 'zustand/vanilla/shallow'

import type { Settings } from '@/api/generated'

import type { CardView, RecapView, RecordState } from '../records'
import { getRecapId, isDeleted } from './entry'
import type { Entry, MediaEntry } from './entry'
import type { RecordTable } from './recordTable'
import { buildCardView, buildRecapView } from './views'
import type { UploadActivity } from './views'

/** Derives what screens read from the table, rebuilding only the views that a write touches. */
export interface RecordStore {
  store: StoreApi<RecordState>
  setUploadActivity(
    entries: readonly MediaEntry[],
    activity: UploadActivity
  ): void
}

const NO_ACTIVITY: UploadActivity = { isUploading: false, delayReason: null }

/** Returns `views` itself if `ids` is empty. A null from `buildView` removes the view. */
function rebuildViews<View>(
  views: ReadonlyMap<string, View>,
  ids: ReadonlySet<string>,
  buildView: (id: string) => View | null
): ReadonlyMap<string, View> {
  if (ids.size === 0) return views
  const rebuiltViews = new Map(views)
  ids.forEach((id) => {
    const view = buildView(id)
    if (view) rebuiltViews.set(id, view)
    else rebuiltViews.delete(id)
  })
  return rebuiltViews
}

function sortRecapIds(recaps: ReadonlyMap<string, RecapView>): string[] {
  // Sorting fixed-width strings needs no comparator, which is slow without a JIT.
  const sortKeys = Array.from(recaps.values(), ({ id, dayKey, recordedAt }) => {
    const time = String(Date.parse(recordedAt)).padStart(15, '0')
    return `${dayKey}${time} ${id}`
  })
  return sortKeys
    .sort()
    .reverse()
    .map((sortKey) => sortKey.slice(sortKey.lastIndexOf(' ') + 1))
}

function countUnsent(table: RecordTable): RecordState['unsentCounts'] {
  const entries = table.getUnsentEntries()
  const recapIds = entries.map(getRecapId).filter((id) => id !== null)
  return {
    recaps: new Set(recapIds).size,
    cards: entries.filter((entry) => entry.collection === 'cards').length,
    settings: table.getSettings().change ? 1 : 0,
  }
}

function buildSettingsView(table: RecordTable): Settings {
  const { row, change } = table.getSettings()
  return { ...row, ...change }
}

function keepIfEqual<T>(previous: T, next: T): T {
  return shallow(previous, next) ? previous : next
}

export function createRecordStore(table: RecordTable): RecordStore {
  const activities = new Map<string, UploadActivity>()
  const store = createStore<RecordState>(() => ({
    isLoaded: false,
    recaps: new Map(),
    recapIds: [],
    cards: new Map(),
    settings: buildSettingsView(table),
    unsentCounts: countUnsent(table),
  }))

  function isCardDeleted(id: string): boolean {
    const entry = table.getEntry('cards', id)
    return entry !== undefined && isDeleted(entry)
  }

  function buildRecap(id: string): RecapView | null {
    const entry = table.getEntry('recaps', id)
    if (!entry || isDeleted(entry)) return null
    const view = buildRecapView(entry, table.getItems(id), activities.get(id))
    if (view.cardIds.some(isCardDeleted)) {
      view.cardIds = view.cardIds.filter((cardId) => !isCardDeleted(cardId))
    }
    return view
  }

  function buildCard(id: string): CardView | null {
    const entry = table.getEntry('cards', id)
    if (!entry || isDeleted(entry)) return null
    return buildCardView(entry, activities.get(id))
  }

  function publishEntries(entries: readonly Entry[]): void {
    const state = store.getState()
    const recapIds = new Set<string>()
    const cardIds = new Set<string>()
    for (const entry of entries) {
      const recapId = getRecapId(entry)
      if (recapId !== null) recapIds.add(recapId)
      else if (entry.collection === 'cards') cardIds.add(entry.id)
    }
    if ([...cardIds].some(isCardDeleted)) {
      state.recaps.forEach((recap) => {
        if (recap.cardIds.some(isCardDeleted)) recapIds.add(recap.id)
      })
    }

    const recaps = rebuildViews(state.recaps, recapIds, buildRecap)
    const hasMembershipChanged = [...recapIds].some(
      (id) => recaps.has(id) !== state.recaps.has(id)
    )
    store.setState({
      isLoaded: table.isLoaded(),
      recaps,
      recapIds: hasMembershipChanged ? sortRecapIds(recaps) : state.recapIds,
      cards: rebuildViews(state.cards, cardIds, buildCard),
      settings: keepIfEqual(state.settings, buildSettingsView(table)),
      unsentCounts: keepIfEqual(state.unsentCounts, countUnsent(table)),
    })
  }

  table.subscribe(publishEntries)

  return {
    store,
    setUploadActivity(entries, activity) {
      const changedEntries = entries.filter(({ id }) => {
        const previous = activities.get(id) ?? NO_ACTIVITY
        return (
          previous.isUploading !== activity.isUploading ||
          previous.delayReason?.code !== activity.delayReason?.code
        )
      })
      for (const { id } of changedEntries) activities.set(id, activity)
      if (changedEntries.length > 0) publishEntries(changedEntries)
    },
  }
}
