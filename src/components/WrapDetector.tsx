import { Children } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { StyleProp, ViewStyle } from 'react-native'

interface WrapDetectorProps {
  /** Tells whether `children` need more than one line. */
  onChange(isWrapped: boolean): void
  style?: StyleProp<ViewStyle>
  itemStyle?: StyleProp<ViewStyle>
  children: ReactNode
}

/** Lays out an invisible copy of a row at its parent's width, for any language and text size. */
export function WrapDetector({
  onChange,
  style,
  itemStyle,
  children,
}: WrapDetectorProps): ReactElement {
  const lastIndex = Children.count(children) - 1
  return (
    <View aria-hidden style={[styles.row, style]}>
      {Children.map(children, (child, index) => (
        <View
          onLayout={({ nativeEvent }) => {
            if (index === lastIndex) onChange(nativeEvent.layout.y > 0)
          }}
          style={itemStyle}
        >
          {child}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    opacity: 0,
    pointerEvents: 'none',
  },
})
