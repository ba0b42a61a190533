import { mergeSort } from '@/features/collections/mergeSort'
import { sortByKey } from '@/features/collections/sortByKey'
import type { PreviewEntry } from './previewEntry'

export type SortOrder = 'date' | 'name'

const titleCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' })

const compareTitles = (left: string, right: string) => titleCollator.compare(left, right)

/** An all-day event precedes a timed one that starts at midnight. */
const getDateKey = ({ startInstant, event }: PreviewEntry) =>
  event.allDay ? startInstant - 1 : startInstant

/** Collates each distinct title once. Titles that collate as equal have the same rank. */
const rankTitles = (entries: readonly PreviewEntry[]) => {
  const distinctTitles = [...new Set(entries.map(entry => entry.event.title))]
  // Each collation crosses into platform code, and code unit order is mostly right already.
  const titles = mergeSort(distinctTitles.sort(), compareTitles)
  const rankByTitle = new Map<string, number>()
  let rank = 0
  let previousTitle = ''
  for (const title of titles) {
    if (compareTitles(previousTitle, title) !== 0) rank += 1
    rankByTitle.set(title, rank)
    previousTitle = title
  }
  return rankByTitle
}

export const sortEntriesByDate = (entries: readonly PreviewEntry[]): PreviewEntry[] =>
  sortByKey(entries, getDateKey)

/** Entries with equal names keep their order. */
export const sortEntriesByName = (entries: readonly PreviewEntry[]): PreviewEntry[] => {
  const rankByTitle = rankTitles(entries)
  return sortByKey(entries, entry => rankByTitle.get(entry.event.title) ?? 0)
}
