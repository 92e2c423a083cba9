import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type { ScanTarget } from '@/features/cards/storeScan'

export type TabParamList = {
  Home: undefined
  Cards: undefined
  Settings: undefined
}

export type RootStackParamList = {
  SignIn: undefined
  ResetPassword: { email: string }
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  Capture: undefined
  RecapDetail: { recapId: string; isJustRecorded?: boolean }
  TranscriptEditor: {
    recapId: string
    field: 'transcriptOriginal' | 'transcriptEnglish'
  }
  Search: undefined
  FollowUps: undefined
  Summary: { dayKey: string }
  CardScan: ScanTarget | undefined
  CardReview: { cardId: string; isFirstReview?: boolean }
  CardImage: { cardId: string }
}

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>

// Types `useNavigation()` everywhere, so features navigate without importing this layer.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
