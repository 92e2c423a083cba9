import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import {
  Banner,
  Button,
  Footer,
  Text,
  useAnnouncement,
  useIsKeyboardVisible,
} from '@/components'
import type { OutcomeText } from '@/features/summary/useOutcomeText'
import { spacing } from '@/theme'

interface SendFooterProps {
  hasRecaps: boolean
  isOnline: boolean
  isSending: boolean
  lastOutcome: OutcomeText | undefined
  onSend(): void
}

export function SendFooter({
  hasRecaps,
  isOnline,
  isSending,
  lastOutcome,
  onSend,
}: SendFooterProps): ReactElement {
  const { t } = useTranslation('summary')
  const isKeyboardVisible = useIsKeyboardVisible()
  useAnnouncement(isSending ? t('sending') : null)

  return (
    <Footer>
      {hasRecaps && !isOnline && (
        <Banner
          icon="cloud-off"
          title={isSending ? t('offlineWhileSending') : t('offline')}
        />
      )}
      {hasRecaps && isOnline && !isKeyboardVisible && (
        <Text
          variant="callout"
          tone={lastOutcome?.kind === 'warning' ? 'warning' : 'muted'}
          isCentered
          style={styles.note}
        >
          {lastOutcome?.note ?? t('note.contents')}
        </Text>
      )}
      <Button
        icon="send"
        label={isSending ? t('sending') : t('send')}
        isLoading={isSending}
        disabled={!hasRecaps || !isOnline}
        onPress={onSend}
      />
    </Footer>
  )
}

const styles = StyleSheet.create({ note: { marginBottom: spacing.xs } })
