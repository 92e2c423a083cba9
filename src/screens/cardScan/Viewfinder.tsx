import { useIsFocused } from '@react-navigation/native'
import { useRef, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import {
  Icon,
  Spinner,
  Text,
  Touchable,
  useHaptics,
  useToastClearance,
} from '@/components'
import type { TouchableProps } from '@/components'
import type { CameraHandle } from '@/device'
import type { CardScan } from '@/features/cards/useCardScan'
import { useDevice } from '@/services/hooks'
import { createThemedStyles, radii, spacing } from '@/theme'

import { CardFrame } from './CardFrame'

const SHUTTER_SIZE = 84

interface ViewfinderProps {
  scan: CardScan
  onUnavailable(): void
}

export function Viewfinder({
  scan,
  onUnavailable,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation('cards')
  const styles = useStyles()
  const { CameraView } = useDevice()
  const haptics = useHaptics()
  const isFocused = useIsFocused()
  const handleControlsLayout = useToastClearance()
  const cameraRef = useRef<CameraHandle>(null)
  const [isReady, setIsReady] = useState(false)
  const [isFlashOn, setIsFlashOn] = useState(false)

  function capturePhoto() {
    const camera = cameraRef.current
    if (!camera) return
    haptics.trigger('impact')
    void scan.scanFromCamera(() => camera.capturePhoto())
  }

  return (
    <>
      <View style={styles.preview}>
        <CameraView
          ref={cameraRef}
          isActive={isFocused}
          isFlashOn={isFlashOn}
          onReady={() => setIsReady(true)}
          onUnavailable={onUnavailable}
        />
        <CardFrame />
      </View>
      <View onLayout={handleControlsLayout} style={styles.controls}>
        <Control label={t('scan.library')} onPress={scan.scanFromLibrary}>
          <View style={styles.circle}>
            <Icon name="image" size={24} />
          </View>
        </Control>
        <Control
          label={t('scan.capture')}
          isPrimary
          disabled={!isReady}
          aria-busy={scan.isBusy}
          onPress={capturePhoto}
        >
          <View style={styles.shutterRing}>
            <View style={styles.shutter}>
              {scan.isBusy && <Spinner size={28} tone="inverse" />}
            </View>
          </View>
        </Control>
        <Control
          label={t('scan.flash')}
          role="switch"
          aria-checked={isFlashOn}
          hasSelectionHaptic
          onPress={() => setIsFlashOn(!isFlashOn)}
        >
          <View style={[styles.circle, isFlashOn && styles.activeCircle]}>
            <Icon
              name={isFlashOn ? 'zap' : 'zap-off'}
              size={24}
              tone={isFlashOn ? 'inverse' : 'default'}
            />
          </View>
        </Control>
      </View>
    </>
  )
}

interface ControlProps extends TouchableProps {
  label: string
  isPrimary?: boolean
}

function Control({ label, isPrimary, children, ...props }: ControlProps) {
  const styles = useStyles()
  return (
    <Touchable aria-label={label} {...props} style={styles.control}>
      <View style={styles.controlFace}>{children}</View>
      <Text
        variant="label"
        weight={isPrimary ? 'semibold' : 'medium'}
        tone={isPrimary ? 'default' : 'muted'}
        isCentered
      >
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { flex: 1, marginTop: spacing.md, overflow: 'hidden' },
  controls: {
    flexDirection: 'row',
    paddingTop: spacing.xxl,
    paddingBottom: spacing.lg,
    paddingHorizontal: 10,
  },
  control: { flex: 1, alignItems: 'center', gap: spacing.md },
  controlFace: { justifyContent: 'center', height: SHUTTER_SIZE },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    borderRadius: radii.pill,
    backgroundColor: colors.bg.muted,
  },
  activeCircle: { backgroundColor: colors.bg.inverse },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radii.pill,
    borderColor: colors.fg.onSolid,
  },
  shutter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.fg.onSolid,
  },
}))
