import { isSameEvent, searchReidentifiedEvent } from '@/features/history/eventIdentity'
import type { DeviceEvent } from '@/types/device'
import type { ImportedEventLink } from '@/types/history'
import type { EventSnapshot } from '@/types/snapshot'
import type { Run } from './createRun'

/** Whether a link of this record or of a related one has the device id `eventId`. */
export const isEventLinked = async (run: Run, eventId: string) =>
  run.journal.hasEventId(eventId) || (await run.loadOtherImports()).eventIds.has(eventId)

/** Null when the link's id is unknown or now belongs to an event other than `snapshot`. */
export const findEventById = async (
  run: Run,
  { calendarEventId: id, calendarId, latestStart }: ImportedEventLink,
  snapshot: EventSnapshot,
): Promise<DeviceEvent | null> => {
  if (id === null) return null
  const known = { id, calendarId, snapshot }
  const found = await run.calendar.findEvent(known)
  return found && isSameEvent(known, found, latestStart) ? found : null
}

/** `findEventById` that also follows a changed id. */
export const findCurrentEvent = async (
  run: Run,
  link: ImportedEventLink,
  snapshot: EventSnapshot,
): Promise<DeviceEvent | null> => {
  const { calendarEventId: id, calendarId } = link
  const event = await findEventById(run, link, snapshot)
  if (event || id === null) return event

  return searchReidentifiedEvent(
    { calendarId, snapshot },
    {
      calendar: run.calendar,
      occurrences: run.occurrences,
      isCandidate: async ({ eventId }) => !(await isEventLinked(run, eventId)),
    },
  )
}
