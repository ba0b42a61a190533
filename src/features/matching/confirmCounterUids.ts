import { groupByKey } from '@/features/collections/maps'
import { mapInSlices, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import { DAY_MS } from '@/features/timeZone/isoDate'
import { getDeviceInstant } from '@/features/timeZone/localTime'
import type { DeselectedEvent } from '@/types/history'

import { isShortUid } from './classifyUid'
import { hasOccurrenceFrom, type ImportedEvent } from './importedEvents'
import { getDistance, getFirstMidnight, getOriginalStart, type Pair } from './pairing'
import { hasCompatibleTitle, isNearby, isOnSameDay, isRevised } from './similarity'

/** Under a school term, because next term's file can repeat this term's UIDs and titles. */
const MAX_POSTPONEMENT_MS = 84 * DAY_MS
/** A series without an end shares a period with every later term, so only its start tells them apart. */
const MAX_SERIES_SHIFT_MS = 28 * DAY_MS
/** Some generators raise the SEQUENCE of every event in each export, so a long list proves nothing. */
const MAX_REVISED_COUNT = 2

/** An event of a schedule's earlier files. */
export type KnownEvent = ImportedEvent | DeselectedEvent
type UidPair = Pair<KnownEvent>

export const isImported = (event: KnownEvent): event is ImportedEvent => 'linkedEvents' in event

const hasShortUid = ([row]: UidPair) => isShortUid(row.uid)

const hasOtherLocation = ([row, event]: UidPair) =>
  isImported(event) && (row.location?.trim() || null) !== event.location

const classifyChange = (pair: UidPair) => {
  const [row, event] = pair
  const hasSameStart = getOriginalStart(row) === getOriginalStart(event)
  if (hasSameStart) return hasCompatibleTitle(pair) ? 'kept' : 'renamed'
  // A cancellation that states only its UID has no start to compare.
  if (row.title === '' && row.status === 'cancelled') return hasShortUid(pair) ? 'replaced' : 'kept'
  if (hasCompatibleTitle(pair)) return 'moved'
  return !hasShortUid(pair) && isOnSameDay(pair) && !hasOtherLocation(pair) ? 'renamed' : 'replaced'
}

/** Whether the old and the new dates cover mostly the same period, unlike two weeks or two terms. */
const isSamePeriod = (moves: UidPair[]) => {
  const newStart = getFirstMidnight(moves.map(([row]) => row))
  const oldStart = getFirstMidnight(moves.map(([, event]) => event))
  const sharedMoves = moves.filter(
    ([row, event]) =>
      getDeviceInstant(row.start) >= oldStart &&
      (row.rrule === null || getDistance(row, event) <= MAX_SERIES_SHIFT_MS) &&
      (isImported(event)
        ? hasOccurrenceFrom(event, newStart)
        : getDeviceInstant(event.start) >= newStart),
  )
  return sharedMoves.length * 2 > moves.length
}

const isPostponed = (pair: UidPair) =>
  !hasShortUid(pair) && pair[0].rrule === null && getDistance(...pair) <= MAX_POSTPONEMENT_MS

/** The alternative is a new event that has taken the number of a dropped one. */
const isRenamedAndMoved = (pair: UidPair) =>
  !hasShortUid(pair) && (isNearby(pair) || isRevised(pair))

/** Tells rescheduled events from the next period, or another group, with the same titles. */
const isRescheduled = (moves: UidPair[]) => {
  if (moves.length <= MAX_REVISED_COUNT && moves.every(isRevised)) return true
  if (moves.length === 1) {
    return moves.some(isNearby) || moves.some(isPostponed) || isSamePeriod(moves)
  }

  if (moves.every(([row, event]) => row.title.trim() !== event.title.trim())) return false

  // A title that every event has would agree under any numbering.
  const hasOneTitle = new Set(moves.map(([, event]) => event.title)).size === 1
  const hasShortUids = moves.some(hasShortUid)
  if (moves.every(hasOtherLocation)) {
    return !hasShortUids && !hasOneTitle && moves.every(isOnSameDay)
  }
  if (hasOneTitle) return hasShortUids ? moves.every(isOnSameDay) : isSamePeriod(moves)
  return moves.every(isNearby) || isSamePeriod(moves)
}

/**
 * `pairs` are all rows and events of one schedule that share a counter UID. Returns those that are
 * the same event. A counter means the same in two files only if the events as a whole agree.
 */
export const confirmCounterUids = async (
  pairs: UidPair[],
  slicer: TimeSlicer,
): Promise<UidPair[]> => {
  const changes = new Map(
    await mapInSlices(pairs, pair => [pair, classifyChange(pair)] as const, slicer),
  )
  const pairsByChange = groupByKey(pairs, pair => changes.get(pair))
  const keptCount = pairsByChange.get('kept')?.length ?? 0
  if (keptCount * 2 > pairs.length) {
    return pairs.filter(pair => changes.get(pair) !== 'replaced' || isRenamedAndMoved(pair))
  }

  const renames = pairsByChange.get('renamed') ?? []
  const isUnrelated =
    pairsByChange.has('replaced') ||
    renames.length > Math.max(1, pairs.length / 2) ||
    renames.some(hasShortUid)
  if (isUnrelated) return []

  const moves = pairsByChange.get('moved') ?? []
  return moves.length <= keptCount || isRescheduled(moves) ? pairs : []
}
