import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { StyleProp, ViewStyle } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useStore } from 'zustand'

import { FieldMessage, Spinner, Text, Touchable } from '@/components'
import { useFormatters } from '@/i18n'
import { useSyncState } from '@/services/hooks'
import type { RecapView } from '@/services/records'
import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  useTheme,
} from '@/theme'

import type { Playback, PlaybackState } from '../playback'
import { formatDuration } from '../recapTime'
import { Waveform } from './Waveform'

export const PLAYBACK_BAR_HEIGHT = 60

/** The icon font has only outlines, and these two symbols are filled. */
const SYMBOL_PATHS = {
  paused: 'M6.5 3.5v13L17 10Z',
  playing: 'M5 4h2.5v12H5ZM12.5 4H15v12h-2.5Z',
}

interface PlaybackBarProps {
  recap: RecapView
  playback: Playback
  style?: StyleProp<ViewStyle>
}

export function PlaybackBar({
  recap,
  playback,
  style,
}: PlaybackBarProps): ReactElement {
  const { t } = useTranslation('recapDetail')
  const styles = useStyles()
  const { formatNumber } = useFormatters()
  const { phase, positionMs, speed, failure } = useStore(playback.store)
  const [scrubPositionSec, setScrubPositionSec] = useState<number | null>(null)
  const positionSec = Math.min(
    recap.durationSec,
    scrubPositionSec ?? positionMs / 1000
  )
  const isAtStart = phase === 'paused' && positionSec === 0
  const speedLabel = `${formatNumber(speed)}×`

  return (
    <View style={[styles.bar, style]}>
      <View style={styles.controls}>
        <Touchable
          aria-label={t(`player.toggle.${phase}`)}
          aria-busy={phase === 'loading'}
          onPress={phase === 'paused' ? playback.play : playback.pause}
          style={[styles.button, styles.playButton]}
        >
          <PhaseSymbol phase={phase} />
        </Touchable>
        <Waveform
          levels={recap.waveformLevels}
          durationSec={recap.durationSec}
          positionSec={positionSec}
          onScrub={setScrubPositionSec}
          onSeek={(targetSec) =>
            void playback.seek(Math.round(targetSec * 1000))
          }
        />
        <Text
          aria-hidden
          variant="callout"
          weight="medium"
          tone="muted"
          isTabular
        >
          {formatDuration(isAtStart ? recap.durationSec : positionSec)}
        </Text>
        <Touchable
          aria-label={t('player.speed', { speed: speedLabel })}
          hasSelectionHaptic
          onPress={playback.cycleSpeed}
          style={[styles.button, styles.speedButton]}
        >
          <Text variant="callout" weight="semibold">
            {speedLabel}
          </Text>
        </Touchable>
      </View>
      {failure && <FailureMessage recap={recap} failure={failure} />}
    </View>
  )
}

function PhaseSymbol({ phase }: Pick<PlaybackState, 'phase'>) {
  const color = useTheme().colors.fg.onSolid
  if (phase === 'loading') return <Spinner tone="onSolid" />
  return (
    <Svg width={20} height={20} viewBox="0 0 20 20">
      <Path
        d={SYMBOL_PATHS[phase]}
        fill={color}
        stroke={color}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </Svg>
  )
}

function FailureMessage({
  recap,
  failure,
}: Pick<PlaybackState, 'failure'> & { recap: RecapView }) {
  const { t } = useTranslation('recapDetail')
  const styles = useStyles()
  const isOnline = useSyncState((state) => state.isOnline)

  function getCause() {
    if (failure === 'playing') return 'unplayable'
    if (recap.audioRemoteKey === null) return 'notUploaded'
    return isOnline ? 'download' : 'offline'
  }

  return (
    <FieldMessage
      error={t(`player.failure.${getCause()}`)}
      style={styles.failure}
    />
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    justifyContent: 'center',
    minHeight: PLAYBACK_BAR_HEIGHT,
    padding: 7,
    borderWidth: 1,
    borderRadius: PLAYBACK_BAR_HEIGHT / 2,
    borderColor: colors.border.default,
    backgroundColor: colors.bg.raised,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 11 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: radii.pill,
  },
  playButton: { backgroundColor: colors.accent.solid },
  speedButton: {
    paddingHorizontal: spacing.xxs,
    backgroundColor: colors.bg.muted,
  },
  failure: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
}))
