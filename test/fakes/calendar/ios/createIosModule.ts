import { DAY_MS, MINUTE_MS } from '@/features/timeZone/isoDate'
import type {
  IosRecurrenceRule,
  NativeCalendarModule,
  NativeEvent,
  NativeEventDetails,
} from '@/services/calendar/native/NativeCalendarModule'

import type { DeviceState, WriteKind } from '../createDeviceState'
import { parseNativeDate, serializeCalendar, serializeDate } from '../nativeFormats'
import type { EventStore } from './createEventStore'
import {
  convertEventToSnapshot,
  createEmptyEvent,
  listOccurrenceDates,
  type EventDates,
  type EventKitEvent,
} from './eventKitEvent'
import { FREQUENCY_NAMES } from './eventKitRule'

const MAX_PREDICATE_RANGE_MS = (4 * 365 + 1) * DAY_MS
const STATUS_NAMES = {
  granted: 'authorized',
  denied: 'denied',
  undetermined: 'undetermined',
} as const
const EMPTY_RULE = { frequency: '', interval: '', occurrence: '', endDate: '' }

/** Before iOS 17, `URLWithString:` returns nil for any other text. */
const VALID_URL_PATTERN = /^([\w\-.~:/?#[\]@!$&'()*+,;=]|%[\da-f]{2})*$/i

/** The assignments of `buildAndSaveEvent`. It ignores `description` and `attendees`. */
const buildProperties = (title: string, details: NativeEventDetails): Partial<EventKitEvent> => {
  const { recurrenceRule, url } = details
  if ([title, ...Object.values(details), ...Object.values(recurrenceRule ?? {})].includes(null)) {
    throw new Error('details must not contain null, which a release build treats as a value')
  }
  return {
    title,
    ...('timeZone' in details && { timeZone: details.timeZone }),
    ...('location' in details && { location: details.location }),
    ...('startDate' in details && { startDate: parseNativeDate(details.startDate) }),
    ...('endDate' in details && { endDate: parseNativeDate(details.endDate) }),
    ...('allDay' in details && { allDay: details.allDay }),
    ...('notes' in details && { notes: details.notes }),
    ...('alarms' in details && {
      alarmOffsets: details.alarms.map(alarm => Math.trunc(alarm.date)),
    }),
    ...(recurrenceRule && {
      rule: FREQUENCY_NAMES.includes(recurrenceRule.frequency) ? recurrenceRule : null,
    }),
    ...('url' in details && { url: VALID_URL_PATTERN.test(url) ? url : '' }),
  }
}

const serializeRule = ({ occurrence, endDate, ...parts }: IosRecurrenceRule) => ({
  daysOfWeek: [],
  ...parts,
  ...(endDate ? { endDate } : occurrence && { occurrence }),
})

/** RNCalendarEvents.m with the patch applied. */
export const createIosModule = (state: DeviceState, store: EventStore): NativeCalendarModule => {
  const assertPermission = () => {
    if (state.permission !== 'granted') throw new Error('unauthorized to access calendar')
  }

  const assertWritable = (event: EventKitEvent, kind: WriteKind) => {
    if (!state.calendars.has(event.calendarId)) throw new Error('calendarId is unknown')
    if (!state.calendars.get(event.calendarId).isWritable) {
      throw new Error('The calendar is read only.')
    }
    if (state.shouldFailWrite?.(convertEventToSnapshot(event), kind)) {
      throw new Error('The operation could not be completed.')
    }
  }

  const serializeEvent = (
    event: EventKitEvent,
    { startDate, endDate }: EventDates,
  ): NativeEvent => ({
    id: event.id,
    calendar: serializeCalendar(state.calendars.get(event.calendarId)),
    title: event.title,
    location: event.location,
    notes: event.notes,
    url: event.url,
    startDate: serializeDate(startDate),
    endDate: serializeDate(endDate),
    allDay: event.allDay,
    timeZone: event.timeZone === 'UTC' ? 'GMT' : (event.timeZone ?? ''),
    availability: event.isBusy ? 'busy' : 'free',
    alarms: event.alarmOffsets.map(offset =>
      offset === 0 ? {} : { date: serializeDate(startDate + offset * MINUTE_MS) },
    ),
    attendees: event.guestEmails?.map(email => ({ email, isOwner: false })) ?? [],
    recurrence: event.rule?.frequency ?? '',
    recurrenceRule: event.rule ? serializeRule(event.rule) : EMPTY_RULE,
    isDetached: event.seriesId !== null,
    externalId: event.seriesId ? `UID-${event.seriesId}/RID=${startDate}` : `UID-${event.id}`,
  })

  const removeOccurrence = (event: EventKitEvent | undefined, startDate: number) => {
    const occurrences = event ? listOccurrenceDates(event, startDate, startDate + DAY_MS) : []
    if (!occurrences.some(dates => dates.startDate === startDate)) {
      throw new Error('No event found.')
    }
    assertWritable(event, 'update')
    store.removeOccurrence(event.id, startDate)
  }

  return {
    checkPermissions: async () => STATUS_NAMES[state.permission],
    requestPermissions: async () => STATUS_NAMES[state.promptForPermission()],

    findCalendars: async () => {
      assertPermission()
      return [...state.calendars.values()].map(serializeCalendar)
    },

    saveCalendar: async ({ title, color, entityType }) => {
      assertPermission()
      if (entityType !== 'event') {
        throw new Error(`Calendar entityType ${entityType} is not supported`)
      }
      return state.addCalendar({ title, color, source: 'iCloud' }).id
    },

    findEventById: async id => {
      assertPermission()
      const event = store.events.get(id)
      return event ? serializeEvent(event, event) : null
    },

    fetchAllEvents: async (start, end, calendarIds) => {
      assertPermission()
      const from = parseNativeDate(start)
      const to = Math.min(parseNativeDate(end), from + MAX_PREDICATE_RANGE_MS)
      const existingIds = calendarIds.filter(id => state.calendars.has(id))
      return [...store.events.values()]
        .filter(event => existingIds.length === 0 || existingIds.includes(event.calendarId))
        .flatMap(event =>
          listOccurrenceDates(event, from, to).map(dates => serializeEvent(event, dates)),
        )
    },

    saveEvent: async (title, details) => {
      await state.delayWrite()
      assertPermission()
      const original =
        'id' in details ? store.events.get(details.id) : createEmptyEvent(details.calendarId)
      if (!original) throw new Error('id is unknown')

      const event = { ...original, ...buildProperties(title, details) }
      assertWritable(event, 'id' in details ? 'update' : 'create')
      const id = store.saveEvent(event)
      state.notifyListeners()
      return id
    },

    removeEvent: async (id, { exceptionDate, futureEvents }) => {
      await state.delayWrite()
      assertPermission()
      const event = store.events.get(id)
      if (exceptionDate && futureEvents) throw new Error('futureEvents would truncate the series')

      if (exceptionDate) {
        removeOccurrence(event, parseNativeDate(exceptionDate))
      } else if (!event) {
        throw new Error('removeEvent error')
      } else if (futureEvents) {
        assertWritable(event, 'delete')
        store.removeEvent(id)
      } else {
        removeOccurrence(event, event.startDate)
      }
      state.notifyListeners()
      return true
    },
  }
}
