import { createTimeSlicer } from '@/features/scheduling/timeSlicer'
import type { DataServices } from '@/services/Services'
import type { ImportRecord } from '@/types/history'
import type { UndoPlan } from '@/types/plan'
import { findBlockedItems } from './findBlockedItems'
import { findLinkedEvents } from './findLinkedEvents'
import { isEditedSinceWrite } from './isEditedSinceWrite'
import { isApplied } from './linkState'
import { createOccurrenceIndex } from './occurrenceIndex'

/** Writes nothing. Rejects when the history or the calendar cannot be read. */
export const buildUndoPlan = async (
  record: ImportRecord,
  { calendar, history }: DataServices,
): Promise<UndoPlan> => {
  const { items, links } = await history.readRecordContent(record.id)
  const appliedLinks = links.filter(isApplied)
  const events = await findLinkedEvents(appliedLinks, calendar)
  const blockedIndexes = await findBlockedItems(record, appliedLinks, events, history)

  const slicer = createTimeSlicer()
  const occurrences = createOccurrenceIndex(calendar)
  const editedIndexes = new Set<number>()
  for (const [index, link] of appliedLinks.entries()) {
    const event = events[index]
    if (event && (await isEditedSinceWrite(link, event, occurrences, calendar))) {
      editedIndexes.add(link.itemIndex)
    }
    if (slicer.isExpired()) await slicer.yieldControl()
  }

  const listEvents = (itemIndexes: number[]) => itemIndexes.flatMap(index => items[index] ?? [])
  const blockedItemIndexes = [...blockedIndexes]
  const editedItemIndexes = [...editedIndexes].filter(index => !blockedIndexes.has(index))
  return {
    record,
    items,
    links,
    editedEvents: listEvents(editedItemIndexes),
    editedItemIndexes,
    blockedEvents: listEvents(blockedItemIndexes),
    blockedItemIndexes,
  }
}
