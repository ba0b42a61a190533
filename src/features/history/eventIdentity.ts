import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { DeviceEvent, DeviceOccurrence } from '@/types/device'
import type { IsoDate } from '@/types/event'
import { collapseWhitespace, type OccurrenceIndex } from './occurrenceIndex'

export const isSameText = (left: string | null, right: string | null) =>
  left === right || collapseWhitespace(left) === collapseWhitespace(right)

/**
 * Android can reuse the id of a deleted event. `found` is still the `known` event when two of its
 * calendar, title and start are unchanged. A later import may have moved it to `latestStart`.
 */
export const isSameEvent = (known: DeviceEvent, found: DeviceEvent, latestStart?: IsoDate) =>
  [
    found.calendarId === known.calendarId,
    found.snapshot.title === known.snapshot.title,
    found.snapshot.start === known.snapshot.start || found.snapshot.start === latestStart,
  ].filter(Boolean).length >= 2

interface SearchOptions {
  calendar: CalendarGateway
  occurrences: OccurrenceIndex
  isCandidate: (occurrence: DeviceOccurrence) => boolean | Promise<boolean>
}

/** Finds an event whose id is unknown by its calendar, title and start. */
export const searchEvent = async (
  { calendarId, snapshot }: Omit<DeviceEvent, 'id'>,
  { calendar, occurrences, isCandidate }: SearchOptions,
): Promise<DeviceEvent | null> => {
  for (const occurrence of await occurrences.findByTitleAndStart(calendarId, snapshot)) {
    if (occurrence.isRecurring !== (snapshot.rrule !== null)) continue
    if (!(await isCandidate(occurrence))) continue
    const event = await calendar.findEvent({ id: occurrence.eventId, calendarId, snapshot })
    if (event) return event
  }
  return null
}

/** `searchEvent` with the location as further evidence, for an id that an iOS sync has changed. */
export const searchReidentifiedEvent = (known: Omit<DeviceEvent, 'id'>, options: SearchOptions) =>
  searchEvent(known, {
    ...options,
    isCandidate: occurrence =>
      isSameText(occurrence.location, known.snapshot.location) && options.isCandidate(occurrence),
  })
