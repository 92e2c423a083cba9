// nanoid needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values'

import { createElement } from 'react'
import { AppRegistry } from 'react-native'

import { App } from '@/App'
import { createNativeServices } from '@/device/native'

import { name as appName } from './app.json'

const device = createNativeServices()

function Root() {
  return createElement(App, { device })
}

AppRegistry.registerComponent(appName, () => Root)
