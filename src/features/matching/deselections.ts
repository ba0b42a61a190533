import type { TimeSlicer } from '@/features/scheduling/timeSlicer'
import { getDeviceInstant } from '@/features/timeZone/localTime'
import type { StoredSchedule } from '@/services/history/HistoryStore'
import type { ParsedEvent } from '@/types/event'
import type { DeselectedEvent } from '@/types/history'

import { normalizeTitle } from './fingerprint'
import { selectByUid } from './pairByIdentity'
import { createPairing, getUidKey, pairByKey, type Pairing } from './pairing'
import { selectMoves } from './pairMovedEvents'

/** Each import stores again what is still deselected, so older records add little. */
const MAX_RECORD_COUNT = 10

const pairWithDeselections = async (pairing: Pairing<DeselectedEvent>) => {
  await pairByKey(pairing, getUidKey, selectByUid)
  await pairByKey(pairing, event => `${getUidKey(event)}\n${event.fingerprint}`)
  await pairByKey(pairing, event => event.fingerprint)
}

/** Pairs `newRows` with the deselections of each recent import of `schedule`, newest first. */
export const pairDeselections = async (
  newRows: ReadonlySet<ParsedEvent>,
  schedule: StoredSchedule,
  slicer: TimeSlicer,
): Promise<Pairing<DeselectedEvent>[]> => {
  const pairings = schedule.deselectedEvents
    .filter((deselectedEvents, index) => index === 0 || deselectedEvents.length > 0)
    .slice(0, MAX_RECORD_COUNT)
    .map(deselectedEvents => createPairing(newRows, deselectedEvents, slicer))
  for (const pairing of pairings) await pairWithDeselections(pairing)
  return pairings
}

/**
 * Extends the pairing of the latest import to `importedRows`, whose change the user left out, and to
 * `newRows` that moved under a new UID from a start at or after the instant `from`.
 */
export const pairRemainingDeselections = async (
  pairing: Pairing<DeselectedEvent>,
  rows: { importedRows: Iterable<ParsedEvent>; newRows: Iterable<ParsedEvent> },
  from: number,
): Promise<void> => {
  await pairWithDeselections({ ...pairing, unpairedRows: new Set(rows.importedRows) })

  const candidates = [...pairing.unpairedCandidates].filter(
    event => getDeviceInstant(event.start) >= from,
  )
  await pairByKey(
    { ...pairing, unpairedRows: new Set(rows.newRows), unpairedCandidates: new Set(candidates) },
    event => normalizeTitle(event.title),
    selectMoves,
  )
}

export const listDeselectedRows = (pairings: Pairing<DeselectedEvent>[]): Set<ParsedEvent> =>
  new Set(pairings.flatMap(({ pairs }) => [...pairs.keys()]))
