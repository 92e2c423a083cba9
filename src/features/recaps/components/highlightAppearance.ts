import type { Highlight, HighlightKind } from '@/api/generated'
import type { IconName } from '@/components'
import { useTheme } from '@/theme'
import type { Tone } from '@/theme'

export const KIND_ICONS: Record<HighlightKind, IconName> = {
  price: 'tag',
  moq: 'package',
  product: 'shapes',
  note: 'info',
}

export function getHighlightIcon({
  kind,
  amountVerified,
}: Highlight): IconName {
  return amountVerified ? KIND_ICONS[kind] : 'triangle-alert'
}

interface HighlightAppearance {
  icon: IconName
  tone: Tone
  /** The tone of the icon and of a tile's label. */
  secondaryTone: Tone
  surface: {
    backgroundColor?: string
    borderColor?: string
    borderWidth?: number
  }
}

export function useHighlightAppearance(
  highlight: Highlight,
  isSelected: boolean
): HighlightAppearance {
  const { colors } = useTheme()
  const { kind, amountVerified } = highlight
  const icon = getHighlightIcon(highlight)
  const createTinted = (tone: Tone, backgroundColor: string) => ({
    icon,
    tone,
    secondaryTone: tone,
    surface: { backgroundColor },
  })

  if (isSelected) return createTinted('onSolid', colors.accent.solid)
  if (!amountVerified) return createTinted('warning', colors.warning.tint)
  if (kind === 'price') return createTinted('price', colors.price.tint)
  return {
    icon,
    tone: 'default',
    secondaryTone: 'muted',
    surface:
      kind === 'note'
        ? { borderColor: colors.border.default, borderWidth: 1 }
        : { backgroundColor: colors.bg.muted },
  }
}
