// Stands in for the parts of react-native that the native adapters use.

const appStateListeners = new Set<(state: string) => void>()

export const Platform = { OS: 'ios' }

export const AppState = {
  addEventListener(_event: string, listener: (state: string) => void) {
    appStateListeners.add(listener)
    return { remove: () => appStateListeners.delete(listener) }
  },
}

export const Linking = {}

export function emitAppState(state: string) {
  appStateListeners.forEach((listener) => listener(state))
}
