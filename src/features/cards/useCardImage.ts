import { keepPreviousData, useQuery } from '@tanstack/react-query'
import type { UseQueryResult } from '@tanstack/react-query'

import { useAccount, useDevice, useSyncState } from '@/services/hooks'
import type { CardView } from '@/services/records'

// A row that scrolls past within this time starts no download.
const LOAD_DELAY_MS = 80

/** Returns the URI of the card's image, which is downloaded on first use. */
export function useCardImage(card: CardView): UseQueryResult<string> {
  const { files } = useDevice()
  const { media } = useAccount()
  const isOnline = useSyncState((state) => state.isOnline)
  const { id, imageRemoteKey, isUploadPending } = card

  return useQuery({
    // The file moves after its upload, and a missing one is retried when the network returns.
    queryKey: ['cardImage', id, imageRemoteKey, isUploadPending, isOnline],
    queryFn: async ({ signal }) => {
      await new Promise<void>((resolve) => setTimeout(resolve, LOAD_DELAY_MS))
      if (signal.aborted) throw new Error(`Image of card ${id} is not needed`)
      return files.getUri(await media.loadMedia('card', id))
    },
    placeholderData: keepPreviousData,
  })
}
