import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon, SearchBarButton, Text, Touchable } from '@/components'
import { countOpenActionItems } from '@/features/followUps/followUps'
import { useRecords } from '@/services/hooks'
import { createThemedStyles, MIN_TARGET_SIZE, radii, spacing } from '@/theme'

import { SyncBanner } from './SyncBanner'

export function ListHeader(): ReactElement {
  const { t } = useTranslation('home')
  const styles = useStyles()
  const navigation = useNavigation()
  const openCount = useRecords(countOpenActionItems)
  const followUpsLabel = openCount
    ? t('openFollowUps', { count: openCount })
    : t('followUpsDone')

  return (
    <View style={styles.header}>
      <SearchBarButton
        label={t('search')}
        onPress={() => navigation.navigate('Search')}
      />
      <SyncBanner />
      {/* The row stays at zero, since it is the only way to the completed follow-ups. */}
      {openCount !== null && (
        <Touchable
          aria-label={followUpsLabel}
          feedback="fade"
          onPress={() => navigation.navigate('FollowUps')}
          style={styles.followUps}
        >
          <Icon name="list-checks" tone="accent" />
          <Text variant="label" tone="accent" style={styles.followUpsLabel}>
            {followUpsLabel}
          </Text>
          <Icon name="chevron-right" tone="accent" />
        </Touchable>
      )}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { gap: spacing.md, paddingTop: spacing.xs },
  followUps: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: spacing.sm,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radii.field,
    backgroundColor: colors.accent.tint,
  },
  followUpsLabel: { flex: 1 },
}))
