import { createOccurrenceBuilder } from '@/features/recurrence/expandOccurrences'
import { mapInSlices, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import { parseIsoDate } from '@/features/timeZone/isoDate'
import type { FileEvent } from '@/types/event'

import { isRecurring, updateEvent, type EventDraft } from '../events/eventDraft'
import { createStartFinder, sortDistinctDates } from '../events/seriesDates'
import { selectCurrentOverrides, selectLastOverrides } from './revisions'
import { splitSeries } from './splitSeries'

/** A cancelled or undated override can have only its RECURRENCE-ID; the rest is its master's. */
const completeOverride = (override: EventDraft, master: EventDraft): EventDraft => {
  const { title, location, recurrenceId } = override.event
  const details = {
    title: title || master.event.title,
    location: location ?? master.event.location,
  }
  const hasOwnEnd = !override.event.allDay && override.event.end !== null
  if (!override.isUndated || hasOwnEnd || !recurrenceId) return updateEvent(override, details)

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

const inheritFromMaster = (override: EventDraft, master: EventDraft): EventDraft => {
  const isPartial = override.isUndated || override.event.status === 'cancelled'
  const draft = isPartial ? completeOverride(override, master) : override
  return master.event.status === 'cancelled' ? updateEvent(draft, { status: 'cancelled' }) : draft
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
    return inheritFromMaster(isAligned ? override : updateEvent(override, { recurrenceId }), master)
  }
  const alignedOverrides = await mapInSlices(fileOverrides, alignOverride, slicer)
  const overrides = selectLastOverrides(selectCurrentOverrides(alignedOverrides))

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
