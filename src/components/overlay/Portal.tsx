import {
  createContext,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
} from 'react'
import type { PropsWithChildren, ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { createStore, useStore } from 'zustand'
import type { StoreApi } from 'zustand'

import { durationsMs } from '@/theme'

import { DoubleTapGuard } from '../DoubleTapGuard'

// Overlays are views above the navigator, not native Modals: iOS presents only one Modal per view
// controller, and a Modal would cover toasts and block the system's share sheet and pickers.

interface Layer {
  id: string
  content: ReactNode
  /** The `Portal` has unmounted, and its last content stays for the exit animation. */
  isClosing: boolean
}

type LayerStore = StoreApi<readonly Layer[]>

const LayerStoreContext = createContext<LayerStore | null>(null)

export const IsClosingContext = createContext(false)

function updateLayers(
  store: LayerStore,
  update: (layers: readonly Layer[]) => readonly Layer[]
) {
  store.setState(update, true)
}

/** Renders `children` in the nearest `PortalHost`. They receive the host's contexts, not the caller's. */
export function Portal({ children }: PropsWithChildren): null {
  const store = useContext(LayerStoreContext)
  if (!store) throw new Error('Portal must be rendered inside PortalHost.')
  const id = useId()

  useLayoutEffect(() => {
    const layer = { id, content: children, isClosing: false }
    updateLayers(store, (layers) =>
      layers.some((other) => other.id === id)
        ? layers.map((other) => (other.id === id ? layer : other))
        : [...layers, layer]
    )
  }, [store, id, children])

  useLayoutEffect(
    () => () =>
      updateLayers(store, (layers) =>
        layers.map((layer) =>
          layer.id === id ? { ...layer, isClosing: true } : layer
        )
      ),
    [store, id]
  )

  return null
}

/** Stacks portals above `children` and hides all but the top one from screen readers. */
export function PortalHost({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(() => createStore<readonly Layer[]>(() => []))
  const layers = useStore(store)
  const topLayer = layers.filter((layer) => !layer.isClosing).pop()

  return (
    <LayerStoreContext value={store}>
      <View
        collapsable={false}
        aria-hidden={topLayer !== undefined}
        style={styles.content}
      >
        {children}
      </View>
      {layers.map((layer) => (
        <LayerView
          key={layer.id}
          store={store}
          layer={layer}
          isTop={layer === topLayer}
        />
      ))}
    </LayerStoreContext>
  )
}

function LayerView({
  store,
  layer,
  isTop,
}: {
  store: LayerStore
  layer: Layer
  isTop: boolean
}) {
  const { id, content, isClosing } = layer
  useEffect(() => {
    if (!isClosing) return
    const timer = setTimeout(
      () =>
        updateLayers(store, (layers) =>
          layers.filter((other) => other.id !== id)
        ),
      durationsMs.fade
    )
    return () => clearTimeout(timer)
  }, [store, id, isClosing])

  return (
    <View
      collapsable={false}
      aria-hidden={!isTop}
      style={[StyleSheet.absoluteFill, isClosing && styles.closing]}
    >
      <IsClosingContext value={isClosing}>{content}</IsClosingContext>
      <DoubleTapGuard />
    </View>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // A second tap on the button that closed the layer must not reach the screen below.
  closing: { pointerEvents: 'box-only' },
})
