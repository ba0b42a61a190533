import { groupByKey } from '@/features/collections/maps'
import { isSameText } from '@/features/history/eventIdentity'
import { findLinkedEvents } from '@/features/history/findLinkedEvents'
import { getNextChange, listItemIndexes, markSuperseded } from '@/features/history/linkState'
import { classifyUid } from '@/features/matching/classifyUid'
import { getUidKey } from '@/features/matching/pairing'
import { mapInSlices } from '@/features/scheduling/timeSlicer'
import { findChangedFields } from '@/features/snapshot/snapshotFields'
import { DAY_MS, parseIsoDate } from '@/features/timeZone/isoDate'
import type { ImportedEventLink } from '@/types/history'
import type { EventSnapshot } from '@/types/snapshot'
import type { Run } from './createRun'
import { hasLaterWrite } from './laterWrites'
import type { OtherImports } from './readOtherImports'

const WEEK_MS = 7 * DAY_MS

/** Whether two links with the same UID describe one file event. */
const isSameFileEvent = (link: ImportedEventLink, other: ImportedEventLink) => {
  const uidClass = classifyUid(link)
  if (uidClass === 'unique') return true
  const { title, start } = link.fileSnapshot
  const distance = Math.abs(parseIsoDate(start) - parseIsoDate(other.fileSnapshot.start))
  return title === other.fileSnapshot.title && (uidClass === 'named' || distance < WEEK_MS)
}

/** Returns a predicate: another import has put a version of the link's file event on the device. */
const createUidMatcher = async (run: Run, links: ImportedEventLink[], others: OtherImports) => {
  const uidKeys = new Set(links.map(getUidKey))
  const groupExistingLinks = async (otherLinks: ImportedEventLink[]) => {
    const candidates = otherLinks.filter(other => uidKeys.has(getUidKey(other)))
    const events = await findLinkedEvents(candidates, run.calendar)
    return groupByKey(
      candidates.filter((_, index) => events[index]),
      getUidKey,
    )
  }
  const laterGroups = await groupExistingLinks([...others.laterLinks.values()])
  const earlierGroups = await groupExistingLinks(others.earlierLinks)
  const ownGroups = groupByKey(run.journal.links, getUidKey)

  return (link: ImportedEventLink) => {
    const uidKey = getUidKey(link)
    const isSharedUid = ownGroups.get(uidKey)?.some(own => own.itemIndex !== link.itemIndex)
    const isWholeEvent = run.content.items[link.itemIndex]?.action === link.action
    const isCreate = link.action === 'created'
    if (isSharedUid || !(isWholeEvent || isCreate)) return false
    if (laterGroups.get(uidKey)?.some(other => isSameFileEvent(link, other))) return true

    // An earlier import can have been finished after this one was planned.
    const isCreatedByRetry = (other: ImportedEventLink) =>
      other.calendarId === link.calendarId && other.fileSnapshot.title === link.fileSnapshot.title
    const isNewEvent = isWholeEvent && isCreate && classifyUid(link) !== 'counter'
    return isNewEvent && (earlierGroups.get(uidKey) ?? []).some(isCreatedByRetry)
  }
}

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

/** Whether a deleted event came from an import that is now undone, and held no edit of the user. */
const isObsoleteRestore = (
  link: ImportedEventLink,
  snapshot: EventSnapshot,
  others: OtherImports,
) =>
  others.undoneEventKeys.has(link.eventKey) &&
  findChangedFields(link.fileSnapshot, snapshot).every(
    field => field === 'alarms' && link.hasChosenReminder,
  )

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
  const createLinks = links.filter(link => getNextChange(link).before === null)
  const hasOtherVersion = await createUidMatcher(run, createLinks, others)
  // The other version decides the whole file event, so its updates and deletes are outdated too.
  const outdatedItemIndexes = new Set(
    await mapInSlices(
      createLinks,
      link => (hasOtherVersion(link) ? link.itemIndex : null),
      run.slicer,
    ),
  )

  for (const link of links) {
    if (run.slicer.isExpired()) await run.slicer.yieldControl()
    if (run.options.signal.aborted) return
    const { before, after } = getNextChange(link)
    const isOutdated =
      after && !before
        ? isObsoleteRestore(link, after, others) || (await hasEqualEvent(link, after))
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
