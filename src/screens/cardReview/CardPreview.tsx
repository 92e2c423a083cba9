import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { Icon, Text, Touchable } from '@/components'
import {
  CARD_ASPECT_RATIO,
  CardImage,
} from '@/features/cards/components/CardImage'
import type { CardView } from '@/services/records'
import { createThemedStyles, radii, spacing } from '@/theme'

interface CardPreviewProps {
  card: CardView
  /** Makes room for a notice above it. */
  isCompact: boolean
}

export function CardPreview({
  card,
  isCompact,
}: CardPreviewProps): ReactElement {
  const { t } = useTranslation('cards')
  const styles = useStyles()
  const navigation = useNavigation()

  function openImage() {
    Keyboard.dismiss()
    navigation.navigate('CardImage', { cardId: card.id })
  }

  return (
    <Touchable
      aria-label={t('image.view')}
      feedback="fade"
      onPress={openImage}
      style={[styles.preview, isCompact ? styles.compact : styles.full]}
    >
      {isCompact ? (
        <>
          <CardImage card={card} variant="thumbnail" style={styles.thumbnail} />
          <Text weight="medium" style={styles.label}>
            {t('image.view')}
          </Text>
          <Icon name="maximize-2" size={18} tone="muted" />
        </>
      ) : (
        <CardImage card={card} variant="full" style={styles.image} />
      )}
    </Touchable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.bg.muted,
  },
  // The image gives up height so that the form fits without scrolling.
  full: { flexGrow: 1, minHeight: 140, maxHeight: 196, padding: spacing.xl },
  compact: { flexDirection: 'row', gap: spacing.lg, padding: 14 },
  image: {
    flex: 1,
    maxWidth: '100%',
    aspectRatio: CARD_ASPECT_RATIO,
    borderRadius: radii.chip,
  },
  thumbnail: { width: 77 },
  label: { flex: 1 },
}))
