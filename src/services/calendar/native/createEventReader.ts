import { createTimeSlicer, mapInSlices } from '@/features/scheduling/timeSlicer'
import { DAY_MS, parseIsoDate } from '@/features/timeZone/isoDate'
import { getDeviceInstant } from '@/features/timeZone/localTime'
import type { DeviceEvent, DeviceOccurrence } from '@/types/device'

import type { OccurrenceQuery } from '../CalendarGateway'
import type { NativeCalendarModule, NativeEvent } from './NativeCalendarModule'
import { formatNativeDate, normalizeStoredText } from './nativeValues'
import type { PlatformMapping } from './PlatformMapping'
import { readDeviceEvent } from './readDeviceEvent'
import { createEventIdResolver, isDetachedInstance, isSeriesInstance } from './seriesIdentity'

/** EventKit returns only the first four years of a range. */
const FETCH_WINDOW_MS = 4 * 365 * DAY_MS
/** Below this count, lookups by id are assumed to cost less than reading the unrelated events. */
const MIN_BATCH_EVENT_COUNT = 20

/** Groups single events by calendar and year. An instance does not reveal its series' start. */
const listFetchBatches = (knownEvents: DeviceEvent[]) => {
  const batches = new Map<
    string,
    { calendarId: string; from: number; to: number; eventCount: number }
  >()
  for (const { calendarId, snapshot } of knownEvents) {
    if (snapshot.rrule !== null) continue
    const start = parseIsoDate(snapshot.start)
    const key = `${snapshot.start.slice(0, 'YYYY'.length)}/${calendarId}`
    const { from = start, to = start, eventCount = 0 } = batches.get(key) ?? {}
    batches.set(key, {
      calendarId,
      from: Math.min(from, start),
      to: Math.max(to, start),
      eventCount: eventCount + 1,
    })
  }
  return [...batches.values()].filter(batch => batch.eventCount >= MIN_BATCH_EVENT_COUNT)
}

export const createEventReader = (nativeModule: NativeCalendarModule, mapping: PlatformMapping) => {
  // The range is widened by a day: the platforms exclude its end, and Android compares all-day
  // events in UTC.
  const fetchInstances = async (from: number, to: number, calendarIds: string[]) => {
    const instances = new Map<string, NativeEvent>()
    const rangeEnd = to + DAY_MS
    for (let start = from - DAY_MS; start < rangeEnd; start += FETCH_WINDOW_MS) {
      const end = Math.min(start + FETCH_WINDOW_MS, rangeEnd)
      const events = await nativeModule.fetchAllEvents(
        formatNativeDate(start),
        formatNativeDate(end),
        calendarIds,
      )
      events.forEach(event => instances.set(`${event.startDate}/${event.id}`, event))
    }
    return [...instances.values()]
  }

  const readOccurrence = (event: NativeEvent, eventId: string): DeviceOccurrence | null =>
    event.calendar
      ? {
          eventId,
          calendarId: event.calendar.id,
          calendarColor: event.calendar.color,
          title: normalizeStoredText(event.title) ?? '',
          ...mapping.readTime(event),
          location: normalizeStoredText(event.location),
          isRecurring: isSeriesInstance(event),
          isDetached: isDetachedInstance(event),
          isBusy: event.availability !== 'free',
        }
      : null

  const listOccurrences = async ({ start, end, calendarIds }: OccurrenceQuery) => {
    if (calendarIds?.length === 0) return []
    const from = parseIsoDate(start)
    const to = parseIsoDate(end)
    // iOS searches all calendars when none of `calendarIds` exists.
    const matchesQuery = (occurrence: DeviceOccurrence) =>
      (calendarIds?.includes(occurrence.calendarId) ?? true) &&
      getDeviceInstant(occurrence.start) <= to &&
      getDeviceInstant(occurrence.end) >= from

    const instances = await fetchInstances(from, to, calendarIds ?? [])
    const resolveEventId = createEventIdResolver(instances)
    const readMatchingOccurrence = (event: NativeEvent) => {
      const occurrence = readOccurrence(event, resolveEventId(event))
      return occurrence && matchesQuery(occurrence) ? occurrence : null
    }

    const occurrences = await mapInSlices(instances, readMatchingOccurrence, createTimeSlicer())
    return occurrences.filter(occurrence => occurrence !== null)
  }

  const findEvent = async (known: DeviceEvent) => {
    const event = await nativeModule.findEventById(known.id)
    return event ? readDeviceEvent(event, known, mapping) : null
  }

  const fetchSingleEvents = async (knownEvents: DeviceEvent[]) => {
    const eventById = new Map<string, NativeEvent>()
    for (const { calendarId, from, to } of listFetchBatches(knownEvents)) {
      for (const event of await fetchInstances(from, to, [calendarId])) {
        if (!isSeriesInstance(event)) eventById.set(event.id, event)
      }
    }
    return eventById
  }

  const findEvents = async (knownEvents: DeviceEvent[]) => {
    const eventById = await fetchSingleEvents(knownEvents)
    const slicer = createTimeSlicer()
    const deviceEvents: (DeviceEvent | null)[] = []
    for (const known of knownEvents) {
      // An event outside the fetched ranges may have been moved, so only a lookup proves its absence.
      const event = eventById.get(known.id)
      deviceEvents.push(event ? readDeviceEvent(event, known, mapping) : await findEvent(known))
      if (slicer.isExpired()) await slicer.yieldControl()
    }
    return deviceEvents
  }

  return { listOccurrences, findEvent, findEvents }
}
