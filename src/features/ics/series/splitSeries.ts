import { mapInSlices, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import { parseIsoDate } from '@/features/timeZone/isoDate'

import { appendWarning, isRecurring, updateEvent, type EventDraft } from '../events/eventDraft'
import { sortDistinctDates } from '../events/seriesDates'
import { WARNINGS } from '../messages'
import { UTC_ZONE } from '../zones/zone'
import { moveRecurrence } from './moveRecurrence'
import { sliceSchedule } from './sliceSchedule'

const getRangeStart = (override: EventDraft | undefined): number =>
  override?.event.recurrenceId ? parseIsoDate(override.event.recurrenceId) : Infinity

/** A start in UTC only names an instant; the series still follows the clock of its master. */
const inheritZone = (override: EventDraft, master: EventDraft): EventDraft => {
  if (override.zone !== UTC_ZONE || master.event.allDay) return override
  const { timeZone, customTimeZone } = master.event
  return { ...updateEvent(override, { timeZone, customTimeZone }), zone: master.zone }
}

const continueSeries = (master: EventDraft, override: EventDraft, to: number): EventDraft => {
  const from = getRangeStart(override)
  if (isRecurring(override)) {
    const laterExDates = master.event.exDates.filter(start => parseIsoDate(start) > from)
    const exDates = sortDistinctDates([...override.event.exDates, ...laterExDates])
    return updateEvent(
      override,
      sliceSchedule({ ...override.event, exDates }, { from: -Infinity, to }),
    )
  }
  const zonedOverride = inheritZone(override, master)
  const { recurrence, isTruncated } = moveRecurrence(master.event, zonedOverride.event, {
    from,
    to,
  })
  const continuation = updateEvent(zonedOverride, recurrence)
  return isTruncated ? appendWarning(continuation, WARNINGS.shortenedSeries) : continuation
}

/**
 * Applies RANGE=THISANDFUTURE (RFC 5545 §3.2.13): the master ends before the first of
 * `rangeOverrides`, and each of them carries the series up to the next.
 */
export const splitSeries = async (
  master: EventDraft,
  rangeOverrides: EventDraft[],
  slicer: TimeSlicer,
): Promise<EventDraft[]> => {
  if (rangeOverrides.length === 0) return [master]

  const overrides = [...rangeOverrides].sort(
    (left, right) => getRangeStart(left) - getRangeStart(right),
  )
  const continuations = await mapInSlices(
    overrides,
    (override, index) => continueSeries(master, override, getRangeStart(overrides[index + 1])),
    slicer,
  )
  const masterEnd = getRangeStart(overrides[0])
  if (masterEnd > parseIsoDate(master.event.start)) {
    const recurrence = sliceSchedule(master.event, { from: -Infinity, to: masterEnd })
    return [updateEvent(master, recurrence), ...continuations]
  }
  // A range from the first occurrence leaves nothing of the master, and takes its identity.
  return continuations.map((draft, index) =>
    index === 0 ? updateEvent(draft, { recurrenceId: null }) : draft,
  )
}
