import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import { IconButton, NavBar, Screen } from '@/components'
import { CardImage } from '@/features/cards/components/CardImage'
import { useScreenCard } from '@/features/cards/useScreenCard'
import type { ScreenProps } from '@/navigation/types'
import { darkTheme, ThemeContext } from '@/theme'

const BUTTON_ZOOM = 2.5
const MAX_ZOOM = 5

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value))
}

export function CardImageScreen({
  route,
}: ScreenProps<'CardImage'>): ReactElement {
  const { t } = useTranslation('cards')
  const card = useScreenCard(route.params.cardId)
  const { width, height } = useSafeAreaFrame()
  const [isZoomed, setIsZoomed] = useState(false)
  const zoom = useSharedValue(1)
  // From -1 to 1, as a share of the overflow, so that zooming out also recenters the image.
  const panX = useSharedValue(0)
  const panY = useSharedValue(0)

  const pinchGesture = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange }) =>
      zoom.set(clampValue(zoom.get() * scaleChange, 1, MAX_ZOOM)),
    onDeactivate: () => setIsZoomed(zoom.get() > 1),
  })
  const panGesture = usePanGesture({
    runOnJS: true,
    onUpdate: ({ changeX, changeY }) => {
      const overflow = (zoom.get() - 1) / 2
      if (overflow <= 0) return
      panX.set(clampValue(panX.get() + changeX / width / overflow, -1, 1))
      panY.set(clampValue(panY.get() + changeY / height / overflow, -1, 1))
    },
  })
  const gesture = useSimultaneousGestures(pinchGesture, panGesture)
  const zoomStyle = useAnimatedStyle(() => {
    const overflow = (zoom.get() - 1) / 2
    return {
      transform: [
        { translateX: panX.get() * overflow * width },
        { translateY: panY.get() * overflow * height },
        { scale: zoom.get() },
      ],
    }
  })

  function toggleZoom() {
    zoom.set(withTiming(isZoomed ? 1 : BUTTON_ZOOM))
    setIsZoomed(!isZoomed)
  }

  return (
    <ThemeContext value={darkTheme}>
      <Screen>
        <NavBar leading="close" title={t('image.title')}>
          <IconButton
            icon={isZoomed ? 'zoom-out' : 'zoom-in'}
            label={t(isZoomed ? 'image.zoomOut' : 'image.zoomIn')}
            onPress={toggleZoom}
          />
        </NavBar>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.viewport}>
            <Animated.View style={[styles.fill, zoomStyle]}>
              {card && (
                <CardImage card={card} variant="full" style={styles.fill} />
              )}
            </Animated.View>
          </View>
        </GestureDetector>
      </Screen>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
})
