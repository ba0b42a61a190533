import { listItemIndexes, markFailed } from '@/features/history/linkState'
import { isBlockedByLinks, listLinkSchedules } from '@/features/history/unresolvedWrites'
import type { ImportedEventLink } from '@/types/history'
import type { Run } from './createRun'

/**
 * Fails the links whose file event has an unresolved write in another record, and returns their
 * item indexes. Whether they are superseded can be decided only after that write is recovered.
 */
export const deferBlockedLinks = async (
  run: Run,
  links: ImportedEventLink[],
): Promise<ReadonlySet<number>> => {
  const { unresolvedLinks } = await run.loadOtherImports()
  if (unresolvedLinks.length === 0) return new Set()

  const isBlocked = (link: ImportedEventLink) => {
    const { uid, eventKey, fileSnapshot } = link
    const schedules = listLinkSchedules(link)
    const event = { uid, title: fileSnapshot.title, eventKeys: [eventKey], schedules }
    return isBlockedByLinks(event, unresolvedLinks)
  }
  const blockedIndexes = new Set(links.filter(isBlocked).flatMap(listItemIndexes))
  for (const link of links) {
    if (blockedIndexes.has(link.itemIndex)) await run.journal.saveLink(markFailed(link, 'blocked'))
  }
  return blockedIndexes
}
