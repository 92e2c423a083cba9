import { useMutation } from '@tanstack/react-query'

import { useLocalWrite } from '@/features/recaps/useLocalWrite'
import { useAccount } from '@/services/hooks'

import { writeCardLink } from './cardLinks'
import type { CardLink } from './cardLinks'

export function useWriteCardLink(): (link: CardLink) => void {
  const { database } = useAccount()
  const awaitWrite = useLocalWrite()
  const { mutate } = useMutation({
    // A scope runs the writes in sequence, so that each starts from the previous `cardIds`.
    scope: { id: 'cardLinks' },
    mutationFn: (link: CardLink) => awaitWrite(writeCardLink(database, link)),
  })
  return mutate
}
