import { DAY_MS } from '@/features/timeZone/isoDate'
import { getDeviceDay } from '@/features/timeZone/localTime'
import type { IsoDate, ParsedEvent } from '@/types/event'

import { normalizeTitle } from './fingerprint'
import type { ImportedEvent } from './importedEvents'
import { getKind } from './pairByIdentity'
import {
  getDistance,
  pairByKey,
  selectSoleNeighbors,
  type Pair,
  type Pairable,
  type Pairing,
} from './pairing'
import { hasRelatedTitle } from './similarity'

export const MOVE_DISTANCE_MS = 14 * DAY_MS
/** Bounds the comparison of titles when thousands of events share one start. */
const MAX_COMPARISON_COUNT = 400

/** Selects every row when each has a day to itself and the candidates have exactly those days. */
const selectSameDays = <Candidate extends Pairable>(
  rows: ParsedEvent[],
  candidates: Candidate[],
): Pair<Candidate>[] | null => {
  if (rows.length !== candidates.length) return null

  const candidateByDay = new Map(candidates.map(event => [getDeviceDay(event.start), event]))
  const pairs: Pair<Candidate>[] = []
  for (const row of rows) {
    const day = getDeviceDay(row.start)
    const candidate = candidateByDay.get(day)
    if (!candidate) return null
    candidateByDay.delete(day)
    pairs.push([row, candidate])
  }
  return pairs
}

/** Selects, among events with one title, the moves that are unambiguous. */
export const selectMoves = <Candidate extends Pairable>(
  rows: ParsedEvent[],
  candidates: Candidate[],
): Pair<Candidate>[] =>
  selectSameDays(rows, candidates) ?? selectSoleNeighbors(rows, candidates, MOVE_DISTANCE_MS)

/** Selects, among events with one start, those whose titles are related only to each other. */
export const selectRetitles = <Candidate extends Pairable>(
  rows: ParsedEvent[],
  candidates: Candidate[],
): Pair<Candidate>[] => {
  if (rows.length * candidates.length > MAX_COMPARISON_COUNT) return []
  const pairs = rows
    .flatMap(row => candidates.map((candidate): Pair<Candidate> => [row, candidate]))
    .filter(hasRelatedTitle)
  return pairs.filter(pair =>
    pairs.every(other => other === pair || (other[0] !== pair[0] && other[1] !== pair[1])),
  )
}

/** A rolling feed drops a past event and adds its repetition, at the end or whole weeks later. */
const isRepetition = ([row, event]: Pair<ImportedEvent>, lastStart: IsoDate) =>
  row.start > lastStart || Math.round(getDistance(row, event) / DAY_MS) % 7 === 0

/** A cancellation removes by default, which a guess does not justify. */
const selectConfirmedMoves = (rows: ParsedEvent[], candidates: ImportedEvent[]) =>
  selectMoves(rows, candidates).filter(([row]) => row.status === 'confirmed')

const getKindKey = (event: ParsedEvent | ImportedEvent, key: string) => {
  const kind = getKind(event)
  return kind === 'override' ? null : `${kind}\n${key}`
}

/** Pairs new rows with events of the file's own schedule whose title gained or lost words. */
export const pairRetitledEvents = (pairing: Pairing<ImportedEvent>): Promise<void> =>
  pairByKey(pairing, event => getKindKey(event, event.start), selectRetitles)

/**
 * Pairs new rows with events of the file's own schedule that have their title at a nearby date.
 * `expiredEvents` precede the file's first date; `lastStart` is the schedule's latest imported start.
 */
export const pairMovedEvents = async (
  pairing: Pairing<ImportedEvent>,
  { expiredEvents, lastStart }: { expiredEvents: ImportedEvent[]; lastStart: IsoDate },
): Promise<void> => {
  const getKey = (event: ParsedEvent | ImportedEvent) =>
    getKindKey(event, normalizeTitle(event.title))
  await pairByKey(pairing, getKey, selectConfirmedMoves)

  // The remaining candidates take part again, so that a row that was ambiguous stays so.
  const unpairedCandidates = new Set([...pairing.unpairedCandidates, ...expiredEvents])
  await pairByKey({ ...pairing, unpairedCandidates }, getKey, (rows, candidates) =>
    selectConfirmedMoves(rows, candidates).filter(pair => !isRepetition(pair, lastStart)),
  )
}
