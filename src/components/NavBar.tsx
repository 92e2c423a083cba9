import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { MIN_TARGET_SIZE, spacing } from '@/theme'

import { IconButton } from './IconButton'
import { Text } from './Text'

interface NavBarProps {
  /** Both kinds go back; `close` suits screens that slide up. */
  leading?: 'back' | 'close'
  title?: string
  /** A text action at the trailing edge needs more margin than icon buttons. */
  textAction?: ReactNode
  /** Icon buttons at the trailing edge. */
  children?: ReactNode
}

export function NavBar({
  leading = 'back',
  title,
  textAction,
  children,
}: NavBarProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  // A text action can be wider than the minimum, so its side is sized by its content.
  const sideStyle = [styles.side, !textAction && styles.equalSide]
  return (
    <View style={styles.bar}>
      <View style={sideStyle}>
        <IconButton
          icon={leading === 'back' ? 'chevron-left' : 'x'}
          label={t(leading)}
          onPress={() => navigation.goBack()}
        />
      </View>
      {title !== undefined && (
        <Text
          role="heading"
          variant="headline"
          isCentered
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[sideStyle, styles.trailing]}>
        {children}
        {textAction && <View style={styles.textAction}>{textAction}</View>}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
  },
  // Equal minimum widths keep the title centered beside up to two icon buttons.
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    minWidth: 2 * MIN_TARGET_SIZE,
  },
  equalSide: { flexBasis: 0 },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  textAction: { paddingRight: spacing.lg },
})
