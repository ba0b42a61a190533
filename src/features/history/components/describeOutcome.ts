import { formatList } from '@/features/formatting/countFormat'
import { formatShortDay, formatTime } from '@/features/formatting/dateFormat'
import { FIELD_LABELS } from '@/features/formatting/eventFormat'
import { describeFrequency } from '@/features/recurrence/describeRecurrence'
import type { EventOutcome, SkipReason, WriteError } from '@/types/history'

const ERROR_MESSAGES: Record<WriteError, string> = {
  rejected: 'The calendar refused this event.',
  missing: 'It was no longer in the calendar.',
  readOnly: 'Its calendar is read-only.',
  edited: 'It was edited in the meantime.',
  blocked: 'Another import of it was interrupted. Finish that one first.',
  duplicated: 'It is in your calendar twice. Delete one copy in your calendar app, then try again.',
}

const UNDO_ERROR_MESSAGES: Record<WriteError, string> = {
  ...ERROR_MESSAGES,
  blocked: 'Another import also changes it. Undo that one first.',
}

const SKIP_LABELS: Record<SkipReason, string> = {
  duplicate: 'already imported',
  changeSkipped: 'change not applied',
  alreadyInCalendar: 'already in the calendar',
  superseded: 'no longer needed',
  noOccurrences: 'no dates to add',
  blocked: 'earlier change not finished',
}

const listDetails = (outcome: EventOutcome): string[] => {
  const { skipReason, changedFields, allDay, start, rrule } = outcome
  if (skipReason) return [SKIP_LABELS[skipReason]]
  if (outcome.action === 'updated' && changedFields.length > 0) {
    return [formatList(changedFields.map(field => FIELD_LABELS[field].toLowerCase()))]
  }
  const time = allDay ? 'All day' : formatTime(start)
  return rrule ? [time, describeFrequency(rrule)] : [time]
}

/** The second line of an outcome row: its error, or its date and details. */
export const describeOutcome = (outcome: EventOutcome): string =>
  outcome.error
    ? (outcome.status === 'kept' ? UNDO_ERROR_MESSAGES : ERROR_MESSAGES)[outcome.error]
    : [formatShortDay(outcome.start), ...listDetails(outcome)].join(' · ')
