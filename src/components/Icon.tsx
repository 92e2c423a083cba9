import { Lucide } from '@react-native-vector-icons/lucide/static'
import type { LucideIconName } from '@react-native-vector-icons/lucide/static'
import type { ReactElement } from 'react'

import { useTheme } from '@/theme'
import type { Tone } from '@/theme'

export type IconName = LucideIconName

interface IconProps {
  name: IconName
  size?: number
  tone?: Tone
}

/** Decorative: the control or text beside it carries the accessible label. */
export function Icon({
  name,
  size = 20,
  tone = 'default',
}: IconProps): ReactElement {
  const { toneColors } = useTheme()
  return (
    <Lucide
      aria-hidden
      name={name}
      size={size}
      color={toneColors[tone]}
      style={{ lineHeight: size }}
    />
  )
}
