import { formatTimeSpan } from '@/features/formatting/dateFormat'
import { formatTitle } from '@/features/formatting/eventFormat'
import { getRowAction } from '@/features/matching/rowAction'
import type { Occurrence, ParsedEvent } from '@/types/event'
import { getEventCategory } from './eventCategory'
import { formatComparedTime, formatDayAndTimeSpan } from './fieldDiffs'

/** More than a row can show. Text layout and screen readers would process the whole value. */
const MAX_ROW_TEXT_LENGTH = 300

export interface RowDescription {
  title: string
  /** The imported time of an event that the file moves. */
  previousTime: string | null
  time: string
  location: string | null
  /** What the import does with the row, where the checkbox alone does not say it. */
  outcome: string | null
  /** Why the row is left out, skipped or kept by default. */
  reason: string | null
}

const describeOutcome = (event: ParsedEvent) => {
  switch (getRowAction(event)) {
    case 'create':
      return null
    case 'update':
      return event.dupState === 'duplicate' ? 'Will update' : null
    case 'skip':
      return 'Will skip'
    case 'remove':
      return 'Will remove'
    case 'none':
      if (event.status === 'confirmed') return null
      return event.match ? 'Will keep' : 'Will not add'
  }
}

const describeReason = ({ match, selected, wasDeselected, dupState, status }: ParsedEvent) => {
  if (wasDeselected && !selected) return 'You left this out last time'
  if (!match || (status === 'confirmed' && dupState === 'duplicate')) return null
  if (match.isOlder) return 'Older than the version you imported'
  return match.conflictingFields.length > 0 ? 'You edited this in your calendar' : null
}

const describePreviousTime = (event: ParsedEvent) =>
  getEventCategory(event) === 'changed' && event.match?.changedFields.includes('time')
    ? formatComparedTime(event.match.before, event.match.after)
    : null

export const describeRow = (
  event: ParsedEvent,
  { start, end }: Occurrence,
  showsDate: boolean,
): RowDescription => {
  const span = { start, end, allDay: event.allDay }
  return {
    title: formatTitle(event.title).slice(0, MAX_ROW_TEXT_LENGTH),
    previousTime: describePreviousTime(event),
    time: showsDate ? formatDayAndTimeSpan(span) : formatTimeSpan(span),
    location: event.location?.slice(0, MAX_ROW_TEXT_LENGTH).replace(/\n+/g, ', ') ?? null,
    outcome: describeOutcome(event),
    reason: describeReason(event),
  }
}
