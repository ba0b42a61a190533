import { groupByKey } from '@/features/collections/maps'
import { mapInSlices } from '@/features/scheduling/timeSlicer'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { StoredSchedule } from '@/services/history/HistoryStore'
import type { ParsedEvent } from '@/types/event'

import { listDeselectedRows, pairDeselections, pairRemainingDeselections } from './deselections'
import { hasOccurrenceFrom, isOnDevice, type ImportedEvent } from './importedEvents'
import { loadDeviceContent } from './loadDeviceContent'
import { hasConfirmedUid, type ConfirmedEvents } from './pairByCounterUid'
import { getKind } from './pairByIdentity'
import { createPairing, getFirstMidnight, type Pair, type Pairing } from './pairing'
import { MOVE_DISTANCE_MS, pairMovedEvents, pairRetitledEvents } from './pairMovedEvents'

/** A file with fewer of the schedule's events is a notice about those, not a whole version. */
const MIN_FULL_VERSION_EVENT_COUNT = 3

interface RecognitionInput {
  rows: ParsedEvent[]
  schedules: StoredSchedule[]
  importedEvents: ImportedEvent[]
  /** The pairs by UID and fingerprint. */
  pairing: Pairing<ImportedEvent>
  confirmedEvents: ConfirmedEvents
  /** Override rows with the imported series that the file does not contain. */
  seriesPairs: Pair<ImportedEvent>[]
}

interface Recognition {
  schedule: StoredSchedule
  movedPairs: Pair<ImportedEvent>[]
  deselectedRows: Set<ParsedEvent>
  missingEvents: ImportedEvent[]
}

const findBestSchedule = ({ schedules, pairing, seriesPairs }: RecognitionInput) => {
  const pairsByScheduleId = groupByKey(
    seriesPairs.filter(([row]) => !pairing.pairs.has(row)).concat([...pairing.pairs]),
    pair => pair[1].scheduleId,
  )
  return schedules
    .map(schedule => ({ schedule, pairs: pairsByScheduleId.get(schedule.id) ?? [] }))
    .sort((left, right) => right.pairs.length - left.pairs.length)
    .find(({ pairs }) => pairs.length > 0)
}

/** An override belongs to its series, so it is not counted as an event of its own. */
const countEvents = (events: Iterable<ParsedEvent | ImportedEvent>) =>
  [...events].filter(event => getKind(event) !== 'override').length

/** Returns the schedule of which the file is another version, with what only that relation shows. */
export const recognizeSchedule = async (
  input: RecognitionInput,
  calendar: CalendarGateway,
): Promise<Recognition | null> => {
  const bestSchedule = findBestSchedule(input)
  if (!bestSchedule) return null
  const { schedule, pairs } = bestSchedule
  const { rows, importedEvents, pairing, confirmedEvents, seriesPairs } = input
  const { slicer } = pairing
  const filterByOccurrence = async (events: ImportedEvent[], from: number) => {
    const results = await mapInSlices(events, event => hasOccurrenceFrom(event, from), slicer)
    return events.filter((_, index) => results[index])
  }

  const firstMidnight = getFirstMidnight(rows)
  const pairedEvents = new Set(pairs.map(pair => pair[1]))
  const deselections = await pairDeselections(pairing, schedule, confirmedEvents)
  const knownRows = listDeselectedRows(deselections)
  const newRows = [...pairing.unpairedRows].filter(row => !knownRows.has(row))

  const needsCandidates =
    countEvents(newRows) > 0 || countEvents(rows) >= MIN_FULL_VERSION_EVENT_COUNT
  const scheduleEvents = importedEvents.filter(event => event.scheduleId === schedule.id)
  const unpairedEvents = needsCandidates
    ? scheduleEvents.filter(event => !pairedEvents.has(event))
    : []
  const candidates = await filterByOccurrence(unpairedEvents, firstMidnight - MOVE_DISTANCE_MS)
  await loadDeviceContent(candidates, calendar, slicer)
  const currentEvents = new Set(await filterByOccurrence(candidates, firstMidnight))
  const moves = createPairing(newRows, [...currentEvents], slicer)
  await pairRetitledEvents(moves)
  const identifiedCount = pairs.length + knownRows.size + moves.pairs.size

  const lastStart = scheduleEvents.reduce((last, { start }) => (start > last ? start : last), '')
  const expiredEvents = candidates.filter(event => isOnDevice(event) && !currentEvents.has(event))
  await pairMovedEvents(moves, { expiredEvents, lastStart })
  const absentEvents = [...moves.unpairedCandidates]

  const sharedCount = pairs.length + knownRows.size + moves.pairs.size
  const newCount = countEvents(moves.unpairedRows)
  const smallerCount = sharedCount + Math.min(newCount, countEvents(absentEvents))
  const isMostlyShared = identifiedCount * 2 >= smallerCount
  const hasSufficientEvidence =
    (sharedCount * 2 > smallerCount && (sharedCount > 1 || newCount === 0)) ||
    seriesPairs.length > 0 ||
    pairs.some(pair => hasConfirmedUid(pair, confirmedEvents))
  if (!isMostlyShared || !hasSufficientEvidence) return null

  const [latestDeselections] = deselections
  if (latestDeselections?.unpairedCandidates.size) {
    const importedRows = [...pairing.pairs.keys(), ...moves.pairs.keys()]
    const remainingRows = { importedRows, newRows: moves.unpairedRows }
    await pairRemainingDeselections(latestDeselections, remainingRows, firstMidnight)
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
