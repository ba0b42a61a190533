import { findChangedFields } from '@/features/snapshot/snapshotFields'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { DeviceEvent, DeviceOccurrence } from '@/types/device'
import type { IsoDate } from '@/types/event'
import type { EventSnapshot } from '@/types/snapshot'
import { collapseWhitespace, type OccurrenceIndex } from './occurrenceIndex'

export const isSameText = (left: string | null, right: string | null) =>
  left === right || collapseWhitespace(left) === collapseWhitespace(right)

export const hasContent = (event: DeviceEvent, snapshot: EventSnapshot) =>
  findChangedFields(event.snapshot, snapshot).length === 0

/** `probable` holds unless the unchanged event is found under another id. */
type IdMatch = 'certain' | 'probable' | 'none'

/**
 * Android can reuse ids, so the event `found` under a known id is compared by calendar, title and
 * start. A later import may have moved it to `latestStart`.
 */
export const rateIdMatch = (
  known: DeviceEvent,
  found: DeviceEvent,
  latestStart?: IsoDate,
): IdMatch => {
  const { title, start } = found.snapshot
  const differenceCount =
    Number(found.calendarId !== known.calendarId) +
    Number(title !== known.snapshot.title) +
    Number(start !== known.snapshot.start && start !== latestStart)
  if (differenceCount === 0) return 'certain'
  return differenceCount === 1 ? 'probable' : 'none'
}

interface SearchOptions {
  calendar: CalendarGateway
  occurrences: OccurrenceIndex
  isCandidate: (occurrence: DeviceOccurrence) => boolean | Promise<boolean>
  /** Set when the content is the only evidence: the user may have added a similar event. */
  requiresEqualContent: boolean
}

/** Finds an event whose id is unknown by its calendar, title and start. */
export const searchEvent = async (
  { calendarId, snapshot }: Omit<DeviceEvent, 'id'>,
  { calendar, occurrences, isCandidate, requiresEqualContent }: SearchOptions,
): Promise<DeviceEvent | null> => {
  for (const occurrence of await occurrences.findByTitleAndStart(calendarId, snapshot)) {
    if (occurrence.isRecurring !== (snapshot.rrule !== null)) continue
    if (!(await isCandidate(occurrence))) continue
    const event = await calendar.findEvent({ id: occurrence.eventId, calendarId, snapshot })
    if (event && (!requiresEqualContent || hasContent(event, snapshot))) return event
  }
  return null
}
