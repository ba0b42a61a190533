import { markStarted, markSucceeded } from '@/features/history/linkState'
import { findChangedFields } from '@/features/snapshot/snapshotFields'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { ImportedEventLink } from '@/types/history'
import type { Run } from './createRun'
import { recoverLink } from './recoverLink'
import { resolveChange, type ResolvedChange } from './resolveChange'

/** Lists the events that recovery could mistake for the one that `change` creates. */
const listExistingEventIds = async (run: Run, calendarId: string, change: ResolvedChange) => {
  const { current, target } = change
  if (!target || (current && run.calendar.canUpdateInPlace(current.snapshot, target))) return []
  const occurrences = await run.occurrences.findByTitleAndStart(calendarId, target)
  return occurrences
    .map(occurrence => occurrence.eventId)
    .filter(eventId => !run.journal.hadEventId(eventId))
}

/** Returns the id of the event after the change; null after a delete. */
const applyChange = async (
  calendar: CalendarGateway,
  calendarId: string,
  { current, target }: ResolvedChange,
): Promise<string | null> => {
  if (current && target && calendar.canUpdateInPlace(current.snapshot, target)) {
    const hasChanges = findChangedFields(current.snapshot, target).length > 0
    if (hasChanges) await calendar.updateEvent(current, target)
    return current.id
  }
  // A replacement is created first, so that no interruption leaves the calendar without the event.
  const eventId = target && (await calendar.createEvent(calendarId, target))
  if (current) await calendar.deleteEvent(current)
  return eventId
}

/** Makes the link's next write: its operation or, once that is applied, the inverse. */
export const writeLink = async (run: Run, link: ImportedEventLink, canOverwriteEdits: boolean) => {
  const change = await resolveChange(run, link, canOverwriteEdits)
  const { current, target } = change
  const calendarId = current?.calendarId ?? link.calendarId
  const attempt = {
    before: current?.snapshot ?? null,
    after: target,
    existingEventIds: await listExistingEventIds(run, calendarId, change),
  }
  const calendarEventId = current?.id ?? null
  const startedLink = markStarted({ ...link, calendarId, calendarEventId }, attempt)
  await run.journal.saveLink(startedLink)

  let eventId: string | null
  try {
    eventId = await applyChange(run.calendar, calendarId, change)
  } catch (error) {
    // A native call can take effect and still reject.
    if (await recoverLink(run, startedLink, attempt)) return
    throw error
  }
  await run.journal.saveLink(markSucceeded(startedLink, eventId))
}
