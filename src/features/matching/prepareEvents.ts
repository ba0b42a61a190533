import { detectWarnings } from '@/features/preview/detectWarnings'
import { mapInSlices, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import type { FileEvent, ParsedEvent } from '@/types/event'

import { computeFingerprint } from './fingerprint'

// Every field is listed, so that all rows share one hidden class. A spread that adds fields gives
// each row its own, which slows every later property read.
const prepareEvent = (event: FileEvent, index: number): ParsedEvent => {
  const fingerprint = computeFingerprint(event)
  return {
    id: `file-${index}`,
    uid: event.uid || fingerprint,
    fingerprint,
    recurrenceId: event.recurrenceId,
    title: event.title,
    start: event.start,
    end: event.end,
    allDay: event.allDay,
    timeZone: event.timeZone,
    customTimeZone: event.customTimeZone,
    rrule: event.rrule,
    exDates: event.exDates,
    rDates: event.rDates,
    nominalDayCount: event.nominalDayCount,
    location: event.location,
    description: event.description,
    url: event.url,
    organizer: event.organizer,
    attendees: event.attendees,
    alarms: event.alarms,
    status: event.status,
    sequence: event.sequence,
    isPrivate: event.isPrivate,
    warnings: event.warnings.concat(detectWarnings(event)),
    selected: event.status === 'confirmed',
    dupState: 'new',
    dupAction: 'skip',
    match: null,
    wasDeselected: false,
    seriesContext: undefined,
    overrideContext: undefined,
  }
}

/** Returns the Preview rows of a file as they are before any comparison with earlier imports. */
export const prepareEvents = (events: FileEvent[], slicer: TimeSlicer): Promise<ParsedEvent[]> =>
  mapInSlices(events, prepareEvent, slicer)
