import { addToGroup } from '@/features/collections/maps'
import { expandOccurrences } from '@/features/recurrence/expandOccurrences'
import { mapInSlices, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import { DAY_MS, formatIsoInstant, parseIsoDate } from '@/features/timeZone/isoDate'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { DeviceOccurrence } from '@/types/device'
import type { Occurrence, ParsedEvent } from '@/types/event'
import type { OverlapMap } from '@/types/match'

import { getEventKind } from './eventKind'
import { getTitleAndTimeKey } from './fingerprint'
import { listOwnEventIds } from './linkedEvent'

const RANGE_DURATION_MS = 366 * DAY_MS
const MAX_OCCURRENCE_COUNT = 1000
/** Bounds the result when thousands of events share one time. */
const MAX_OVERLAP_COUNT = 100

/** Epoch milliseconds in `[from, to)`. */
interface Span {
  from: number
  to: number
}

/** Busy occurrences by each UTC day, counted from the epoch, that they intersect. */
type BusyIndex = Map<number, (Span & { occurrence: DeviceOccurrence })[]>

/** An event without a duration occupies the instant of its start. */
const getSpan = ({ start, end }: Occurrence): Span => {
  const from = parseIsoDate(start)
  return { from, to: Math.max(parseIsoDate(end ?? start), from + 1) }
}

const intersectsSpan = (left: Span, right: Span) => left.from < right.to && right.from < left.to

const listDayIndexes = (span: Span, range: Span) => {
  const dayIndexes: number[] = []
  const firstIndex = Math.floor(Math.max(span.from, range.from) / DAY_MS)
  const end = Math.min(span.to, range.to)
  for (let index = firstIndex; index * DAY_MS < end; index++) dayIndexes.push(index)
  return dayIndexes
}

/** Returns the part of `range` in which `events` can occur. It is empty when they cannot. */
const narrowRange = async (events: ParsedEvent[], range: Span, slicer: TimeSlicer) => {
  const bounds = { from: range.to, to: range.from }
  const extendBounds = (event: ParsedEvent) => {
    const span = getEventKind(event) === 'series' ? range : getSpan(event)
    if (!intersectsSpan(span, range)) return
    bounds.from = Math.max(range.from, Math.min(bounds.from, span.from))
    bounds.to = Math.min(range.to, Math.max(bounds.to, span.to))
  }
  await mapInSlices(events, extendBounds, slicer)
  return bounds
}

const loadBusyIndex = async (calendar: CalendarGateway, range: Span, slicer: TimeSlicer) => {
  const query = { start: formatIsoInstant(range.from), end: formatIsoInstant(range.to) }
  const busyIndex: BusyIndex = new Map()
  const addOccurrence = (occurrence: DeviceOccurrence) => {
    if (!occurrence.isBusy || occurrence.allDay) return
    const entry = { ...getSpan(occurrence), occurrence }
    for (const dayIndex of listDayIndexes(entry, range)) {
      addToGroup(busyIndex, dayIndex, entry)
    }
  }
  await mapInSlices(await calendar.listOccurrences(query), addOccurrence, slicer)
  return busyIndex
}

const findEventOverlaps = (event: ParsedEvent, busyIndex: BusyIndex, range: Span) => {
  const firstSpan = getSpan(event)
  const { occurrences } = expandOccurrences(event, {
    from: range.from - (firstSpan.to - firstSpan.from),
    to: range.to,
    limit: MAX_OCCURRENCE_COUNT,
  })
  const ownEventIds = new Set(listOwnEventIds(event))
  const overlaps = new Set<DeviceOccurrence>()

  for (const { start, end } of occurrences) {
    const span = getSpan({ start, end })
    const isOwnCopy = (other: DeviceOccurrence) =>
      ownEventIds.has(other.eventId) ||
      (other.start === start &&
        getTitleAndTimeKey(other) === getTitleAndTimeKey({ title: event.title, start, end }))

    for (const dayIndex of listDayIndexes(span, range)) {
      for (const busy of busyIndex.get(dayIndex) ?? []) {
        if (intersectsSpan(span, busy) && !isOwnCopy(busy.occurrence)) overlaps.add(busy.occurrence)
        if (overlaps.size === MAX_OVERLAP_COUNT) return overlaps
      }
    }
  }
  return overlaps
}

/**
 * Finds the busy device events that timed rows intersect in the 12 months from `now`. The result is
 * empty without permission; a failed query rejects.
 */
export const findOverlaps = async (
  events: ParsedEvent[],
  calendar: CalendarGateway,
  { now, slicer }: { now: number; slicer: TimeSlicer },
): Promise<OverlapMap> => {
  const overlapsByRowId = new Map<string, DeviceOccurrence[]>()
  if ((await calendar.getPermissionStatus()) !== 'granted') return overlapsByRowId

  const timedEvents = events.filter(event => event.status === 'confirmed' && !event.allDay)
  const range = await narrowRange(timedEvents, { from: now, to: now + RANGE_DURATION_MS }, slicer)
  if (range.from >= range.to) return overlapsByRowId
  const busyIndex = await loadBusyIndex(calendar, range, slicer)
  if (busyIndex.size === 0) return overlapsByRowId

  const addOverlaps = (event: ParsedEvent) => {
    const overlaps = [...findEventOverlaps(event, busyIndex, range)]
    overlaps.sort((left, right) => parseIsoDate(left.start) - parseIsoDate(right.start))
    if (overlaps.length > 0) overlapsByRowId.set(event.id, overlaps)
  }
  await mapInSlices(timedEvents, addOverlaps, slicer)
  return overlapsByRowId
}
