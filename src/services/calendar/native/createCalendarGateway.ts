import type { AuthorizationStatus } from 'react-native-calendar-events'

import type { DeviceCalendar, PermissionStatus } from '@/types/device'

import type { CalendarGateway } from '../CalendarGateway'
import { ANDROID_MAPPING } from './android/androidMapping'
import { classifyErrors } from './classifyErrors'
import { createEventReader } from './createEventReader'
import { createEventWriter } from './createEventWriter'
import { IOS_MAPPING } from './ios/iosMapping'
import type { NativeCalendar, NativeCalendarModule } from './NativeCalendarModule'

/** Owns new calendars on Android. On iOS the library uses iCloud, or else the local source. */
const LOCAL_ACCOUNT_NAME = 'Calsift'

const PERMISSION_STATUSES: Record<AuthorizationStatus, PermissionStatus> = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  undetermined: 'undetermined',
}

const readCalendar = (calendar: NativeCalendar): DeviceCalendar => ({
  id: calendar.id,
  title: calendar.title ?? '',
  color: calendar.color,
  source: calendar.source ?? '',
  isWritable: calendar.allowsModifications,
})

export const createCalendarGateway = (
  nativeModule: NativeCalendarModule,
  platform: 'ios' | 'android',
): CalendarGateway => {
  const mapping = platform === 'ios' ? IOS_MAPPING : ANDROID_MAPPING
  const reader = createEventReader(nativeModule, mapping)
  const writer = createEventWriter(nativeModule, mapping)

  const getPermissionStatus = async () => PERMISSION_STATUSES[await nativeModule.checkPermissions()]

  // The library rejects when the prompt is interrupted.
  const requestPermission = async () =>
    PERMISSION_STATUSES[await nativeModule.requestPermissions().catch(() => 'denied' as const)]

  const listCalendars = async () => (await nativeModule.findCalendars()).map(readCalendar)

  const createCalendar: CalendarGateway['createCalendar'] = async ({ title, color }) => {
    const calendarId = await nativeModule.saveCalendar({
      title,
      color,
      entityType: 'event',
      name: title,
      accessLevel: 'owner',
      ownerAccount: LOCAL_ACCOUNT_NAME,
      source: { name: LOCAL_ACCOUNT_NAME, isLocalAccount: true },
    })
    const calendar = (await listCalendars()).find(({ id }) => id === calendarId)
    if (!calendar) throw new Error(`findCalendars does not list the new calendarId ${calendarId}`)
    return calendar
  }

  return {
    getPermissionStatus: () => classifyErrors(nativeModule, getPermissionStatus),
    requestPermission,
    listCalendars: () => classifyErrors(nativeModule, listCalendars),
    createCalendar: calendar => classifyErrors(nativeModule, () => createCalendar(calendar)),
    listOccurrences: query => classifyErrors(nativeModule, () => reader.listOccurrences(query)),
    findEvent: known => classifyErrors(nativeModule, () => reader.findEvent(known)),
    findEvents: known => classifyErrors(nativeModule, () => reader.findEvents(known)),
    createEvent: (calendarId, snapshot) =>
      classifyErrors(nativeModule, () => writer.createEvent(calendarId, snapshot), calendarId),
    updateEvent: (current, snapshot) =>
      classifyErrors(nativeModule, () => writer.updateEvent(current, snapshot), current.calendarId),
    deleteEvent: current => classifyErrors(nativeModule, () => writer.deleteEvent(current)),
    canStoreSeries: mapping.canStoreSeries,
    canUpdateInPlace: mapping.canUpdateInPlace,
  }
}
