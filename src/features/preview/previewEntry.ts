import { getDeviceDay, getDeviceInstant } from '@/features/timeZone/localTime'
import type { DeviceOccurrence } from '@/types/device'
import type { Occurrence, ParsedEvent } from '@/types/event'
import { getEventCategory, type EventCategory } from './eventCategory'

/** One occurrence of an event, with the values that filtering, sorting and grouping read. */
export interface PreviewEntry {
  /** Identifies the entry's row in a list. */
  key: string
  /** The event with its default choices. */
  event: ParsedEvent
  /** `event` itself when the entry stands for all of its occurrences. */
  occurrence: Occurrence
  category: EventCategory
  hasWarning: boolean
  startInstant: number
  /** `YYYY-MM-DD` in the device zone. */
  startDay: string
}

export const createEntry = (event: ParsedEvent, occurrence: Occurrence): PreviewEntry => ({
  key: `event:${event.id}`,
  event,
  occurrence,
  category: getEventCategory(event),
  hasWarning: event.warnings.length > 0,
  startInstant: getDeviceInstant(occurrence.start),
  startDay: getDeviceDay(occurrence.start),
})

/** Returns one entry for each event; a series is listed at its start. */
export const createEntries = (events: readonly ParsedEvent[]): PreviewEntry[] =>
  events.map(event => createEntry(event, event))

/** Whether one of the event's `overlaps` concerns this entry. */
export const hasEntryOverlap = (
  { event, occurrence }: PreviewEntry,
  overlaps: readonly DeviceOccurrence[] = [],
): boolean => {
  if (occurrence === event) return overlaps.length > 0
  const { start, end } = occurrence
  return overlaps.some(overlap => overlap.start < (end ?? start) && overlap.end > start)
}
