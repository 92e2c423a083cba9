import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { radii, useTheme } from '@/theme'

import { Icon } from './Icon'
import type { IconName } from './Icon'

export type CircleTone = 'accent' | 'warning' | 'danger'

const ICON_SIZE_RATIO = 0.43

interface IconCircleProps {
  icon: IconName
  tone: CircleTone
  size: number
}

export function IconCircle({
  icon,
  tone,
  size,
}: IconCircleProps): ReactElement {
  const { colors } = useTheme()
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[tone].tint },
      ]}
    >
      <Icon name={icon} tone={tone} size={Math.round(size * ICON_SIZE_RATIO)} />
    </View>
  )
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
})
