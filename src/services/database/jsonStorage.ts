import { parseJson } from '@/api/parseJson'
import type { KeyValueStorage } from '@/device'

/** Resolves null if `key` is missing or holds invalid JSON. */
export async function readJson(
  storage: KeyValueStorage,
  key: string
): Promise<unknown> {
  return parseJson((await storage.getMany([key]))[key])
}

export function writeJson(
  storage: KeyValueStorage,
  key: string,
  value: unknown
): Promise<void> {
  return storage.setMany({ [key]: JSON.stringify(value) })
}
