import {
  NavigationContext,
  NavigationRouteContext,
  useIsFocused,
} from '@react-navigation/native'
import { useContext, useLayoutEffect, useState } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, KeyboardAvoidingView, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context'

import { createThemedStyles, durationsMs, radii, spacing } from '@/theme'

import { FormScrollView } from '../FormScrollView'
import { IconButton } from '../IconButton'
import { Text } from '../Text'
import { useBottomInset } from '../useBottomInset'
import { useConfirmDiscard } from './confirm'
import { IsClosingContext, Portal } from './Portal'
import { Scrim } from './Scrim'
import { useAndroidBack } from './useAndroidBack'
import { useScreenReaderFocus } from './useScreenReaderFocus'
import { useTransitionProgress } from './useTransitionProgress'

const DISMISS_DISTANCE = 96
const DISMISS_VELOCITY = 800

interface BottomSheetProps {
  title: string
  onClose(): void
  /** Asks for confirmation before the user dismisses the sheet. */
  hasUnsavedChanges?: boolean
  /** The sheet takes the full height, and `children` bring their own list and gutter. */
  isFullHeight?: boolean
  /** Limits `isFullHeight` on a tall screen. */
  maxHeight?: number
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode
  children: ReactNode
}

/** Open while it is mounted and its screen has focus. */
export function BottomSheet(props: BottomSheetProps): ReactElement | null {
  const navigation = useContext(NavigationContext)
  const route = useContext(NavigationRouteContext)
  const isFocused = useIsFocused()
  // Runs before the content mounts, so a field with `autoFocus` still opens the keyboard.
  useLayoutEffect(() => {
    Keyboard.dismiss()
    return () => Keyboard.dismiss()
  }, [])

  if (!isFocused) return null
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetSurface {...props} />
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  )
}

function SheetSurface({
  title,
  onClose,
  hasUnsavedChanges,
  isFullHeight,
  maxHeight,
  footer,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const frame = useSafeAreaFrame()
  const bottomInset = useBottomInset()
  const confirmDiscard = useConfirmDiscard()
  const isClosing = useContext(IsClosingContext)
  const isMotionReduced = useReducedMotion()
  const progress = useTransitionProgress(!isClosing, durationsMs.slide)
  const dragOffset = useSharedValue(0)
  const [height, setHeight] = useState(frame.height)

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose()
  }

  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: spacing.md,
    onUpdate: (event) => dragOffset.set(Math.max(0, event.translationY)),
    onDeactivate: (event) => {
      const isDismissal =
        event.translationY > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY
      if (!isDismissal || hasUnsavedChanges) dragOffset.set(withTiming(0))
      if (isDismissal) void requestClose()
    },
  })
  const motionStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced ? progress.get() : 1,
    transform: [
      {
        translateY:
          dragOffset.get() +
          (isMotionReduced ? 0 : (1 - progress.get()) * height),
      },
    ],
  }))
  useAndroidBack(!isClosing, requestClose)
  const titleRef = useScreenReaderFocus()

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Scrim opacity={progress} onPress={requestClose} />
      <View style={[styles.frame, { marginTop: insets.top + spacing.lg }]}>
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={requestClose}
          onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
          style={[
            styles.sheet,
            isFullHeight && [styles.fill, { maxHeight }],
            { paddingBottom: Math.max(bottomInset + spacing.xs, spacing.xl) },
            motionStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <Text
                  ref={titleRef}
                  accessible
                  role="heading"
                  variant="heading"
                  style={styles.fill}
                >
                  {title}
                </Text>
                <IconButton
                  icon="x"
                  tone="muted"
                  label={t('close')}
                  onPress={requestClose}
                />
              </View>
            </View>
          </GestureDetector>
          {isFullHeight ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <FormScrollView
              bounces={false}
              style={styles.scrollView}
              contentContainerStyle={styles.content}
            >
              {children}
            </FormScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.bg.raised,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.border.default,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
  },
  // A scroll view grows by default, and Yoga would stretch the sheet to the full height for it.
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
  footer: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
}))
