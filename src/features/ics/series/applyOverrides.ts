import { createOccurrenceBuilder } from '@/features/recurrence/expandOccurrences'
import { mapInSlices, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import { parseIsoDate } from '@/features/timeZone/isoDate'
import type { FileEvent } from '@/types/event'

import { isRecurring, updateEvent, type EventDraft } from '../events/eventDraft'
import { createStartFinder, sortDistinctDates } from '../events/seriesDates'
import { selectCurrentOverrides } from './revisions'
import { splitSeries } from './splitSeries'

/** A cancelled occurrence often has only its RECURRENCE-ID; the rest is that of its master. */
const completeCancellation = (override: EventDraft, master: EventDraft): EventDraft => {
  const { title, location, recurrenceId } = override.event
  const details = {
    title: title || master.event.title,
    location: location ?? master.event.location,
  }
  if (!override.isUndated || !recurrenceId) return updateEvent(override, details)

  const { allDay, timeZone, customTimeZone } = master.event
  const occurrence = createOccurrenceBuilder(master.event)(parseIsoDate(recurrenceId))
  const changes: Partial<FileEvent> = {
    ...details,
    ...occurrence,
    allDay,
    timeZone,
    customTimeZone,
  }
  return { ...updateEvent(override, changes), zone: master.zone }
}

const inheritCancellation = (override: EventDraft, master: EventDraft): EventDraft => {
  if (override.event.status === 'cancelled') return completeCancellation(override, master)
  return master.event.status === 'cancelled'
    ? updateEvent(override, { status: 'cancelled' })
    : override
}

/** RFC 5545 §3.8.4.4: returns `master` without its overridden occurrences, and the overrides. */
export const applyOverrides = async (
  master: EventDraft,
  fileOverrides: EventDraft[],
  slicer: TimeSlicer,
): Promise<EventDraft[]> => {
  const findStarts = createStartFinder(master.event)
  const alignOverride = (override: EventDraft) => {
    const recurrenceId = override.recurrenceId && findStarts(override.recurrenceId)[0]
    const isAligned = !recurrenceId || recurrenceId === override.event.recurrenceId
    return inheritCancellation(
      isAligned ? override : updateEvent(override, { recurrenceId }),
      master,
    )
  }
  const overrides = selectCurrentOverrides(await mapInSlices(fileOverrides, alignOverride, slicer))

  if (!isRecurring(master)) {
    const isReplaced = overrides.some(({ event }) => event.recurrenceId === master.event.start)
    return isReplaced ? overrides : [master, ...overrides]
  }

  const singleOverrides = overrides.filter(override => !override.isThisAndFuture)
  const rangeOverrides = overrides.filter(override => override.isThisAndFuture)
  const overriddenStarts = singleOverrides.flatMap(({ event }) => event.recurrenceId ?? [])
  const exDates = sortDistinctDates([...master.event.exDates, ...overriddenStarts])
  const series = await splitSeries(updateEvent(master, { exDates }), rangeOverrides, slicer)
  return [...series, ...singleOverrides]
}
