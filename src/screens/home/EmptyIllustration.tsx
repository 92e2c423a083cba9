import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { G, Path, Rect } from 'react-native-svg'

import { AWNING_PATH, AWNING_STRIPES_PATH, Logo } from '@/components'
import { useTheme } from '@/theme'

const WIDTH = 280
const HEIGHT = 108
const BOOTH_OFFSETS = [4, 202.4]

/** The logo as a booth between two grey ones. */
export function EmptyIllustration(): ReactElement {
  const { colors } = useTheme()
  const grey = colors.border.default
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        {BOOTH_OFFSETS.map((offset) => (
          <G key={offset} transform={`translate(${offset} 37) scale(1.15)`}>
            <Path d="M9 24h4v19h38V24h4v35H9z" fill={grey} />
            <Path d={AWNING_PATH} fill={grey} />
            <Path d={AWNING_STRIPES_PATH} fill={colors.bg.muted} />
          </G>
        ))}
        <Rect y={104} width={WIDTH} height={2} rx={1} fill={grey} />
      </Svg>
      <View style={styles.logo}>
        <Logo size={HEIGHT} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  logo: { position: 'absolute', left: (WIDTH - HEIGHT) / 2 },
})
