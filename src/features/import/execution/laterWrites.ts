import { isApplied, markSucceeded } from '@/features/history/linkState'
import { copyFields, findChangedFields } from '@/features/snapshot/snapshotFields'
import type { EventChange, ImportedEventLink } from '@/types/history'
import type { Run } from './createRun'

const findLaterLink = async (run: Run, link: ImportedEventLink) =>
  isApplied(link) ? undefined : (await run.loadOtherImports()).laterLinks.get(link.eventKey)

/** Whether an update or delete is outdated: a later import has written or deleted its event. */
export const hasLaterWrite = async (run: Run, link: ImportedEventLink) =>
  link.calendarEventId === null || (await findLaterLink(run, link)) !== undefined

/**
 * Returns the link as written when a later import found the effect of its unresolved write and has
 * built on it; otherwise null.
 */
export const confirmByLaterWrite = async (
  run: Run,
  link: ImportedEventLink,
  { before, after }: EventChange,
): Promise<ImportedEventLink | null> => {
  const { calendarEventId, latestStart } = link
  const writtenLink = { ...markSucceeded(link, calendarEventId), latestStart }
  // Only a later write can have stored a start for an unresolved create.
  if (!before) return latestStart === undefined ? null : writtenLink

  const foundSnapshot = (await findLaterLink(run, link))?.previousSnapshot
  if (!foundSnapshot || !after) return null
  const differentFields = findChangedFields(foundSnapshot, after)
  const writtenFields = findChangedFields(before, after).filter(
    field => !differentFields.includes(field),
  )
  if (writtenFields.length === 0) return null
  return { ...writtenLink, writtenSnapshot: copyFields(before, after, writtenFields) }
}
