import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'

import { RecordingProvider } from '@/features/recording/RecordingProvider'
import { RecapCaptureScreen } from '@/screens/capture/RecapCaptureScreen'
import { RecapDetailScreen } from '@/screens/recapDetail/RecapDetailScreen'
import { TranscriptEditorScreen } from '@/screens/transcriptEditor/TranscriptEditorScreen'
import { durationsMs } from '@/theme'

import { SignedInEffects } from './SignedInEffects'
import { TabNavigator } from './TabNavigator'
import type { RootStackParamList } from './types'
import { useReducedMotionOptions } from './useReducedMotionOptions'

const Stack = createNativeStackNavigator<RootStackParamList>()

// A push, not a native modal, which iOS would present above sheets, dialogs and toasts.
const SLIDE_UP: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: durationsMs.slide,
  gestureEnabled: false,
}

export function RootNavigator(): ReactElement {
  const motionOptions = useReducedMotionOptions()
  return (
    <RecordingProvider>
      <Stack.Navigator screenOptions={{ headerShown: false, ...motionOptions }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="RecapDetail" component={RecapDetailScreen} />
        <Stack.Group screenOptions={{ ...SLIDE_UP, ...motionOptions }}>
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
