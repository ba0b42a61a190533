import { groupByKey } from '@/features/collections/maps'

import { updateEvent, type EventDraft } from '../events/eventDraft'

const isCancelled = ({ event }: EventDraft): boolean => event.status === 'cancelled'

const getTitleAndStart = ({ event }: EventDraft): string => `${event.start} ${event.title}`

const selectMaxima = <Rank>(drafts: EventDraft[], getRank: (draft: EventDraft) => Rank) => {
  const maxRank = drafts.map(getRank).reduce((left, right) => (right > left ? right : left))
  return drafts.filter(draft => getRank(draft) === maxRank)
}

/** Applies `select` to each group of two or more drafts with the same key. */
const selectInGroups = (
  drafts: EventDraft[],
  getKey: (draft: EventDraft) => string | null,
  select: (group: EventDraft[]) => EventDraft[],
): EventDraft[] => {
  if (drafts.length < 2) return drafts
  const groups = groupByKey(drafts, getKey)
  if (groups.size === drafts.length) return drafts
  return [...groups.values()].flatMap(group => (group.length > 1 ? select(group) : group))
}

const selectDistinctDrafts = (drafts: EventDraft[]): EventDraft[] =>
  selectInGroups(
    drafts,
    ({ event }) => JSON.stringify(event),
    group => group.slice(0, 1),
  )

const selectHighestSequence = (drafts: EventDraft[]): EventDraft[] =>
  selectMaxima(drafts, ({ event }) => event.sequence)

/** RFC 5546 §2.1.5: the highest SEQUENCE wins, then the latest DTSTAMP. */
const selectLatestDrafts = (drafts: EventDraft[]): EventDraft[] => {
  const latestDrafts = selectMaxima(selectHighestSequence(drafts), ({ timestamp }) => timestamp)
  return selectDistinctDrafts(selectMaxima(latestDrafts, isCancelled))
}

/** One revision cannot have two starts, so the producer gives one UID to unrelated events. */
const hasSharedUid = (masters: EventDraft[]): boolean =>
  [...groupByKey(masters, ({ event }) => event.sequence).values()].some(group =>
    group.some(({ event }) => event.start !== group[0]?.event.start),
  )

/** A cancellation often has no title or start, so the event that it cancels is shown instead. */
const applyBareCancellations = (masters: EventDraft[]): EventDraft[] => {
  const isBareCancellation = (draft: EventDraft) =>
    isCancelled(draft) && (draft.isUndated || !draft.event.title)
  const cancellations = masters.filter(isBareCancellation)
  if (cancellations.length === masters.length) return masters

  const sequencesByStart = new Map(
    cancellations
      .sort((left, right) => left.event.sequence - right.event.sequence)
      .map(({ event, isUndated }) => [isUndated ? null : event.start, event.sequence]),
  )
  const events = masters.filter(draft => !isBareCancellation(draft))
  const starts = new Set(events.map(({ event }) => event.start))
  const unmatched = cancellations.filter(
    ({ event, isUndated }) => !isUndated && !starts.has(event.start),
  )
  const applyCancellation = (draft: EventDraft) => {
    const sequence = sequencesByStart.get(draft.event.start) ?? sequencesByStart.get(null) ?? -1
    return sequence >= draft.event.sequence
      ? updateEvent(draft, { status: 'cancelled', sequence })
      : draft
  }
  return [...events.map(applyCancellation), ...unmatched]
}

/** Selects the current events among those with one UID and no RECURRENCE-ID. */
export const selectCurrentMasters = (masters: EventDraft[]): EventDraft[] => {
  if (masters.length < 2) return masters
  const drafts = applyBareCancellations(masters)
  const candidates = hasSharedUid(drafts) ? drafts : selectHighestSequence(drafts)
  return selectInGroups(candidates, getTitleAndStart, selectLatestDrafts)
}

/** Selects the current override of each occurrence of one series. */
export const selectCurrentOverrides = (overrides: EventDraft[]): EventDraft[] =>
  selectInGroups(overrides, ({ event }) => event.recurrenceId, selectLatestDrafts)

/**
 * Cancels each override whose occurrence a later revision of its master deleted. EXDATE alone does
 * not mean that, because some producers list every overridden occurrence in it.
 */
export const cancelDeletedOverrides = (
  overrides: EventDraft[],
  revisions: EventDraft[],
): EventDraft[] => {
  const [latest, previous] = revisions
    .map(({ event }) => event)
    .sort((left, right) => right.sequence - left.sequence)
  if (!latest || !previous || latest.sequence === previous.sequence) return overrides

  const deletedStarts = new Set<string | null>(latest.exDates)
  previous.exDates.forEach(start => deletedStarts.delete(start))
  return overrides.map(override =>
    override.event.sequence < latest.sequence && deletedStarts.has(override.event.recurrenceId)
      ? updateEvent(override, { status: 'cancelled' })
      : override,
  )
}

/** An occurrence has one override, so the order in the file decides between equal revisions. */
export const selectLastOverrides = (overrides: EventDraft[]): EventDraft[] =>
  selectInGroups(
    overrides,
    ({ event }) => event.recurrenceId,
    group => group.slice(-1),
  )

/** Events without a UID have no revisions; only identical repeats collapse. */
export const removeIdenticalRepeats = (drafts: EventDraft[]): EventDraft[] =>
  selectInGroups(drafts, getTitleAndStart, selectDistinctDrafts)
