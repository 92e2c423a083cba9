import { trigger } from 'react-native-haptic-feedback'

import type { Haptics } from '@/device'

const FEEDBACK_TYPES = {
  impact: 'impactMedium',
  warning: 'notificationWarning',
  success: 'notificationSuccess',
  selection: 'selection',
} as const

export const haptics: Haptics = {
  trigger: (kind) => trigger(FEEDBACK_TYPES[kind]),
}
