import { Fragment, useMemo, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { MAX_SHORT_TEXT_LENGTH } from '@/api/limits'
import {
  BottomSheet,
  Button,
  Divider,
  GroupLabel,
  ListRow,
  TextField,
} from '@/components'
import { useRecords } from '@/services/hooks'
import { spacing } from '@/theme'

import { filterEvents, listEvents, normalizeEventName } from './events'
import { useSaveSettings } from './useSaveSettings'

const MAX_SUGGESTION_COUNT = 4

export function CurrentEventSheet({
  onClose,
}: {
  onClose(): void
}): ReactElement {
  const { t } = useTranslation(['settings', 'common'])
  const currentEvent = useRecords((state) => state.settings.currentEvent)
  const recaps = useRecords((state) => state.recaps)
  const saveSettings = useSaveSettings(onClose)
  const [text, setText] = useState(currentEvent ?? '')

  const typedEvent = normalizeEventName(text)
  const isEdited = typedEvent !== currentEvent
  const events = useMemo(() => listEvents(recaps.values()), [recaps])
  const suggestions = filterEvents(events, isEdited ? text : '')
    .filter((event) => event !== typedEvent)
    .slice(0, MAX_SUGGESTION_COUNT)
  const save = () =>
    isEdited ? saveSettings({ currentEvent: typedEvent }) : onClose()

  return (
    <BottomSheet
      title={t('currentEvent.title')}
      hasUnsavedChanges={isEdited}
      onClose={onClose}
      footer={<Button label={t('common:save')} onPress={save} />}
    >
      <TextField
        isClearable
        autoFocus={suggestions.length === 0}
        autoCapitalize="words"
        label={t('currentEvent.label')}
        placeholder={t('currentEvent.placeholder')}
        hint={t('currentEvent.hint')}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          <GroupLabel title={t('currentEvent.earlier')} />
          {suggestions.map((event, index) => (
            <Fragment key={event}>
              {index > 0 && <Divider />}
              <ListRow
                icon="history"
                title={event}
                onPress={() => saveSettings({ currentEvent: event })}
                style={styles.suggestion}
              />
            </Fragment>
          ))}
        </View>
      )}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  suggestions: { marginTop: -spacing.lg },
  suggestion: { paddingHorizontal: 0 },
})
