import { mapInSlices } from '@/features/scheduling/timeSlicer'
import { findOccurrence } from '@/features/snapshot/findOccurrence'
import { findEditedFields } from '@/features/snapshot/mergeSnapshots'
import type { ParsedEvent } from '@/types/event'
import type { OverrideContext, SeriesContext } from '@/types/match'

import { buildAbsentRow } from './buildAbsentRow'
import type { RowEvidence } from './buildMatchedRow'
import { isOnDevice, type ImportedEvent } from './importedEvents'
import { getVersions, isOlderThanLink } from './linkedEvent'
import { getOriginalStart, type Pairing } from './pairing'
import { showsOccurrence } from './seriesOccurrences'
import type { SeriesRelation } from './seriesRelations'

export const getRowEvidence = (row: ParsedEvent, importedEvent?: ImportedEvent): RowEvidence => {
  const linkedEvents = importedEvent?.linkedEvents ?? []
  const importedAt = importedEvent?.importedAt ?? ''
  const isOlder = linkedEvents.some(({ link }) => isOlderThanLink(row, link))
  return { row, linkedEvents, importedAt, isOlder }
}

const createOverrideContext = ({ seriesRow, importedSeries }: SeriesRelation): OverrideContext => ({
  seriesRowId: seriesRow?.id ?? null,
  seriesEvents: importedSeries?.linkedEvents ?? [],
  restoredOccurrence: null,
})

/** An override row matches its own earlier import, and each series that still shows the occurrence. */
const getOverrideEvidence = (
  row: ParsedEvent,
  importedOverride: ImportedEvent | undefined,
  relation: SeriesRelation,
): RowEvidence => {
  const { seriesRow, importedSeries } = relation
  const own = getRowEvidence(row, importedOverride)
  const series = getRowEvidence(seriesRow ?? row, importedSeries)
  const reference = { start: getOriginalStart(row), series: seriesRow }
  return {
    row: { ...row, overrideContext: createOverrideContext(relation) },
    linkedEvents: own.linkedEvents.concat(
      series.linkedEvents.filter(linked => showsOccurrence(linked, reference)),
    ),
    importedAt: own.importedAt || series.importedAt,
    isOlder: importedOverride ? own.isOlder : series.isOlder,
  }
}

/** Whether the override came from a file that also contained its series. */
const isFromFullFile = ({ kind, linkedEvents }: ImportedEvent) =>
  kind === 'series' || linkedEvents.some(({ link }) => link.parentSeries)

const isUnedited = ({ linkedEvents }: ImportedEvent) =>
  linkedEvents.every(
    linked => !linked.deviceEvent?.hasGuests && findEditedFields(getVersions(linked)).length === 0,
  )

/** Returns the series row, followed by rows for the imported overrides that the file has dropped. */
const getSeriesEvidence = (
  seriesRow: ParsedEvent,
  relation: SeriesRelation,
  droppedOverrides: ImportedEvent[],
): RowEvidence[] => {
  const { overrideRows, importedSeries } = relation
  const evidence = getRowEvidence(seriesRow, importedSeries)
  const seriesContext: SeriesContext = {
    overriddenStarts: overrideRows.map(getOriginalStart),
    // With an `attempt`, an interrupted write and not the user may have deleted the occurrence.
    detachedStarts: (importedSeries?.goneLinks ?? []).flatMap(
      ({ fileSnapshot: { rrule, start }, attempt }) =>
        rrule === null && !attempt ? (findOccurrence(seriesRow, start)?.start ?? []) : [],
    ),
    revertedOverrides: [],
  }

  const absentRows: RowEvidence[] = []
  for (const override of droppedOverrides) {
    const occurrence = findOccurrence(seriesRow, getOriginalStart(override))
    const isExcluded = occurrence !== null && seriesRow.exDates.includes(occurrence.start)
    if (seriesRow.status === 'cancelled' || isExcluded) {
      absentRows.push({ ...buildAbsentRow(override, 'cancelled'), isOlder: evidence.isOlder })
    } else if (!occurrence) {
      if (importedSeries) absentRows.push(buildAbsentRow(override, 'missing'))
    } else if (isFromFullFile(override) && isUnedited(override)) {
      seriesContext.revertedOverrides.push(...override.linkedEvents)
    } else {
      seriesContext.detachedStarts.push(occurrence.start)
      if (!isFromFullFile(override)) continue
      const absentRow = buildAbsentRow(override, 'missing')
      const overrideContext = { ...createOverrideContext(relation), restoredOccurrence: occurrence }
      absentRows.push({ ...absentRow, row: { ...absentRow.row, overrideContext } })
    }
  }
  return [{ ...evidence, row: { ...seriesRow, seriesContext } }, ...absentRows]
}

/** Returns the evidence for the rows of one series and of its overrides. */
export const collectSeriesEvidence = async (
  relation: SeriesRelation,
  { pairs, unpairedCandidates, slicer }: Pairing<ImportedEvent>,
): Promise<RowEvidence[]> => {
  const { seriesRow, overrideRows, importedOverrides } = relation
  const droppedOverrides = importedOverrides.filter(
    override => unpairedCandidates.has(override) && isOnDevice(override),
  )
  const overrideEvidence = await mapInSlices(
    overrideRows,
    row => getOverrideEvidence(row, pairs.get(row), relation),
    slicer,
  )
  return seriesRow
    ? overrideEvidence.concat(getSeriesEvidence(seriesRow, relation, droppedOverrides))
    : overrideEvidence
}
