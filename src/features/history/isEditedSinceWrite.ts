import { findChangedFields } from '@/features/snapshot/snapshotFields'
import type { DeviceEvent } from '@/types/device'
import type { ImportedEventLink } from '@/types/history'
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
    snapshot => snapshot && findChangedFields(snapshot, event.snapshot).length === 0,
  )
  if (!hasKnownContent) return true
  const { hasChangedOccurrence, absentStarts } = await findOccurrenceEdits(event, occurrences)
  return hasChangedOccurrence || absentStarts.length > 0
}
