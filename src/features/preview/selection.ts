import { formatNumber } from '@/features/formatting/countFormat'
import { getRowAction } from '@/features/matching/rowAction'
import type { ParsedEvent } from '@/types/event'
import type { PreviewEntry } from './previewEntry'

/**
 * Returns the ids that "Select all" selects. Selecting a cancelled or missing event removes it from
 * the calendar, so that happens in bulk only where the removal is the default.
 */
export const listSelectAllIds = (entries: readonly PreviewEntry[]): string[] =>
  entries
    .filter(({ event }) => event.status === 'confirmed' || event.selected)
    .map(({ event }) => event.id)

/** Returns the ids that "Deselect flagged" deselects. It never withdraws a removal. */
export const listSelectedFlaggedIds = (events: readonly ParsedEvent[]): string[] =>
  events
    .filter(event => event.selected && event.status === 'confirmed' && event.warnings.length > 0)
    .map(event => event.id)

/** Returns a line such as "11 to import, 1 to remove"; null when nothing would be written. */
export const describeSelection = (events: readonly ParsedEvent[]): string | null => {
  const counts = { create: 0, update: 0, remove: 0, skip: 0, none: 0 }
  for (const event of events) counts[getRowAction(event)] += 1

  const importCount = counts.create + counts.update
  const parts: string[] = []
  if (importCount > 0) parts.push(`${formatNumber(importCount)} to import`)
  if (counts.remove > 0) parts.push(`${formatNumber(counts.remove)} to remove`)
  return parts.length > 0 ? parts.join(', ') : null
}
