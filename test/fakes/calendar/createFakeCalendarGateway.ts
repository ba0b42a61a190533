import { CalendarError } from '@/services/calendar/CalendarError'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import { copyFields, findChangedFields } from '@/features/snapshot/snapshotFields'
import type { EventSnapshot } from '@/types/snapshot'
import { createDeviceControls } from './createDeviceControls'
import { createDeviceState, type DeviceOptions, type WriteKind } from './createDeviceState'
import { createMemoryDatabase } from './createMemoryDatabase'

export const createMemoryDevice = (options: DeviceOptions) => {
  const state = createDeviceState(options)
  const database = createMemoryDatabase()
  const controls = createDeviceControls(state, database)

  const assertPermission = () => {
    if (state.permission !== 'granted') {
      throw new CalendarError('permissionDenied', `permission is ${state.permission}`)
    }
  }

  const assertWritable = (calendarId: string, snapshot: EventSnapshot, kind: WriteKind) => {
    const calendar = state.calendars.get(calendarId)
    if (!calendar) throw new CalendarError('calendarMissing', `calendarId ${calendarId} is unknown`)
    if (!calendar.isWritable) {
      throw new CalendarError('readOnly', `calendarId ${calendarId} is read-only`)
    }
    if (state.shouldFailWrite?.(snapshot, kind)) {
      throw new CalendarError('rejected', `injected ${kind} failure`)
    }
  }

  const gateway: CalendarGateway = {
    getPermissionStatus: async () => state.permission,
    requestPermission: async () => state.promptForPermission(),

    listCalendars: async () => {
      assertPermission()
      return controls.listStoredCalendars()
    },

    createCalendar: async ({ title, color }) => {
      assertPermission()
      return state.addCalendar({ title, color, source: 'iCloud' })
    },

    listOccurrences: async query => {
      assertPermission()
      return controls.listStoredOccurrences(query)
    },

    findEvent: async known => {
      assertPermission()
      return database.readEvent(known.id)
    },

    findEvents: async knownEvents => {
      assertPermission()
      return knownEvents.map(known => database.readEvent(known.id))
    },

    createEvent: async (calendarId, snapshot) => {
      await state.delayWrite()
      assertPermission()
      assertWritable(calendarId, snapshot, 'create')
      return controls.user.addEvent(calendarId, snapshot)
    },

    updateEvent: async (current, snapshot) => {
      await state.delayWrite()
      assertPermission()
      const stored = database.readEvent(current.id)
      if (!stored) {
        const code = state.calendars.has(current.calendarId) ? 'rejected' : 'calendarMissing'
        throw new CalendarError(code, `event id ${current.id} is unknown`)
      }
      assertWritable(stored.calendarId, snapshot, 'update')
      const changedFields = findChangedFields(current.snapshot, snapshot)
      controls.user.editEvent(current.id, copyFields({} as EventSnapshot, snapshot, changedFields))
    },

    deleteEvent: async ({ id }) => {
      await state.delayWrite()
      assertPermission()
      const stored = database.readEvent(id)
      if (!stored) return
      assertWritable(stored.calendarId, stored.snapshot, 'delete')
      controls.user.deleteEvent(id)
    },

    // Neither platform stores a rule that repeats within a day.
    canStoreSeries: ({ rrule }) => !/HOUR|MINUTE|SECOND/.test(rrule ?? ''),
    canUpdateInPlace: () => true,
  }

  return { gateway, ...controls }
}

/** Returns an in-memory `CalendarGateway` that also has the controls of `createDeviceControls`. */
export const createFakeCalendarGateway = (options: DeviceOptions = {}) => {
  const { gateway, ...controls } = createMemoryDevice(options)
  return { ...gateway, ...controls }
}
