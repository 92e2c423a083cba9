import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'

import { useToastClearance } from '@/components'
import { PlaybackBar } from '@/features/recaps/components/PlaybackBar'
import type { Playback } from '@/features/recaps/playback'
import type { RecapView } from '@/services/records'
import { createThemedStyles, durationsMs, spacing } from '@/theme'

interface DockedPlaybackBarProps {
  recap: RecapView
  playback: Playback
  bottomOffset: number
  /** The height of the scrolling content below the bar, which is hidden. */
  coveredHeight: number
}

export function DockedPlaybackBar({
  recap,
  playback,
  bottomOffset,
  coveredHeight,
}: DockedPlaybackBarProps): ReactElement {
  const styles = useStyles()
  const handleLayout = useToastClearance()
  return (
    <Animated.View
      testID="docked-player"
      entering={FadeIn.duration(durationsMs.fade)}
      onLayout={handleLayout}
      style={[styles.dock, { bottom: bottomOffset }]}
    >
      <View style={[styles.backdrop, { bottom: -coveredHeight }]} />
      <PlaybackBar recap={recap} playback={playback} style={styles.bar} />
    </Animated.View>
  )
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  dock: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  backdrop: {
    position: 'absolute',
    top: '50%',
    left: -spacing.gutter,
    right: -spacing.gutter,
    backgroundColor: colors.bg.base,
  },
  bar: { boxShadow: shadow },
}))
