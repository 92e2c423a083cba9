import { createStore } from 'zustand'
import { persist } from 'zustand/middleware'

import type { NewContact, PermissionName } from '@/device'

import { AIRPLANE_MODE_COOKIE } from './apiProxy.mts'

/** The simulated phone's switches, and what the app has handed to other apps. */
export interface PhoneState extends Record<PermissionName, boolean> {
  isAirplaneMode: boolean
  hasCamera: boolean
  isDiskFull: boolean
  savedContacts: NewContact[]
  sharedTexts: string[]
  openedUrls: string[]
}

export interface RecordingControls {
  advance(seconds: number): Promise<void>
  interrupt(): void
}

const INITIAL_PHONE_STATE: PhoneState = {
  microphone: true,
  camera: true,
  contacts: true,
  isAirplaneMode: false,
  hasCamera: true,
  isDiskFull: false,
  savedContacts: [],
  sharedTexts: [],
  openedUrls: [],
}

export const previewControls = {
  phone: createStore<PhoneState>()(
    persist(() => INITIAL_PHONE_STATE, { name: 'preview-phone' })
  ),
  /** Holds controls only while a recording is running. */
  recording: createStore<RecordingControls | null>(() => null),
}

function writeAirplaneModeCookie({ isAirplaneMode }: PhoneState): void {
  document.cookie = `${AIRPLANE_MODE_COOKIE}=${isAirplaneMode}; path=/`
}

writeAirplaneModeCookie(previewControls.phone.getState())
previewControls.phone.subscribe(writeAirplaneModeCookie)

declare global {
  interface Window {
    previewControls: typeof previewControls
  }
}
