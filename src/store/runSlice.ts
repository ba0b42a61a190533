import { undoImport } from '@/features/history/undoImport'
import { executePlan } from '@/features/import/execution/executePlan'
import { recoverRecords } from '@/features/import/execution/recoverRecords'
import { retryImport } from '@/features/import/execution/retryImport'
import { throttleListener } from '@/features/scheduling/throttleListener'
import { replaceRecord } from './historySlice'
import { selectIsWriting } from './selectors'
import type { RunSlice, SliceCreator, WriteRun } from './StoreState'
import { updateSession } from './updateSession'

type RunOptions = Parameters<typeof executePlan>[2]
type RunTask = (options: RunOptions) => ReturnType<typeof executePlan>

export const createRunSlice: SliceCreator<RunSlice> = (store, services) => {
  let abortController = new AbortController()
  let recoveryQueue = Promise.resolve()

  const enqueueRecovery = () => {
    recoveryQueue = recoveryQueue.then(async () => {
      if (await recoverRecords(services)) await store.getState().loadHistory()
    })
    return recoveryQueue
  }

  const updateRun = (changes: Partial<WriteRun>) =>
    store.setState(({ run }) => ({ run: run && { ...run, ...changes } }))

  const executeTask = async (runTask: RunTask) => {
    try {
      await recoveryQueue
      const result = await runTask({
        signal: abortController.signal,
        onProgress: throttleListener(progress => updateRun({ progress })),
      })
      store.setState(({ records }) => ({ records: replaceRecord(records, result.record) }))
      updateRun({ status: 'finished', result })
      const isSuccess = !result.record.needsAttention && !abortController.signal.aborted
      services.system.playHaptic(isSuccess ? 'success' : 'warning')
    } catch {
      updateRun({ status: 'failed' })
      services.system.playHaptic('warning')
    }
  }

  const startRun = (kind: WriteRun['kind'], calendarTitle: string, runTask: RunTask) => {
    if (selectIsWriting(store.getState())) return false
    abortController = new AbortController()
    store.setState({
      run: {
        kind,
        calendarTitle,
        startedAt: Date.now(),
        progress: { completedCount: 0, totalCount: 0, currentTitle: '' },
        status: 'running',
        result: null,
      },
    })
    executeTask(runTask)
    return true
  }

  return {
    run: null,

    startImport: () => {
      const { session, plan, planStatus } = store.getState()
      if (session?.state !== 'preview' || !plan || planStatus !== 'ready') return false

      const isStarted = startRun('import', plan.calendar.title, async options => {
        try {
          const result = await executePlan(plan, services, options)
          const state = result.record.status === 'cancelled' ? 'cancelled' : 'done'
          updateSession(store, session.id, { state })
          return result
        } catch (error) {
          updateSession(store, session.id, { state: 'preview', isMatchStale: true })
          throw error
        }
      })
      if (isStarted) updateSession(store, session.id, { state: 'importing' })
      return isStarted
    },

    startRetry: record =>
      startRun('retry', record.calendarTitle, async options => {
        await enqueueRecovery()
        return retryImport(record, services, options)
      }),

    startUndo: (plan, { includeEdited }) =>
      startRun('undo', plan.record.calendarTitle, options =>
        undoImport(plan, services, { ...options, includeEdited }),
      ),

    cancelRun: () => {
      if (!selectIsWriting(store.getState())) return
      abortController.abort()
      updateRun({ status: 'cancelling' })
    },

    recoverWrites: async () => {
      if (!selectIsWriting(store.getState())) await enqueueRecovery()
    },
  }
}
