import { formatList } from '@/features/formatting/countFormat'
import { FIELD_LABELS, formatTitle } from '@/features/formatting/eventFormat'
import type { EventMatch } from '@/types/match'
import { formatDayAndTimeSpan } from './fieldDiffs'
import { truncateText } from './truncateText'

/** Returns what the user should know before updating or removing a matched event. */
export const listMatchCautions = (match: EventMatch, isRemoval: boolean): string[] => {
  const cautions: string[] = []
  const fieldNames = match.conflictingFields.map(field => FIELD_LABELS[field].toLowerCase())

  if (match.isOlder) cautions.push('This file is older than the version you imported.')
  if (match.reviewReason === 'otherSchedule') {
    cautions.push(
      'An event from another import has the same title and time. Check that it is the same event.',
    )
  }
  if (match.reviewReason === 'renamedOrMoved') {
    const title = truncateText(formatTitle(match.current.title))
    const time = formatDayAndTimeSpan(match.current)
    cautions.push(
      `Your calendar now has it as “${title}” (${time}). Check that it is the same event.`,
    )
  }
  if (fieldNames.length > 0) {
    const effect = isRemoval ? 'Removing the event deletes' : 'Updating replaces'
    cautions.push(
      `You changed the ${formatList(fieldNames)} in your calendar. ${effect} your edit.`,
    )
  }
  if (match.discardsGuests) {
    const action = isRemoval ? 'Removing the event' : 'Updating'
    cautions.push(
      `You added guests in your calendar. ${action} drops them, and undo cannot bring them back.`,
    )
  }
  return cautions
}
