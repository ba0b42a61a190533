import { getNextChange } from '@/features/history/linkState'
import { findChangedFields } from '@/features/snapshot/snapshotFields'
import type { ImportedEventLink } from '@/types/history'
import type { OtherImports } from './readOtherImports'

/** Whether a deleted event came from an import that is now undone, and held no edit of the user. */
export const isObsoleteRestore = (link: ImportedEventLink, others: OtherImports): boolean => {
  const { before, after } = getNextChange(link)
  if (before || !after || !others.undoneEventKeys.has(link.eventKey)) return false
  return findChangedFields(link.fileSnapshot, after).every(
    field => field === 'alarms' && link.hasChosenReminder,
  )
}
