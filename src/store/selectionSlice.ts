import { canSelectEvent } from '@/features/matching/rowAction'
import type { ParsedEvent } from '@/types/event'
import type { SelectionSlice, SliceCreator } from './StoreState'
import { updateSession } from './updateSession'

export const createSelectionSlice: SliceCreator<SelectionSlice> = (store, { system }) => {
  const updateEvents = (
    eventIds: readonly string[],
    updateEvent: (event: ParsedEvent) => ParsedEvent,
  ) => {
    const { session } = store.getState()
    if (session?.state !== 'preview') return
    const targetIds = new Set(eventIds)
    const events = session.events.map(event =>
      targetIds.has(event.id) ? updateEvent(event) : event,
    )
    updateSession(store, session.id, { events })
    system.playHaptic('selection')
  }

  return {
    setSelected: (eventIds, selected) =>
      updateEvents(eventIds, event =>
        event.selected !== selected && canSelectEvent(event) ? { ...event, selected } : event,
      ),

    setDupAction: (eventId, dupAction) =>
      updateEvents([eventId], event => ({ ...event, dupAction })),
  }
}
