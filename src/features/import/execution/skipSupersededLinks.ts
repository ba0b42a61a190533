import { findLinkedEvents } from '@/features/history/findLinkedEvents'
import { groupByKey } from '@/features/history/groupByKey'
import { getNextChange, markSuperseded } from '@/features/history/linkState'
import type { ImportedEventLink } from '@/types/history'
import type { Run } from './createRun'

const getIdentityKey = ({ uid, recurrenceId }: ImportedEventLink) => `${recurrenceId} ${uid}`

/** Returns a predicate that pairs each link with at most one equal event that has appeared since. */
const createContentMatcher = (run: Run, earlierLinks: ImportedEventLink[]) => {
  const earlierIds = new Set(earlierLinks.map(link => link.calendarEventId))
  const pairedIds = new Set<string>()

  return async (link: ImportedEventLink) => {
    const { after } = getNextChange(link)
    if (!after) return false
    const occurrences = await run.occurrences.findByTitleAndStart(link.calendarId, after)
    const match = occurrences.find(
      ({ eventId, location, isRecurring }) =>
        location === after.location &&
        isRecurring === (after.rrule !== null) &&
        !pairedIds.has(eventId) &&
        run.journal.getEventKey(eventId) === undefined &&
        // An equal event of an earlier import existed beside the deleted one.
        !(link.action === 'deleted' && earlierIds.has(eventId)),
    )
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
  const { earlierLinks, laterLinks, laterEventKeys } = await run.loadOtherImports()
  const laterEvents = await findLinkedEvents(laterLinks, run.calendar)
  const laterByIdentity = groupByKey(
    laterLinks.filter((_, index) => laterEvents[index]),
    getIdentityKey,
  )
  const hasEqualEvent = createContentMatcher(run, earlierLinks)

  const supersededLinks: ImportedEventLink[] = []
  for (const link of links) {
    const isSuperseded = getNextChange(link).before
      ? laterEventKeys.has(link.eventKey)
      : (await hasEqualEvent(link)) || laterByIdentity.has(getIdentityKey(link))
    if (isSuperseded) supersededLinks.push(markSuperseded(link))
    if (run.slicer.isExpired()) await run.slicer.yieldControl()
  }
  await run.journal.saveLinks(supersededLinks)
}
