import { groupByKey } from '@/features/collections/maps'
import {
  buildEventSnapshots,
  buildSnapshot,
  type EventSnapshots,
} from '@/features/snapshot/buildEventSnapshots'
import {
  mergeSnapshots,
  overwriteSnapshot,
  type SnapshotVersions,
} from '@/features/snapshot/mergeSnapshots'
import { parseIsoDate } from '@/features/timeZone/isoDate'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { IsoDate, ParsedEvent } from '@/types/event'
import type { LinkedEvent } from '@/types/match'
import type { EventSnapshot } from '@/types/snapshot'

import { buildCreation, buildDeletion, buildEmptyUpdate, type DeviceChange } from './deviceChange'
import { getEventKind } from './eventKind'
import { getCalendarId, getCopyKey, getVersions, isOverriddenSeries } from './linkedEvent'
import { getOriginalStart } from './pairing'
import { pairSnapshots } from './pairSnapshots'
import {
  excludeOccurrence,
  extractOccurrence,
  restoreOccurrence,
  showsOccurrence,
} from './seriesOccurrences'

export interface DiffOptions {
  canStoreSeries: CalendarGateway['canStoreSeries']
  now: number
  mergeVersions: typeof mergeSnapshots
}

/** Updating a duplicate rewrites the file's values. Updating a changed row keeps the user's edits. */
export const getMergeFunction = ({ dupState }: ParsedEvent): DiffOptions['mergeVersions'] =>
  dupState === 'duplicate' ? overwriteSnapshot : mergeSnapshots

/** Returns the versions of `linked`, reduced to one occurrence when `event` overrides it. */
export const getRowVersions = (event: ParsedEvent, linked: LinkedEvent): SnapshotVersions => {
  const versions = getVersions(linked)
  if (!isOverriddenSeries(event, linked)) return versions
  const start = getOriginalStart(event)
  return {
    ...versions,
    base: extractOccurrence(versions.base, start),
    written: extractOccurrence(versions.written, start),
    current: extractOccurrence(versions.current, start),
  }
}

const buildUpdate = (
  event: ParsedEvent,
  linkedEvent: LinkedEvent,
  fileSnapshot: EventSnapshot,
  { mergeVersions }: DiffOptions,
): DeviceChange => ({
  ...buildEmptyUpdate(linkedEvent),
  fileSnapshot,
  ...mergeVersions(getRowVersions(event, linkedEvent), fileSnapshot),
})

/** Updates the override's own events, and creates one beside each series that lacks it. */
const diffOverride = (event: ParsedEvent, linkedEvents: LinkedEvent[], options: DiffOptions) => {
  const fileSnapshot = buildSnapshot(event)
  const changes = linkedEvents
    .filter(linked => !isOverriddenSeries(event, linked))
    .map(linked => buildUpdate(event, linked, fileSnapshot, options))
  const groupKey = changes[0]?.groupKey ?? null

  for (const series of linkedEvents.filter(linked => isOverriddenSeries(event, linked))) {
    const calendarId = getCalendarId(series)
    const ownChange = changes.find(change => change.calendarId === calendarId)
    if (ownChange) {
      // A failed write has left the occurrence in the series beside its override.
      ownChange.changedFields = [...ownChange.changedFields, 'exDates']
    } else {
      const update = buildUpdate(event, series, fileSnapshot, options)
      changes.push({ ...update, calendarId, groupKey, linkedEvent: null })
    }
  }
  return changes
}

const listCreations = (
  event: ParsedEvent,
  copy: LinkedEvent[],
  { snapshots, isTruncated }: EventSnapshots,
  now: number,
): DeviceChange[] => {
  const oldestEvent = copy[copy.length - 1]
  if (!oldestEvent || snapshots.length === 0) return []
  const copyIdentity = buildEmptyUpdate(oldestEvent)
  const links = copy.map(({ link }) => link)
  const chosenAlarms = links.find(link => link.hasChosenReminder)?.writtenSnapshot?.alarms ?? null
  const starts = links.map(link => link.fileSnapshot.start).sort()
  const [firstStart = '', lastStart = ''] = [starts[0], starts[starts.length - 1]]
  const hasSameRule = links.some(link => link.parentSeries?.rrule === event.rrule)
  const creations = snapshots.map(snapshot => buildCreation(copyIdentity, snapshot, chosenAlarms))
  if (!isTruncated || !hasSameRule) return creations

  // Occurrences that only a later expansion reaches are not a change in the file. They are offered
  // once they outnumber the written ones that are still to come.
  const upcomingCount = starts.filter(start => parseIsoDate(start) >= now).length
  const isExtensionDue = snapshots.filter(({ start }) => start > lastStart).length > upcomingCount
  return creations.map(creation => {
    const { start } = creation.fileSnapshot
    if (start > lastStart) return { ...creation, changedFields: isExtensionDue ? ['rrule'] : [] }
    return start < firstStart ? { ...creation, changedFields: [] } : creation
  })
}

const diffSnapshots = (
  event: ParsedEvent,
  copy: LinkedEvent[],
  options: DiffOptions,
): DeviceChange[] => {
  const expansion = buildEventSnapshots(event, options.canStoreSeries, options.now)
  const { snapshotByEvent, addedSnapshots } = pairSnapshots(event, expansion, copy)
  return copy
    .map(linked => {
      const snapshot = snapshotByEvent.get(linked)
      return snapshot ? buildUpdate(event, linked, snapshot, options) : buildDeletion(linked)
    })
    .concat(listCreations(event, copy, { ...expansion, snapshots: addedSnapshots }, options.now))
}

/** Occurrences that other rows decide stay as they are, in the series or out of it. */
const diffCopy = (
  event: ParsedEvent,
  copy: LinkedEvent[],
  options: DiffOptions,
): DeviceChange[] => {
  if (!event.seriesContext) return diffSnapshots(event, copy, options)

  const { overriddenStarts, detachedStarts, revertedOverrides } = event.seriesContext
  const isVisible = (start: IsoDate) =>
    copy.some(linked => showsOccurrence(linked, { start, series: event }))
  const visibleStarts = new Set(overriddenStarts.filter(isVisible))
  const exDates = event.exDates.filter(start => !visibleStarts.has(start))

  let changes = diffSnapshots({ ...event, exDates }, copy, options)
  for (const start of detachedStarts.filter(value => !isVisible(value))) {
    changes = changes.map(change => excludeOccurrence(change, { start, series: event }))
  }
  for (const start of revertedOverrides.flatMap(({ link }) => link.recurrenceId ?? [])) {
    changes = changes.map(change => restoreOccurrence(change, start))
  }
  return changes.filter(change => change.linkedEvent ?? change.writtenSnapshot)
}

/** Returns what updating `linkedEvents` to the row `event` does to each of its copies. */
export const diffEvent = (
  event: ParsedEvent,
  linkedEvents: LinkedEvent[],
  options: DiffOptions,
): DeviceChange[] => {
  if (getEventKind(event) === 'override') return diffOverride(event, linkedEvents, options)

  const copies = groupByKey(linkedEvents, ({ link }) => getCopyKey(link))
  const changes = [...copies.values()].flatMap(copy => diffCopy(event, copy, options))
  // The deletions come first, so that no interruption shows an override beside its occurrence.
  const deletions = event.seriesContext?.revertedOverrides.map(buildDeletion) ?? []
  return deletions.concat(changes)
}
