import type { RunContent } from '@/services/history/HistoryStore'
import type { ImportedEventLink, UndoCounts, WriteAction } from '@/types/history'
import type { PlanItem } from '@/types/plan'
import { listItemIndexes } from './linkState'

type LinkCategory =
  'pending' | 'failed' | 'superseded' | 'applied' | 'undone' | 'missing' | 'unrecognized'

/** One file event and the number of its links in each category. */
export type ItemTally = { item: PlanItem; unresolvedCount: number } & Record<LinkCategory, number>

const getCategory = ({ state, error }: ImportedEventLink): LinkCategory => {
  switch (state) {
    case 'writing':
      return 'pending'
    case 'written':
    case 'undoing':
      return 'applied'
    case 'undone':
      if (error === null) return 'undone'
      return error === 'missing' ? 'missing' : 'unrecognized'
    default:
      return state
  }
}

export const countLink = (tally: ItemTally, link: ImportedEventLink, delta: 1 | -1) => {
  tally[getCategory(link)] += delta
  if (link.attempt) tally.unresolvedCount += delta
}

export const tallyItems = ({ items, links }: RunContent): ItemTally[] => {
  const tallies = items.map(item => ({
    item,
    unresolvedCount: 0,
    pending: 0,
    failed: 0,
    superseded: 0,
    applied: 0,
    undone: 0,
    missing: 0,
    unrecognized: 0,
  }))
  for (const link of links) {
    for (const itemIndex of listItemIndexes(link)) {
      const tally = tallies[itemIndex]
      if (tally) countLink(tally, link, 1)
    }
  }
  return tallies
}

/** What the import did with the file event. An undo does not change it. */
export const getImportStatus = (
  tally: ItemTally,
): WriteAction | 'skipped' | 'failed' | 'pending' => {
  if (tally.failed > 0) return 'failed'
  if (tally.pending > 0) return 'pending'
  const writtenCount = tally.applied + tally.undone + tally.missing + tally.unrecognized
  if (tally.superseded > 0 && writtenCount === 0) return 'skipped'
  return tally.item.action ?? 'skipped'
}

export const hasUndoableLink = (tally: ItemTally) => tally.applied > 0 || tally.unresolvedCount > 0

/** What the undo has done with the file event. Null when the import did not write it. */
export const getUndoStatus = (tally: ItemTally): keyof UndoCounts | null => {
  if (hasUndoableLink(tally) || tally.unrecognized > 0) return 'kept'
  if (tally.undone > 0) return tally.item.action === 'created' ? 'removed' : 'restored'
  return tally.missing > 0 ? 'missing' : null
}
