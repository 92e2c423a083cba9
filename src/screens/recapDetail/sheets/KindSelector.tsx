import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { PixelRatio, View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import type { HighlightKind } from '@/api/generated'
import { Icon, Text, Touchable } from '@/components'
import { KIND_ICONS } from '@/features/recaps/components/highlightAppearance'
import { HIGHLIGHT_KINDS } from '@/features/recaps/highlights'
import { createThemedStyles, MIN_TARGET_SIZE, radii, spacing } from '@/theme'

/** At the default text size. */
const MIN_WIDTH_FOR_ONE_ROW = 370

interface KindSelectorProps {
  value: HighlightKind
  onChange(kind: HighlightKind): void
}

export function KindSelector({
  value,
  onChange,
}: KindSelectorProps): ReactElement {
  const { t } = useTranslation('recaps')
  const styles = useStyles()
  const isNarrow =
    useSafeAreaFrame().width < MIN_WIDTH_FOR_ONE_ROW * PixelRatio.getFontScale()

  function renderSegment(kind: HighlightKind) {
    const isSelected = kind === value
    return (
      <Touchable
        key={kind}
        role="radio"
        aria-label={t(`kind.${kind}`)}
        aria-checked={isSelected}
        hasSelectionHaptic
        onPress={() => onChange(kind)}
        style={[
          styles.segment,
          isNarrow && styles.halfRow,
          isSelected && styles.selectedSegment,
        ]}
      >
        <Icon
          name={KIND_ICONS[kind]}
          size={16}
          tone={isSelected ? 'onSolid' : 'muted'}
        />
        <Text
          variant="label"
          weight={isSelected ? 'semibold' : 'medium'}
          tone={isSelected ? 'onSolid' : 'default'}
        >
          {t(`kind.${kind}`)}
        </Text>
      </Touchable>
    )
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('highlightForm.kind', { ns: 'recapDetail' })}
      style={styles.selector}
    >
      {HIGHLIGHT_KINDS.map(renderSegment)}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  selector: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.bg.muted,
  },
  segment: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.smallButton,
  },
  halfRow: { flexBasis: '50%' },
  selectedSegment: { backgroundColor: colors.accent.solid },
}))
