import { isRetryable } from '@/features/history/linkState'
import type { DataServices } from '@/services/Services'
import type { ImportRecord } from '@/types/history'
import { createRun, type RunOptions } from './createRun'
import { deferBlockedLinks } from './deferBlockedLinks'
import { executeRun, type RunResult } from './executeRun'
import { recoverLinks, writeLinks } from './processLinks'
import { skipSupersededLinks } from './skipSupersededLinks'

/** Finishes the pending and failed links of an import whose undo has not started. */
export const retryImport = async (
  record: ImportRecord,
  services: DataServices,
  options: RunOptions,
): Promise<RunResult> => {
  if (record.undoCounts) throw new Error(`The undo of record.id ${record.id} has started`)
  const content = await services.history.readRecordContent(record.id)
  const run = createRun({ direction: 'import', record, content, services, options })
  const { journal } = run
  await journal.reopenRecord()

  return executeRun(run, async () => {
    await recoverLinks(run)
    const blockedIndexes = await deferBlockedLinks(run, journal.links.filter(isRetryable))
    const listOpenLinks = () =>
      journal.links.filter(link => isRetryable(link) && !blockedIndexes.has(link.itemIndex))
    await skipSupersededLinks(run, listOpenLinks())
    const { newestRecordId } = await run.loadOtherImports()
    const links = listOpenLinks().map(link => ({ ...link, retriedAfterRecordId: newestRecordId }))
    await writeLinks(run, links)
  })
}
