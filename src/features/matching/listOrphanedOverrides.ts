import { groupByKey } from '@/features/collections/maps'
import { mapInSlices } from '@/features/scheduling/timeSlicer'
import type { ParsedEvent } from '@/types/event'

import { buildAbsentRow } from './buildAbsentRow'
import type { RowEvidence } from './buildMatchedRow'
import { classifyUid } from './classifyUid'
import { getRowEvidence } from './collectSeriesEvidence'
import { getEventKind } from './eventKind'
import { isOnDevice, type ImportedEvent } from './importedEvents'
import type { Pairing } from './pairing'
import { belongsToSeries } from './seriesRelations'

/**
 * Returns rows for the imported overrides whose series one of `rows` replaces by a single event, or
 * cancels without stating its rule (RFC 5546 §3.2.5). A series row decides the `relatedEvents`.
 */
export const listOrphanedOverrides = async (
  rows: ParsedEvent[],
  { pairs, unpairedCandidates, slicer }: Pairing<ImportedEvent>,
  relatedEvents: ReadonlySet<ImportedEvent | undefined>,
): Promise<RowEvidence[]> => {
  const overrides = [...unpairedCandidates].filter(
    event => event.recurrenceId !== null && isOnDevice(event) && !relatedEvents.has(event),
  )
  const overridesByUid = groupByKey(overrides, override => override.uid)

  const listAbsentRows = (row: ParsedEvent) => {
    const importedEvent = pairs.get(row)
    const ownOverrides = (overridesByUid.get(row.uid) ?? []).filter(override =>
      importedEvent?.uid === row.uid
        ? belongsToSeries(override, importedEvent)
        : classifyUid(row) === 'unique',
    )
    if (row.status === 'cancelled') {
      return ownOverrides.map(override => ({
        ...buildAbsentRow(override, 'cancelled'),
        isOlder: getRowEvidence(row, importedEvent ?? override).isOlder,
      }))
    }
    return importedEvent?.kind === 'series'
      ? ownOverrides.map(override => buildAbsentRow(override, 'missing'))
      : []
  }
  const singleRows = rows.filter(
    row => overridesByUid.has(row.uid) && getEventKind(row) === 'single',
  )
  return (await mapInSlices(singleRows, listAbsentRows, slicer)).flat()
}
