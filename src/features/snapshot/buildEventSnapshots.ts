import { expandNearestOccurrences } from '@/features/recurrence/expandNearestOccurrences'
import { separateIrregularOccurrences } from '@/features/recurrence/separateIrregularOccurrences'
import { splitSchedule } from '@/features/recurrence/splitSchedule'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { Alarm, FileEvent, Occurrence } from '@/types/event'
import type { EventSnapshot } from '@/types/snapshot'

import { hasOccurrence } from './findOccurrence'

/** The most device events that one file event is written as. */
const MAX_SNAPSHOT_COUNT = 1000

type SeriesPredicate = CalendarGateway['canStoreSeries']

export interface EventSnapshots {
  /** One per device event; a series comes first. Empty when the event has no occurrence. */
  snapshots: EventSnapshot[]
  /** The event is written as several single events, without a native series. */
  isExpanded: boolean
  /** Some occurrences are omitted because there are more than `MAX_SNAPSHOT_COUNT`. */
  isTruncated: boolean
}

const normalizeText = (text: string | null) => text?.trim() || null

const normalizeAlarms = (alarms: Alarm[]) => {
  const minutes = alarms.map(alarm => alarm.minutesBefore)
  return minutes.length > 1 ? [...new Set(minutes)].sort((left, right) => left - right) : minutes
}

/** Maps the fields of `event` as the file states them, without evaluating its recurrence. */
export const buildSnapshot = (event: FileEvent): EventSnapshot => ({
  title: event.title.trim(),
  start: event.start,
  end: event.end,
  allDay: event.allDay,
  timeZone: event.timeZone,
  location: normalizeText(event.location),
  notes: normalizeText(event.description),
  url: normalizeText(event.url),
  rrule: event.rrule,
  exDates: event.exDates,
  alarms: normalizeAlarms(event.alarms),
})

const buildSingleSnapshots = (snapshot: EventSnapshot, occurrences: Occurrence[]) =>
  occurrences.map(({ start, end }) => ({ ...snapshot, start, end, rrule: null, exDates: [] }))

const buildSeriesSnapshots = (
  event: FileEvent,
  snapshot: EventSnapshot,
  canStoreSeries: SeriesPredicate,
): EventSnapshot[] | null => {
  // A native series names its zone, so it cannot follow custom rules.
  const scheduleParts = event.customTimeZone ? null : splitSchedule(event)
  if (!scheduleParts) return null
  const { series, extraOccurrences } = separateIrregularOccurrences(event, scheduleParts)
  if (extraOccurrences.length >= MAX_SNAPSHOT_COUNT) return null

  const seriesSnapshot = { ...snapshot, ...series }
  const isEmpty = extraOccurrences.length > 0 && !hasOccurrence(seriesSnapshot)
  if (isEmpty || !canStoreSeries(seriesSnapshot)) return null
  return [seriesSnapshot, ...buildSingleSnapshots(snapshot, extraOccurrences)]
}

/**
 * Returns the device events that together show the occurrences of `event`. `now`, in epoch
 * milliseconds, only selects the occurrences that a truncated expansion keeps.
 */
export const buildEventSnapshots = (
  event: FileEvent,
  canStoreSeries: SeriesPredicate,
  now: number,
): EventSnapshots => {
  const snapshot = buildSnapshot(event)
  const isSingle = event.rrule === null && event.rDates.length + event.exDates.length === 0
  const snapshots = isSingle ? [snapshot] : buildSeriesSnapshots(event, snapshot, canStoreSeries)
  if (snapshots) return { snapshots, isExpanded: false, isTruncated: false }

  const expansion = expandNearestOccurrences(event, { now, limit: MAX_SNAPSHOT_COUNT })
  return {
    snapshots: buildSingleSnapshots(snapshot, expansion.occurrences),
    isExpanded: expansion.occurrences.length > 1,
    isTruncated: expansion.isTruncated,
  }
}
