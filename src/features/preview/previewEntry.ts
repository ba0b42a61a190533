import { getDeviceDay, getDeviceInstant } from '@/features/timeZone/localTime'
import type { Occurrence, ParsedEvent } from '@/types/event'

/** One occurrence of an event, with the device-zone values that sorting and grouping read. */
export interface PreviewEntry {
  /** The event with its default choices. */
  event: ParsedEvent
  occurrence: Occurrence
  startInstant: number
  /** `YYYY-MM-DD`. */
  startDay: string
}

export const createEntry = (event: ParsedEvent, occurrence: Occurrence): PreviewEntry => ({
  event,
  occurrence,
  startInstant: getDeviceInstant(occurrence.start),
  startDay: getDeviceDay(occurrence.start),
})

/** Returns one entry for each event; a series is listed at its start. */
export const createEntries = (events: readonly ParsedEvent[]): PreviewEntry[] =>
  events.map(event => createEntry(event, event))
