import type { PreviewEntry } from './previewEntry'

const FILTERS = ['all', 'new', 'changed', 'duplicate', 'warning', 'cancelled', 'past'] as const

export type PreviewFilter = (typeof FILTERS)[number]

const matchesFilter = (
  entry: PreviewEntry,
  filter: PreviewFilter,
  pastIds: ReadonlySet<string>,
) => {
  switch (filter) {
    case 'all':
      return true
    case 'warning':
      return entry.hasWarning
    case 'past':
      return pastIds.has(entry.event.id)
    default:
      return entry.category === filter
  }
}

export const filterEntries = (
  entries: readonly PreviewEntry[],
  filter: PreviewFilter,
  pastIds: ReadonlySet<string>,
): PreviewEntry[] => entries.filter(entry => matchesFilter(entry, filter, pastIds))

export const countEntriesByFilter = (
  entries: readonly PreviewEntry[],
  pastIds: ReadonlySet<string>,
): Record<PreviewFilter, number> => {
  const counts = { new: 0, changed: 0, duplicate: 0, warning: 0, cancelled: 0, past: 0 }
  for (const entry of entries) {
    const { category } = entry
    if (category !== 'missing') counts[category] += 1
    if (matchesFilter(entry, 'warning', pastIds)) counts.warning += 1
    if (matchesFilter(entry, 'past', pastIds)) counts.past += 1
  }
  return { all: entries.length, ...counts }
}

/**
 * Returns `all` and each filter that shows some of the rows, but not all of them. `past` stays when
 * it shows every row, because no badge says that a file is out of date.
 */
export const listUsefulFilters = (counts: Record<PreviewFilter, number>): PreviewFilter[] =>
  FILTERS.filter(filter => {
    if (filter === 'all') return true
    return counts[filter] > 0 && (filter === 'past' || counts[filter] < counts.all)
  })
