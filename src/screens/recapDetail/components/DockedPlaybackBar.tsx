import type { ReactElement } from 'react'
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
}

export function DockedPlaybackBar({
  recap,
  playback,
  bottomOffset,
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
      <PlaybackBar recap={recap} playback={playback} style={styles.bar} />
    </Animated.View>
  )
}

const useStyles = createThemedStyles(({ shadow }) => ({
  dock: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  bar: { boxShadow: shadow },
}))
