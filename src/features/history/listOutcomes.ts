import type { RunContent } from '@/services/history/HistoryStore'
import type { EventOutcome, OutcomeStatus, WriteError } from '@/types/history'
import { getImportStatus, getUndoStatus, type ItemTally, tallyItems } from './itemTally'
import { listItemIndexes } from './linkState'

const buildOutcome = (
  { item }: ItemTally,
  status: OutcomeStatus,
  error: WriteError | null = null,
): EventOutcome => {
  const skipReason = status === 'skipped' ? (item.skipReason ?? 'superseded') : null
  const { title, start, allDay, rrule, action, changedFields } = item
  return { title, start, allDay, rrule, action, changedFields, status, skipReason, error }
}

/** Returns one outcome for each file event, in plan order. */
export const listOutcomes = (content: RunContent): EventOutcome[] => {
  const importErrors = new Map<number, WriteError>()
  const undoErrors = new Map<number, WriteError>()
  for (const link of content.links) {
    if (!link.error || (link.state === 'undone' && link.error === 'missing')) continue
    const errors = link.state === 'failed' ? importErrors : undoErrors
    for (const itemIndex of listItemIndexes(link)) errors.set(itemIndex, link.error)
  }

  return tallyItems(content).map((tally, itemIndex) => {
    const undoStatus = getUndoStatus(tally)
    if (undoStatus === 'missing') return buildOutcome(tally, 'undone', 'missing')
    if (undoStatus === 'removed' || undoStatus === 'restored') return buildOutcome(tally, 'undone')
    const undoError = undoErrors.get(itemIndex)
    if (undoError || tally.undone > 0) return buildOutcome(tally, 'kept', undoError)
    return buildOutcome(tally, getImportStatus(tally), importErrors.get(itemIndex))
  })
}
