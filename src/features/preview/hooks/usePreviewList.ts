import { useCallback, useMemo, useState } from 'react'
import type { TimeSlicer } from '@/features/scheduling/timeSlicer'
import type { ParsedEvent } from '@/types/event'
import { findPastEventIds } from '../eventTiming'
import {
  countEntriesByFilter,
  filterEntries,
  listUsefulFilters,
  type PreviewFilter,
} from '../filterEntries'
import { createEntries, type PreviewEntry } from '../previewEntry'
import { buildSearchIndex, searchEvents } from '../searchEvents'
import { sortEntriesByDate, sortEntriesByName, type SortOrder } from '../sortEntries'
import { useSlicedTask } from './useSlicedTask'

const NO_IDS: ReadonlySet<string> = new Set()

/** Returns the `entries` that match `query`; null while the query waits for the index. */
const useSearchResults = (events: ParsedEvent[], entries: PreviewEntry[], query: string) => {
  const buildIndex = useCallback((slicer: TimeSlicer) => buildSearchIndex(events, slicer), [events])
  const index = useSlicedTask(buildIndex)
  const hasQuery = query.trim() !== ''

  const matchingIds = useMemo(
    () => (index && hasQuery ? searchEvents(index, query) : null),
    [hasQuery, index, query],
  )
  return useMemo(() => {
    if (!hasQuery) return entries
    return matchingIds && entries.filter(entry => matchingIds.has(entry.event.id))
  }, [entries, hasQuery, matchingIds])
}

/** Holds the query, sort order and filter, and derives the rows that they show. */
export const usePreviewList = (events: ParsedEvent[]) => {
  const [query, setQuery] = useState('')
  const [sortOrder, setSortOrder] = useState<SortOrder>('date')
  const [chosenFilter, setFilter] = useState<PreviewFilter>('all')

  const findPastIds = useCallback(
    (slicer: TimeSlicer) => findPastEventIds(events, Date.now(), slicer),
    [events],
  )
  const pastIds = useSlicedTask(findPastIds) ?? NO_IDS
  const entries = useMemo(() => createEntries(events), [events])
  const entriesByDate = useMemo(() => sortEntriesByDate(entries), [entries])
  const sortedEntries = useMemo(
    () => (sortOrder === 'date' ? entriesByDate : sortEntriesByName(entriesByDate)),
    [entriesByDate, sortOrder],
  )
  const searchResults = useSearchResults(events, sortedEntries, query)

  // The chips depend on the whole file, so that typing changes only their counts.
  const filters = useMemo(
    () => listUsefulFilters(countEntriesByFilter(entries, pastIds)),
    [entries, pastIds],
  )
  const filter = filters.includes(chosenFilter) ? chosenFilter : 'all'
  const filterCounts = useMemo(
    () => countEntriesByFilter(searchResults ?? entries, pastIds),
    [entries, pastIds, searchResults],
  )
  const visibleEntries = useMemo(
    () => filterEntries(searchResults ?? [], filter, pastIds),
    [filter, pastIds, searchResults],
  )

  return {
    entries,
    visibleEntries,
    pastIds,
    query,
    isSearchPending: searchResults === null,
    sortOrder,
    filter,
    filters,
    filterCounts,
    setQuery,
    setSortOrder,
    setFilter,
  }
}

export type PreviewListState = ReturnType<typeof usePreviewList>
