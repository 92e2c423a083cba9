import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components'
import { createThemedStyles, radii, spacing } from '@/theme'

const TOPICS = ['vendor', 'product', 'price', 'moq', 'nextStep'] as const
const TOPIC_GAP = 17
const DOT_SIZE = 3

export function TopicPrompts({
  isCompact,
}: {
  isCompact: boolean
}): ReactElement {
  const { t } = useTranslation('recording')
  const styles = useStyles()
  // A dot separates two topics only if they are on the same line.
  const [topOffsets, setTopOffsets] = useState<Record<number, number>>({})

  return (
    <View accessible style={[styles.prompts, !isCompact && styles.regular]}>
      <Text variant="caption" tone="muted" isCentered>
        {t('prompts.title')}
      </Text>
      <View style={styles.topics}>
        {TOPICS.map((topic, index) => (
          <View
            key={topic}
            onLayout={({ nativeEvent: { layout } }) =>
              setTopOffsets((offsets) => ({ ...offsets, [index]: layout.y }))
            }
            style={styles.topic}
          >
            {index > 0 && topOffsets[index] === topOffsets[index - 1] && (
              <View style={styles.dot} />
            )}
            <Text
              variant={isCompact ? 'caption' : 'label'}
              weight="medium"
              tone="muted"
            >
              {t(`prompts.topics.${topic}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  prompts: { gap: spacing.xs, paddingTop: spacing.xs },
  regular: { flexGrow: 2 },
  topics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: TOPIC_GAP,
  },
  topic: { justifyContent: 'center' },
  dot: {
    position: 'absolute',
    left: -(TOPIC_GAP + DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.fg.muted,
  },
}))
