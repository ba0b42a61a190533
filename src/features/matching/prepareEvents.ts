import { detectWarnings } from '@/features/preview/detectWarnings'
import { mapInSlices, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import type { FileEvent, ParsedEvent } from '@/types/event'

import { computeFingerprint } from './fingerprint'

const prepareEvent = (event: FileEvent, index: number): ParsedEvent => {
  const fingerprint = computeFingerprint(event)
  return {
    ...event,
    id: `file-${index}`,
    uid: event.uid || fingerprint,
    fingerprint,
    warnings: [...event.warnings, ...detectWarnings(event)],
    selected: event.status === 'confirmed',
    dupState: 'new',
    dupAction: 'skip',
    match: null,
    wasDeselected: false,
  }
}

/** Returns the Preview rows of a file as they are before any comparison with earlier imports. */
export const prepareEvents = (events: FileEvent[], slicer: TimeSlicer): Promise<ParsedEvent[]> =>
  mapInSlices(events, prepareEvent, slicer)
