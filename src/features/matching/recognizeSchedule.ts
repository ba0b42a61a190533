import { groupByKey } from '@/features/collections/maps'
import { mapInSlices } from '@/features/scheduling/timeSlicer'
import { DAY_MS } from '@/features/timeZone/isoDate'
import { getDeviceDay, getDeviceInstant } from '@/features/timeZone/localTime'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { StoredSchedule } from '@/services/history/HistoryStore'
import type { ParsedEvent } from '@/types/event'

import { classifyUid } from './classifyUid'
import { listDeselectedRows, pairDeselections, pairRemainingDeselections } from './deselections'
import { hasOccurrenceFrom, isOnDevice, type ImportedEvent } from './importedEvents'
import { loadDeviceContent } from './loadDeviceContent'
import { getKind } from './pairByIdentity'
import { createPairing, type Pair, type Pairing } from './pairing'
import { pairMovedEvents } from './pairMovedEvents'

/** The first event of a schedule may have moved later by this much. Earlier ones have expired. */
const LOOKBACK_MS = 3 * DAY_MS
/** A file with fewer of the schedule's events is a notice about those, not a whole version. */
const MIN_FULL_VERSION_EVENT_COUNT = 3

interface RecognitionInput {
  rows: ParsedEvent[]
  schedules: StoredSchedule[]
  importedEvents: ImportedEvent[]
  /** The result of `pairByIdentity`. */
  pairing: Pairing<ImportedEvent>
  /** Override rows with the imported series that the file does not contain. */
  seriesPairs: Pair<ImportedEvent>[]
}

export interface Recognition {
  schedule: StoredSchedule
  movedPairs: Pair<ImportedEvent>[]
  deselectedRows: Set<ParsedEvent>
  missingEvents: ImportedEvent[]
}

const findBestSchedule = ({ schedules, pairing, seriesPairs }: RecognitionInput) => {
  const pairsByScheduleId = groupByKey(
    [...new Map([...seriesPairs, ...pairing.pairs])],
    ([, importedEvent]) => importedEvent.scheduleId,
  )
  return schedules
    .map(schedule => ({ schedule, pairs: pairsByScheduleId.get(schedule.id) ?? [] }))
    .sort((left, right) => right.pairs.length - left.pairs.length)
    .find(({ pairs }) => pairs.length > 0)
}

const getFirstMidnight = (rows: ParsedEvent[]) => {
  const firstRow = rows.reduce((left, right) => (right.start < left.start ? right : left))
  return getDeviceInstant(getDeviceDay(firstRow.start))
}

/** An override belongs to its series, so it is not counted as an event of its own. */
const countEvents = (events: Iterable<ParsedEvent | ImportedEvent>) =>
  [...events].filter(event => getKind(event) !== 'override').length

const hasUniqueUid = ([row, importedEvent]: Pair<ImportedEvent>) =>
  row.uid === importedEvent.uid && classifyUid(row) !== 'counter'

/** Two teams' weekly "Training" can agree in every counter UID and title, and in nothing else. */
const isParallelSchedule = (pairs: Pair<ImportedEvent>[]) =>
  pairs.length >= MIN_FULL_VERSION_EVENT_COUNT &&
  pairs.every(
    ([row, importedEvent]) =>
      row.fingerprint !== importedEvent.fingerprint &&
      row.location !== importedEvent.location &&
      row.recurrenceId === null &&
      !hasUniqueUid([row, importedEvent]),
  )

/** Returns the schedule of which the file is another version, with what only that relation shows. */
export const recognizeSchedule = async (
  input: RecognitionInput,
  calendar: CalendarGateway,
): Promise<Recognition | null> => {
  const bestSchedule = findBestSchedule(input)
  if (!bestSchedule || isParallelSchedule(bestSchedule.pairs)) return null
  const { schedule, pairs } = bestSchedule
  const { rows, importedEvents, pairing, seriesPairs } = input
  const { slicer } = pairing
  const filterByOccurrence = async (events: ImportedEvent[], from: number) => {
    const results = await mapInSlices(events, event => hasOccurrenceFrom(event, from), slicer)
    return events.filter((_, index) => results[index])
  }

  const firstMidnight = getFirstMidnight(rows)
  const pairedEvents = new Set(pairs.map(([, importedEvent]) => importedEvent))
  const deselections = await pairDeselections(pairing.unpairedRows, schedule, slicer)
  const knownRows = listDeselectedRows(deselections)
  const newRows = [...pairing.unpairedRows].filter(row => !knownRows.has(row))

  const needsCandidates =
    countEvents(newRows) > 0 || countEvents(rows) >= MIN_FULL_VERSION_EVENT_COUNT
  const unpairedEvents = needsCandidates
    ? importedEvents.filter(event => event.scheduleId === schedule.id && !pairedEvents.has(event))
    : []
  const candidates = await filterByOccurrence(unpairedEvents, firstMidnight - LOOKBACK_MS)
  await loadDeviceContent(candidates, calendar, slicer)
  const moves = createPairing(newRows, candidates.filter(isOnDevice), slicer)
  const hasStableUids = pairs.every(([row, importedEvent]) => row.uid === importedEvent.uid)
  await pairMovedEvents(moves, { hasStableUids })
  const absentEvents = await filterByOccurrence([...moves.unpairedCandidates], firstMidnight)

  const identifiedCount = pairs.length + knownRows.size
  const sharedCount = identifiedCount + moves.pairs.size
  const newCount = countEvents(moves.unpairedRows)
  const smallerCount = sharedCount + Math.min(newCount, countEvents(absentEvents))
  const isMostlyShared = identifiedCount * 2 >= smallerCount
  const isBeyondCoincidence =
    (sharedCount * 2 > smallerCount && (sharedCount > 1 || newCount === 0)) ||
    seriesPairs.length > 0 ||
    pairs.some(hasUniqueUid)
  if (!isMostlyShared || !isBeyondCoincidence) return null

  const [latestDeselections] = deselections
  if (latestDeselections) {
    const importedRows = [...pairing.pairs.keys(), ...moves.pairs.keys()]
    const remainingRows = { importedRows, newRows: moves.unpairedRows }
    await pairRemainingDeselections(latestDeselections, remainingRows, firstMidnight - LOOKBACK_MS)
  }
  const isFullVersion =
    countEvents([...pairedEvents, ...knownRows, ...moves.pairs.keys()]) >=
      MIN_FULL_VERSION_EVENT_COUNT && rows.some(row => row.status === 'confirmed')
  return {
    schedule,
    movedPairs: [...moves.pairs],
    deselectedRows: listDeselectedRows(deselections),
    missingEvents: isFullVersion ? absentEvents : [],
  }
}
