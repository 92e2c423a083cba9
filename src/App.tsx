import type { ReactElement } from 'react'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { ErrorBoundary, HapticsContext, ToastProvider } from '@/components'
import type { DeviceServices } from '@/device'
import { LocaleProvider } from '@/i18n'
import { SessionRoot } from '@/navigation/SessionRoot'
import { ServicesProvider } from '@/services/hooks'
import { darkTheme, lightTheme, ThemeContext } from '@/theme'

export function App({ device }: { device: DeviceServices }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme

  function handleRenderError(error: unknown) {
    device.crashReporter.reportError(error)
    // An error in the first render would otherwise leave the recovery screen behind the splash.
    device.lifecycle.hideSplash()
  }

  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: theme.colors.bg.base }}
    >
      <device.SafeAreaProvider>
        <ThemeContext value={theme}>
          <LocaleProvider locale={device.locale}>
            <HapticsContext value={device.haptics}>
              <ServicesProvider device={device}>
                <ErrorBoundary onError={handleRenderError}>
                  <ToastProvider>
                    <SessionRoot />
                  </ToastProvider>
                </ErrorBoundary>
              </ServicesProvider>
            </HapticsContext>
          </LocaleProvider>
        </ThemeContext>
      </device.SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
