import { isSameText } from '@/features/history/eventIdentity'
import { getNextChange, listItemIndexes, markSuperseded } from '@/features/history/linkState'
import type { ImportedEventLink } from '@/types/history'
import type { EventSnapshot } from '@/types/snapshot'
import { createOverrideMatcher } from './createOverrideMatcher'
import type { Run } from './createRun'
import { findOutdatedItems } from './findOutdatedItems'
import { isObsoleteRestore } from './isObsoleteRestore'
import { hasLaterWrite } from './laterWrites'
import type { OtherImports } from './readOtherImports'

/** Returns a predicate that pairs each link with at most one equal event of another origin. */
const createContentMatcher = (
  run: Run,
  others: OtherImports,
  ignoredLinks: ImportedEventLink[],
) => {
  const ignoredIds = new Set(ignoredLinks.map(link => link.calendarEventId))
  const pairedIds = new Set<string>()

  return async (link: ImportedEventLink, snapshot: EventSnapshot) => {
    const occurrences = await run.occurrences.findByTitleAndStart(link.calendarId, snapshot)
    const candidates = occurrences.filter(
      ({ eventId, isRecurring }) =>
        isRecurring === (snapshot.rrule !== null) &&
        !pairedIds.has(eventId) &&
        !run.journal.getLinkByEventId(eventId) &&
        !ignoredIds.has(eventId),
    )
    // An event that the user typed in often lacks the location.
    const match =
      candidates.find(({ location }) => isSameText(location, snapshot.location)) ??
      candidates.find(({ eventId, location }) => !location && !others.linkByEventId.has(eventId))
    if (match) pairedIds.add(match.eventId)
    return match !== undefined
  }
}

/**
 * Closes the links whose write would double an event or roll back a later import. The calendar can
 * change in any way between a run and its retry or undo.
 */
export const skipSupersededLinks = async (run: Run, links: ImportedEventLink[]) => {
  if (links.length === 0) return
  const others = await run.loadOtherImports()
  // An equal event of an earlier import existed beside the event that an undo restores.
  const ignoredLinks = run.direction === 'undo' ? others.earlierLinks : []
  const hasEqualEvent = createContentMatcher(run, others, ignoredLinks)
  const hasOverrideConflict = createOverrideMatcher(others)
  // The other version decides the whole file event, so its updates and deletes are outdated too.
  const outdatedItemIndexes = await findOutdatedItems(run, links, others)

  for (const link of links) {
    if (run.slicer.isExpired()) await run.slicer.yieldControl()
    if (run.options.signal.aborted) return
    const { before, after } = getNextChange(link)
    const isOutdated =
      after && !before
        ? isObsoleteRestore(link, others) ||
          hasOverrideConflict(link) ||
          (await hasEqualEvent(link, after))
        : await hasLaterWrite(run, link)
    // The series keeps its occurrences, so the following links must not add them again.
    if (isOutdated && before?.rrule) {
      for (const itemIndex of listItemIndexes(link)) outdatedItemIndexes.add(itemIndex)
    }
    if (isOutdated || outdatedItemIndexes.has(link.itemIndex)) {
      await run.journal.saveLink(markSuperseded(link))
    }
  }
}

/**
 * Closes the creates of an expanded series whose occurrence is in the calendar without a link, as
 * after an interrupted write. The plan makes this check only for whole file events.
 */
export const skipExistingOccurrences = async (run: Run) => {
  const links = run.journal.links.filter(link => link.action === 'created' && link.parentSeries)
  if (links.length === 0) return
  const others = await run.loadOtherImports()
  const hasEqualEvent = createContentMatcher(run, others, [...others.linkByEventId.values()])

  for (const link of links) {
    if (run.slicer.isExpired()) await run.slicer.yieldControl()
    if (run.options.signal.aborted) return
    if (await hasEqualEvent(link, link.fileSnapshot)) {
      await run.journal.saveLink(markSuperseded(link))
    }
  }
}
