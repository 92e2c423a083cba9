import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native'
import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useMemo, useState } from 'react'
import type { PropsWithChildren, ReactElement } from 'react'

import { ConfirmProvider, PortalHost } from '@/components'
import { useDevice, useSessionState } from '@/services/hooks'
import { useTheme } from '@/theme'

import { RootNavigator } from './RootNavigator'
import { SignedOutNavigator } from './SignedOutNavigator'

/** Shows the navigator of the current session. The splash screen covers the `restoring` phase. */
export function SessionRoot(): ReactElement | null {
  const sessionState = useSessionState()
  switch (sessionState.phase) {
    case 'restoring':
      return null
    case 'signedOut':
      return (
        <SessionScope key="signedOut">
          <SignedOutNavigator />
        </SessionScope>
      )
    case 'signedIn':
      return (
        <SessionScope key={sessionState.account.user.id}>
          <RootNavigator />
        </SessionScope>
      )
  }
}

function createQueryClient(): QueryClient {
  // Connectivity is only a hint, and many operations read the phone's own copy.
  const defaults = { networkMode: 'always', retry: false } as const
  return new QueryClient({
    defaultOptions: { queries: defaults, mutations: defaults },
  })
}

/** Holds what must not outlive a session: cached queries, navigation state and open overlays. */
function SessionScope({ children }: PropsWithChildren) {
  const { lifecycle } = useDevice()
  const { colors, isDark } = useTheme()
  const [queryClient] = useState(createQueryClient)
  useEffect(() => () => queryClient.clear(), [queryClient])

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.bg.base },
    }
  }, [colors, isDark])

  return (
    <QueryClientProvider client={queryClient}>
      <ConfirmProvider>
        <NavigationContainer
          theme={navigationTheme}
          onReady={() => lifecycle.hideSplash()}
        >
          <PortalHost>{children}</PortalHost>
        </NavigationContainer>
      </ConfirmProvider>
    </QueryClientProvider>
  )
}
