import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Text, TextButton } from '@/components'
import { useLocalWrite } from '@/features/recaps/useLocalWrite'
import { useRecapText } from '@/features/recaps/useRecapText'
import { useFailureText } from '@/i18n'
import { useAccount, useSyncState } from '@/services/hooks'
import type { RecapView } from '@/services/records'
import { spacing } from '@/theme'

/** Says why a recap failed, is not synchronized or is still waiting to upload. */
export function RecapProblem({
  recap,
}: {
  recap: RecapView
}): ReactElement | null {
  const { t } = useTranslation('home')
  const { uploads } = useAccount()
  const { getTitle, getFailureTitle } = useRecapText()
  const getFailureText = useFailureText()
  const awaitWrite = useLocalWrite()
  // Offline, the banner already explains the delay.
  const delayReason = useSyncState(({ isOnline }) =>
    isOnline ? recap.uploadDelayReason : null
  )

  if (recap.status === 'failed') {
    const retryLabel = t('retry', { ns: 'common' })
    return (
      <View style={styles.failure}>
        <Text variant="callout" tone="warning" style={styles.failureText}>
          {t('failure', { title: getFailureTitle(recap) })}
        </Text>
        <TextButton
          icon="rotate-cw"
          label={retryLabel}
          aria-label={`${retryLabel}, ${getTitle(recap)}`}
          onPress={() => awaitWrite(uploads.retryProcessing('recap', recap.id))}
        />
      </View>
    )
  }
  if (recap.rejection) {
    return (
      <Text variant="callout" tone="warning" style={styles.reason}>
        {t('rejection', { reason: getFailureText(recap.rejection) })}
      </Text>
    )
  }
  if (delayReason) {
    return (
      <Text variant="callout" tone="warning" style={styles.reason}>
        {t(
          delayReason.code === 'network'
            ? 'uploadDelay.network'
            : 'uploadDelay.server'
        )}
      </Text>
    )
  }
  return null
}

// The negative margins take up the bottom padding of the row's content.
const styles = StyleSheet.create({
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginTop: -spacing.xl,
    marginBottom: spacing.xs,
  },
  failureText: { flex: 1, paddingVertical: spacing.md },
  reason: { marginTop: -spacing.sm, marginBottom: spacing.lg },
})
