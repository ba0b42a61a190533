import { groupByKey } from '@/features/collections/maps'
import { mapInSlices } from '@/features/scheduling/timeSlicer'
import type { StoredSchedule } from '@/services/history/HistoryStore'
import type { ParsedEvent } from '@/types/event'

import { classifyUid } from './classifyUid'
import { confirmCounterUids, isImported, type KnownEvent } from './confirmCounterUids'
import { isOnDevice, type ImportedEvent } from './importedEvents'
import { addPair, getDistance, getUidKey, type Pair, type Pairing } from './pairing'

interface CounterUidInput {
  rows: ParsedEvent[]
  schedules: StoredSchedule[]
  /** Newest first. Those that are gone from the device still show what a UID meant. */
  candidates: ImportedEvent[]
}

/** The event that the counter UID of a row is confirmed to identify. */
export type ConfirmedEvents = ReadonlyMap<ParsedEvent, KnownEvent>

/** Whether the UID, and not only the content, shows that the pair is one event. */
export const hasConfirmedUid = (
  [row, event]: Pair<ImportedEvent>,
  confirmedEvents: ConfirmedEvents,
): boolean =>
  row.uid === event.uid && (confirmedEvents.get(row) === event || classifyUid(row) !== 'counter')

/** Whether the fingerprints show that the UID of `pair` has passed to another event. */
const isRenumbered = (
  [row, event]: Pair<KnownEvent>,
  { pairs, unpairedCandidates }: Pairing<ImportedEvent>,
) => {
  if (!isImported(event) || event.fingerprint === row.fingerprint) return false
  const isEventPaired = isOnDevice(event) && !unpairedCandidates.has(event)
  return isEventPaired || pairs.get(row)?.scheduleId === event.scheduleId
}

/**
 * Adds to `pairing` the rows whose counter UID identifies an imported event. Returns each row with a
 * confirmed counter UID and its event, including the rows that were paired already or deselected.
 */
export const pairByCounterUid = async (
  { rows, schedules, candidates }: CounterUidInput,
  pairing: Pairing<ImportedEvent>,
): Promise<ConfirmedEvents> => {
  const { pairs, slicer } = pairing
  const uidClasses = await mapInSlices(rows, classifyUid, slicer)
  if (!uidClasses.includes('counter')) return new Map()

  const rowsByUidKey = groupByKey(rows, getUidKey)
  const candidatesByScheduleId = groupByKey(candidates, event => event.scheduleId)

  const listConfirmedPairs = async ({ id, deselectedEvents }: StoredSchedule) => {
    const eventByRow = new Map<ParsedEvent, KnownEvent>()
    const addEvent = (event: KnownEvent) => {
      const [row, secondRow] = rowsByUidKey.get(getUidKey(event)) ?? []
      if (!row || secondRow || eventByRow.has(row) || classifyUid(row) !== 'counter') return
      eventByRow.set(row, event)
    }
    const events = [...(candidatesByScheduleId.get(id) ?? []), ...(deselectedEvents[0] ?? [])]
    await mapInSlices(events, addEvent, slicer)
    const uidPairs = [...eventByRow].filter(([row]) => row.uid !== row.fingerprint)
    return uidPairs.some(pair => isRenumbered(pair, pairing))
      ? []
      : confirmCounterUids(uidPairs, slicer)
  }

  const confirmedPairs: Pair<KnownEvent>[][] = []
  for (const schedule of schedules) confirmedPairs.push(await listConfirmedPairs(schedule))
  const rankedPairs = await mapInSlices(
    confirmedPairs.flat().filter(([, event]) => !isImported(event) || isOnDevice(event)),
    ([row, event]) => ({ row, event, distance: getDistance(row, event) }),
    slicer,
  )

  const confirmedEvents = new Map<ParsedEvent, KnownEvent>()
  for (const { row, event } of rankedPairs.sort((left, right) => left.distance - right.distance)) {
    if (confirmedEvents.has(row) || (pairs.get(row) ?? event) !== event) continue
    confirmedEvents.set(row, event)
    if (isImported(event)) addPair(pairing, [row, event])
  }
  return confirmedEvents
}
