import { createTimeSlicer } from '@/features/scheduling/timeSlicer'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { DeviceEvent, DeviceOccurrence } from '@/types/device'
import type { ImportedEventLink } from '@/types/history'
import { isSameEvent, searchReidentifiedEvent } from './eventIdentity'
import { isUnresolvedCreate } from './linkState'
import { createOccurrenceIndex } from './occurrenceIndex'

const findEventsById = async (links: readonly ImportedEventLink[], calendar: CalendarGateway) => {
  const lookups = links.flatMap(link => {
    const { calendarEventId: id, calendarId, writtenSnapshot: snapshot } = link
    return id !== null && snapshot ? { link, known: { id, calendarId, snapshot } } : []
  })
  const foundEvents = await calendar.findEvents(lookups.map(lookup => lookup.known))

  const eventByLink = new Map<ImportedEventLink, DeviceEvent>()
  lookups.forEach(({ link, known }, index) => {
    const found = foundEvents[index]
    if (found && isSameEvent(known, found, link.latestStart)) eventByLink.set(link, found)
  })
  return eventByLink
}

/**
 * Returns the current device event of each link: null when it is gone or when its id now belongs to
 * another event. Rejects when a lookup fails.
 */
export const findLinkedEvents = async (
  links: readonly ImportedEventLink[],
  calendar: CalendarGateway,
): Promise<(DeviceEvent | null)[]> => {
  const eventByLink = await findEventsById(links, calendar)
  const claimedIds = new Set(Array.from(eventByLink.values(), event => event.id))
  const occurrences = createOccurrenceIndex(calendar)

  const searchLinkedEvent = async (link: ImportedEventLink) => {
    const { calendarId, writtenSnapshot: snapshot, attempt } = link
    if (!snapshot || (link.calendarEventId === null && !isUnresolvedCreate(link))) return null
    const isCandidate = ({ eventId }: DeviceOccurrence) =>
      !claimedIds.has(eventId) && !attempt?.existingEventIds.includes(eventId)
    const event = await searchReidentifiedEvent(
      { calendarId, snapshot },
      { calendar, occurrences, isCandidate },
    )
    if (event) claimedIds.add(event.id)
    return event
  }

  const slicer = createTimeSlicer()
  const events: (DeviceEvent | null)[] = []
  for (const link of links) {
    events.push(eventByLink.get(link) ?? (await searchLinkedEvent(link)))
    if (slicer.isExpired()) await slicer.yieldControl()
  }
  return events
}
