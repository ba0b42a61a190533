import { DAY_MS } from '@/features/timeZone/isoDate'
import { getDeviceDay } from '@/features/timeZone/localTime'
import type { ParsedEvent } from '@/types/event'

import { normalizeTitle } from './fingerprint'
import type { ImportedEvent } from './importedEvents'
import { getKind, getUidAndTitleKey } from './pairByIdentity'
import {
  getUidKey,
  pairByKey,
  selectSoleNeighbors,
  selectSolePair,
  type Pair,
  type Pairable,
  type Pairing,
} from './pairing'

const MOVE_DISTANCE_MS = 14 * DAY_MS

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

/** Pairs new rows with events of the file's own schedule, on evidence too weak to use outside it. */
export const pairMovedEvents = async (
  pairing: Pairing<ImportedEvent>,
  { hasStableUids }: { hasStableUids: boolean },
): Promise<void> => {
  if (hasStableUids) await pairByKey(pairing, getUidAndTitleKey, selectSolePair)
  await pairByKey(
    pairing,
    event => {
      const kind = getKind(event)
      return kind === 'override' ? null : `${kind}\n${normalizeTitle(event.title)}`
    },
    // A cancellation removes by default, which a guess does not justify.
    (rows, candidates) =>
      selectMoves(rows, candidates).filter(([row]) => row.status === 'confirmed'),
  )
  if (hasStableUids) {
    await pairByKey(pairing, event => `${event.start}\n${getUidKey(event)}`, selectSolePair)
  }
}
