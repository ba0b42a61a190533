import type { PreviewEntry } from './previewEntry'

export type SortOrder = 'date' | 'name'

const titleCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' })

const compareDates = (left: PreviewEntry, right: PreviewEntry) =>
  left.startInstant - right.startInstant || Number(right.event.allDay) - Number(left.event.allDay)

const compareNames = (left: PreviewEntry, right: PreviewEntry) =>
  titleCollator.compare(left.event.title, right.event.title) || compareDates(left, right)

export const sortEntries = (entries: readonly PreviewEntry[], order: SortOrder): PreviewEntry[] =>
  [...entries].sort(order === 'date' ? compareDates : compareNames)
