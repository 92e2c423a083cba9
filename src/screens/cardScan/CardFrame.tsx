import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components'
import { createThemedStyles, radii, spacing } from '@/theme'

const FRAME_SIZE = { width: 350, height: 220 }
const CORNER_OFFSET = -2

const CORNERS = [
  { top: CORNER_OFFSET, left: CORNER_OFFSET },
  { top: CORNER_OFFSET, right: CORNER_OFFSET },
  { bottom: CORNER_OFFSET, right: CORNER_OFFSET },
  { bottom: CORNER_OFFSET, left: CORNER_OFFSET },
]

/** Dims the camera preview around the area that the card should fill. Taps pass through to focus. */
export function CardFrame(): ReactElement {
  const { t } = useTranslation('cards')
  const styles = useStyles()
  return (
    <View style={styles.overlay}>
      <View style={styles.margin} />
      <View style={styles.frame}>
        {CORNERS.map((position, index) => (
          <View
            key={index}
            style={[
              styles.corner,
              position,
              { transform: [{ rotate: `${index * 90}deg` }] },
            ]}
          />
        ))}
      </View>
      <View style={styles.margin}>
        <View style={styles.hint}>
          <Text variant="callout" weight="semibold" isCentered>
            {t('scan.hint')}
          </Text>
        </View>
      </View>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'none',
  },
  margin: { flex: 1 },
  frame: {
    width: '100%',
    maxWidth: FRAME_SIZE.width,
    aspectRatio: FRAME_SIZE.width / FRAME_SIZE.height,
    borderRadius: radii.field,
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
  corner: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.card,
    borderColor: colors.fg.onSolid,
  },
  hint: {
    marginTop: spacing.xxl,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.bg.base,
  },
}))
