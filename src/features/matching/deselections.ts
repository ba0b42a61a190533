import { DAY_MS } from '@/features/timeZone/isoDate'
import { getDeviceInstant } from '@/features/timeZone/localTime'
import type { StoredSchedule } from '@/services/history/HistoryStore'
import type { ParsedEvent } from '@/types/event'
import type { DeselectedEvent } from '@/types/history'

import { normalizeTitle } from './fingerprint'
import type { ImportedEvent } from './importedEvents'
import type { ConfirmedEvents } from './pairByCounterUid'
import { pairByUidOrFingerprint } from './pairByIdentity'
import { addPair, createPairing, pairByKey, type Pairing } from './pairing'
import { selectMoves, selectRetitles } from './pairMovedEvents'

/** Each import stores again what is still deselected, so older records add little. */
const MAX_RECORD_COUNT = 10
/** The first event of a schedule may have moved later by this much. Earlier ones have expired. */
const LOOKBACK_MS = 3 * DAY_MS

/** Pairs `unpairedRows` with the deselections of each recent import of `schedule`, newest first. */
export const pairDeselections = async (
  { unpairedRows, slicer }: Pairing<ImportedEvent>,
  schedule: StoredSchedule,
  confirmedEvents: ConfirmedEvents,
): Promise<Pairing<DeselectedEvent>[]> => {
  const pairings = schedule.deselectedEvents
    .filter((deselectedEvents, index) => index === 0 || deselectedEvents.length > 0)
    .slice(0, MAX_RECORD_COUNT)
    .map(deselectedEvents => createPairing(unpairedRows, deselectedEvents, slicer))
  for (const pairing of pairings) {
    for (const [row, event] of confirmedEvents) {
      if (pairing.unpairedCandidates.has(event)) addPair(pairing, [row, event])
    }
    await pairByUidOrFingerprint(pairing)
  }
  return pairings
}

/**
 * Extends the pairing of the latest import to `importedRows`, whose change the user left out, and to
 * `newRows` that were retitled or moved under a new UID.
 */
export const pairRemainingDeselections = async (
  pairing: Pairing<DeselectedEvent>,
  rows: { importedRows: Iterable<ParsedEvent>; newRows: Iterable<ParsedEvent> },
  firstMidnight: number,
): Promise<void> => {
  await pairByUidOrFingerprint({ ...pairing, unpairedRows: new Set(rows.importedRows) })

  const candidates = [...pairing.unpairedCandidates].filter(
    event => getDeviceInstant(event.start) >= firstMidnight - LOOKBACK_MS,
  )
  const remaining = {
    ...pairing,
    unpairedRows: new Set(rows.newRows),
    unpairedCandidates: new Set(candidates),
  }
  await pairByKey(remaining, event => event.start, selectRetitles)
  await pairByKey(remaining, event => normalizeTitle(event.title), selectMoves)
}

export const listDeselectedRows = (pairings: Pairing<DeselectedEvent>[]): Set<ParsedEvent> =>
  new Set(pairings.flatMap(({ pairs }) => [...pairs.keys()]))
