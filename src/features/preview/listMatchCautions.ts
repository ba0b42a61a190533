import { formatList } from '@/features/formatting/countFormat'
import { FIELD_LABELS } from '@/features/formatting/eventFormat'
import type { EventMatch } from '@/types/match'

/** Returns what the user should know before updating or removing a matched event. */
export const listMatchCautions = (match: EventMatch, isRemoval: boolean): string[] => {
  const cautions: string[] = []
  const fieldNames = match.conflictingFields.map(field => FIELD_LABELS[field].toLowerCase())

  if (match.isOlder) cautions.push('This file is older than the version you imported.')
  if (fieldNames.length > 0) {
    const effect = isRemoval ? 'Removing the event deletes' : 'Updating replaces'
    cautions.push(
      `You changed the ${formatList(fieldNames)} in your calendar. ${effect} your edit.`,
    )
  }
  return cautions
}
