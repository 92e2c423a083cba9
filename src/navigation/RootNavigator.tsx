import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'

import { RecordingProvider } from '@/features/recording/RecordingProvider'
import { RecapCaptureScreen } from '@/screens/capture/RecapCaptureScreen'
import { RecapDetailScreen } from '@/screens/recapDetail/RecapDetailScreen'
import { TranscriptEditorScreen } from '@/screens/transcriptEditor/TranscriptEditorScreen'

import { SignedInEffects } from './SignedInEffects'
import { TabNavigator } from './TabNavigator'
import type { RootStackParamList } from './types'
import { useStackOptions } from './useStackOptions'

const Stack = createNativeStackNavigator<RootStackParamList>()

export function RootNavigator(): ReactElement {
  const { defaultOptions, slideUpOptions } = useStackOptions()
  return (
    <RecordingProvider>
      <Stack.Navigator screenOptions={defaultOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="RecapDetail" component={RecapDetailScreen} />
        <Stack.Group screenOptions={slideUpOptions}>
          <Stack.Screen name="Capture" component={RecapCaptureScreen} />
          <Stack.Screen
            name="TranscriptEditor"
            component={TranscriptEditorScreen}
          />
        </Stack.Group>
      </Stack.Navigator>
      <SignedInEffects />
    </RecordingProvider>
  )
}
