import { mapInSlices, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import { mergeSnapshots } from '@/features/snapshot/mergeSnapshots'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { ScheduleQuery, StoredSchedule } from '@/services/history/HistoryStore'
import type { DataServices } from '@/services/Services'
import type { ParsedEvent } from '@/types/event'
import type { RecognizedSchedule } from '@/types/match'

import { buildAbsentRow } from './buildAbsentRow'
import { buildMatchedRow, type RowEvidence } from './buildMatchedRow'
import { collectSeriesEvidence, getRowEvidence } from './collectSeriesEvidence'
import { getEventKind } from './eventKind'
import { isOnDevice, listImportedEvents, type ImportedEvent } from './importedEvents'
import { listOrphanedOverrides } from './listOrphanedOverrides'
import { loadDeviceContent } from './loadDeviceContent'
import { markBlockedRows } from './markBlockedRows'
import { hasConfirmedUid, pairByCounterUid, type ConfirmedEvents } from './pairByCounterUid'
import { pairByIdentity } from './pairByIdentity'
import { addPair, createPairing, removePair, type Pairing } from './pairing'
import { protectEditedOccurrences } from './protectEditedOccurrences'
import { recognizeSchedule } from './recognizeSchedule'
import { markCancelledOccurrences, readRemovedLinks } from './removedLinks'
import { reviewNewRows } from './reviewNewRows'
import { findOverriddenSeries, listSeriesRelations, pairOverrides } from './seriesRelations'
import { shareSnapshots } from './shareSnapshots'

interface MatchResult {
  /** The file's rows with default choices, then rows for imported events that it no longer has. */
  events: ParsedEvent[]
  schedule: RecognizedSchedule | null
  isHistoryUnreadable: boolean
}

/**
 * Removes the pairs that rest on an unconfirmed UID in another schedule. Returns the ids of the rows
 * whose equal fingerprint may be a coincidence, so that they change nothing by default.
 */
const reviewWeakPairs = (
  pairing: Pairing<ImportedEvent>,
  scheduleId: string | undefined,
  confirmedEvents: ConfirmedEvents,
) => {
  const uncertainRowIds = new Set<string>()
  for (const [row, importedEvent] of pairing.pairs) {
    const hasSameUid = row.uid === importedEvent.uid
    const replacesSeries = importedEvent.kind === 'series' && getEventKind(row) !== 'series'
    if (importedEvent.scheduleId === scheduleId && (hasSameUid || !replacesSeries)) continue
    if (hasConfirmedUid([row, importedEvent], confirmedEvents)) continue
    if (row.fingerprint === importedEvent.fingerprint) uncertainRowIds.add(row.id)
    else removePair(pairing, [row, importedEvent])
  }
  return uncertainRowIds
}

const pairWithHistory = async (
  rows: ParsedEvent[],
  { schedules, query }: { schedules: StoredSchedule[]; query: ScheduleQuery },
  calendar: CalendarGateway,
  slicer: TimeSlicer,
) => {
  const importedEvents = await listImportedEvents(schedules, slicer)
  const candidates = importedEvents.filter(
    event => query.uids.has(event.uid) || query.fingerprints.has(event.fingerprint),
  )
  await loadDeviceContent(candidates, calendar, slicer)
  const goneLinks = candidates.flatMap(event => (isOnDevice(event) ? [] : (event.goneLinks ?? [])))
  const pairing = createPairing(rows, candidates.filter(isOnDevice), slicer)
  await pairByIdentity(pairing)
  const confirmedEvents = await pairByCounterUid({ rows, schedules, candidates }, pairing)

  const overriddenSeries = await findOverriddenSeries(rows, pairing)
  const seriesPairs = [...overriddenSeries.inHistory]
  const input = { rows, schedules, importedEvents, pairing, confirmedEvents, seriesPairs }
  const recognition = await recognizeSchedule(input, calendar)
  const uncertainRowIds = reviewWeakPairs(pairing, recognition?.schedule.id, confirmedEvents)
  recognition?.movedPairs.forEach(pair => addPair(pairing, pair))

  const relations = listSeriesRelations(overriddenSeries, importedEvents, pairing)
  const pairedEvents = new Set(pairing.pairs.values())
  const unpairedOverrides = relations
    .flatMap(relation => relation.importedOverrides)
    .filter(override => !pairedEvents.has(override))
  await loadDeviceContent(unpairedOverrides, calendar, slicer)
  unpairedOverrides.forEach(override => pairing.unpairedCandidates.add(override))
  await mapInSlices(relations, relation => pairOverrides(relation, pairing), slicer)
  return { pairing, recognition, uncertainRowIds, relations, goneLinks }
}

type HistoryPairing = Awaited<ReturnType<typeof pairWithHistory>>

const collectEvidence = async (rows: ParsedEvent[], historyPairing: HistoryPairing) => {
  const { pairing, recognition, relations, uncertainRowIds } = historyPairing
  const { pairs, slicer } = pairing
  const evidenceByRowId = new Map<string, RowEvidence>()
  const setEvidence = (evidence: RowEvidence) => evidenceByRowId.set(evidence.row.id, evidence)

  const addRow = (row: ParsedEvent) => {
    const importedEvent = pairs.get(row)
    if (importedEvent) shareSnapshots(row, importedEvent.linkedEvents)
    setEvidence(getRowEvidence(row, importedEvent))
  }
  await mapInSlices(rows, addRow, slicer)
  for (const relation of relations) {
    const seriesEvidence = await collectSeriesEvidence(relation, pairing)
    seriesEvidence.forEach(setEvidence)
    if (slicer.isExpired()) await slicer.yieldControl()
  }
  const relatedEvents = new Set(
    relations.flatMap(relation => [relation.importedSeries, ...relation.importedOverrides]),
  )
  const missingEvents = recognition?.missingEvents.filter(event => !relatedEvents.has(event)) ?? []
  await mapInSlices(missingEvents, event => setEvidence(buildAbsentRow(event, 'missing')), slicer)
  const certainRows = rows.filter(row => !uncertainRowIds.has(row.id))
  const orphanedOverrides = await listOrphanedOverrides(certainRows, pairing, relatedEvents)
  orphanedOverrides.forEach(setEvidence)
  return [...evidenceByRowId.values()]
}

const describeSchedule = (schedule: StoredSchedule | undefined): RecognizedSchedule | null => {
  const record = schedule?.records[0]
  return record
    ? { id: record.scheduleId, calendarId: record.calendarId, importedAt: record.createdAt }
    : null
}

/** Compares the rows from `prepareEvents` with earlier imports. Never prompts for permission. */
export const matchEvents = async (
  rows: ParsedEvent[],
  { calendar, history }: DataServices,
  slicer: TimeSlicer,
): Promise<MatchResult> => {
  const query = {
    uids: new Set(rows.map(row => row.uid)),
    fingerprints: new Set(rows.map(row => row.fingerprint)),
  }
  const schedules = await history.findSchedules(query).catch(() => null)
  if (!schedules?.length) return { events: rows, schedule: null, isHistoryUnreadable: !schedules }

  const historyPairing = await pairWithHistory(rows, { schedules, query }, calendar, slicer)
  const { pairing, recognition, uncertainRowIds, goneLinks } = historyPairing
  const removedLinks = await readRemovedLinks(schedules, history)
  markCancelledOccurrences(pairing, removedLinks)

  const deselectedRowIds = new Set([...(recognition?.deselectedRows ?? [])].map(row => row.id))
  const { canStoreSeries } = calendar
  const options = { canStoreSeries, now: Date.now(), mergeVersions: mergeSnapshots }
  const buildRow = (evidence: RowEvidence) => {
    const wasDeselected = deselectedRowIds.has(evidence.row.id)
    const isFromOtherSchedule = uncertainRowIds.has(evidence.row.id)
    return buildMatchedRow(evidence, { wasDeselected, isFromOtherSchedule }, options)
  }
  const matchedRows = await mapInSlices(
    await collectEvidence(rows, historyPairing),
    buildRow,
    slicer,
  )
  const events = await reviewNewRows(matchedRows, { removedLinks, goneLinks }, calendar, slicer)
  const protectedEvents = await protectEditedOccurrences(events, calendar, slicer)
  return {
    events: await markBlockedRows(protectedEvents, schedules, history),
    schedule: describeSchedule(recognition?.schedule),
    isHistoryUnreadable: schedules.some(schedule => schedule.isIncomplete),
  }
}
