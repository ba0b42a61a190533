import { buildUndoPlan } from '@/features/history/buildUndoPlan'
import { undoImport } from '@/features/history/undoImport'
import { executePlan } from '@/features/import/execution/executePlan'
import { recoverRecords } from '@/features/import/execution/recoverRecords'
import { retryImport } from '@/features/import/execution/retryImport'
import { createCreateOperation, createPlan } from '@test/factories/history'
import { createTestDevice } from '@test/fakes/calendar/createTestDevice'
import { createFakeHistoryStore } from '@test/fakes/history/createFakeHistoryStore'

/** Cancels the run once `cancelAfter` writes are complete. */
export const createRunOptions = ({ cancelAfter = Infinity, onProgress = () => {} } = {}) => {
  const controller = new AbortController()
  return {
    signal: controller.signal,
    onProgress: progress => {
      if (progress.completedCount >= cancelAfter) controller.abort()
      onProgress(progress)
    },
  }
}

export const createRunActions = services => {
  const readLinks = async record => (await services.history.readRecordContent(record.id)).links
  const runPlan = (plan, options = {}) => executePlan(plan, services, createRunOptions(options))
  const runImport = (operations, options = {}) => runPlan(createPlan(operations), options)

  return {
    readLinks,
    readRecords: async () => (await services.history.listRecords()).records,
    runPlan,
    runImport,
    runRecovery: () => recoverRecords(services),
    runRetry: record => retryImport(record, services, createRunOptions()),
    runUndo: async (record, { includeEdited = false, ...options } = {}) =>
      undoImport(await buildUndoPlan(record, services), services, {
        ...createRunOptions(options),
        includeEdited,
      }),
    /** Imports one new event for each set of snapshot overrides. */
    importEvents: async (...snapshotOverrides) => {
      const { record } = await runImport(snapshotOverrides.map(createCreateOperation))
      return { record, links: await readLinks(record) }
    },
  }
}

/** Runs imports, retries and undos on a fake device with an empty history. */
export const createRunDriver = (platform = 'memory') => {
  const device = createTestDevice(platform)
  const services = { calendar: device.gateway, history: createFakeHistoryStore() }
  const listTitles = () => device.getContents().map(event => event.title)
  return { device, services, listTitles, ...createRunActions(services) }
}
