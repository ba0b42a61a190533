import type { DataServices } from '@/services/Services'
import type { ImportedEventLink, ImportRecord } from '@/types/history'
import { createRun, type RunOptions } from './createRun'
import { executeRun, type RunResult } from './executeRun'
import { recoverLinks, writeLinks } from './processLinks'
import { skipSupersededLinks } from './skipSupersededLinks'

const isOpen = ({ state, attempt }: ImportedEventLink) =>
  (state === 'pending' || state === 'failed') && !attempt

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
    await skipSupersededLinks(run, journal.links.filter(isOpen))
    const { newestRecordId } = await run.loadOtherImports()
    const links = journal.links
      .filter(isOpen)
      .map(link => ({ ...link, retriedAfterRecordId: newestRecordId }))
    await writeLinks(run, links)
  })
}
