import type { DeviceEvent } from '@/types/device'
import type { ImportedEventLink } from '@/types/history'
import { hasContent } from './eventIdentity'
import { findOccurrenceEdits } from './findOccurrenceEdits'
import type { OccurrenceIndex } from './occurrenceIndex'

/**
 * Whether the user or a later import changed `event` after `link` wrote it. An event that has its
 * previous content again is not edited: the undo has nothing to overwrite.
 */
export const isEditedSinceWrite = async (
  link: ImportedEventLink,
  event: DeviceEvent,
  occurrences: OccurrenceIndex,
): Promise<boolean> => {
  const hasKnownContent = [link.writtenSnapshot, link.previousSnapshot].some(
    snapshot => snapshot && hasContent(event, snapshot),
  )
  if (!hasKnownContent) return true
  if (event.snapshot.rrule === null) return false
  const { hasChangedOccurrence, absentStarts } = await findOccurrenceEdits(event, occurrences)
  return hasChangedOccurrence || absentStarts.length > 0
}
