import type { ImportedEventLink } from '@/types/history'
import type { EventSnapshot } from '@/types/snapshot'
import type { LinkContent, LinkPage, LinkState } from './schemas'

/** The properties in which a snapshot differs from a base snapshot. */
type SnapshotDelta = Partial<EventSnapshot>

/** One element of a decoded page. */
interface PageEntry {
  recordId: string
  index: number
  content: LinkContent
  fileSnapshot: EventSnapshot
}

const buildDelta = (base: EventSnapshot, snapshot: EventSnapshot): SnapshotDelta => {
  const delta: Record<string, unknown> = {}
  if (snapshot === base) return delta
  let key: keyof EventSnapshot
  for (key in snapshot) {
    if (snapshot[key] !== base[key]) delta[key] = snapshot[key]
  }
  return delta
}

const applyDelta = (base: EventSnapshot, delta: SnapshotDelta): EventSnapshot =>
  Object.keys(delta).length === 0 ? base : { ...base, ...delta }

export const encodeLinkPage = (links: ImportedEventLink[]): LinkPage => {
  const firstSnapshot = links[0]?.fileSnapshot
  if (!firstSnapshot) throw new RangeError('links is empty')
  return {
    firstSnapshot,
    links: links.map((link, offset) => ({
      uid: link.uid,
      recurrenceId: link.recurrenceId,
      fingerprint: link.fingerprint,
      action: link.action,
      itemIndex: link.itemIndex,
      sharedItemIndexes: link.sharedItemIndexes,
      eventKey: link.eventKey,
      groupKey: link.groupKey,
      parentSeries: link.parentSeries,
      hasChosenReminder: link.hasChosenReminder,
      canDiscardOccurrenceEdits: link.canDiscardOccurrenceEdits,
      canDiscardGuests: link.canDiscardGuests,
      sequence: link.sequence,
      fileDelta: buildDelta(links[offset - 1]?.fileSnapshot ?? firstSnapshot, link.fileSnapshot),
    })),
  }
}

export const decodeLinkPage = (
  page: LinkPage,
  recordId: string,
  firstIndex: number,
): PageEntry[] => {
  let fileSnapshot = page.firstSnapshot
  return page.links.map((content, offset) => {
    fileSnapshot = { ...fileSnapshot, ...content.fileDelta }
    return { recordId, index: firstIndex + offset, content, fileSnapshot }
  })
}

export const encodeLinkState = (link: ImportedEventLink): LinkState => {
  const { fileSnapshot, previousSnapshot, writtenSnapshot, attempt } = link
  return {
    state: link.state,
    error: link.error,
    calendarId: link.calendarId,
    calendarEventId: link.calendarEventId,
    retriedAfterRecordId: link.retriedAfterRecordId,
    previousDelta: previousSnapshot && buildDelta(fileSnapshot, previousSnapshot),
    writtenDelta: writtenSnapshot && buildDelta(fileSnapshot, writtenSnapshot),
    attempt: attempt && {
      beforeDelta: attempt.before && buildDelta(fileSnapshot, attempt.before),
      afterDelta: attempt.after && buildDelta(fileSnapshot, attempt.after),
      existingEventIds: attempt.existingEventIds,
    },
  }
}

export const decodeLink = (
  { recordId, index, content, fileSnapshot }: PageEntry,
  {
    state,
    error,
    calendarId,
    calendarEventId,
    retriedAfterRecordId,
    previousDelta,
    writtenDelta,
    attempt,
  }: LinkState,
): ImportedEventLink => ({
  recordId,
  index,
  uid: content.uid,
  recurrenceId: content.recurrenceId,
  fingerprint: content.fingerprint,
  action: content.action,
  itemIndex: content.itemIndex,
  sharedItemIndexes: content.sharedItemIndexes,
  eventKey: content.eventKey,
  groupKey: content.groupKey,
  parentSeries: content.parentSeries,
  hasChosenReminder: content.hasChosenReminder,
  canDiscardOccurrenceEdits: content.canDiscardOccurrenceEdits,
  canDiscardGuests: content.canDiscardGuests,
  sequence: content.sequence,
  fileSnapshot,
  state,
  error,
  calendarId,
  calendarEventId,
  retriedAfterRecordId,
  previousSnapshot: previousDelta && applyDelta(fileSnapshot, previousDelta),
  writtenSnapshot: writtenDelta && applyDelta(fileSnapshot, writtenDelta),
  attempt: attempt && {
    before: attempt.beforeDelta && applyDelta(fileSnapshot, attempt.beforeDelta),
    after: attempt.afterDelta && applyDelta(fileSnapshot, attempt.afterDelta),
    existingEventIds: attempt.existingEventIds,
  },
  latestStart: undefined,
})
