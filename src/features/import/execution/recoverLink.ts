import { hasContent, rateIdMatch, searchEvent } from '@/features/history/eventIdentity'
import { isApplied, markNotStarted, markSucceeded } from '@/features/history/linkState'
import { createOccurrenceIndex } from '@/features/history/occurrenceIndex'
import { copyFields, findChangedFields } from '@/features/snapshot/snapshotFields'
import type { DeviceEvent } from '@/types/device'
import type { IsoDate } from '@/types/event'
import type { ImportedEventLink, WriteAttempt } from '@/types/history'
import type { EventSnapshot } from '@/types/snapshot'
import type { Run } from './createRun'
import { findCurrentEvent, findLinkByEventId } from './eventLookup'
import { confirmByLaterWrite, hasLaterWrite } from './laterWrites'
import { LinkError } from './runErrors'

/** The id of the event after a completed write, or null when the write had no effect. */
type Recovery = { eventId: string | null } | null

/** iOS writes each exclusion in its own call and cannot read exclusions back. */
const listHiddenStarts = async (run: Run, event: DeviceEvent, starts: IsoDate[]) => {
  const hiddenStarts: IsoDate[] = []
  for (const start of starts) {
    const occurrences = (await run.occurrences.groupByEvent(event.calendarId, start)).get(event.id)
    if (!occurrences?.some(occurrence => occurrence.start === start)) hiddenStarts.push(start)
  }
  return hiddenStarts
}

const completeExclusions = async (run: Run, event: DeviceEvent) => {
  const { snapshot } = event
  const exDates = await listHiddenStarts(run, event, snapshot.exDates)
  if (exDates.length === snapshot.exDates.length) return
  await run.calendar.updateEvent({ ...event, snapshot: { ...snapshot, exDates } }, snapshot)
}

const recoverUpdate = async (
  run: Run,
  link: ImportedEventLink,
  before: EventSnapshot,
  after: EventSnapshot,
): Promise<Recovery> => {
  const event =
    (await findCurrentEvent(run, link, copyFields(after, before, ['exDates']))) ??
    (await findCurrentEvent(run, link, before))
  if (!event || (await hasLaterWrite(run, link))) return null

  const listFieldsEqualTo = (snapshot: EventSnapshot) => {
    const differentFields = findChangedFields(event.snapshot, snapshot)
    return findChangedFields(before, after).filter(field => !differentFields.includes(field))
  }
  const newExDates = after.exDates.filter(start => !before.exDates.includes(start))
  const hasEffect =
    listFieldsEqualTo(after).length > 0 ||
    (await listHiddenStarts(run, event, newExDates)).length > 0
  if (!hasEffect) return null

  const unwrittenFields = listFieldsEqualTo(before)
  if (unwrittenFields.length > 0) {
    await run.calendar.updateEvent(event, copyFields(event.snapshot, after, unwrittenFields))
  }
  return { eventId: event.id }
}

/** Uses the id only: a search by content could return the replacement. */
const findOriginalEvent = async (run: Run, link: ImportedEventLink, snapshot: EventSnapshot) => {
  if (link.calendarEventId === null) return null
  const known = { id: link.calendarEventId, calendarId: link.calendarId, snapshot }
  const found = await run.calendar.findEvent(known)
  return found && rateIdMatch(known, found, link.latestStart) !== 'none' ? found : null
}

/** Recovers a create or, when `attempt.before` is set, a replacement. */
const recoverCreate = async (
  run: Run,
  link: ImportedEventLink,
  { before, existingEventIds }: WriteAttempt,
  after: EventSnapshot,
): Promise<Recovery> => {
  const { calendar, occurrences } = run
  const isCandidate = async ({ eventId }: { eventId: string }) =>
    !existingEventIds.includes(eventId) && !(await findLinkByEventId(run, eventId))
  const created = await searchEvent(
    { calendarId: link.calendarId, snapshot: after },
    { calendar, occurrences, isCandidate, requiresEqualContent: false },
  )
  if (!created) return null

  const original = before && (await findOriginalEvent(run, link, before))
  const canDiscardGuests = !isApplied(link) && link.canDiscardGuests
  const isOriginalEdited =
    original && (!hasContent(original, before) || (original.hasGuests && !canDiscardGuests))
  if (before && (isOriginalEdited || (await hasLaterWrite(run, link)))) {
    // The original has changed since, so the replacement is outdated.
    if (!hasContent(created, after) || created.hasGuests) {
      throw new LinkError('duplicated', `Both event id ${created.id} and its original were edited`)
    }
    await calendar.deleteEvent(created)
    return null
  }

  await completeExclusions(run, created)
  if (original) await calendar.deleteEvent(original)
  return { eventId: created.id }
}

const recoverAttempt = async (
  run: Run,
  link: ImportedEventLink,
  attempt: WriteAttempt,
): Promise<Recovery> => {
  const { before, after } = attempt
  if (before && after && run.calendar.canUpdateInPlace(before, after)) {
    return recoverUpdate(run, link, before, after)
  }
  if (after) return recoverCreate(run, link, attempt, after)
  const remainingEvent = before && (await findCurrentEvent(run, link, before))
  return remainingEvent || (await hasLaterWrite(run, link)) ? null : { eventId: null }
}

/**
 * Looks up the effect of a write that was in flight or rejected, completes a write that is partly
 * done, and stores the result. Resolves to false when the write had no effect.
 */
export const recoverLink = async (
  run: Run,
  link: ImportedEventLink,
  attempt: WriteAttempt,
): Promise<boolean> => {
  const confirmedLink = await confirmByLaterWrite(run, link, attempt)
  if (confirmedLink) {
    await run.journal.saveLink(confirmedLink)
    return true
  }

  // The run's own index may be older than the write.
  const occurrences = createOccurrenceIndex(run.calendar, 'day')
  const recovery = await recoverAttempt({ ...run, occurrences }, link, attempt)
  await run.journal.saveLink(
    recovery ? markSucceeded(link, recovery.eventId) : markNotStarted(link),
  )
  return recovery !== null
}
