import { useContext } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createThemedStyles, radii, spacing } from '@/theme'

import { Button } from '../Button'
import type { IconName } from '../Icon'
import { IconCircle } from '../IconCircle'
import type { CircleTone } from '../IconCircle'
import { Text } from '../Text'
import { IsClosingContext } from './Portal'
import { Scrim } from './Scrim'
import { useAndroidBack } from './useAndroidBack'
import { useScreenReaderFocus } from './useScreenReaderFocus'
import { useTransitionProgress } from './useTransitionProgress'

export interface DialogOptions {
  icon: IconName
  /** `danger` also makes the confirm button red. */
  tone: CircleTone
  title: string
  message: string
  confirmLabel: string
  /** Defaults to "Cancel"; null leaves only the confirm button. */
  cancelLabel?: string | null
}

interface DialogProps extends DialogOptions {
  onAnswer(isConfirmed: boolean): void
}

export function Dialog({
  icon,
  tone,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onAnswer,
}: DialogProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const isClosing = useContext(IsClosingContext)
  const progress = useTransitionProgress(!isClosing)
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }))
  const cancel = () => onAnswer(false)
  useAndroidBack(!isClosing, cancel)
  const textRef = useScreenReaderFocus()

  return (
    <View
      style={[
        styles.frame,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Scrim opacity={progress} onPress={cancel} />
      <Animated.View
        role="alertdialog"
        aria-label={title}
        onAccessibilityEscape={cancel}
        style={[styles.dialog, fadeStyle]}
      >
        <ScrollView
          bounces={false}
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          <IconCircle icon={icon} tone={tone} size={56} />
          <View ref={textRef} accessible style={styles.text}>
            <Text role="heading" variant="heading" isCentered>
              {title}
            </Text>
            <Text tone="muted" isCentered>
              {message}
            </Text>
          </View>
        </ScrollView>
        <View style={styles.buttons}>
          {cancelLabel !== null && (
            <Button
              variant="neutral"
              label={cancelLabel ?? t('cancel')}
              onPress={cancel}
              style={styles.button}
            />
          )}
          <Button
            variant={tone === 'danger' ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
            style={styles.button}
          />
        </View>
      </Animated.View>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors, shadow, isDark }) => ({
  frame: { flex: 1, justifyContent: 'center' },
  dialog: {
    flexShrink: 1,
    gap: spacing.xxl,
    margin: spacing.gutter,
    padding: spacing.gutter,
    borderWidth: isDark ? 1 : 0,
    borderRadius: radii.panel,
    borderColor: colors.border.default,
    backgroundColor: colors.bg.raised,
    boxShadow: shadow,
  },
  // A scroll view grows by default, and Yoga would stretch the dialog to the full height for it.
  scrollView: { flexGrow: 0 },
  content: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.xs },
  text: { gap: spacing.md, marginTop: spacing.md },
  // Labels that do not fit side by side stack, with the confirm button on top.
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
}))
