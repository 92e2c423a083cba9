import type { ReactElement } from 'react'

import { NavBar, Screen } from '@/components'
import { useScreenRecap } from '@/features/recaps/useScreenRecap'
import type { ScreenProps } from '@/navigation/types'

import { RecapDetail } from './RecapDetail'

export function RecapDetailScreen({
  route,
}: ScreenProps<'RecapDetail'>): ReactElement {
  const { recapId, isJustRecorded = false } = route.params
  const recap = useScreenRecap(recapId)
  return (
    <Screen>
      {recap ? (
        <RecapDetail
          key={recapId}
          recap={recap}
          isJustRecorded={isJustRecorded}
        />
      ) : (
        <NavBar />
      )}
    </Screen>
  )
}
