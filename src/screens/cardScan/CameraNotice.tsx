import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import { Button, EmptyState, Footer, useAnnouncement } from '@/components'
import type { CardScan } from '@/features/cards/useCardScan'

interface CameraNoticeProps {
  cause: 'denied' | 'missing'
  scan: CardScan
  recoveryLabel: string
  onRecover(): void
}

export function CameraNotice({
  cause,
  scan,
  recoveryLabel,
  onRecover,
}: CameraNoticeProps): ReactElement {
  const { t } = useTranslation('cards')
  const title = t(`camera.${cause}.title`)
  const message = t(`camera.${cause}.message`)
  useAnnouncement(`${title}\n${message}`)

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="camera-off"
          tone="warning"
          title={title}
          message={message}
        />
      </ScrollView>
      <Footer>
        <Button
          icon="image"
          label={t('camera.chooseFromLibrary')}
          isLoading={scan.isBusy}
          onPress={scan.scanFromLibrary}
        />
        <Button variant="neutral" label={recoveryLabel} onPress={onRecover} />
      </Footer>
    </>
  )
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } })
