import { Platform } from 'react-native'
import RNCalendarEvents from 'react-native-calendar-events'

import type { CalendarGateway } from '../CalendarGateway'
import { createCalendarGateway } from './createCalendarGateway'
import type { NativeCalendarModule } from './NativeCalendarModule'

// The library's declarations lack the patched fields and several that it has always returned.
const nativeModule = RNCalendarEvents as unknown as NativeCalendarModule

export const createNativeCalendarGateway = (): CalendarGateway =>
  createCalendarGateway(nativeModule, Platform.OS === 'ios' ? 'ios' : 'android')
