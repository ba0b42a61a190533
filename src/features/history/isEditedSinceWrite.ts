import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { DeviceEvent } from '@/types/device'
import type { ImportedEventLink } from '@/types/history'
import { discardsGuests } from './discardsGuests'
import { hasContent } from './eventIdentity'
import { findOccurrenceEdits } from './findOccurrenceEdits'
import type { OccurrenceIndex } from './occurrenceIndex'

/**
 * Whether the user or a later import changed `event` after `link` wrote it. An event that has its
 * previous content again is not edited: the undo has nothing to overwrite. Guests count as an edit
 * when the undo would lose them.
 */
export const isEditedSinceWrite = async (
  link: ImportedEventLink,
  event: DeviceEvent,
  occurrences: OccurrenceIndex,
  calendar: CalendarGateway,
): Promise<boolean> => {
  if (discardsGuests(event, link.previousSnapshot, calendar)) return true
  const knownSnapshot = [link.writtenSnapshot, link.previousSnapshot].find(
    snapshot => snapshot && hasContent(event, snapshot),
  )
  if (!knownSnapshot) return true
  if (event.snapshot.rrule === null) return false
  // The expansion is cached by snapshot object, and each lookup of `event` returns a new one.
  const series = { ...event, snapshot: knownSnapshot }
  const { hasChangedOccurrence, absentStarts } = await findOccurrenceEdits(series, occurrences)
  return hasChangedOccurrence || absentStarts.length > 0
}
