import { groupByKey } from '@/features/collections/maps'
import { findLinkedEvents } from '@/features/history/findLinkedEvents'
import { getNextChange } from '@/features/history/linkState'
import { classifyUid } from '@/features/matching/classifyUid'
import { getGroupKey } from '@/features/matching/linkedEvent'
import { getUidKey } from '@/features/matching/pairing'
import { mapInSlices } from '@/features/scheduling/timeSlicer'
import { DAY_MS, parseIsoDate } from '@/features/timeZone/isoDate'
import type { ImportedEventLink } from '@/types/history'
import type { Run } from './createRun'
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

/** Returns a predicate: another import has written or removed a version of the link's file event. */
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
  const laterDeleteGroups = groupByKey(others.laterDeleteLinks, getUidKey)
  const ownGroups = groupByKey(run.journal.links, getUidKey)

  return (link: ImportedEventLink) => {
    const uidKey = getUidKey(link)
    const isSharedUid = ownGroups.get(uidKey)?.some(own => own.itemIndex !== link.itemIndex)
    const isWholeEvent = run.content.items[link.itemIndex]?.action === link.action
    const isCreate = link.action === 'created'
    if (isSharedUid || !(isWholeEvent || isCreate)) return false
    if (laterGroups.get(uidKey)?.some(other => isSameFileEvent(link, other))) return true

    // The delete of one occurrence of the link's own expanded series says nothing about the others.
    const isOwnOccurrence = (other: ImportedEventLink) =>
      other.parentSeries !== null &&
      other.recurrenceId === null &&
      getGroupKey(other) === getGroupKey(link)
    const isRemovedVersion = (other: ImportedEventLink) =>
      !isOwnOccurrence(other) && isSameFileEvent(link, other)
    if (isCreate && laterDeleteGroups.get(uidKey)?.some(isRemovedVersion)) return true

    // An earlier import can have been finished after this one was planned.
    const isCreatedByRetry = (other: ImportedEventLink) =>
      other.calendarId === link.calendarId && other.fileSnapshot.title === link.fileSnapshot.title
    const isNewEvent = isWholeEvent && isCreate && classifyUid(link) !== 'counter'
    return isNewEvent && (earlierGroups.get(uidKey) ?? []).some(isCreatedByRetry)
  }
}

/** Whether two links with the same UID belong to one series in one calendar. */
export const isSameSeries = (link: ImportedEventLink, other: ImportedEventLink) =>
  other.calendarId === link.calendarId &&
  (classifyUid(link) === 'unique' || other.fileSnapshot.title === link.fileSnapshot.title)

/** Whether `series` is a version of the override's series that does not exclude its occurrence. */
const lacksExclusion = (override: ImportedEventLink, series: ImportedEventLink) =>
  series.recurrenceId === null &&
  isSameSeries(override, series) &&
  !series.writtenSnapshot?.exDates.some(start => start === override.recurrenceId)

/**
 * Returns the links that were planned before another version of their file event was written. A
 * series and its overrides are one version: mixing two versions can double an occurrence.
 */
const listStaleLinks = (run: Run, links: ImportedEventLink[], others: OtherImports) => {
  if (run.direction === 'undo') return []
  const retriedByUid = groupByKey(others.retriedLinks, link => link.uid)
  const laterLinks = [...others.laterLinks.values(), ...others.laterDeleteLinks]
  const laterByUid = groupByKey(laterLinks, link => link.uid)
  const hasRetriedVersion = (link: ImportedEventLink) =>
    retriedByUid.get(link.uid)?.some(other => isSameSeries(link, other))
  const changesLaterVersion = (link: ImportedEventLink) =>
    link.action !== 'created' &&
    laterByUid
      .get(link.uid)
      ?.some(other => isSameSeries(link, other) && isSameFileEvent(link, other))
  const ownGroups = groupByKey(run.journal.links, getUidKey)
  return links.filter(
    link =>
      (hasRetriedVersion(link) || changesLaterVersion(link)) &&
      ownGroups.get(getUidKey(link))?.every(own => own.itemIndex === link.itemIndex),
  )
}

/** Returns the `itemIndex` of each of `links` of which another import has a version. */
export const findOutdatedItems = async (
  run: Run,
  links: ImportedEventLink[],
  others: OtherImports,
) => {
  const createLinks = links.filter(link => getNextChange(link).before === null)
  const hasOtherVersion = await createUidMatcher(run, createLinks, others)
  const outdatedLinks = (
    await mapInSlices(createLinks, link => (hasOtherVersion(link) ? [link] : []), run.slicer)
  )
    .flat()
    .concat(listStaleLinks(run, links, others))

  const outdatedUids = new Set(outdatedLinks.flatMap(link => (link.recurrenceId ? [] : link.uid)))
  const otherVersions = [...others.earlierLinks, ...others.laterDeleteLinks].filter(link =>
    outdatedUids.has(link.uid),
  )
  const versionsByUid = groupByKey(
    [...others.laterLinks.values(), ...otherVersions],
    link => link.uid,
  )
  const outdatedOverrides = createLinks.filter(
    link =>
      link.action === 'created' &&
      link.recurrenceId !== null &&
      versionsByUid.get(link.uid)?.some(series => lacksExclusion(link, series)),
  )
  return new Set([...outdatedLinks, ...outdatedOverrides].map(link => link.itemIndex))
}
