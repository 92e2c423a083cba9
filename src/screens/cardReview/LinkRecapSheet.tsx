import { useMemo } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CheckboxIndicator, Text, Touchable } from '@/components'
import { LinkSheet } from '@/features/cards/components/LinkSheet'
import type { LinkRowProps } from '@/features/cards/components/LinkSheet'
import { filterRecaps } from '@/features/cards/listSearch'
import { useWriteCardLink } from '@/features/cards/useWriteCardLink'
import { useRecapText } from '@/features/recaps/useRecapText'
import { useFormatters } from '@/i18n'
import { useRecords } from '@/services/hooks'
import type { RecapView } from '@/services/records'
import { spacing } from '@/theme'

interface LinkRecapSheetProps {
  cardId: string
  linkedRecapIds: readonly string[]
  onClose(): void
}

export function LinkRecapSheet({
  cardId,
  linkedRecapIds,
  onClose,
}: LinkRecapSheetProps): ReactElement {
  const writeLink = useWriteCardLink()
  const recapIds = useRecords((state) => state.recapIds)
  const recaps = useRecords((state) => state.recaps)
  const sortedRecaps = useMemo(
    () => recapIds.flatMap((id) => recaps.get(id) ?? []),
    [recapIds, recaps]
  )

  return (
    <LinkSheet
      kind="recap"
      items={sortedRecaps}
      linkedIds={linkedRecapIds}
      filterItems={filterRecaps}
      renderRow={(recap, props) => <RecapOption recap={recap} {...props} />}
      onChange={(recapId, isLinked) => writeLink({ recapId, cardId, isLinked })}
      onClose={onClose}
    />
  )
}

function RecapOption({ recap, ...props }: LinkRowProps & { recap: RecapView }) {
  const { getTitle, getTime } = useRecapText()
  const { formatDayLabel } = useFormatters()
  const title = getTitle(recap)
  const time = `${formatDayLabel(recap.dayKey)}, ${getTime(recap)}`
  const subtitle = [time, recap.event].filter(Boolean).join(' · ')

  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      feedback="fade"
      {...props}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="headline" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="callout" tone="muted" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      <CheckboxIndicator isChecked={props['aria-checked']} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  text: { flex: 1, gap: spacing.xxs },
})
