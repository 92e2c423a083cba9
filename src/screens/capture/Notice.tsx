import { useNavigation } from '@react-navigation/native'
import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import {
  Button,
  EmptyState,
  Footer,
  NavBar,
  useAnnouncement,
} from '@/components'

type NoticeAction = Pick<
  ComponentProps<typeof Button>,
  'label' | 'icon' | 'isLoading' | 'onPress'
>

interface NoticeProps extends ComponentProps<typeof EmptyState> {
  primaryAction: NoticeAction
  /** Defaults to "Not now", which closes the screen. */
  secondaryAction?: NoticeAction
}

/** Fills the screen until it is answered, since the user may be on a call when it appears. */
export function Notice({
  primaryAction,
  secondaryAction,
  ...content
}: NoticeProps): ReactElement {
  const { t } = useTranslation('recording')
  const navigation = useNavigation()
  const closeAction = { label: t('notNow'), onPress: () => navigation.goBack() }
  useAnnouncement(`${content.title}\n${content.message}`)

  return (
    <>
      <NavBar leading="close" />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState tone="warning" {...content} />
      </ScrollView>
      <Footer>
        <Button {...primaryAction} />
        <Button variant="neutral" {...(secondaryAction ?? closeAction)} />
      </Footer>
    </>
  )
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } })
