import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { isNearLimit, RECENT_LEVEL_COUNT } from '@/features/recording/limits'
import { useRecordingState } from '@/features/recording/RecordingProvider'
import { radii, useTheme } from '@/theme'

const BAR_WIDTH = 4
const FADED_BAR_COUNT = 12

/** The only component that renders on every progress event. */
export function LevelMeter({ height }: { height: number }): ReactElement {
  const { colors } = useTheme()
  const levels = useRecordingState((state) => state.recentLevels)
  const backgroundColor = useRecordingState(({ phase, elapsedSec }) => {
    if (phase !== 'recording') {
      return colors.border.strong
    }
    return isNearLimit(elapsedSec) ? colors.warning.solid : colors.danger.solid
  })
  const firstLevelIndex = levels.length - RECENT_LEVEL_COUNT

  return (
    <View aria-hidden style={[styles.meter, { height }]}>
      {Array.from({ length: RECENT_LEVEL_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              backgroundColor,
              height: height * (levels[firstLevelIndex + index] ?? 0),
              opacity: Math.min(1, (index + 2) / FADED_BAR_COUNT),
            },
          ]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: radii.pill },
})
