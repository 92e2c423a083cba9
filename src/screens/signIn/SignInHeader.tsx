import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context'

import { Logo, Text, useIsKeyboardVisible } from '@/components'
import { brandColors, spacing, useTheme } from '@/theme'

const STRIPE_COLORS = Array.from({ length: 7 }, (_, index) =>
  index % 2 === 0 ? brandColors.base : brandColors.stripe
)
const STRIPE_RADIUS = 28
const MIN_FRAME_HEIGHT_FOR_LOGO = 660

/** Takes the height that the form leaves, and drops the logo and tagline where that is little. */
export function SignInHeader(): ReactElement {
  const { t } = useTranslation('auth')
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const frame = useSafeAreaFrame()
  const isKeyboardVisible = useIsKeyboardVisible()

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <View style={styles.stripes}>
        {STRIPE_COLORS.map((backgroundColor, index) => (
          <View key={index} style={[styles.stripe, { backgroundColor }]} />
        ))}
      </View>
      {!isKeyboardVisible && frame.height >= MIN_FRAME_HEIGHT_FOR_LOGO && (
        <View style={styles.logo}>
          <Logo size={96} color={colors.fg.onSolid} />
        </View>
      )}
      <Text role="heading" variant="display" tone="onSolid">
        Boothnote
      </Text>
      {!isKeyboardVisible && (
        <Text tone="onSolid" isCentered style={styles.tagline}>
          {t('tagline')}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: STRIPE_RADIUS + spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  stripes: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  stripe: {
    flex: 1,
    borderBottomLeftRadius: STRIPE_RADIUS,
    borderBottomRightRadius: STRIPE_RADIUS,
  },
  logo: { marginBottom: spacing.xl },
  tagline: { marginTop: spacing.md },
})
