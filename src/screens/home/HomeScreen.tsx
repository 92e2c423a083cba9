import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import {
  ActionPanel,
  LargeTitle,
  PanelPrimaryButton,
  Pill,
  Screen,
} from '@/components'
import { LanguageButton } from '@/features/languages/LanguageButton'
import { PreferredLanguageSheet } from '@/features/languages/PreferredLanguageSheet'
import { CurrentEventSheet } from '@/features/settings/CurrentEventSheet'
import { useRecords } from '@/services/hooks'

import { RecapList } from './RecapList'

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('home')
  const navigation = useNavigation()
  const currentEvent = useRecords(({ settings }) => settings.currentEvent)
  const language = useRecords(({ settings }) => settings.preferredLanguage)
  const [openSheet, setOpenSheet] = useState<'event' | 'language' | null>(null)
  const closeSheet = () => setOpenSheet(null)

  return (
    <Screen>
      <LargeTitle title={t('title')}>
        <Pill
          icon="map-pin"
          iconTone="accent"
          hasChevron
          label={currentEvent ?? t('setEvent')}
          aria-label={
            currentEvent
              ? t('currentEvent', { event: currentEvent })
              : t('setEvent')
          }
          onPress={() => setOpenSheet('event')}
        />
      </LargeTitle>
      <View style={styles.body}>
        <RecapList />
        <ActionPanel>
          <LanguageButton
            tag={language}
            onPress={() => setOpenSheet('language')}
          />
          <PanelPrimaryButton
            variant="destructive"
            icon="mic"
            label={t('record', { ns: 'recording' })}
            onPress={() => navigation.navigate('Capture')}
          />
        </ActionPanel>
      </View>
      {openSheet === 'event' && <CurrentEventSheet onClose={closeSheet} />}
      {openSheet === 'language' && (
        <PreferredLanguageSheet onClose={closeSheet} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({ body: { flex: 1 } })
