import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'

import { useConfirm, useToast } from '@/components'
import { formatDuration } from '@/features/recaps/recapTime'
import { useDevice } from '@/services/hooks'

import type { RecordingController, SaveResult } from './types'

/** Recovers leftover recordings at launch and on each return to the foreground, and reports them. */
export function useRecordingRecovery(controller: RecordingController): void {
  const { t } = useTranslation('recording')
  const { lifecycle } = useDevice()
  const confirm = useConfirm()
  const showToast = useToast()

  const reportResults = useEffectEvent(async (results: SaveResult[]) => {
    for (const result of results) {
      if (result.kind === 'saved') {
        showToast(
          t('recovery.saved', { duration: formatDuration(result.durationSec) })
        )
      } else {
        await confirm({
          icon: 'triangle-alert',
          tone: 'warning',
          title: t(`recovery.${result.kind}.title`),
          message: t(`recovery.${result.kind}.message`),
          confirmLabel: t('recovery.acknowledge'),
          cancelLabel: null,
        })
      }
    }
  })

  useEffect(() => {
    void controller.recover().then((results) => reportResults(results))
    return lifecycle.subscribeToForeground(async () => {
      const results = await controller.recover()
      // The user has already been told of a save that keeps failing.
      await reportResults(results.filter(({ kind }) => kind !== 'saveFailed'))
    })
  }, [controller, lifecycle])
}
