import { createTimeSlicer } from '@/features/scheduling/timeSlicer'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { DeviceEvent, DeviceOccurrence } from '@/types/device'
import type { ImportedEventLink } from '@/types/history'
import { isSameText, rateIdMatch, searchEvent } from './eventIdentity'
import { isUnresolvedCreate } from './linkState'
import { createOccurrenceIndex } from './occurrenceIndex'

const findEventsById = async (links: readonly ImportedEventLink[], calendar: CalendarGateway) => {
  const lookups = links.flatMap(link => {
    const { calendarEventId: id, calendarId, writtenSnapshot: snapshot } = link
    return id !== null && snapshot ? { link, known: { id, calendarId, snapshot } } : []
  })
  const foundEvents = await calendar.findEvents(lookups.map(lookup => lookup.known))

  const eventByLink = new Map<ImportedEventLink, DeviceEvent>()
  const probableEventByLink = new Map<ImportedEventLink, DeviceEvent>()
  lookups.forEach(({ link, known }, index) => {
    const found = foundEvents[index]
    if (!found) return
    const idMatch = rateIdMatch(known, found, link.latestStart)
    if (idMatch === 'certain') eventByLink.set(link, found)
    if (idMatch === 'probable') probableEventByLink.set(link, found)
  })
  return { eventByLink, probableEventByLink }
}

/**
 * Returns the current device event of each link: null when it is gone or when its id now belongs to
 * another event. Rejects when a lookup fails.
 */
export const findLinkedEvents = async (
  links: readonly ImportedEventLink[],
  calendar: CalendarGateway,
): Promise<(DeviceEvent | null)[]> => {
  const slicer = createTimeSlicer()
  const { eventByLink, probableEventByLink } = await findEventsById(links, calendar)
  const claimedIds = new Set(Array.from(eventByLink.values(), event => event.id))
  const occurrences = createOccurrenceIndex(calendar)

  const searchLinkedEvent = async (link: ImportedEventLink) => {
    const { calendarId, writtenSnapshot: snapshot, attempt } = link
    if (!snapshot || (link.calendarEventId === null && !isUnresolvedCreate(link))) return null
    const isCandidate = ({ eventId, location }: DeviceOccurrence) =>
      isSameText(location, snapshot.location) &&
      !claimedIds.has(eventId) &&
      !attempt?.existingEventIds.includes(eventId)
    // An interrupted create can have written its event in part.
    const requiresEqualContent = !isUnresolvedCreate(link)
    return searchEvent(
      { calendarId, snapshot },
      { calendar, occurrences, isCandidate, requiresEqualContent },
    )
  }

  for (const link of links) {
    if (slicer.isExpired()) await slicer.yieldControl()
    const event = eventByLink.has(link) ? null : await searchLinkedEvent(link)
    if (!event) continue
    eventByLink.set(link, event)
    claimedIds.add(event.id)
  }
  for (const [link, event] of probableEventByLink) {
    if (!eventByLink.has(link) && !claimedIds.has(event.id)) eventByLink.set(link, event)
  }
  return links.map(link => eventByLink.get(link) ?? null)
}
