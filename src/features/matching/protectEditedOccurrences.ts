import { findOccurrenceEdits } from '@/features/history/findOccurrenceEdits'
import { createOccurrenceIndex } from '@/features/history/occurrenceIndex'
import type { TimeSlicer } from '@/features/scheduling/timeSlicer'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { DeviceEvent } from '@/types/device'
import type { ParsedEvent } from '@/types/event'
import type { EventMatch } from '@/types/match'

import { isOverriddenSeries } from './linkedEvent'
import { losesGuests } from './losesGuests'

/** Returns the native series that applying the row would delete or reschedule without a conflict. */
const listAffectedSeries = (row: ParsedEvent, match: EventMatch): DeviceEvent[] => {
  if (match.conflictingFields.includes('exDates')) return []
  const isRescheduled = match.changedFields.some(field => field === 'time' || field === 'rrule')
  if (row.status === 'confirmed' && !isRescheduled) return []
  return match.linkedEvents
    .filter(linked => !isOverriddenSeries(row, linked))
    .flatMap(({ deviceEvent }) => (deviceEvent?.snapshot.rrule ? deviceEvent : []))
}

const withdrawDefault = (row: ParsedEvent, match: EventMatch): ParsedEvent => ({
  ...row,
  selected: row.selected && row.status === 'confirmed',
  dupAction: 'skip',
  match,
})

/**
 * Skips by default the rows that would destroy an edit that no snapshot shows: added guests, or an
 * edit of a single occurrence, which iOS reports only in the listed occurrences.
 */
export const protectEditedOccurrences = async (
  rows: ParsedEvent[],
  calendar: CalendarGateway,
  slicer: TimeSlicer,
): Promise<ParsedEvent[]> => {
  const occurrenceIndex = createOccurrenceIndex(calendar)
  const protectedRows = new Map<ParsedEvent, ParsedEvent>()
  for (const row of rows) {
    const { match, dupState } = row
    if (!match || (dupState !== 'changed' && match.conflictingFields.length === 0)) continue

    let protectedMatch = match
    if (losesGuests(row, match, calendar)) protectedMatch = { ...match, discardsGuests: true }
    for (const series of listAffectedSeries(row, match)) {
      // As after any failed lookup, the row keeps the result that history alone gives.
      const edits = await findOccurrenceEdits(series, occurrenceIndex).catch(() => null)
      if (!edits?.hasChangedOccurrence) continue
      protectedMatch = {
        ...protectedMatch,
        conflictingFields: [...match.conflictingFields, 'exDates'],
      }
    }
    if (protectedMatch !== match) protectedRows.set(row, withdrawDefault(row, protectedMatch))
    if (slicer.isExpired()) await slicer.yieldControl()
  }
  return protectedRows.size === 0 ? rows : rows.map(row => protectedRows.get(row) ?? row)
}
