import { findChangedFields } from '@/features/snapshot/snapshotFields'
import { MINUTE_MS } from '@/features/timeZone/isoDate'
import { getDeviceInstant } from '@/features/timeZone/localTime'
import type { IsoDate } from '@/types/event'
import type { EventSnapshot } from '@/types/snapshot'

import type { NativeEvent } from '../NativeCalendarModule'
import { formatNativeDate } from '../nativeValues'
import type { PlatformMapping } from '../PlatformMapping'
import { buildIosSchedule, buildIosSeries, readIosSchedule, readIosTime } from './iosSchedule'
import { encodeIosUrl } from './iosUrl'

const listAddedExDates = (before: EventSnapshot, after: EventSnapshot): IsoDate[] => {
  const existingExDates = new Set(before.exDates)
  return after.exDates.filter(exDate => !existingExDates.has(exDate))
}

const listExDatesAfterFirstOccurrence = (snapshot: EventSnapshot): IsoDate[] => {
  const series = snapshot.exDates.length > 0 ? buildIosSeries(snapshot) : null
  return series ? snapshot.exDates.filter(exDate => exDate > series.firstOccurrence.start) : []
}

/**
 * A removed occurrence cannot be restored. Removed and edited occurrences, including the user's, are
 * not known to survive a new time or rule of their series.
 */
const canUpdateInPlace = (current: EventSnapshot, next: EventSnapshot) => {
  // The library sets the dates before `allDay`, so EventKit would interpret them in the old form.
  if (current.allDay !== next.allDay) return false

  const changedFields = findChangedFields(current, next)
  return changedFields.includes('time') || changedFields.includes('rrule')
    ? current.rrule === null && next.exDates.length === 0
    : listAddedExDates(next, current).length === 0
}

// An alarm at the start has no date.
const readAlarms = ({ alarms, startDate }: NativeEvent): number[] =>
  alarms.map(({ date = startDate }) =>
    Math.round((Date.parse(startDate) - Date.parse(date)) / MINUTE_MS),
  )

const readUrl = ({ url }: NativeEvent, known: EventSnapshot) =>
  known.url !== null && url === encodeIosUrl(known.url) ? known.url : url || null

export const IOS_MAPPING: PlatformMapping = {
  buildDetails: (snapshot, shouldWrite) => ({
    ...((shouldWrite('time') || shouldWrite('rrule')) && buildIosSchedule(snapshot, shouldWrite)),
    ...(shouldWrite('location') && { location: snapshot.location ?? '' }),
    ...(shouldWrite('notes') && { notes: snapshot.notes ?? '' }),
    ...(shouldWrite('url') && { url: encodeIosUrl(snapshot.url ?? '') }),
    ...(shouldWrite('alarms') && {
      alarms: snapshot.alarms.map(minutes => ({ date: 0 - minutes })),
    }),
  }),
  listStartsToRemove: (current, next) => {
    const exDates = current
      ? listAddedExDates(current, next)
      : listExDatesAfterFirstOccurrence(next)
    return exDates.map(exDate => formatNativeDate(getDeviceInstant(exDate)))
  },
  readTime: readIosTime,
  readSnapshot: (event, known) => ({
    title: event.title ?? '',
    ...readIosSchedule(event, known),
    timeZone: event.timeZone,
    location: event.location,
    notes: event.notes ?? null,
    url: readUrl(event, known),
    alarms: readAlarms(event),
  }),
  canStoreSeries: snapshot => buildIosSeries(snapshot) !== null,
  canUpdateInPlace,
}
