import { buildImportPlan } from '@/features/import/planning/buildImportPlan'
import { createTimeSlicer } from '@/features/scheduling/timeSlicer'
import type { PlanSlice, SliceCreator } from './StoreState'

export const INITIAL_PLAN_STATE: Pick<PlanSlice, 'importOptions' | 'planStatus' | 'plan'> = {
  importOptions: { reminder: 'file', copyDuplicates: false },
  planStatus: 'loading',
  plan: null,
}

export const createPlanSlice: SliceCreator<PlanSlice> = (store, services) => {
  let abortController = new AbortController()

  const buildSessionPlan = async (signal: AbortSignal) => {
    await store.getState().loadCalendars({ shouldPrompt: false })
    await store.getState().refreshMatches()
    const { session, calendars, importOptions } = store.getState()
    const calendar = calendars.find(({ id }) => id === session?.targetCalendarId)
    if (!session || session.isMatchStale || !calendar?.isWritable) return null

    const input = {
      fileName: session.fileName,
      events: session.events,
      scheduleId: session.schedule?.id ?? null,
      calendar,
      options: importOptions,
    }
    return buildImportPlan(input, services.calendar, createTimeSlicer(signal))
  }

  return {
    ...INITIAL_PLAN_STATE,

    setImportOptions: options => {
      store.setState(state => ({ importOptions: { ...state.importOptions, ...options } }))
      store.getState().refreshPlan()
    },

    refreshPlan: async () => {
      const { session } = store.getState()
      if (session?.state !== 'preview') return
      abortController.abort()
      abortController = new AbortController()
      const { signal } = abortController

      store.setState({ planStatus: 'loading' })
      const plan = await buildSessionPlan(signal).catch(() => null)
      if (signal.aborted || session.abortController.signal.aborted) return
      store.setState({ plan, planStatus: plan ? 'ready' : 'failed' })
    },
  }
}
