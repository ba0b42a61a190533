import { rateIdMatch, searchEvent } from '@/features/history/eventIdentity'
import type { LinkFailure } from '@/features/history/linkState'
import type { DeviceEvent } from '@/types/device'
import type { ImportedEventLink } from '@/types/history'
import type { EventSnapshot } from '@/types/snapshot'
import type { Run } from './createRun'

/** Returns the link, of this record or of a related one, that has the device id `eventId`. */
export const findLinkByEventId = async (run: Run, eventId: string) =>
  run.journal.getLinkByEventId(eventId) ?? (await run.loadOtherImports()).linkByEventId.get(eventId)

const searchUnchangedEvent = (run: Run, calendarId: string, snapshot: EventSnapshot) => {
  const { calendar, occurrences } = run
  // A link that expects its event at another start has an outdated id.
  const isCandidate = async ({ eventId }: { eventId: string }) => {
    const link = await findLinkByEventId(run, eventId)
    return !link || (link.latestStart ?? link.previousSnapshot?.start) !== snapshot.start
  }
  return searchEvent(
    { calendarId, snapshot },
    { calendar, occurrences, isCandidate, requiresEqualContent: true },
  )
}

/** Returns the link's event, last known as `snapshot`, under its stored or a changed id. */
export const findCurrentEvent = async (
  run: Run,
  { calendarEventId: id, calendarId, latestStart }: ImportedEventLink,
  snapshot: EventSnapshot,
): Promise<DeviceEvent | null> => {
  if (id === null) return null
  const known = { id, calendarId, snapshot }
  const found = await run.calendar.findEvent(known)
  const idMatch = found && rateIdMatch(known, found, latestStart)
  if (idMatch === 'certain') return found

  const unchangedEvent = await searchUnchangedEvent(run, calendarId, snapshot)
  return unchangedEvent ?? (idMatch === 'probable' ? found : null)
}

/** Returns why `findCurrentEvent` found no event. */
export const classifyAbsence = async (
  run: Run,
  { calendarEventId: id, calendarId, eventKey }: ImportedEventLink,
  snapshot: EventSnapshot,
): Promise<LinkFailure> => {
  if (id === null) return 'missing'
  const { laterLinks, unresolvedLinks } = await run.loadOtherImports()
  // An unresolved replacement may have given the event another id.
  if (unresolvedLinks.some(link => link.eventKey === eventKey)) return 'blocked'
  const laterLink = laterLinks.get(eventKey)
  if (laterLink?.writtenSnapshot) {
    if (await findCurrentEvent(run, laterLink, laterLink.writtenSnapshot)) return 'edited'
  }

  const found = await run.calendar.findEvent({ id, calendarId, snapshot })
  if (found?.calendarId === calendarId) return 'unrecognized'
  for (const { eventId } of await run.occurrences.findByTitleAndStart(calendarId, snapshot)) {
    const isLinked = run.journal.hadEventId(eventId) || (await findLinkByEventId(run, eventId))
    if (!isLinked) return 'unrecognized'
  }
  return 'missing'
}
