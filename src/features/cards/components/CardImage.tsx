import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, StyleSheet, View } from 'react-native'
import type { StyleProp, ViewStyle } from 'react-native'

import { Icon, Text } from '@/components'
import { useSyncState } from '@/services/hooks'
import type { CardView } from '@/services/records'
import { createThemedStyles, spacing } from '@/theme'

import { useCardImage } from '../useCardImage'

/** The proportions of a standard 3.5 × 2 inch card. */
export const CARD_ASPECT_RATIO = 1.75

interface CardImageProps {
  card: CardView
  /** A thumbnail fills its frame; a full image is never cropped, and explains its absence. */
  variant: 'thumbnail' | 'full'
  style?: StyleProp<ViewStyle>
}

/** Decorative: the control around it carries the accessible label. */
export function CardImage(props: CardImageProps): ReactElement {
  // Without the key, a recycled row would show the previous card's image while it loads.
  return <CardImageContent key={props.card.id} {...props} />
}

function CardImageContent({ card, variant, style }: CardImageProps) {
  const { t } = useTranslation('cards')
  const styles = useStyles()
  const isOnline = useSyncState((state) => state.isOnline)
  const { data: uri, isError } = useCardImage(card)
  const [undecodableUri, setUndecodableUri] = useState<string>()
  const isThumbnail = variant === 'thumbnail'
  const isShown = uri !== undefined && uri !== undecodableUri
  const isMissing = !isShown && (isError || uri !== undefined)
  const hasNotice = isMissing && !isThumbnail

  return (
    <View
      style={[
        styles.frame,
        isThumbnail && styles.thumbnail,
        hasNotice ? styles.notice : style,
      ]}
    >
      {isShown && (
        <Image
          testID="card-image"
          source={{ uri }}
          resizeMode={isThumbnail ? 'cover' : 'contain'}
          // Android otherwise decodes each thumbnail at the photo's full size.
          resizeMethod={isThumbnail ? 'resize' : 'none'}
          accessibilityIgnoresInvertColors
          onError={() => setUndecodableUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isMissing && (
        <Icon
          name={isThumbnail ? 'id-card' : 'image-off'}
          size={24}
          tone="muted"
        />
      )}
      {hasNotice && (
        <Text variant="callout" tone="muted" isCentered>
          {t(isOnline ? 'image.unavailable' : 'image.offline')}
        </Text>
      )}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    overflow: 'hidden',
  },
  // Unlike the image, the text needs the whole width and can outgrow a card's proportions.
  notice: { flexGrow: 1, alignSelf: 'stretch' },
  thumbnail: {
    width: 91,
    aspectRatio: CARD_ASPECT_RATIO,
    borderWidth: 1,
    borderRadius: spacing.sm,
    borderColor: colors.border.default,
    backgroundColor: colors.bg.muted,
  },
}))
