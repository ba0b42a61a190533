import {
  countLink,
  getImportStatus,
  getUndoStatus,
  hasUndoableLink,
  type ItemTally,
  tallyItems,
} from '@/features/history/itemTally'
import { listItemIndexes } from '@/features/history/linkState'
import type { RunContent } from '@/services/history/HistoryStore'
import type { ImportCounts, ImportedEventLink, UndoCounts } from '@/types/history'

export interface RunCounts {
  counts: ImportCounts
  undoCounts: UndoCounts
  plannedCount: number
  pendingCount: number
  undoableCount: number
  hasUnresolvedWrite: boolean
}

/** Keeps a record's counts of file events current, in constant time per link change. */
export const createCounter = (content: RunContent) => {
  const tallies = tallyItems(content)
  const importCounts = { created: 0, updated: 0, deleted: 0, skipped: 0, failed: 0, pending: 0 }
  const undoCounts = { removed: 0, restored: 0, missing: 0, kept: 0 }
  let undoableCount = 0
  let unresolvedCount = 0

  const countItem = (tally: ItemTally, delta: 1 | -1) => {
    importCounts[getImportStatus(tally)] += delta
    const undoStatus = getUndoStatus(tally)
    if (undoStatus) undoCounts[undoStatus] += delta
    if (hasUndoableLink(tally)) undoableCount += delta
    if (tally.unresolvedCount > 0) unresolvedCount += delta
  }
  for (const tally of tallies) countItem(tally, 1)

  return {
    replaceLink: (oldLink: ImportedEventLink, newLink: ImportedEventLink) => {
      for (const itemIndex of listItemIndexes(newLink)) {
        const tally = tallies[itemIndex]
        if (!tally) throw new RangeError(`itemIndex ${itemIndex} is not in items`)
        countItem(tally, -1)
        countLink(tally, oldLink, -1)
        countLink(tally, newLink, 1)
        countItem(tally, 1)
      }
    },

    getCounts: (): RunCounts => {
      const { created, updated, deleted, skipped, failed, pending } = importCounts
      return {
        counts: { created, updated, removed: deleted, skipped, failed },
        undoCounts: { ...undoCounts },
        plannedCount: tallies.length - skipped,
        pendingCount: pending,
        undoableCount,
        hasUnresolvedWrite: unresolvedCount > 0,
      }
    },
  }
}
