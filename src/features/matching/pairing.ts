import { addToGroup } from '@/features/collections/maps'
import type { TimeSlicer } from '@/features/scheduling/timeSlicer'
import { parseIsoDate } from '@/features/timeZone/isoDate'
import { getDeviceDay, getDeviceInstant } from '@/features/timeZone/localTime'
import type { IsoDate, ParsedEvent } from '@/types/event'
import type { EventIdentity } from '@/types/history'

export interface Pairable extends EventIdentity {
  title: string
  start: IsoDate
  /** Unknown for a deselected event. */
  sequence?: number
}

/** A one-to-one assignment of candidates to rows, built in passes from strong to weak evidence. */
export interface Pairing<Candidate> {
  pairs: Map<ParsedEvent, Candidate>
  unpairedRows: Set<ParsedEvent>
  unpairedCandidates: Set<Candidate>
  slicer: TimeSlicer
}

export type Pair<Candidate> = [ParsedEvent, Candidate]

/** Chooses disjoint pairs among the rows and candidates that have one key. */
type PairSelector<Candidate> = (rows: ParsedEvent[], candidates: Candidate[]) => Pair<Candidate>[]

export const createPairing = <Candidate>(
  rows: Iterable<ParsedEvent>,
  candidates: Candidate[],
  slicer: TimeSlicer,
): Pairing<Candidate> => ({
  pairs: new Map(),
  unpairedRows: new Set(rows),
  unpairedCandidates: new Set(candidates),
  slicer,
})

export const addPair = <Candidate>(
  pairing: Pairing<Candidate>,
  [row, candidate]: Pair<Candidate>,
): void => {
  pairing.pairs.set(row, candidate)
  pairing.unpairedRows.delete(row)
  pairing.unpairedCandidates.delete(candidate)
}

export const removePair = <Candidate>(
  pairing: Pairing<Candidate>,
  [row, candidate]: Pair<Candidate>,
): void => {
  pairing.pairs.delete(row)
  pairing.unpairedRows.add(row)
  pairing.unpairedCandidates.add(candidate)
}

export const getUidKey = ({ uid, recurrenceId }: EventIdentity): string =>
  recurrenceId === null ? uid : `${recurrenceId}\n${uid}`

/** An override is located by the occurrence that it replaces, however far it has moved. */
export const getOriginalStart = (event: Pairable): IsoDate => event.recurrenceId ?? event.start

const getOriginalInstant = (event: Pairable) => parseIsoDate(getOriginalStart(event))

export const getDistance = (left: Pairable, right: Pairable): number =>
  Math.abs(getOriginalInstant(left) - getOriginalInstant(right))

/** Returns the device-zone midnight before the earliest of `events`, which must not be empty. */
export const getFirstMidnight = (events: Pairable[]): number => {
  const firstEvent = events.reduce((left, right) => (right.start < left.start ? right : left))
  return getDeviceInstant(getDeviceDay(firstEvent.start))
}

export const selectInOrder = <Candidate>(
  rows: ParsedEvent[],
  candidates: Candidate[],
): Pair<Candidate>[] =>
  rows.flatMap<Pair<Candidate>>((row, index) => {
    const candidate = candidates[index]
    return candidate ? [[row, candidate]] : []
  })

export const selectSolePair = <Candidate>(
  rows: ParsedEvent[],
  candidates: Candidate[],
): Pair<Candidate>[] => {
  const [row, candidate] = [rows[0], candidates[0]]
  return row && candidate && rows.length === 1 && candidates.length === 1 ? [[row, candidate]] : []
}

/** Maps each source to its neighbour, if exactly one target is within `maxDistance` milliseconds. */
const findSoleNeighbors = <Source extends Pairable, Target extends Pairable>(
  sources: Source[],
  targets: Target[],
  maxDistance: number,
) => {
  const sortByInstant = <Item extends Pairable>(items: Item[]) =>
    items
      .map(item => ({ item, instant: getOriginalInstant(item) }))
      .sort((left, right) => left.instant - right.instant)
  const sortedTargets = sortByInstant(targets)
  const getTargetInstant = (index: number) => sortedTargets[index]?.instant ?? Infinity

  const neighbors = new Map<Source, Target>()
  let targetIndex = 0
  for (const { item, instant } of sortByInstant(sources)) {
    while (getTargetInstant(targetIndex) < instant - maxDistance) targetIndex++
    const target = sortedTargets[targetIndex]
    const upperBound = instant + maxDistance
    if (target && target.instant <= upperBound && getTargetInstant(targetIndex + 1) > upperBound) {
      neighbors.set(item, target.item)
    }
  }
  return neighbors
}

/** Selects each row and candidate that have only each other within `maxDistance` milliseconds. */
export const selectSoleNeighbors = <Candidate extends Pairable>(
  rows: ParsedEvent[],
  candidates: Candidate[],
  maxDistance: number,
): Pair<Candidate>[] => {
  const rowByCandidate = findSoleNeighbors(candidates, rows, maxDistance)
  return [...findSoleNeighbors(rows, candidates, maxDistance)].filter(
    ([row, candidate]) => rowByCandidate.get(candidate) === row,
  )
}

/** Runs one pass over the unpaired rows and candidates. A null key leaves an element out. */
export const pairByKey = async <Candidate>(
  pairing: Pairing<Candidate>,
  getKey: (event: ParsedEvent | Candidate) => string | null,
  selectPairs: PairSelector<Candidate> = selectInOrder,
): Promise<void> => {
  const { unpairedRows, unpairedCandidates, slicer } = pairing
  if (unpairedRows.size === 0 || unpairedCandidates.size === 0) return

  const groupInSlices = async <Item extends ParsedEvent | Candidate>(items: Set<Item>) => {
    const groups = new Map<string, Item[]>()
    for (const item of items) {
      const key = getKey(item)
      if (key !== null) addToGroup(groups, key, item)
      if (slicer.isExpired()) await slicer.yieldControl()
    }
    return groups
  }

  const candidatesByKey = await groupInSlices(unpairedCandidates)
  for (const [key, rows] of await groupInSlices(unpairedRows)) {
    const candidates = candidatesByKey.get(key)
    if (candidates) selectPairs(rows, candidates).forEach(pair => addPair(pairing, pair))
    if (slicer.isExpired()) await slicer.yieldControl()
  }
}
