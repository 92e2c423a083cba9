import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { View } from 'react-native'

import { Text, Touchable } from '@/components'
import { ContextLine } from '@/features/recaps/components/ContextLine'
import { HighlightChip } from '@/features/recaps/components/HighlightChip'
import { StatusBadge } from '@/features/recaps/components/StatusBadge'
import { selectKeyHighlights } from '@/features/recaps/highlights'
import { formatDuration } from '@/features/recaps/recapTime'
import { useRecapText } from '@/features/recaps/useRecapText'
import { useRecords } from '@/services/hooks'
import { createThemedStyles, spacing } from '@/theme'

import { RecapProblem } from './RecapProblem'

/** Subscribes to its own recap, so a status change renders only this row. */
export const RecapRow = memo(function RecapRow({
  recapId,
}: {
  recapId: string
}) {
  const styles = useStyles()
  const navigation = useNavigation()
  const { getTitle, getTime } = useRecapText()
  const recap = useRecords(({ recaps }) => recaps.get(recapId))
  if (!recap) {
    return null
  }
  const highlights = selectKeyHighlights(recap.highlights)

  return (
    <View style={styles.row}>
      <Touchable
        feedback="fade"
        onPress={() => navigation.navigate('RecapDetail', { recapId })}
        style={styles.content}
      >
        <View style={styles.line}>
          <Text variant="headline" numberOfLines={1} style={styles.filling}>
            {getTitle(recap)}
          </Text>
          <Text variant="label" weight="regular" tone="muted" isTabular>
            {formatDuration(recap.durationSec)}
          </Text>
        </View>
        <View style={styles.line}>
          <ContextLine
            location={recap.event}
            time={getTime(recap)}
            style={styles.filling}
          />
          <StatusBadge status={recap.status} />
        </View>
        {highlights.length > 0 && (
          <View style={styles.chips}>
            {highlights.map((highlight, index) => (
              // Index keys let a recycled row reuse its chips.
              <HighlightChip key={index} highlight={highlight} />
            ))}
          </View>
        )}
      </Touchable>
      <RecapProblem recap={recap} />
    </View>
  )
})

const useStyles = createThemedStyles(({ colors }) => ({
  row: { borderTopWidth: 1, borderColor: colors.border.default },
  content: { gap: spacing.xxs, paddingVertical: spacing.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  filling: { flex: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
}))
