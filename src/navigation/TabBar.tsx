import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon, Text, Touchable, useToastClearance } from '@/components'
import type { IconName } from '@/components'
import { createThemedStyles, spacing } from '@/theme'

import type { TabParamList } from './types'

/** How far tab scenes extend under the bar, which would otherwise clip the action panel's shadow. */
export const SCENE_OVERLAP = 32

type TabName = keyof TabParamList

const ICONS: Record<TabName, IconName> = {
  Home: 'audio-lines',
  Cards: 'id-card',
  Settings: 'settings',
}

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const handleLayout = useToastClearance()
  // On the other tabs, the action panel separates the bar from the content.
  const hasBorder = state.routes[state.index]?.name === 'Settings'

  return (
    <View
      style={[
        styles.bar,
        hasBorder && styles.border,
        { paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" onLayout={handleLayout} style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName
          const isSelected = index === state.index
          const tone = isSelected ? 'accent' : 'muted'

          function selectTab() {
            // Lists scroll to the top on this event.
            navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            })
            if (!isSelected) navigation.navigate(name)
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              onPress={selectTab}
              style={styles.tab}
            >
              <Icon name={ICONS[name]} size={24} tone={tone} />
              <Text
                variant="tab"
                tone={tone}
                weight={isSelected ? 'semibold' : 'medium'}
                numberOfLines={1}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          )
        })}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    marginTop: -SCENE_OVERLAP,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  border: { borderTopColor: colors.border.default },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.lg },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: 53,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxs,
  },
}))
