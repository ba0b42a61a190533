import { findOverlaps } from '@/features/matching/findOverlaps'
import { matchEvents } from '@/features/matching/matchEvents'
import { createTimeSlicer, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import type { DataServices } from '@/services/Services'
import type { ParsedEvent } from '@/types/event'
import type { ImportSession } from '@/types/session'
import type { MatchSlice, SliceCreator } from './StoreState'
import { transferChoices } from './transferChoices'
import { updateSession } from './updateSession'

const hasCalendarPermission = ({ calendar }: DataServices) =>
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
  const isMatchStale = !(await hasCalendarPermission(services))
  const result = await matchEvents(unmatchedEvents, services, slicer)
  return {
    defaultEvents: result.events,
    eventIndexById: new Map(result.events.map((event, index) => [event.id, index])),
    schedule: result.schedule,
    isHistoryUnreadable: result.isHistoryUnreadable,
    isMatchStale,
  }
}

export const createMatchSlice: SliceCreator<MatchSlice> = (store, services) => {
  let matchQueue = Promise.resolve()

  const rematchSession = async ({ id, unmatchedEvents, abortController }: ImportSession) => {
    const slicer = createTimeSlicer(abortController.signal)
    const matchState = await matchSessionEvents(unmatchedEvents, services, slicer)
    // Read the session again: the user can change choices while matching runs.
    const { session, refreshOverlaps } = store.getState()
    if (session?.state !== 'preview') return
    const events = transferChoices(session, matchState.defaultEvents)
    updateSession(store, id, { ...matchState, events })
    refreshOverlaps()
  }

  const rematchStaleSession = async () => {
    const { session } = store.getState()
    if (session?.state !== 'preview' || !session.isMatchStale) return
    // After a failure the session stays stale, and refreshPlan reports that.
    await rematchSession(session).catch(() => {})
  }

  return {
    overlaps: new Map(),

    invalidateMatches: () => {
      const { session, refreshMatches } = store.getState()
      if (session) updateSession(store, session.id, { isMatchStale: true })
      return refreshMatches()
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
