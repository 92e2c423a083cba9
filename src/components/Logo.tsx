import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'

import { brandColors } from '@/theme'

export const AWNING_PATH =
  'M13.6 5h36.8a4.4 4.4 0 0 1 3.9 2.4l6 11.1q.7 1.2.7 2.5a5.8 5.8 0 0 1-11.6 0H37.8a5.8 5.8 0 0 1-11.6 0H14.6A5.8 5.8 0 0 1 3 21q0-1.3.7-2.5l6-11.1A4.4 4.4 0 0 1 13.6 5Z'
export const AWNING_STRIPES_PATH =
  'M19.4 5h8.4l-1.6 16a5.8 5.8 0 0 1-11.6 0q0-.8.3-1.7ZM44.6 5h-8.4l1.6 16a5.8 5.8 0 0 0 11.6 0q0-.8-.3-1.7Z'
const BAR_HEIGHTS = [10, 20, 28, 16, 10]

interface LogoProps {
  size: number
  color?: string
  stripeColor?: string
}

export function Logo({
  size,
  color = brandColors.base,
  stripeColor = brandColors.light,
}: LogoProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path fill={color} d={AWNING_PATH} />
        <Path fill={stripeColor} d={AWNING_STRIPES_PATH} />
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={index}
            fill={color}
            x={9 + index * 10}
            y={45 - height / 2}
            width={6}
            height={height}
            rx={3}
          />
        ))}
      </Svg>
    </View>
  )
}
