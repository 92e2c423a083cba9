// nanoid needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values'

import { createElement, useState } from 'react'
import { AppRegistry } from 'react-native'

import { App } from '@/App'
import { createNativeServices, readDeviceLocale } from '@/device/native'

import { name as appName } from './app.json'

const services = createNativeServices()

function Root() {
  // After a language change Android mounts the app again, but keeps the JavaScript runtime.
  const [device] = useState(() => ({ ...services, locale: readDeviceLocale() }))
  return createElement(App, { device })
}

AppRegistry.registerComponent(appName, () => Root)
