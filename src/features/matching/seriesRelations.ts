import { groupByKey } from '@/features/collections/maps'
import { mapInSlices } from '@/features/scheduling/timeSlicer'
import { findOccurrence } from '@/features/snapshot/findOccurrence'
import type { ParsedEvent } from '@/types/event'

import { classifyUid, isShortUid } from './classifyUid'
import { getEventKind } from './eventKind'
import { isOnDevice, type ImportedEvent } from './importedEvents'
import { addPair, getOriginalStart, type Pairing } from './pairing'
import { findReferencedOccurrence } from './seriesOccurrences'
import { hasCompatibleTitle } from './similarity'

/** One series with its overrides, in the open file and in earlier imports. */
export interface SeriesRelation {
  seriesRow: ParsedEvent | undefined
  overrideRows: ParsedEvent[]
  importedSeries: ImportedEvent | undefined
  importedOverrides: ImportedEvent[]
}

/** Returns a function that finds, among `rows`, the series of an override row. */
export const createSeriesRowFinder = (rows: ParsedEvent[]) => {
  const seriesRows = rows.filter(row => getEventKind(row) === 'series')
  const seriesRowsByUid = groupByKey(seriesRows, row => row.uid)
  return ({ uid, recurrenceId }: ParsedEvent): ParsedEvent | undefined =>
    recurrenceId === null
      ? undefined
      : seriesRowsByUid.get(uid)?.find(({ exDates }) => exDates.includes(recurrenceId))
}

const findImportedSeries = (overrideRow: ParsedEvent, candidates: ImportedEvent[]) => {
  const reference = { start: getOriginalStart(overrideRow), series: undefined }
  const needsTitle = classifyUid(overrideRow) === 'counter' && isShortUid(overrideRow.uid)
  return candidates.find(
    candidate =>
      (!needsTitle || hasCompatibleTitle([overrideRow, candidate])) &&
      candidate.linkedEvents.some(({ link }) =>
        findReferencedOccurrence(link.fileSnapshot, reference),
      ),
  )
}

/** Returns each override row with its series: a row of the file, or else an imported event. */
export const findOverriddenSeries = async (
  rows: ParsedEvent[],
  { unpairedCandidates, slicer }: Pairing<ImportedEvent>,
) => {
  const rowsByKind = groupByKey(rows, getEventKind)
  const findSeriesRow = createSeriesRowFinder(rows)
  const importedSeries = [...unpairedCandidates].filter(event => event.kind === 'series')
  const importedSeriesByUid = groupByKey(importedSeries, event => event.uid)

  const inFile = new Map<ParsedEvent, ParsedEvent>()
  const inHistory = new Map<ParsedEvent, ImportedEvent>()
  const findSeries = (row: ParsedEvent) => {
    const seriesRow = findSeriesRow(row)
    if (seriesRow) {
      inFile.set(row, seriesRow)
      return
    }
    const series = findImportedSeries(row, importedSeriesByUid.get(row.uid) ?? [])
    if (series) inHistory.set(row, series)
  }
  await mapInSlices(rowsByKind.get('override') ?? [], findSeries, slicer)
  return { seriesRows: rowsByKind.get('series') ?? [], inFile, inHistory }
}

type OverriddenSeries = Awaited<ReturnType<typeof findOverriddenSeries>>

/** `override` has the UID of `series`. */
export const belongsToSeries = (
  override: ImportedEvent,
  series: ParsedEvent | ImportedEvent,
): boolean => {
  if (series.recurrenceId !== null && getOriginalStart(override) <= series.recurrenceId) {
    return false
  }
  if (classifyUid(series) !== 'counter') return true
  if ('scheduleId' in series) return series.scheduleId === override.scheduleId
  const start = getOriginalStart(override)
  return hasCompatibleTitle([series, override]) && findOccurrence(series, start)?.start === start
}

export const listSeriesRelations = (
  { seriesRows, inFile, inHistory }: OverriddenSeries,
  importedEvents: ImportedEvent[],
  { pairs }: Pairing<ImportedEvent>,
): SeriesRelation[] => {
  const overrides = importedEvents.filter(event => event.recurrenceId !== null)
  const overridesByUid = groupByKey(overrides, event => event.uid)
  const unassignedOverrides = new Set(overrides)
  const takeOverrides = (series: ParsedEvent | ImportedEvent) => {
    const ownOverrides = (overridesByUid.get(series.uid) ?? []).filter(
      override => unassignedOverrides.has(override) && belongsToSeries(override, series),
    )
    ownOverrides.forEach(override => unassignedOverrides.delete(override))
    return ownOverrides
  }

  const rowsBySeriesRow = groupByKey([...inFile.keys()], row => inFile.get(row))
  const rowsByImportedSeries = groupByKey([...inHistory.keys()], row => inHistory.get(row))
  // The parts of a split series share a UID; an override belongs to the last one before it.
  const latestFirst = [...seriesRows].sort((left, right) => (left.start < right.start ? 1 : -1))
  return [
    ...latestFirst.map(seriesRow => ({
      seriesRow,
      overrideRows: rowsBySeriesRow.get(seriesRow) ?? [],
      importedSeries: pairs.get(seriesRow),
      importedOverrides: takeOverrides(pairs.get(seriesRow) ?? seriesRow),
    })),
    ...[...new Set(inHistory.values())].map(importedSeries => ({
      seriesRow: undefined,
      overrideRows: rowsByImportedSeries.get(importedSeries) ?? [],
      importedSeries,
      importedOverrides: takeOverrides(importedSeries),
    })),
  ]
}

/** Pairs the overrides that replace one occurrence, after the series' UID or time has changed. */
export const pairOverrides = (relation: SeriesRelation, pairing: Pairing<ImportedEvent>): void => {
  const { seriesRow, overrideRows, importedOverrides } = relation
  const rowByStart = new Map(overrideRows.map(row => [getOriginalStart(row), row]))
  for (const override of importedOverrides.filter(isOnDevice)) {
    if (!pairing.unpairedCandidates.has(override)) continue
    const start = getOriginalStart(override)
    const row = rowByStart.get((seriesRow && findOccurrence(seriesRow, start)?.start) ?? start)
    if (row && pairing.unpairedRows.has(row)) addPair(pairing, [row, override])
  }
}
