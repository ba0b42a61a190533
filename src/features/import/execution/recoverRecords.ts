import type { DataServices } from '@/services/Services'
import type { ImportRecord } from '@/types/history'
import { createRun } from './createRun'
import { recoverLinks } from './processLinks'

const recoverRecord = async (record: ImportRecord, services: DataServices) => {
  const run = createRun({
    direction: record.undoCounts ? 'undo' : 'import',
    record,
    content: await services.history.readRecordContent(record.id),
    services,
    options: { signal: new AbortController().signal, onProgress: () => {} },
  })
  await recoverLinks(run)
  const recoveredRecord = await run.journal.finishRecord(record.stopReason)
  const isDismissed = !record.needsAttention
  if (isDismissed) await services.history.saveRecord({ ...recoveredRecord, needsAttention: false })
}

/**
 * Resolves every record's writes of unknown effect, which another match or run would mistake for
 * changes by the user. Starts no pending write. Must not overlap a run or another call. Resolves to
 * whether any record had such a write.
 */
export const recoverRecords = async (services: DataServices): Promise<boolean> => {
  const records = await services.history.listRecordsByCreation().catch(() => [])
  const unresolvedRecords = records.filter(record => record.hasUnresolvedWrite)
  for (const record of unresolvedRecords) {
    // After a failure the record keeps `hasUnresolvedWrite`, so the next call repeats the lookup.
    await recoverRecord(record, services).catch(() => {})
  }
  return unresolvedRecords.length > 0
}
