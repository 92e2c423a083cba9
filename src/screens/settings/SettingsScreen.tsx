import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import {
  GroupLabel,
  LargeTitle,
  ListRow,
  Logo,
  RowGroup,
  Screen,
  Text,
  useAnnouncement,
} from '@/components'
import { PreferredLanguageSheet } from '@/features/languages/PreferredLanguageSheet'
import { useLanguageName } from '@/features/languages/useLanguageName'
import { CurrentEventSheet } from '@/features/settings/CurrentEventSheet'
import { DefaultRecipientSheet } from '@/features/settings/DefaultRecipientSheet'
import {
  useAccountDeletion,
  useDataExport,
  useSignOut,
} from '@/features/settings/useAccountActions'
import { useAccount, useDevice, useRecords } from '@/services/hooks'
import { spacing, useTheme } from '@/theme'

import { RejectedChanges } from './RejectedChanges'
import { SyncStatusRow } from './SyncStatusRow'

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings')
  const { colors } = useTheme()
  const { config } = useDevice()
  const { user } = useAccount()
  const settings = useRecords((state) => state.settings)
  const languageName = useLanguageName(settings.preferredLanguage)
  const dataExport = useDataExport()
  const signOut = useSignOut()
  const accountDeletion = useAccountDeletion()
  const [openSheet, setOpenSheet] = useState<
    'language' | 'event' | 'recipient' | null
  >(null)
  const closeSheet = () => setOpenSheet(null)
  useAnnouncement(dataExport.isPending ? t('export.pending') : null)

  return (
    <Screen background="grouped">
      <LargeTitle title={t('title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <GroupLabel title={t('groups.recaps')} />
        <RowGroup>
          <ListRow
            icon="languages"
            title={t('recordingLanguage')}
            value={languageName}
            hasChevron
            onPress={() => setOpenSheet('language')}
          />
          <ListRow
            icon="map-pin"
            title={t('currentEvent.title')}
            value={settings.currentEvent ?? t('notSet')}
            hasChevron
            onPress={() => setOpenSheet('event')}
          />
          <ListRow
            icon="mail"
            title={t('defaultRecipient.title')}
            subtitle={settings.defaultRecipient ?? t('notSet')}
            isSubtitleTruncated
            hasChevron
            onPress={() => setOpenSheet('recipient')}
          />
        </RowGroup>

        <GroupLabel title={t('groups.data')} />
        <RowGroup>
          <SyncStatusRow />
          <ListRow
            icon={dataExport.isPending ? 'loader-circle' : 'download'}
            title={t(dataExport.isPending ? 'export.pending' : 'export.action')}
            hasChevron
            onPress={dataExport.run}
          />
        </RowGroup>
        <RejectedChanges />

        <GroupLabel title={t('groups.account')} />
        <RowGroup>
          <ListRow
            icon={signOut.isPending ? 'loader-circle' : 'log-out'}
            title={t('signOut.action')}
            subtitle={user.email}
            isSubtitleTruncated
            onPress={signOut.run}
          />
          <ListRow
            icon={accountDeletion.isPending ? 'loader-circle' : 'trash-2'}
            tone="danger"
            title={t('deleteAccount.action')}
            onPress={accountDeletion.run}
          />
        </RowGroup>

        <View style={styles.version}>
          <Logo
            size={18}
            color={colors.border.strong}
            stripeColor={colors.border.default}
          />
          <Text variant="caption" tone="muted">
            Boothnote {config.appVersion}
          </Text>
        </View>
      </ScrollView>

      {openSheet === 'language' && (
        <PreferredLanguageSheet onClose={closeSheet} />
      )}
      {openSheet === 'event' && <CurrentEventSheet onClose={closeSheet} />}
      {openSheet === 'recipient' && (
        <DefaultRecipientSheet onClose={closeSheet} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  version: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
})
