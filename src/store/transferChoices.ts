import { canSelectEvent } from '@/features/matching/rowAction'
import type { ParsedEvent } from '@/types/event'
import type { ImportSession } from '@/types/session'

type SessionRows = Pick<ImportSession, 'events' | 'defaultEvents' | 'eventIndexById'>

const hasUnseenConflict = ({ match: reviewedMatch }: ParsedEvent, { match }: ParsedEvent) => {
  if (!match) return false
  if (match.reviewReason && match.reviewReason !== reviewedMatch?.reviewReason) return true
  if (match.discardsGuests && !reviewedMatch?.discardsGuests) return true
  return match.conflictingFields.some(field => !reviewedMatch?.conflictingFields.includes(field))
}

/**
 * Applies the choices that the user made in `session` to newly matched rows. A row with a conflict
 * or a `reviewReason` that the user has not been shown returns to its default, or stays deselected.
 */
export const transferChoices = (session: SessionRows, rematchedEvents: ParsedEvent[]) =>
  rematchedEvents.map(rematched => {
    const index = session.eventIndexById.get(rematched.id) ?? -1
    const reviewed = session.events[index]
    const previousDefault = session.defaultEvents[index]
    if (!reviewed || !previousDefault || reviewed === previousDefault) return rematched
    if (hasUnseenConflict(reviewed, rematched)) {
      return { ...rematched, selected: rematched.selected && reviewed.selected }
    }

    const { selected } = reviewed.selected === previousDefault.selected ? rematched : reviewed
    const { dupAction } = reviewed.dupAction === previousDefault.dupAction ? rematched : reviewed
    return { ...rematched, selected: selected && canSelectEvent(rematched), dupAction }
  })
