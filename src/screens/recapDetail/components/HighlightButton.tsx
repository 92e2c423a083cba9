import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Highlight } from '@/api/generated'
import { Touchable } from '@/components'
import type { TouchableProps } from '@/components'
import { getAmountSubject, hasAmount } from '@/features/recaps/highlights'
import { useRecapText } from '@/features/recaps/useRecapText'
import { spacing } from '@/theme'

import type { HighlightSelection } from '../hooks/useHighlightSelection'

interface HighlightButtonProps extends Pick<
  TouchableProps,
  'style' | 'onLayout' | 'children'
> {
  highlight: Highlight
  selection: HighlightSelection
}

/** Makes a tile or a chip pressable. A long press opens the editor. */
export function HighlightButton({
  highlight,
  selection,
  ...props
}: HighlightButtonProps): ReactElement {
  const { t } = useTranslation('recapDetail')
  const { getHighlightLabel } = useRecapText()
  const subject = hasAmount(highlight) && getAmountSubject(highlight)
  return (
    <Touchable
      {...props}
      aria-label={[getHighlightLabel(highlight), subject]
        .filter(Boolean)
        .join(', ')}
      aria-selected={highlight.id === selection.selectedId}
      accessibilityHint={
        highlight.sourceQuote ? t('highlights.showSource') : undefined
      }
      hasSelectionHaptic
      hitSlop={spacing.xxs}
      onPress={() => selection.pressHighlight(highlight)}
      onLongPress={() => selection.editHighlight(highlight)}
    />
  )
}
