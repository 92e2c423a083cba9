import { useRef, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type {
  AccessibilityActionEvent,
  GestureResponderEvent,
} from 'react-native'

import { createThemedStyles, MIN_TARGET_SIZE, radii } from '@/theme'

import { formatDuration } from '../recapTime'
import { computeBarHeights } from '../waveform'

const MAX_BAR_COUNT = 34
const MIN_BAR_PITCH = 5
const MIN_BAR_HEIGHT = 4
const MAX_BAR_HEIGHT = 30
const SEEK_STEP_SEC = 5
const SEEK_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

interface WaveformProps {
  levels: readonly number[]
  durationSec: number
  positionSec: number
  /** Reports the position under the finger during a drag, and null when the drag ends. */
  onScrub(positionSec: number | null): void
  onSeek(positionSec: number): void
}

export function Waveform({
  levels,
  durationSec,
  positionSec,
  onScrub,
  onSeek,
}: WaveformProps): ReactElement {
  const { t } = useTranslation('recapDetail')
  const styles = useStyles()
  const [width, setWidth] = useState(MAX_BAR_COUNT * MIN_BAR_PITCH)
  // `locationX` is unreliable once the finger leaves the view, so a drag is tracked by `pageX`.
  const leftEdgePageX = useRef(0)
  const barCount = Math.min(MAX_BAR_COUNT, Math.floor(width / MIN_BAR_PITCH))
  const playedBarCount = Math.round((barCount * positionSec) / durationSec)

  const clampPosition = (value: number) =>
    Math.min(durationSec, Math.max(0, value))
  const getTouchPosition = ({ nativeEvent }: GestureResponderEvent) =>
    clampPosition(
      (durationSec * (nativeEvent.pageX - leftEdgePageX.current)) / width
    )

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1
    onSeek(clampPosition(positionSec + direction * SEEK_STEP_SEC))
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('player.position')}
      aria-valuemin={0}
      aria-valuemax={durationSec}
      aria-valuenow={Math.floor(positionSec)}
      aria-valuetext={t('player.positionValue', {
        position: formatDuration(positionSec),
        duration: formatDuration(durationSec),
      })}
      accessibilityActions={SEEK_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        leftEdgePageX.current = nativeEvent.pageX - nativeEvent.locationX
      }}
      onResponderMove={(event) => onScrub(getTouchPosition(event))}
      onResponderRelease={(event) => {
        onSeek(getTouchPosition(event))
        onScrub(null)
      }}
      onResponderTerminate={() => onScrub(null)}
      style={styles.track}
    >
      {computeBarHeights(levels, barCount).map((height, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < playedBarCount && styles.playedBar,
            { height: Math.max(MIN_BAR_HEIGHT, height * MAX_BAR_HEIGHT) },
          ]}
        />
      ))}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: MIN_TARGET_SIZE,
    pointerEvents: 'box-only',
  },
  bar: {
    width: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.border.strong,
    opacity: 0.75,
  },
  playedBar: { backgroundColor: colors.accent.solid, opacity: 1 },
}))
