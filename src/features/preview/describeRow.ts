import { formatTimeSpan } from '@/features/formatting/dateFormat'
import { formatTitle } from '@/features/formatting/eventFormat'
import { getRowAction } from '@/features/matching/rowAction'
import type { Occurrence, ParsedEvent } from '@/types/event'
import { getEventCategory } from './eventCategory'
import { formatComparedTime, formatDayAndTimeSpan } from './fieldDiffs'
import { truncateText } from './truncateText'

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

/** Why an event of the file starts deselected; null when it does not. */
export const describeDeselection = ({ wasDeselected, dupState, match }: ParsedEvent) => {
  if (wasDeselected) return 'You left this out last time'
  if (dupState !== 'new' || !match) return null
  return match.isOlder
    ? 'A newer file removed this event'
    : 'An edited copy may be in your calendar'
}

const describeReason = (event: ParsedEvent) => {
  const { match, selected, dupState, status } = event
  const deselection = describeDeselection(event)
  if (deselection && !selected) return deselection
  if (!match || (status === 'confirmed' && dupState === 'duplicate')) return null
  if (match.isOlder) return 'Older than the version you imported'
  if (match.reviewReason === 'otherSchedule') return 'Matches an event from another import'
  if (match.conflictingFields.length > 0) return 'You edited this in your calendar'
  if (match.discardsGuests) return 'You added guests in your calendar'
  return match.reviewReason === 'renamedOrMoved' ? 'Renamed or moved in your calendar' : null
}

const describePreviousTime = (event: ParsedEvent, showsDate: boolean) => {
  const { match } = event
  if (getEventCategory(event) !== 'changed' || !match?.changedFields.includes('time')) return null
  const { before, after } = match
  return showsDate ? formatDayAndTimeSpan(before) : formatComparedTime(before, after)
}

export const describeRow = (
  event: ParsedEvent,
  { start, end }: Occurrence,
  showsDate: boolean,
): RowDescription => {
  const span = { start, end, allDay: event.allDay }
  return {
    title: truncateText(formatTitle(event.title)),
    previousTime: describePreviousTime(event, showsDate),
    time: showsDate ? formatDayAndTimeSpan(span) : formatTimeSpan(span),
    location: event.location && truncateText(event.location).replace(/\n+/g, ', '),
    outcome: describeOutcome(event),
    reason: describeReason(event),
  }
}
