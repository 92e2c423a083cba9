import {
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react'
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context'
import { createPortal } from 'react-dom'
import { useStore } from 'zustand'

import { previewControls } from '../controls'

const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 }
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 }
const MIN_NOTCHED_HEIGHT = 680

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener)
  return () => window.removeEventListener('resize', listener)
}

/** Gives the app a phone's insets, and draws a status bar in the top one. */
export function PreviewSafeArea({ children }: PropsWithChildren): ReactNode {
  const width = useSyncExternalStore(
    subscribeToResize,
    () => document.body.clientWidth
  )
  const height = useSyncExternalStore(
    subscribeToResize,
    () => document.body.clientHeight
  )
  const isAirplaneMode = useStore(
    previewControls.phone,
    (state) => state.isAirplaneMode
  )
  const insets =
    height < MIN_NOTCHED_HEIGHT ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      {createPortal(
        <div
          className="status-bar"
          data-airplane-mode={isAirplaneMode}
          style={{ height: insets.top }}
        />,
        document.body
      )}
    </SafeAreaFrameContext>
  )
}
