import { createTimeSlicer, mapInSlices } from '@/features/scheduling/timeSlicer'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { DeviceEvent } from '@/types/device'
import type { ImportedEventLink } from '@/types/history'
import { isSameEvent, searchReidentifiedEvent } from './eventIdentity'
import { createOccurrenceIndex } from './occurrenceIndex'

/**
 * Returns the current device event of each link: null when it is gone or when its id now belongs to
 * another event. Rejects when a lookup fails.
 */
export const findLinkedEvents = async (
  links: readonly ImportedEventLink[],
  calendar: CalendarGateway,
): Promise<(DeviceEvent | null)[]> => {
  const slicer = createTimeSlicer()
  const lookups = links.flatMap(({ calendarEventId: id, calendarId, writtenSnapshot }, index) =>
    id !== null && writtenSnapshot
      ? { index, known: { id, calendarId, snapshot: writtenSnapshot } }
      : [],
  )
  const foundEvents = await calendar.findEvents(lookups.map(lookup => lookup.known))
  const verifiedEvents = await mapInSlices(
    lookups,
    ({ index, known }, lookupIndex) => {
      const found = foundEvents[lookupIndex]
      return found && isSameEvent(known, found, links[index]?.latestStart) ? found : null
    },
    slicer,
  )

  const claimedIds = new Set(verifiedEvents.map(event => event?.id))
  const searchOptions = {
    calendar,
    occurrences: createOccurrenceIndex(calendar),
    isCandidate: ({ eventId }: { eventId: string }) => !claimedIds.has(eventId),
  }
  const events = links.map((): DeviceEvent | null => null)
  for (const [lookupIndex, { index, known }] of lookups.entries()) {
    const event =
      verifiedEvents[lookupIndex] ?? (await searchReidentifiedEvent(known, searchOptions))
    claimedIds.add(event?.id)
    events[index] = event
    if (slicer.isExpired()) await slicer.yieldControl()
  }
  return events
}
