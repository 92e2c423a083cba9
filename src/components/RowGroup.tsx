import { Children, Fragment, isValidElement } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import type { StyleProp, ViewStyle } from 'react-native'

import { createThemedStyles, radii } from '@/theme'

export function Divider({
  style,
}: {
  style?: StyleProp<ViewStyle>
}): ReactElement {
  const styles = useStyles()
  return <View style={[styles.divider, style]} />
}

interface RowGroupProps {
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** A bordered card with a divider between its children. */
export function RowGroup({ style, children }: RowGroupProps): ReactElement {
  const styles = useStyles()
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <View style={[styles.group, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border.default },
  group: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border.default,
    backgroundColor: colors.bg.raised,
  },
}))
