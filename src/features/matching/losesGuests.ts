import { discardsGuests } from '@/features/history/discardsGuests'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { ParsedEvent } from '@/types/event'
import type { EventMatch, LinkedEvent } from '@/types/match'

import { buildDeletion, buildEmptyUpdate, type DeviceChange } from './deviceChange'
import { diffEvent, getMergeFunction } from './diffEvent'
import { isOverriddenSeries } from './linkedEvent'
import { getOriginalStart } from './pairing'
import { excludeOccurrence, restoreOccurrence } from './seriesOccurrences'

const hasGuests = ({ deviceEvent }: LinkedEvent) => deviceEvent?.hasGuests === true

const listRemovalChanges = (row: ParsedEvent, linkedEvents: LinkedEvent[]): DeviceChange[] => {
  const { restoredOccurrence, seriesEvents = [] } = row.overrideContext ?? {}
  const reference = { start: getOriginalStart(row), series: undefined }
  const changes = linkedEvents.map(linked =>
    isOverriddenSeries(row, linked)
      ? excludeOccurrence(buildEmptyUpdate(linked), reference)
      : buildDeletion(linked),
  )
  if (!restoredOccurrence) return changes
  const { start } = restoredOccurrence
  return changes.concat(
    seriesEvents.map(linked => restoreOccurrence(buildEmptyUpdate(linked), start)),
  )
}

/** Whether applying the row would lose guests that the user added in the calendar app. */
export const losesGuests = (
  row: ParsedEvent,
  { linkedEvents }: EventMatch,
  calendar: CalendarGateway,
): boolean => {
  const isDiscarding = ({ linkedEvent, writtenSnapshot }: DeviceChange) =>
    !!linkedEvent?.deviceEvent && discardsGuests(linkedEvent.deviceEvent, writtenSnapshot, calendar)

  if (!linkedEvents.some(hasGuests) && !row.overrideContext?.restoredOccurrence) return false
  if (row.status !== 'confirmed') return listRemovalChanges(row, linkedEvents).some(isDiscarding)
  // An override turns the occurrence into a new single event, which has no guests.
  if (linkedEvents.some(linked => hasGuests(linked) && isOverriddenSeries(row, linked))) return true

  const mergeVersions = getMergeFunction(row)
  const options = { canStoreSeries: calendar.canStoreSeries, now: Date.now(), mergeVersions }
  return diffEvent(row, linkedEvents, options).some(isDiscarding)
}
