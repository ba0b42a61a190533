import { formatRecurrenceRule, parseRecurrenceRule } from '@/features/recurrence/recurrenceRule'
import { buildSnapshot } from '@/features/snapshot/buildEventSnapshots'
import { findEditedFields } from '@/features/snapshot/mergeSnapshots'
import { findChangedFields } from '@/features/snapshot/snapshotFields'
import type { IsoDate, ParsedEvent } from '@/types/event'
import type { EventMatch, LinkedEvent } from '@/types/match'

import type { DeviceChange } from './deviceChange'
import { getRowVersions } from './diffEvent'
import { getEventKind } from './eventKind'
import { isOverriddenSeries } from './linkedEvent'

type ChangeSummary = Pick<
  EventMatch,
  'before' | 'after' | 'current' | 'changedFields' | 'conflictingFields'
>

/** The device events of a matched row, newest link first. */
export type MatchedEvents = [LinkedEvent, ...LinkedEvent[]]

const listDistinct = <Value>(values: Value[]) => (values.length > 1 ? [...new Set(values)] : values)

/** Summarizes a row that is removed, or that the file has not changed. */
export const summarizeEdits = (event: ParsedEvent, linkedEvents: MatchedEvents): ChangeSummary => {
  const { base, current } = getRowVersions(event, linkedEvents[0])
  const isRemoval = event.status !== 'confirmed'
  const conflictingFields = linkedEvents.flatMap(linked => {
    // Excluding one occurrence of a native series leaves the edits of that series in place.
    if (isRemoval && isOverriddenSeries(event, linked) && linked.link.fileSnapshot.rrule) return []
    const editedFields = findEditedFields(getRowVersions(event, linked))
    return isRemoval ? editedFields : editedFields.filter(field => field !== 'exDates')
  })
  return {
    before: base,
    after: base,
    current,
    changedFields: [],
    conflictingFields: listDistinct(conflictingFields),
  }
}

/** Returns `rrule` as far as a truncated expansion has written it. */
const getWrittenRule = (rrule: string | null, linkedEvents: MatchedEvents) => {
  const parts = rrule && parseRecurrenceRule(rrule)
  const lastStart = linkedEvents
    .map(({ link }) => link.fileSnapshot.start)
    .reduce((left, right) => (right > left ? right : left))
  const until = lastStart.replace(/[-:]/g, '')
  return parts ? formatRecurrenceRule({ ...parts, count: null, until }) : rrule
}

/** Describes created and deleted occurrences as a change of the series' time, rule or exclusions. */
const compareSeries = (
  event: ParsedEvent,
  linkedEvents: MatchedEvents,
  changes: DeviceChange[],
) => {
  const [linked] = linkedEvents
  const { base, current, hasChosenReminder } = getRowVersions(event, linked)
  const next = buildSnapshot(event)
  const after = hasChosenReminder ? { ...next, alarms: base.alarms } : next
  const before = { ...base, ...linked.link.parentSeries, exDates: after.exDates }

  if (before.start === after.start && before.rrule === after.rrule) {
    const dateChanges = changes.filter(
      change => change.linkedEvent ?? !change.changedFields.includes('rrule'),
    )
    const isExtended = dateChanges.length < changes.length
    if (isExtended) before.rrule = getWrittenRule(before.rrule, linkedEvents)

    const addedStarts: IsoDate[] = []
    const removedStarts = new Set<IsoDate>()
    for (const { linkedEvent, fileSnapshot, writtenSnapshot } of dateChanges) {
      const overriddenStart = linkedEvent?.link.recurrenceId
      if (!linkedEvent) addedStarts.push(fileSnapshot.start)
      else if (overriddenStart && overriddenStart !== event.recurrenceId) {
        addedStarts.push(overriddenStart)
      } else if (!writtenSnapshot) removedStarts.add(fileSnapshot.start)
    }
    const sharedStarts = event.exDates.filter(start => !removedStarts.has(start))
    before.exDates = listDistinct([...sharedStarts, ...addedStarts]).sort()
    after.exDates = [...sharedStarts, ...removedStarts].sort()
  }
  const changedFields = findChangedFields(before, after)
  // A change of the time zone alone can move occurrences without appearing in any other field.
  if (changedFields.length === 0) changedFields.push('time')
  return { before, after, current, changedFields }
}

/** Returns the diff that Event detail shows for the `changes` of a row. */
export const summarizeChanges = (
  event: ParsedEvent,
  linkedEvents: MatchedEvents,
  changes: DeviceChange[],
): ChangeSummary => {
  const fileChanges = changes.filter(change => change.changedFields.length > 0)
  const [firstChange] = fileChanges
  if (!firstChange) return summarizeEdits(event, linkedEvents)

  const conflictingFields = listDistinct(fileChanges.flatMap(change => change.conflictingFields))
  const isUpdateOnly = fileChanges.every(change => change.linkedEvent && change.writtenSnapshot)
  if (!isUpdateOnly && getEventKind(event) !== 'override') {
    return { ...compareSeries(event, linkedEvents, fileChanges), conflictingFields }
  }

  const { base, current } = getRowVersions(event, firstChange.linkedEvent ?? linkedEvents[0])
  return {
    before: base,
    after: firstChange.fileSnapshot,
    current,
    changedFields: listDistinct(fileChanges.flatMap(change => change.changedFields)),
    conflictingFields,
  }
}
