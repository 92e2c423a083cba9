import { useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useShallow } from 'zustand/react/shallow'

import { useRecords } from '@/services/hooks'
import type { RecordState } from '@/services/records'

import { useIsLoadingRecords } from './useIsLoadingRecords'

export type SourceRecords = Pick<RecordState, 'recapIds' | 'recaps' | 'cards'>

/** Derives a value that takes too long to compute during a render. */
export type RecordLoader<Value> = (records: SourceRecords) => Promise<Value>

interface DerivedRecords<Value> {
  /** Null until the first load ends. The previous value stays during later loads. */
  value: Value | null
  /** Some recaps can still be missing from `value`. */
  isLoading: boolean
}

/**
 * Runs a loader whenever the records change. `createLoader` runs once per session and `name`, so
 * what the loader caches outlives the screen.
 */
export function useDerivedRecords<Value>(
  name: string,
  createLoader: () => RecordLoader<Value>
): DerivedRecords<Value> {
  const { data: load } = useQuery({
    queryKey: ['recordLoader', name],
    queryFn: createLoader,
    staleTime: Infinity,
    gcTime: Infinity,
  })
  const records = useRecords(
    useShallow(({ recapIds, recaps, cards }) => ({ recapIds, recaps, cards }))
  )
  const isLoadingRecords = useIsLoadingRecords()
  const [result, setResult] = useState<{
    value: Value
    recapIds: readonly string[]
  } | null>(null)

  useEffect(() => {
    let isCurrent = true
    void load?.(records).then((value) => {
      if (isCurrent) setResult({ value, recapIds: records.recapIds })
    })
    return () => {
      isCurrent = false
    }
  }, [load, records])

  return {
    value: result && result.value,
    isLoading: isLoadingRecords || result?.recapIds !== records.recapIds,
  }
}
