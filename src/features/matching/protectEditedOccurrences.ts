import { findOccurrenceEdits } from '@/features/history/findOccurrenceEdits'
import { createOccurrenceIndex } from '@/features/history/occurrenceIndex'
import type { TimeSlicer } from '@/features/scheduling/timeSlicer'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { DeviceEvent } from '@/types/device'
import type { ParsedEvent } from '@/types/event'
import type { EventMatch } from '@/types/match'

import { isOverriddenSeries } from './linkedEvent'

/** Returns the native series that applying the row would delete or reschedule. */
const listAffectedSeries = (row: ParsedEvent, match: EventMatch): DeviceEvent[] => {
  const isRescheduled = match.changedFields.some(field => field === 'time' || field === 'rrule')
  if (row.status === 'confirmed' && !isRescheduled) return []
  return match.linkedEvents
    .filter(linked => !isOverriddenSeries(row, linked))
    .flatMap(({ deviceEvent }) => (deviceEvent?.snapshot.rrule ? deviceEvent : []))
}

const addConflict = (row: ParsedEvent, match: EventMatch): ParsedEvent => ({
  ...row,
  selected: row.selected && row.status === 'confirmed',
  dupAction: 'skip',
  match: { ...match, conflictingFields: [...match.conflictingFields, 'exDates'] },
})

/**
 * Marks as conflicting the rows that would destroy the user's edit of a single occurrence. iOS does
 * not report such an edit with the series, so only the listed occurrences show it.
 */
export const protectEditedOccurrences = async (
  rows: ParsedEvent[],
  calendar: CalendarGateway,
  slicer: TimeSlicer,
): Promise<ParsedEvent[]> => {
  const occurrenceIndex = createOccurrenceIndex(calendar)
  const protectedRows = [...rows]
  for (const [index, row] of rows.entries()) {
    const { match, dupState } = row
    if (!match || dupState !== 'changed' || match.conflictingFields.includes('exDates')) continue

    for (const series of listAffectedSeries(row, match)) {
      // As after any failed lookup, the row keeps the result that history alone gives.
      const edits = await findOccurrenceEdits(series, occurrenceIndex).catch(() => null)
      if (edits?.hasChangedOccurrence) protectedRows[index] = addConflict(row, match)
    }
    if (slicer.isExpired()) await slicer.yieldControl()
  }
  return protectedRows
}
