import type { ParsedEvent } from '@/types/event'

type RowAction = 'create' | 'update' | 'remove' | 'skip' | 'none'

/** A cancelled event that was never imported has nothing to add or remove. */
export const canSelectEvent = (event: ParsedEvent): boolean =>
  event.status === 'confirmed' || event.match !== null

/** Returns what the user's choices on a row ask for. */
export const getRowAction = (event: ParsedEvent): RowAction => {
  if (!event.selected || !canSelectEvent(event)) return 'none'
  if (event.status !== 'confirmed') return 'remove'
  return event.dupState === 'new' ? 'create' : event.dupAction
}
