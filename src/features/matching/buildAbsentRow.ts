import type { ParsedEvent } from '@/types/event'

import type { RowEvidence } from './buildMatchedRow'
import type { ImportedEvent } from './importedEvents'
import { getGroupKey } from './linkedEvent'

/** Builds, from its links, the row of an imported event that the file does not contain. */
export const buildAbsentRow = (
  { uid, recurrenceId, fingerprint, linkedEvents, importedAt }: ImportedEvent,
  status: 'cancelled' | 'missing',
): RowEvidence => {
  const links = linkedEvents.map(linked => linked.link)
  const link =
    links.find(({ fileSnapshot }) => fileSnapshot.rrule !== null) ??
    links.reduce((left, right) =>
      right.fileSnapshot.start < left.fileSnapshot.start ? right : left,
    )
  const { notes, alarms, ...fields } = link.fileSnapshot
  const rDates = links
    .filter(other => other !== link && other.calendarId === link.calendarId)
    .map(({ fileSnapshot: { start, end } }) => ({ start, end }))
    .sort((left, right) => (left.start < right.start ? -1 : 1))

  const row: ParsedEvent = {
    ...fields,
    id: `imported-${getGroupKey(link)}`,
    uid,
    recurrenceId,
    fingerprint,
    customTimeZone: null,
    rDates,
    description: notes,
    organizer: null,
    attendees: [],
    alarms: alarms.map(minutesBefore => ({ minutesBefore })),
    status,
    sequence: link.sequence,
    isPrivate: false,
    warnings: [],
    selected: false,
    dupState: 'changed',
    dupAction: 'skip',
    match: null,
    wasDeselected: false,
  }
  return { row, linkedEvents, importedAt, isOlder: false }
}
