import { Fragment, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { HighlightKind } from '@/api/generated'
import { Icon, Text, Touchable, WrapDetector } from '@/components'
import { KIND_ICONS } from '@/features/recaps/components/highlightAppearance'
import { HIGHLIGHT_KINDS } from '@/features/recaps/highlights'
import { createThemedStyles, MIN_TARGET_SIZE, radii, spacing } from '@/theme'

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
  const [hasTwoRows, setHasTwoRows] = useState(false)

  function renderLabel(kind: HighlightKind) {
    const isSelected = kind === value
    return (
      <Fragment key={kind}>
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
      </Fragment>
    )
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('highlightForm.kind', { ns: 'recapDetail' })}
      style={styles.selector}
    >
      <WrapDetector
        onChange={setHasTwoRows}
        style={styles.measuringRow}
        itemStyle={styles.segment}
      >
        {HIGHLIGHT_KINDS.map(renderLabel)}
      </WrapDetector>
      {HIGHLIGHT_KINDS.map((kind) => (
        <Touchable
          key={kind}
          role="radio"
          aria-label={t(`kind.${kind}`)}
          aria-checked={kind === value}
          hasSelectionHaptic
          onPress={() => onChange(kind)}
          style={[
            styles.segment,
            hasTwoRows && styles.halfRow,
            kind === value && styles.selectedSegment,
          ]}
        >
          {renderLabel(kind)}
        </Touchable>
      ))}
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
  measuringRow: { marginHorizontal: spacing.xs },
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
