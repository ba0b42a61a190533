import { findOverlaps } from '@/features/matching/findOverlaps'
import { matchEvents } from '@/features/matching/matchEvents'
import { createTimeSlicer, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import type { DataServices } from '@/services/Services'
import type { ParsedEvent } from '@/types/event'
import type { MatchSlice, SliceCreator } from './StoreState'
import { transferChoices } from './transferChoices'
import { updateSession } from './updateSession'

export const hasCalendarPermission = ({ calendar }: DataServices) =>
  calendar.getPermissionStatus().then(
    status => status === 'granted',
    () => false,
  )

/** Returns the session fields that matching determines. */
export const matchSessionEvents = async (
  unmatchedEvents: ParsedEvent[],
  services: DataServices,
  slicer: TimeSlicer,
) => {
  const result = await matchEvents(unmatchedEvents, services, slicer)
  return {
    defaultEvents: result.events,
    eventIndexById: new Map(result.events.map((event, index) => [event.id, index])),
    schedule: result.schedule,
    isHistoryUnreadable: result.isHistoryUnreadable,
  }
}

export const createMatchSlice: SliceCreator<MatchSlice> = (store, services) => {
  let matchQueue = Promise.resolve()

  const rematchStaleSession = async () => {
    const { session } = store.getState()
    if (session?.state !== 'preview' || !session.isMatchStale) return
    if (!(await hasCalendarPermission(services))) return

    // Cleared before matching, so that an invalidation during matching is kept.
    updateSession(store, session.id, { isMatchStale: false })
    try {
      const slicer = createTimeSlicer(session.abortController.signal)
      await store.getState().recoverWrites()
      const matchState = await matchSessionEvents(session.unmatchedEvents, services, slicer)
      // The user can change choices while matching runs.
      const latestSession = store.getState().session
      if (latestSession?.id !== session.id) return
      const events = transferChoices(latestSession, matchState.defaultEvents)
      updateSession(store, session.id, { ...matchState, events })
      store.getState().refreshOverlaps()
    } catch {
      // refreshPlan reports a session that stays stale.
      updateSession(store, session.id, { isMatchStale: true })
    }
  }

  return {
    overlaps: new Map(),

    invalidateMatches: async () => {
      const { session, refreshMatches, refreshPlan } = store.getState()
      if (!session) return
      updateSession(store, session.id, { isMatchStale: true })
      await (session.targetCalendarId === null ? refreshMatches() : refreshPlan())
    },

    refreshMatches: () => {
      matchQueue = matchQueue.then(rematchStaleSession)
      return matchQueue
    },

    refreshOverlaps: async () => {
      const { session } = store.getState()
      if (session?.state !== 'preview' || session.isMatchStale) return
      const slicer = createTimeSlicer(session.abortController.signal)
      try {
        // The list renders before overlap detection starts.
        await slicer.yieldControl()
        const { defaultEvents } = session
        const options = { now: Date.now(), slicer }
        const overlaps = await findOverlaps(defaultEvents, services.calendar, options)
        if (store.getState().session?.defaultEvents === defaultEvents) store.setState({ overlaps })
      } catch {
        // Overlaps do not affect what is written, so a failed query only leaves out the badges.
      }
    },
  }
}
