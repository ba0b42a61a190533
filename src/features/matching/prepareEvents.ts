import { memoizeFunction } from '@/features/collections/memoizeFunction'
import { convertHtmlToText } from '@/features/html/convertHtmlToText'
import { detectWarnings } from '@/features/preview/detectWarnings'
import { mapInSlices, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import type { FileEvent, ParsedEvent } from '@/types/event'

import { computeFingerprint } from './fingerprint'

// Every field is listed, so that all rows share one hidden class. A spread that adds fields gives
// each row its own, which slows every later property read.
const prepareEvent = (event: FileEvent, index: number, description: string | null): ParsedEvent => {
  const fingerprint = computeFingerprint(event)
  const { title, location, url } = event
  return {
    id: `file-${index}`,
    uid: event.uid || fingerprint,
    fingerprint,
    recurrenceId: event.recurrenceId,
    title,
    start: event.start,
    end: event.end,
    allDay: event.allDay,
    timeZone: event.timeZone,
    customTimeZone: event.customTimeZone,
    rrule: event.rrule,
    exDates: event.exDates,
    rDates: event.rDates,
    nominalDayCount: event.nominalDayCount,
    location,
    description,
    url,
    organizer: event.organizer,
    attendees: event.attendees,
    alarms: event.alarms,
    status: event.status,
    sequence: event.sequence,
    isPrivate: event.isPrivate,
    warnings: event.warnings.concat(detectWarnings({ title, location, description, url })),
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
export const prepareEvents = (events: FileEvent[], slicer: TimeSlicer): Promise<ParsedEvent[]> => {
  // Each override repeats the description of its series.
  const convertDescription = memoizeFunction(convertHtmlToText)
  const getPlainDescription = ({ description }: FileEvent) =>
    description?.includes('<') ? convertDescription(description) || null : description

  return mapInSlices(
    events,
    (event, index) => prepareEvent(event, index, getPlainDescription(event)),
    slicer,
  )
}
