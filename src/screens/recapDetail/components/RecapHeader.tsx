import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { IconButton, Pill, Text, Touchable } from '@/components'
import { useLanguageName } from '@/features/languages/useLanguageName'
import { useRecapText } from '@/features/recaps/useRecapText'
import { useFormatters } from '@/i18n'
import type { RecapView } from '@/services/records'
import { spacing } from '@/theme'

import { DetailsSheet } from '../sheets/DetailsSheet'
import type { DetailsField } from '../sheets/DetailsSheet'

export function RecapHeader({ recap }: { recap: RecapView }): ReactElement {
  const { t } = useTranslation('recapDetail')
  const { getTitle, getTime, getBoothLabel } = useRecapText()
  const { formatDay } = useFormatters()
  const language = useLanguageName(recap.language)
  const [editedField, setEditedField] = useState<DetailsField | null>(null)

  return (
    <View style={styles.header}>
      <Touchable
        feedback="fade"
        accessibilityHint={t('details.edit')}
        onPress={() => setEditedField('vendorName')}
        style={styles.title}
      >
        <Text role="heading" variant="title" numberOfLines={3}>
          {getTitle(recap)}
        </Text>
        <Text variant="callout" tone="muted">
          {`${formatDay(recap.dayKey)}, ${getTime(recap)} · ${language}`}
        </Text>
      </Touchable>
      <View style={styles.pills}>
        <Pill
          icon="map-pin"
          label={recap.event ?? t('details.addEvent')}
          onPress={() => setEditedField('event')}
          style={styles.pill}
        />
        {/* Grouped, so that the pencil never wraps onto a line of its own. */}
        <View style={styles.lastPill}>
          <Pill
            icon="store"
            label={
              recap.booth ? getBoothLabel(recap.booth) : t('details.addBooth')
            }
            onPress={() => setEditedField('booth')}
            style={styles.pill}
          />
          <IconButton
            icon="pencil"
            variant="secondary"
            size={36}
            iconSize={16}
            label={t('details.edit')}
            onPress={() => setEditedField('vendorName')}
          />
        </View>
      </View>
      {editedField && (
        <DetailsSheet
          recap={recap}
          focusedField={editedField}
          onClose={() => setEditedField(null)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.xs },
  title: { gap: spacing.xs },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  lastPill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
  },
  pill: { maxWidth: '100%' },
})
