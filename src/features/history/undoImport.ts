import type { RunOptions } from '@/features/import/execution/createRun'
import { executeRun, type RunResult } from '@/features/import/execution/executeRun'
import { recoverLinks, writeLinks } from '@/features/import/execution/processLinks'
import { skipSupersededLinks } from '@/features/import/execution/skipSupersededLinks'
import type { DataServices } from '@/services/Services'
import type { UndoPlan } from '@/types/plan'
import { isApplied, markFailed } from './linkState'

/**
 * Applies the inverse of each written link, last link first. `includeEdited` covers only the events
 * that `plan` names: one that was edited after the plan was built is kept.
 */
export const undoImport = async (
  plan: UndoPlan,
  services: DataServices,
  { includeEdited, ...options }: RunOptions & { includeEdited: boolean },
): Promise<RunResult> => {
  const { record } = plan
  const content = await services.history.readRecordContent(record.id)
  const editedIndexes = new Set(plan.editedItemIndexes)

  return executeRun({ direction: 'undo', record, content, services, options }, async run => {
    const { journal } = run
    const listOpenLinks = () => journal.links.filter(link => isApplied(link) && !link.attempt)
    const isKept = ({ itemIndex }: { itemIndex: number }) =>
      !includeEdited && editedIndexes.has(itemIndex)

    await journal.saveLinks([])
    await recoverLinks(run)
    await skipSupersededLinks(
      run,
      listOpenLinks().filter(link => link.action === 'deleted'),
    )

    const links = listOpenLinks().reverse()
    await journal.saveLinks(links.filter(isKept).map(link => markFailed(link, 'edited')))
    await writeLinks(
      run,
      links.filter(link => !isKept(link)),
      editedIndexes,
    )
  })
}
