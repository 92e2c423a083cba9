import { useEffect, useState } from 'react'
import { Keyboard, Platform } from 'react-native'

// Android has no `keyboardWill` events.
const EVENT_PREFIX = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid'

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible())
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`${EVENT_PREFIX}Show`, () => setIsVisible(true)),
      Keyboard.addListener(`${EVENT_PREFIX}Hide`, () => setIsVisible(false)),
      // A component that mounts during the iOS hide animation has missed `keyboardWillHide`.
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  }, [])
  return isVisible
}
