import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'

import { RecordingProvider } from '@/features/recording/RecordingProvider'
import { RecapCaptureScreen } from '@/screens/capture/RecapCaptureScreen'
import { CardImageScreen } from '@/screens/cardReview/CardImageScreen'
import { CardReviewScreen } from '@/screens/cardReview/CardReviewScreen'
import { CardScanScreen } from '@/screens/cardScan/CardScanScreen'
import { FollowUpsScreen } from '@/screens/followUps/FollowUpsScreen'
import { RecapDetailScreen } from '@/screens/recapDetail/RecapDetailScreen'
import { SearchScreen } from '@/screens/search/SearchScreen'
import { DailySummaryScreen } from '@/screens/summary/DailySummaryScreen'
import { TranscriptEditorScreen } from '@/screens/transcriptEditor/TranscriptEditorScreen'

import { SignedInEffects } from './SignedInEffects'
import { TabNavigator } from './TabNavigator'
import type { RootStackParamList } from './types'
import { LIGHT_STATUS_BAR, useStackOptions } from './useStackOptions'

const Stack = createNativeStackNavigator<RootStackParamList>()

export function RootNavigator(): ReactElement {
  const { defaultOptions, slideUpOptions } = useStackOptions()
  return (
    <RecordingProvider>
      <Stack.Navigator screenOptions={defaultOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="RecapDetail"
          component={RecapDetailScreen}
          // iOS 26 swipes back from anywhere, which would take over a drag on the waveform.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="FollowUps" component={FollowUpsScreen} />
        <Stack.Screen name="CardReview" component={CardReviewScreen} />
        <Stack.Group screenOptions={slideUpOptions}>
          <Stack.Screen name="Capture" component={RecapCaptureScreen} />
          <Stack.Screen name="Summary" component={DailySummaryScreen} />
          <Stack.Screen
            name="TranscriptEditor"
            component={TranscriptEditorScreen}
          />
          <Stack.Screen
            name="CardScan"
            component={CardScanScreen}
            options={LIGHT_STATUS_BAR}
          />
          <Stack.Screen
            name="CardImage"
            component={CardImageScreen}
            options={LIGHT_STATUS_BAR}
          />
        </Stack.Group>
      </Stack.Navigator>
      <SignedInEffects />
    </RecordingProvider>
  )
}
