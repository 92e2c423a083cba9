import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'

import { CardsScreen } from '@/screens/cards/CardsScreen'
import { HomeScreen } from '@/screens/home/HomeScreen'
import { SettingsScreen } from '@/screens/settings/SettingsScreen'

import { SCENE_OVERLAP, TabBar } from './TabBar'
import type { TabParamList } from './types'

const Tab = createBottomTabNavigator<TabParamList>()

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        sceneStyle: { paddingBottom: SCENE_OVERLAP },
      }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Cards" component={CardsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  )
}
