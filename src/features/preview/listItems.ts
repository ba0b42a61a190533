import type { DroppedEvent } from '@/types/event'
import type { PreviewEntry } from './previewEntry'
import type { SortOrder } from './sortEntries'

export type PreviewListItem = { key: string } & (
  | { type: 'dayHeader'; day: string }
  | { type: 'missingHeader'; eventIds: string[] }
  | { type: 'event'; entry: PreviewEntry; isFirst: boolean; isLast: boolean; showsDate: boolean }
  | { type: 'droppedHeader' }
  | { type: 'dropped'; event: DroppedEvent; isFirst: boolean; isLast: boolean }
)

/** Returns the rows of one card. A row shows its date unless it starts on `headerDay`. */
export const buildGroupItems = (
  entries: readonly PreviewEntry[],
  headerDay: string | null,
): PreviewListItem[] =>
  entries.map((entry, index) => ({
    type: 'event',
    key: entry.key,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
    showsDate: entry.startDay !== headerDay,
  }))

const buildDayItems = (entries: readonly PreviewEntry[]) => {
  const items: PreviewListItem[] = []
  let groupStartIndex = 0

  entries.forEach(({ startDay }, index) => {
    if (entries[index + 1]?.startDay === startDay) return
    items.push({ type: 'dayHeader', key: `day:${startDay}`, day: startDay })
    items.push(...buildGroupItems(entries.slice(groupStartIndex, index + 1), startDay))
    groupStartIndex = index + 1
  })
  return items
}

const buildMissingItems = (entries: readonly PreviewEntry[]): PreviewListItem[] => {
  if (entries.length === 0) return []
  const eventIds = entries.map(entry => entry.event.id)
  return [{ type: 'missingHeader', key: 'missing', eventIds }, ...buildGroupItems(entries, null)]
}

/** Groups `entries`, which are sorted by `order`. Events that are no longer in the file come last. */
export const buildListItems = (
  entries: readonly PreviewEntry[],
  order: SortOrder,
): PreviewListItem[] => {
  const fileEntries = entries.filter(entry => entry.category !== 'missing')
  const missingEntries = entries.filter(entry => entry.category === 'missing')
  const fileItems =
    order === 'date' ? buildDayItems(fileEntries) : buildGroupItems(fileEntries, null)
  return fileItems.concat(buildMissingItems(missingEntries))
}

export const buildDroppedItems = (events: readonly DroppedEvent[]): PreviewListItem[] => {
  const rows = events.map<PreviewListItem>((event, index) => ({
    type: 'dropped',
    key: `dropped:${index}`,
    event,
    isFirst: index === 0,
    isLast: index === events.length - 1,
  }))
  return rows.length > 0 ? [{ type: 'droppedHeader', key: 'dropped' }, ...rows] : []
}
