import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useMemo } from 'react'

import { useAccount, useDevice } from '@/services/hooks'

import { createPlayback } from './playback'
import type { Playback } from './playback'

/** Returns the playback of a recap's audio, which pauses when the screen loses focus. */
export function usePlayback(recapId: string): Playback {
  const { player } = useDevice()
  const { media } = useAccount()
  const playback = useMemo(
    () => createPlayback(player, () => media.loadMedia('recap', recapId)),
    [player, media, recapId]
  )
  useFocusEffect(useCallback(() => () => void playback.pause(), [playback]))
  return playback
}
