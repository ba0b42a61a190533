import type { DeviceCalendar, PermissionStatus } from '@/types/device'
import type { EventSnapshot } from '@/types/snapshot'
import { DEFAULT_CALENDARS } from './defaultCalendars'

export interface DeviceOptions {
  calendars?: DeviceCalendar[]
  permission?: PermissionStatus
}

export type WriteKind = 'create' | 'update' | 'delete'
export type WritePredicate = (snapshot: EventSnapshot, kind: WriteKind) => boolean
export type DeviceState = ReturnType<typeof createDeviceState>

/** What all fakes have in common: calendars, permission, injected faults and listeners. */
export const createDeviceState = ({
  calendars = DEFAULT_CALENDARS,
  permission = 'granted',
}: DeviceOptions) => {
  let lastCalendarId = 100

  const state = {
    calendars: new Map(calendars.map(calendar => [calendar.id, calendar])),
    permission,
    promptAnswer: 'granted' as 'granted' | 'denied',
    shouldFailWrite: null as WritePredicate | null,
    writeDelayMs: 0,
    listeners: new Set<() => void>(),

    notifyListeners: () => state.listeners.forEach(listener => listener()),

    /** The system prompts only while the status is undetermined. */
    promptForPermission: (): PermissionStatus => {
      if (state.permission === 'undetermined') {
        state.permission = state.promptAnswer
        state.notifyListeners()
      }
      return state.permission
    },

    addCalendar: (fields: Pick<DeviceCalendar, 'title' | 'color' | 'source'>): DeviceCalendar => {
      lastCalendarId += 1
      const calendar = { ...fields, id: String(lastCalendarId), isWritable: true }
      state.calendars.set(calendar.id, calendar)
      state.notifyListeners()
      return calendar
    },

    delayWrite: async () => {
      if (state.writeDelayMs > 0) {
        await new Promise(resolve => setTimeout(resolve, state.writeDelayMs))
      }
    },
  }
  return state
}
