import { buildSnapshot } from '@/features/snapshot/buildEventSnapshots'
import { areSnapshotsEqual } from '@/features/snapshot/snapshotFields'
import type { ParsedEvent } from '@/types/event'
import type { EventMatch, LinkedEvent } from '@/types/match'

import { diffEvent, type DiffOptions } from './diffEvent'
import { getVersions, isOverriddenSeries } from './linkedEvent'
import { summarizeChanges, summarizeEdits, type MatchedEvents } from './summarizeChanges'

/** A row and what matching has found for it. */
export interface RowEvidence {
  row: ParsedEvent
  /** Empty for a new row. */
  linkedEvents: LinkedEvent[]
  importedAt: string
  isOlder: boolean
}

interface RowFlags {
  wasDeselected: boolean
  isFromOtherSchedule: boolean
}

const isMatched = (linkedEvents: LinkedEvent[]): linkedEvents is MatchedEvents =>
  linkedEvents.length > 0

const isRenamedOrMoved = (linked: LinkedEvent) => {
  const { written, current } = getVersions(linked)
  return current.title !== written.title || current.start !== written.start
}

/** Whether `buildSnapshot(row)` states everything that decides the occurrences of the row. */
const isDescribedBySnapshot = (row: ParsedEvent, linked: LinkedEvent) => {
  const { rDates, customTimeZone, nominalDayCount, seriesContext } = row
  if (rDates.length > 0 || customTimeZone || nominalDayCount) return false
  if (!seriesContext) return true

  const { overriddenStarts, detachedStarts, revertedOverrides } = seriesContext
  const excludedStarts = new Set(getVersions(linked).current.exDates)
  return (
    detachedStarts.length + revertedOverrides.length === 0 &&
    overriddenStarts.every(start => excludedStarts.has(start))
  )
}

/** Recognizes most unchanged rows without expanding a series. False means that a diff is needed. */
const equalsImportedSnapshot = (row: ParsedEvent, linkedEvents: MatchedEvents) => {
  const linked = linkedEvents[0]
  return (
    linkedEvents.length === 1 &&
    !isOverriddenSeries(row, linked) &&
    isDescribedBySnapshot(row, linked) &&
    areSnapshotsEqual(buildSnapshot(row), linked.link.fileSnapshot)
  )
}

/** RFC 5546 §3.2.5: a cancellation may state nothing but the UID of its event. */
const completeCancellation = (row: ParsedEvent, { before }: EventMatch): ParsedEvent => {
  const { title, start, end, allDay, timeZone, location } = before
  return row.title === '' ? { ...row, title, start, end, allDay, timeZone, location } : row
}

/** Returns the row with its duplicate state, diff and default choices. */
export const buildMatchedRow = (
  { row, linkedEvents, importedAt, isOlder }: RowEvidence,
  flags: RowFlags,
  options: DiffOptions,
): ParsedEvent => {
  const isRemoval = row.status !== 'confirmed'
  if (!isMatched(linkedEvents)) {
    return flags.wasDeselected && !isRemoval
      ? { ...row, selected: false, wasDeselected: true }
      : row
  }

  const summary =
    isRemoval || equalsImportedSnapshot(row, linkedEvents)
      ? summarizeEdits(row, linkedEvents)
      : summarizeChanges(row, linkedEvents, diffEvent(row, linkedEvents, options))
  const match: EventMatch = { linkedEvents, importedAt, isOlder: false, ...summary }
  if (!isRemoval && summary.changedFields.length === 0) {
    return { ...row, dupState: 'duplicate', match }
  }

  match.isOlder = isOlder
  if (flags.isFromOtherSchedule) match.reviewReason = 'otherSchedule'
  else if (linkedEvents.some(isRenamedOrMoved)) match.reviewReason = 'renamedOrMoved'
  const canApplyByDefault =
    !isOlder && !match.reviewReason && summary.conflictingFields.length === 0
  const wasDeselected = flags.wasDeselected && !isRemoval
  return {
    ...(isRemoval ? completeCancellation(row, match) : row),
    selected: isRemoval ? canApplyByDefault && row.status === 'cancelled' : !wasDeselected,
    dupState: 'changed',
    dupAction: canApplyByDefault ? 'update' : 'skip',
    match,
    wasDeselected,
  }
}
