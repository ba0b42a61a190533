import { DAY_MS, formatIsoDay, formatIsoInstant, SECOND_MS } from '@/features/timeZone/isoDate'
import { getDeviceDay, getDeviceInstant } from '@/features/timeZone/localTime'
import { getDeviceTimeZone } from '@/features/timeZone/zoneRules'
import type { IosRecurrenceRule } from '@/services/calendar/native/NativeCalendarModule'
import type { Occurrence } from '@/types/event'
import type { EventSnapshot } from '@/types/snapshot'

import { expandSnapshot } from '../expandSnapshot'
import { formatEventKitRule, parseEventKitRule } from './eventKitRule'

/** Epoch milliseconds. An all-day event covers each device-zone day that they touch. */
export interface EventDates {
  startDate: number
  endDate: number
}

/** An EKEvent. */
export interface EventKitEvent extends EventDates {
  id: string
  calendarId: string
  title: string
  location: string
  notes: string
  url: string
  allDay: boolean
  timeZone: string | null
  /** Minutes after the start. */
  alarmOffsets: number[]
  rule: IosRecurrenceRule | null
  /** Starts of the removed and the detached occurrences. */
  exceptionDates: number[]
  /** Set for a detached occurrence. */
  seriesId: string | null
  isBusy: boolean
  guestEmails?: string[]
}

export const createEmptyEvent = (calendarId: string) =>
  ({
    calendarId,
    title: '',
    location: '',
    notes: '',
    url: '',
    allDay: false,
    timeZone: getDeviceTimeZone(),
    alarmOffsets: [],
    rule: null,
    exceptionDates: [],
    seriesId: null,
    isBusy: true,
  }) as EventKitEvent

/** Returns what the Calendar app shows. */
export const convertEventToSnapshot = (event: EventKitEvent): EventSnapshot => {
  const { allDay, startDate, endDate, rule } = event
  const formatDate = (instant: number) =>
    allDay ? getDeviceDay(formatIsoInstant(instant)) : formatIsoInstant(instant)
  const timedEnd = endDate === startDate ? null : formatDate(endDate)
  return {
    title: event.title,
    start: formatDate(startDate),
    end: allDay ? formatIsoDay(Date.parse(formatDate(endDate)) + DAY_MS) : timedEnd,
    allDay,
    timeZone: event.timeZone,
    location: event.location || null,
    notes: event.notes || null,
    url: event.url || null,
    rrule: rule && formatEventKitRule(rule, allDay),
    exDates: rule ? event.exceptionDates.map(formatDate).sort() : [],
    alarms: event.alarmOffsets.map(offset => 0 - offset).sort((left, right) => left - right),
  }
}

const convertToDates = ({ start, end }: Occurrence, allDay: boolean): EventDates => ({
  startDate: getDeviceInstant(start),
  endDate: allDay ? getDeviceInstant(end) - SECOND_MS : Date.parse(end ?? start),
})

/** Returns the properties that the Calendar app sets for `snapshot`. */
export const convertSnapshotToProperties = (snapshot: EventSnapshot): Partial<EventKitEvent> => ({
  title: snapshot.title,
  location: snapshot.location ?? '',
  notes: snapshot.notes ?? '',
  url: snapshot.url ?? '',
  ...convertToDates(snapshot, snapshot.allDay),
  allDay: snapshot.allDay,
  timeZone: snapshot.timeZone ?? getDeviceTimeZone(),
  alarmOffsets: snapshot.alarms.map(minutes => 0 - minutes),
  rule: snapshot.rrule && parseEventKitRule(snapshot.rrule, snapshot.allDay),
  exceptionDates: snapshot.exDates.map(getDeviceInstant),
})

/** Returns the occurrences that match EventKit's predicate for the range. */
export const listOccurrenceDates = (
  event: EventKitEvent,
  from: number,
  to: number,
): EventDates[] => {
  const occurrences = event.rule
    ? expandSnapshot(convertEventToSnapshot(event), from, to).map(span =>
        convertToDates(span, event.allDay),
      )
    : [event]
  return occurrences.filter(
    ({ startDate, endDate }) => startDate < to && (endDate > from || startDate === from),
  )
}
