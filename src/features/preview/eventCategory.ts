import type { DupState, ParsedEvent } from '@/types/event'

export type EventCategory = DupState | 'cancelled' | 'missing'

export const getEventCategory = (event: ParsedEvent): EventCategory =>
  event.status === 'confirmed' ? event.dupState : event.status
