import { isApplied } from '@/features/history/linkState'
import { findChangedFields } from '@/features/snapshot/snapshotFields'
import type { EventChange, ImportedEventLink } from '@/types/history'
import type { Run } from './createRun'

const findLaterLink = async (run: Run, link: ImportedEventLink) =>
  isApplied(link) ? undefined : (await run.loadOtherImports()).laterLinks.get(link.eventKey)

/** Whether an update or delete is outdated: a later import has written or deleted its event. */
export const hasLaterWrite = async (run: Run, link: ImportedEventLink) =>
  link.calendarEventId === null || (await findLaterLink(run, link)) !== undefined

/** Whether a later import found the effect of an unresolved write and has built on it. */
export const isConfirmedByLaterWrite = async (
  run: Run,
  link: ImportedEventLink,
  { before, after }: EventChange,
) => {
  if (!before) return link.calendarEventId !== null
  const foundSnapshot = (await findLaterLink(run, link))?.previousSnapshot
  if (!foundSnapshot || !after) return false
  const differentFields = findChangedFields(foundSnapshot, after)
  return findChangedFields(before, after).some(field => !differentFields.includes(field))
}
