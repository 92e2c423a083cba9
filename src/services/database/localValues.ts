import type { KeyValueStorage } from '@/device'

import { createSerialQueue } from '../scheduling/serialQueue'
import type { LocalValues } from '../types'
import { readJson, writeJson } from './jsonStorage'

const VALUE_KEY_PREFIX = 'value/'

/** A value whose key starts with this describes unsent data, and survives sign-out. */
export const UNSENT_VALUE_PREFIX = 'unsent.'

export function isErasableValueKey(storageKey: string): boolean {
  return (
    storageKey.startsWith(VALUE_KEY_PREFIX) &&
    !storageKey.startsWith(VALUE_KEY_PREFIX + UNSENT_VALUE_PREFIX)
  )
}

export function createLocalValues(storage: KeyValueStorage): LocalValues {
  const runSerially = createSerialQueue()
  return {
    getValue: (key) =>
      runSerially(() => readJson(storage, VALUE_KEY_PREFIX + key)),
    setValue: (key, value) =>
      runSerially(() => writeJson(storage, VALUE_KEY_PREFIX + key, value)),
    removeValue: (key) =>
      runSerially(() => storage.removeMany([VALUE_KEY_PREFIX + key])),
  }
}
