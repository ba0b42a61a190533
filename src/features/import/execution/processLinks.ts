import { markFailed, markSuperseded } from '@/features/history/linkState'
import type { ImportedEventLink } from '@/types/history'
import { createDependencyGuard } from './createDependencyGuard'
import type { Run } from './createRun'
import { recoverLink } from './recoverLink'
import { getLinkFailure, RunError } from './runErrors'
import { writeLink } from './writeLink'

const checkTargetCalendar = async ({ calendar, record }: Run) => {
  const calendars = await calendar.listCalendars()
  if (!calendars.some(({ id }) => id === record.calendarId)) {
    throw new RunError('calendarMissing', `calendarId ${record.calendarId} does not exist`)
  }
}

/** Stores `cause` on the link and returns that link. Rejects when `cause` ends the run. */
const saveFailure = async (run: Run, initialLink: ImportedEventLink, cause: unknown) => {
  const failure = getLinkFailure(cause)
  const link = run.journal.links[initialLink.index] ?? initialLink
  const isMissingOnImport = failure === 'missing' && run.direction === 'import'
  if (isMissingOnImport) await checkTargetCalendar(run)

  const isAlreadyDeleted = isMissingOnImport && link.action === 'deleted'
  const failedLink = isAlreadyDeleted ? markSuperseded(link) : markFailed(link, failure)
  await run.journal.saveLink(failedLink)
  return failedLink
}

/** Resolves the writes whose effect an earlier run could not store. */
export const recoverLinks = async (run: Run) => {
  for (const link of run.journal.links) {
    if (!link.attempt) continue
    await recoverLink(run, link, link.attempt).catch(error => saveFailure(run, link, error))
  }
}

/** `overwritableIndexes` holds the `itemIndex` of each event whose edits the user has given up. */
export const writeLinks = async (
  run: Run,
  links: ImportedEventLink[],
  overwritableIndexes: ReadonlySet<number> = new Set(),
) => {
  const { signal, onProgress } = run.options
  const totalCount = links.length
  let completedCount = 0
  const guard = createDependencyGuard()
  run.journal.links.filter(link => link.attempt).forEach(guard.addFailedLink)
  onProgress({ completedCount, totalCount, currentTitle: links[0]?.fileSnapshot.title ?? '' })

  for (const link of links) {
    if (run.slicer.isExpired()) await run.slicer.yieldControl()
    if (signal.aborted) return
    try {
      guard.checkLink(link)
      await writeLink(run, link, overwritableIndexes.has(link.itemIndex))
    } catch (error) {
      guard.addFailedLink(await saveFailure(run, link, error))
    }
    completedCount += 1
    onProgress({ completedCount, totalCount, currentTitle: link.fileSnapshot.title })
  }
}
