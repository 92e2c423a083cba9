import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, Text, Touchable } from '@/components'
import { ContextLine } from '@/features/recaps/components/ContextLine'
import { HighlightChip } from '@/features/recaps/components/HighlightChip'
import { useRecapText } from '@/features/recaps/useRecapText'
import { useFormatters } from '@/i18n'
import type { RecapView } from '@/services/records'
import { spacing } from '@/theme'

import { CardSegment } from './CardSegment'

export function VendorRow({ recap }: { recap: RecapView }): ReactElement {
  const navigation = useNavigation()
  const { getTitle, getBoothLabel } = useRecapText()
  const { formatDayLabel } = useFormatters()
  const price = recap.highlights.find(({ kind }) => kind === 'price')
  // Without a vendor name the booth is already the title.
  const location =
    recap.vendorName && recap.booth ? getBoothLabel(recap.booth) : recap.event

  return (
    <CardSegment isFirst isLast={false}>
      <Touchable
        feedback="fade"
        onPress={() =>
          navigation.navigate('RecapDetail', { recapId: recap.id })
        }
        style={styles.row}
      >
        <View style={styles.content}>
          <View style={styles.names}>
            <Text variant="headline" numberOfLines={1}>
              {getTitle(recap)}
            </Text>
            <ContextLine
              location={location}
              time={formatDayLabel(recap.dayKey)}
            />
          </View>
          {price && <HighlightChip highlight={price} />}
        </View>
        <Icon name="chevron-right" size={18} tone="muted" />
      </Touchable>
    </CardSegment>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: -spacing.sm,
    paddingVertical: spacing.lg,
  },
  // A price that does not fit beside the names moves below them.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  names: { flexGrow: 1, maxWidth: '100%', gap: spacing.xxs },
})
