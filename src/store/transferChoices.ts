import { canSelectEvent } from '@/features/matching/rowAction'
import type { ParsedEvent } from '@/types/event'
import type { ImportSession } from '@/types/session'

type SessionRows = Pick<ImportSession, 'events' | 'defaultEvents' | 'eventIndexById'>

const hasUnseenConflict = (reviewed: ParsedEvent, rematched: ParsedEvent) =>
  (rematched.match?.conflictingFields ?? []).some(
    field => !reviewed.match?.conflictingFields.includes(field),
  )

/**
 * Applies the choices that the user made in `session` to newly matched rows. A choice that would
 * overwrite an edit that the user has not been shown returns to its default.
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
