import { createCalendarGateway } from '@/services/calendar/native/createCalendarGateway'

import { createAndroidModule } from './android/createAndroidModule'
import { createCalendarProvider } from './android/createCalendarProvider'
import { createDeviceControls } from './createDeviceControls'
import { createDeviceState, type DeviceOptions } from './createDeviceState'
import { createMemoryDevice } from './createFakeCalendarGateway'
import { createEventStore } from './ios/createEventStore'
import { createIosModule } from './ios/createIosModule'

export const NATIVE_PLATFORMS = ['android', 'ios'] as const
export const TEST_PLATFORMS = ['memory', ...NATIVE_PLATFORMS] as const

const createAndroidDevice = (options: DeviceOptions) => {
  const state = createDeviceState(options)
  const provider = createCalendarProvider()
  const { nativeModule, setCalendarFlags } = createAndroidModule(state, provider)
  return {
    gateway: createCalendarGateway(nativeModule, 'android'),
    ...createDeviceControls(state, provider.database),
    nativeModule,
    setCalendarFlags,
    reuseRowIds: provider.reuseRowIds,
  }
}

const createIosDevice = (options: DeviceOptions) => {
  const state = createDeviceState(options)
  const store = createEventStore()
  const nativeModule = createIosModule(state, store)
  return {
    gateway: createCalendarGateway(nativeModule, 'ios'),
    ...createDeviceControls(state, store.database),
    nativeModule,
    changeEventIds: store.changeEventIds,
  }
}

const DEVICE_FACTORIES = {
  memory: createMemoryDevice,
  android: createAndroidDevice,
  ios: createIosDevice,
}

/**
 * Returns a `gateway` with the controls of `createDeviceControls`. For `android` and `ios` it is
 * the real gateway on `nativeModule`, whose methods a test can replace to count or fail calls.
 */
export const createTestDevice = <Platform extends keyof typeof DEVICE_FACTORIES>(
  platform: Platform,
  options: DeviceOptions = {},
) => DEVICE_FACTORIES[platform](options) as ReturnType<(typeof DEVICE_FACTORIES)[Platform]>
