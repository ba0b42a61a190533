import { parseDuration } from '@/features/ics/values/duration'
import {
  DAY_MS,
  formatIsoDay,
  formatIsoInstant,
  MINUTE_MS,
  parseIsoDate,
  SECOND_MS,
} from '@/features/timeZone/isoDate'
import type { EventSnapshot } from '@/types/snapshot'

import type { NativeEvent, NativeEventDetails } from '../NativeCalendarModule'
import { formatNativeDate, getZoneToWrite } from '../nativeValues'
import type { EventTime, FieldPredicate, PlatformMapping } from '../PlatformMapping'
import { buildDescription, splitDescription } from './androidDescription'
import { formatAndroidExDates, readAndroidExDates } from './androidExDates'
import { buildAndroidRule, readAndroidRule } from './androidRule'

/** `Reminders.MINUTES_DEFAULT`: the calendar's default reminder, not one minute after the start. */
const MINUTES_DEFAULT = -1

// Android's convention for seconds is `P3600S`, without the `T` of RFC 5545.
const formatDurationColumn = (durationMs: number, allDay: boolean) =>
  allDay ? `P${durationMs / DAY_MS}D` : `P${durationMs / SECOND_MS}S`

const parseDurationColumn = (column: string) => {
  const duration = parseDuration(column.replace(/^P(\d+S)$/, 'PT$1'))
  return duration ? duration.dayCount * DAY_MS + duration.exactMs : 0
}

/** The provider regenerates instances from the written columns, so they are written together. */
const buildSchedule = (
  snapshot: EventSnapshot,
  shouldWrite: FieldPredicate,
): NativeEventDetails => {
  const { allDay, rrule } = snapshot
  const start = parseIsoDate(snapshot.start)
  const end = parseIsoDate(snapshot.end ?? snapshot.start)
  const timeZone = allDay ? 'UTC' : getZoneToWrite(snapshot, shouldWrite)
  const details = {
    startDate: formatNativeDate(start),
    allDay,
    ...(timeZone !== null && { timeZone, endTimeZone: timeZone }),
  }
  if (rrule === null) {
    return { ...details, endDate: formatNativeDate(end), rrule: null, exdate: null, duration: null }
  }
  return {
    ...details,
    // A rule that `canStoreSeries` refuses was read from the device, and is written back unchanged.
    rrule: buildAndroidRule(snapshot) ?? rrule,
    exdate: formatAndroidExDates(snapshot.exDates),
    duration: formatDurationColumn(end - start, allDay),
  }
}

const listReminderMinutes = (alarms: number[]) => [
  ...new Set(alarms.map(minutes => (minutes === MINUTES_DEFAULT ? 0 : minutes))),
]

const readAlarms = (event: NativeEvent, known: EventSnapshot): number[] => {
  // The library adds the minutes before the start to the start.
  const minutes = event.alarms.map(
    ({ date = event.startDate }) => (Date.parse(date) - Date.parse(event.startDate)) / MINUTE_MS,
  )
  const expectedMinutes = listReminderMinutes(known.alarms)
  const isUnchanged =
    minutes.length === expectedMinutes.length &&
    expectedMinutes.every(value => minutes.includes(value))
  return isUnchanged ? known.alarms : minutes
}

const readTime = ({ startDate, endDate, duration, allDay }: NativeEvent): EventTime => {
  const formatDate = allDay ? formatIsoDay : formatIsoInstant
  const start = Date.parse(startDate)
  const end = endDate ? Date.parse(endDate) : start + parseDurationColumn(duration ?? '')
  return { start: formatDate(start), end: formatDate(end), allDay }
}

export const ANDROID_MAPPING: PlatformMapping = {
  buildDetails: (snapshot, shouldWrite) => ({
    ...((shouldWrite('time') || shouldWrite('rrule') || shouldWrite('exDates')) &&
      buildSchedule(snapshot, shouldWrite)),
    ...(shouldWrite('location') && { location: snapshot.location ?? '' }),
    ...((shouldWrite('notes') || shouldWrite('url')) && {
      description: buildDescription(snapshot),
    }),
    ...(shouldWrite('alarms') && {
      alarms: listReminderMinutes(snapshot.alarms).map(date => ({ date })),
    }),
  }),
  listStartsToRemove: () => [],
  readTime,
  readSnapshot: (event, known) => ({
    title: event.title ?? '',
    ...readTime(event),
    timeZone: event.timeZone,
    location: event.location,
    ...splitDescription(event.description, known),
    rrule: readAndroidRule(event, known),
    exDates: readAndroidExDates(event),
    alarms: readAlarms(event, known),
  }),
  canStoreSeries: snapshot => buildAndroidRule(snapshot) !== null,
  canUpdateInPlace: () => true,
}
