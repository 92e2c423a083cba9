import { NavigationContainer, useNavigation } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { useState } from 'react'
import type { ComponentType } from 'react'
import { AccessibilityInfo } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { afterEach, describe, expect, it, vi } from 'vitest'

import { LocaleProvider } from '@/i18n'
import { durationsMs } from '@/theme'

import {
  BottomSheet,
  Button,
  ConfirmProvider,
  ErrorBoundary,
  NavBar,
  PortalHost,
  Text,
  TextField,
  ToastProvider,
  useToast,
  useUnsavedChangesGuard,
} from '..'

const LOCALE = { languageTags: ['en'], uses24HourClock: true }
const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
}
const Stack = createNativeStackNavigator()

/** Renders `Subject` as a screen that is pushed above a screen with the text "Previous screen". */
function renderScreen(Subject: ComponentType) {
  return render(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={METRICS}>
        <LocaleProvider locale={LOCALE}>
          <ToastProvider>
            <ConfirmProvider>
              <NavigationContainer
                initialState={{
                  routes: [{ name: 'Previous' }, { name: 'Subject' }],
                }}
              >
                <PortalHost>
                  <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="Previous">
                      {() => <Text>Previous screen</Text>}
                    </Stack.Screen>
                    <Stack.Screen name="Subject" component={Subject} />
                    <Stack.Screen name="Search">{() => null}</Stack.Screen>
                  </Stack.Navigator>
                </PortalHost>
              </NavigationContainer>
            </ConfirmProvider>
          </ToastProvider>
        </LocaleProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }))
}

afterEach(() => {
  vi.useRealTimers()
  vi.restoreAllMocks()
})

describe('BottomSheet', () => {
  function SheetScreen() {
    const navigation = useNavigation()
    const [isOpen, setIsOpen] = useState(true)
    const [text, setText] = useState('')
    return (
      <>
        <Text>Screen content</Text>
        {isOpen && (
          <BottomSheet
            title="Sheet"
            hasUnsavedChanges={text !== ''}
            onClose={() => setIsOpen(false)}
          >
            <TextField
              label="Code"
              value={text}
              onChangeText={(nextText) => setText(nextText.replace(/\D/g, ''))}
            />
            <Button
              label="Search"
              onPress={() => navigation.navigate('Search')}
            />
          </BottomSheet>
        )}
      </>
    )
  }

  it('hides its screen from screen readers', async () => {
    await renderScreen(SheetScreen)

    expect(screen.queryByText('Screen content')).toBeNull()
  })

  it('moves the screen reader to its title', async () => {
    vi.useFakeTimers()
    const sendEvent = vi.mocked(AccessibilityInfo.sendAccessibilityEvent)
    await renderScreen(SheetScreen)
    sendEvent.mockClear()

    await act(() => vi.advanceTimersByTime(durationsMs.slide))

    expect(sendEvent.mock.lastCall?.[1]).toBe('focus')
  })

  it('returns to its screen on Close', async () => {
    await renderScreen(SheetScreen)

    await pressButton('Close')

    expect(screen.getByText('Screen content')).toBeOnTheScreen()
  })

  it('closes with unsaved changes only after Discard', async () => {
    await renderScreen(SheetScreen)
    await fireEvent.changeText(screen.getByLabelText('Code'), '12')

    await pressButton('Close')
    await pressButton('Discard')

    expect(await screen.findByText('Screen content')).toBeOnTheScreen()
  })

  it('does not stay above another screen', async () => {
    await renderScreen(SheetScreen)

    await pressButton('Search')

    expect(screen.queryByRole('heading', { name: 'Sheet' })).toBeNull()
  })

  it('shows the owner’s value when it differs from the typed text', async () => {
    await renderScreen(SheetScreen)

    await fireEvent.changeText(screen.getByLabelText('Code'), 'abc')

    expect(screen.getByLabelText('Code')).toHaveDisplayValue('')
  })
})

describe('useUnsavedChangesGuard', () => {
  function EditorScreen() {
    const navigation = useNavigation()
    const allowLeaving = useUnsavedChangesGuard(true)
    function save() {
      allowLeaving()
      navigation.goBack()
    }
    return (
      <>
        <NavBar />
        <Button label="Save" onPress={save} />
      </>
    )
  }

  it('stays on the screen after Keep editing', async () => {
    await renderScreen(EditorScreen)

    await pressButton('Back')
    await pressButton('Keep editing')

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen()
  })

  it('leaves after Discard', async () => {
    await renderScreen(EditorScreen)

    await pressButton('Back')
    await pressButton('Discard')

    expect(await screen.findByText('Previous screen')).toBeOnTheScreen()
  })

  it('leaves without a question after a save', async () => {
    await renderScreen(EditorScreen)

    await pressButton('Save')

    expect(await screen.findByText('Previous screen')).toBeOnTheScreen()
  })
})

describe('useToast', () => {
  function ToastScreen() {
    const showToast = useToast()
    return <Button label="Show" onPress={() => showToast('Saved')} />
  }

  it('removes a toast after its duration', async () => {
    await renderScreen(ToastScreen)
    vi.useFakeTimers()
    await fireEvent.press(screen.getByRole('button', { name: 'Show' }))
    const toast = screen.getByText('Saved')

    await act(() => vi.advanceTimersByTime(durationsMs.toast))
    await act(() => vi.advanceTimersByTime(durationsMs.fade))

    expect(toast).not.toBeOnTheScreen()
  })
})

describe('ErrorBoundary', () => {
  async function renderFailingScreen() {
    vi.spyOn(console, 'error').mockReturnValue()
    const state = {
      error: new Error('Render failed') as Error | null,
      reportedErrors: [] as unknown[],
    }
    function FailingContent() {
      if (state.error) throw state.error
      return <Text>Recovered</Text>
    }
    await renderScreen(() => (
      <ErrorBoundary onError={(error) => state.reportedErrors.push(error)}>
        <FailingContent />
      </ErrorBoundary>
    ))
    return state
  }

  it('reports a render error', async () => {
    const { error, reportedErrors } = await renderFailingScreen()

    expect(reportedErrors).toEqual([error])
  })

  it('mounts the content again on Reload', async () => {
    const state = await renderFailingScreen()
    state.error = null

    await pressButton('Reload')

    expect(screen.getByText('Recovered')).toBeOnTheScreen()
  })
})
