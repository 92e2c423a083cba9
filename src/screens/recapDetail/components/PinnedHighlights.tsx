import { useRef } from 'react'
import type { ComponentRef, ReactElement } from 'react'
import { ScrollView } from 'react-native'
import type { LayoutChangeEvent } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'

import type { Highlight } from '@/api/generated'
import { HighlightChip } from '@/features/recaps/components/HighlightChip'
import { orderHighlights } from '@/features/recaps/highlights'
import { createThemedStyles, durationsMs, spacing } from '@/theme'

import type { HighlightSelection } from '../hooks/useHighlightSelection'
import { HighlightButton } from './HighlightButton'

interface PinnedHighlightsProps {
  highlights: readonly Highlight[]
  selection: HighlightSelection
}

export function PinnedHighlights({
  highlights,
  selection,
}: PinnedHighlightsProps): ReactElement {
  const styles = useStyles()
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null)

  function revealChip({ nativeEvent }: LayoutChangeEvent) {
    scrollViewRef.current?.scrollTo({
      x: nativeEvent.layout.x - spacing.gutter,
      animated: false,
    })
  }

  return (
    <Animated.View
      testID="pinned-highlights"
      entering={FadeIn.duration(durationsMs.fade)}
      style={styles.bar}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {orderHighlights(highlights).map((highlight) => {
          const isSelected = highlight.id === selection.selectedId
          return (
            <HighlightButton
              key={highlight.id}
              highlight={highlight}
              selection={selection}
              onLayout={isSelected ? revealChip : undefined}
            >
              <HighlightChip
                highlight={highlight}
                size="large"
                isSelected={isSelected}
              />
            </HighlightButton>
          )
        })}
      </ScrollView>
    </Animated.View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderColor: colors.border.default,
    backgroundColor: colors.bg.base,
  },
  chips: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
}))
