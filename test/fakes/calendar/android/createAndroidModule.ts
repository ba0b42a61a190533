import { DAY_MS, MINUTE_MS } from '@/features/timeZone/isoDate'
import { getDeviceTimeZone } from '@/features/timeZone/zoneRules'
import type {
  NativeCalendarModule,
  NativeEvent,
  NativeEventDetails,
} from '@/services/calendar/native/NativeCalendarModule'

import type { DeviceState, WriteKind } from '../createDeviceState'
import { expandSnapshot } from '../expandSnapshot'
import { parseNativeDate, serializeCalendar, serializeDate } from '../nativeFormats'
import type { CalendarProvider } from './createCalendarProvider'
import { convertRowToSnapshot, DEFAULT_COLUMNS, type EventRow } from './eventRow'

const REQUIRED_CALENDAR_KEYS = ['source', 'name', 'title', 'color', 'accessLevel', 'ownerAccount']
const STATUS_NAMES = {
  granted: 'authorized',
  denied: 'restricted',
  undetermined: 'undetermined',
} as const

/** The ContentValues of `addEvent`. It ignores `notes` and `url`. */
const buildColumns = (title: string, details: NativeEventDetails): Partial<EventRow> => {
  if ('attendees' in details || 'recurrenceRule' in details || 'recurrence' in details) {
    throw new Error('details must not contain attendees, recurrenceRule or recurrence')
  }
  if ('startDate' in details !== 'rrule' in details) {
    throw new Error('The provider keeps stale instances unless DTSTART and RRULE change together')
  }
  return {
    title,
    ...('description' in details && { description: details.description }),
    ...('location' in details && { eventLocation: details.location }),
    ...('startDate' in details && { dtstart: parseNativeDate(details.startDate) }),
    ...('endDate' in details && { dtend: parseNativeDate(details.endDate) }),
    ...('rrule' in details && {
      rrule: details.rrule,
      exdate: details.exdate ?? null,
      duration: details.duration ?? null,
    }),
    ...(details.rrule && { dtend: null }),
    ...('allDay' in details && { allDay: details.allDay }),
    ...('timeZone' in details && { eventTimezone: details.timeZone }),
    ...('endTimeZone' in details && { eventEndTimezone: details.endTimeZone }),
    ...('alarms' in details && {
      reminderMinutes: details.alarms.map(alarm => Math.trunc(alarm.date)),
    }),
  }
}

/** RNCalendarEvents.java with the patch applied. */
export const createAndroidModule = (state: DeviceState, provider: CalendarProvider) => {
  const flagsByCalendarId = new Map<string, { isVisible?: boolean; isSynced?: boolean }>()
  const getFlags = (calendarId: string) => ({
    isVisible: true,
    isSynced: true,
    ...flagsByCalendarId.get(calendarId),
  })

  const assertPermission = () => {
    if (state.permission !== 'granted') throw new Error("you don't have permissions")
  }

  const findCalendar = (id: string) => {
    const calendar = state.calendars.get(id)
    if (!calendar) return null
    return serializeCalendar({
      ...calendar,
      isWritable: calendar.isWritable && getFlags(id).isSynced,
    })
  }

  const serializeEvent = (row: EventRow, start: number, end: number | null): NativeEvent => ({
    id: row.id,
    calendar: findCalendar(row.calendarId),
    title: row.title,
    description: row.description,
    location: row.eventLocation,
    startDate: serializeDate(start),
    endDate: end === null ? '' : serializeDate(end),
    allDay: row.allDay,
    timeZone: row.eventTimezone,
    rrule: row.rrule,
    exdate: null,
    duration: row.duration,
    availability: row.isBusy ? 'busy' : 'free',
    alarms: row.reminderMinutes.map(minutes => ({
      date: serializeDate(start + minutes * MINUTE_MS),
    })),
    attendees: row.guestEmails?.map(email => ({ email, relationship: '1' })) ?? [],
    ...(row.rrule && { recurrence: row.rrule.split(/[=;]/)[1].toLowerCase() }),
    ...(row.originalId && { originalId: row.originalId }),
  })

  const listInstances = (row: EventRow, from: number, to: number) => {
    const spans = row.rrule
      ? expandSnapshot(provider.database.getEvent(row.id).snapshot, from - DAY_MS, to + DAY_MS).map(
          span => [Date.parse(span.start), Date.parse(span.end)],
        )
      : [[row.dtstart, row.dtend]]
    return spans
      .filter(([begin, end]) => begin < to && end >= from)
      .map(([begin, end]) => serializeEvent(row, begin, end))
  }

  const shouldFail = (row: EventRow, kind: WriteKind) =>
    state.shouldFailWrite?.(convertRowToSnapshot(row, []), kind)

  const insertEvent = (calendarId: string, columns: Partial<EventRow>) => {
    if (!findCalendar(calendarId)?.allowsModifications) {
      throw new Error('calendarId is unknown or read-only')
    }
    const timeZone = getDeviceTimeZone()
    const row = {
      ...DEFAULT_COLUMNS,
      eventTimezone: timeZone,
      eventEndTimezone: timeZone,
      ...columns,
      calendarId,
    }
    if (shouldFail(row as EventRow, 'create')) throw new Error('Unable to save event')
    return provider.insertRow(row)
  }

  // Succeeds for an unknown id, and in a read-only calendar.
  const updateEvent = (id: string, columns: Partial<EventRow>) => {
    if (!provider.rows.has(id)) return id
    const row = { ...provider.rows.get(id), ...columns }
    if (shouldFail(row, 'update')) throw new Error('Unable to save event')
    provider.storeRow(row)
    return id
  }

  const nativeModule: NativeCalendarModule = {
    checkPermissions: async () => STATUS_NAMES[state.permission],
    requestPermissions: async () =>
      state.promptForPermission() === 'granted' ? 'authorized' : 'denied',

    findCalendars: async () => {
      assertPermission()
      return [...state.calendars.keys()].map(findCalendar)
    },

    saveCalendar: async options => {
      assertPermission()
      const missingKey = REQUIRED_CALENDAR_KEYS.find(key => !(key in options))
      if (missingKey) throw new Error(`new calendars require \`${missingKey}\``)
      return state.addCalendar({
        title: options.title,
        color: options.color,
        source: options.source.name,
      }).id
    },

    findEventById: async id => {
      assertPermission()
      if (!/^\d+$/.test(id)) throw new Error(`For input string: "${id}"`)
      const row = provider.rows.get(id)
      if (!row) return null
      const editedRows = provider.listExceptionRows(id).filter(exception => !exception.isCanceled)
      return {
        ...serializeEvent(row, row.dtstart, row.dtend),
        exdate: row.exdate,
        ...(row.rrule && {
          editedInstanceTimes: editedRows.map(exception => exception.originalInstanceTime),
        }),
      }
    },

    fetchAllEvents: async (start, end, calendarIds) => {
      assertPermission()
      const [from, to] = [start, end].map(parseNativeDate)
      const selectedIds = [...state.calendars.keys()]
        .filter(id => (calendarIds.length > 0 ? calendarIds.includes(id) : getFlags(id).isVisible))
        .filter(id => getFlags(id).isSynced)
      return [...provider.rows.values()]
        .filter(row => !row.isCanceled && selectedIds.includes(row.calendarId))
        .flatMap(row => listInstances(row, from, to))
    },

    saveEvent: async (title, details) => {
      await state.delayWrite()
      assertPermission()
      const columns = buildColumns(title, details)
      const id =
        'id' in details
          ? updateEvent(details.id, columns)
          : insertEvent(details.calendarId, columns)
      state.notifyListeners()
      return id
    },

    // Resolves to false for every failure other than a missing permission.
    removeEvent: async (id, options) => {
      await state.delayWrite()
      assertPermission()
      if ('exceptionDate' in options || 'sync' in options) {
        throw new Error('options must not contain exceptionDate or sync')
      }
      if (!provider.rows.has(id) || shouldFail(provider.rows.get(id), 'delete')) return false
      provider.deleteRow(id)
      state.notifyListeners()
      return true
    },
  }

  /** Sets the VISIBLE and SYNC_EVENTS columns of a calendar. */
  const setCalendarFlags = (
    calendarId: string,
    flags: { isVisible?: boolean; isSynced?: boolean },
  ) => {
    flagsByCalendarId.set(calendarId, flags)
  }

  return { nativeModule, setCalendarFlags }
}
