import { createRun, type RunOptions } from '@/features/import/execution/createRun'
import { executeRun, type RunResult } from '@/features/import/execution/executeRun'
import { recoverLinks, writeLinks } from '@/features/import/execution/processLinks'
import { skipSupersededLinks } from '@/features/import/execution/skipSupersededLinks'
import type { DataServices } from '@/services/Services'
import type { ImportedEventLink } from '@/types/history'
import type { UndoPlan } from '@/types/plan'
import { isApplied, listItemIndexes, markFailed } from './linkState'

/** Items that share a write are kept together: undoing some would double or drop an occurrence. */
const listKeptIndexes = (links: ImportedEventLink[], reportedIndexes: ReadonlySet<number>) =>
  links
    .map(listItemIndexes)
    .filter(itemIndexes => itemIndexes.some(itemIndex => reportedIndexes.has(itemIndex)))
    .flat()

/**
 * Applies the inverse of each written link, last link first. `includeEdited` covers only the events
 * that `plan` names as edited: one that was edited after the plan was built is kept, and so is
 * each of `plan.blockedEvents`.
 */
export const undoImport = async (
  plan: UndoPlan,
  services: DataServices,
  { includeEdited, ...options }: RunOptions & { includeEdited: boolean },
): Promise<RunResult> => {
  const { record } = plan
  const content = { items: plan.items, links: plan.links }
  const editedIndexes = new Set(plan.editedItemIndexes)
  const blockedIndexes = new Set(plan.blockedItemIndexes)
  const run = createRun({ direction: 'undo', record, content, services, options })
  const { journal } = run
  await journal.reopenRecord()

  return executeRun(run, async () => {
    const listOpenLinks = () => journal.links.filter(link => isApplied(link) && !link.attempt)
    await recoverLinks(run)
    const deleteLinks = listOpenLinks().filter(
      link => link.action === 'deleted' && !blockedIndexes.has(link.itemIndex),
    )
    await skipSupersededLinks(run, deleteLinks)

    const reportedIndexes = new Set([...blockedIndexes, ...(includeEdited ? [] : editedIndexes)])
    const keptIndexes = new Set(
      reportedIndexes.size === 0 ? [] : listKeptIndexes(listOpenLinks(), reportedIndexes),
    )
    const links: ImportedEventLink[] = []
    for (const link of listOpenLinks().reverse()) {
      if (!keptIndexes.has(link.itemIndex)) {
        links.push(link)
      } else if (reportedIndexes.has(link.itemIndex)) {
        const failure = blockedIndexes.has(link.itemIndex) ? 'blocked' : 'edited'
        await journal.saveLink(markFailed(link, failure))
      }
      if (run.slicer.isExpired()) await run.slicer.yieldControl()
      if (options.signal.aborted) return
    }
    await writeLinks(run, links, editedIndexes)
  })
}
