import type { ReactElement } from 'react'
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native'

import { radii, useTheme } from '@/theme'

import { Pulse } from './Pulse'

interface SkeletonProps {
  width?: DimensionValue
  height?: number
  radius?: number
  style?: StyleProp<ViewStyle>
}

export function Skeleton({
  width,
  height = 14,
  radius = radii.chip,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme()
  return (
    <Pulse
      style={[
        {
          width,
          height,
          borderRadius: radius,
          backgroundColor: colors.bg.muted,
        },
        style,
      ]}
    />
  )
}
