import { AppRegistry } from 'react-native'

import { createNativeCalendarGateway } from '@/services/calendar/native/createNativeCalendarGateway'
import { createNativeFileGateway } from '@/services/file/native/createNativeFileGateway'
import { createNativeHistoryStore } from '@/services/history/native/createNativeHistoryStore'
import { createNativeSystemGateway } from '@/services/system/native/createNativeSystemGateway'

import { App } from './App'
import { name as appName } from './app.json'

const services = {
  calendar: createNativeCalendarGateway(),
  history: createNativeHistoryStore(),
  files: createNativeFileGateway(),
  system: createNativeSystemGateway(),
}

const Root = () => <App services={services} />

AppRegistry.registerComponent(appName, () => Root)
