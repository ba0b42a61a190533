import { groupByKey } from '@/features/collections/maps'
import { expandOccurrences } from '@/features/recurrence/expandOccurrences'
import { mapInSlices, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import { parseIsoDate } from '@/features/timeZone/isoDate'
import type { DroppedEvent } from '@/types/event'

import { appendWarning, isRecurring, type EventDraft } from '../events/eventDraft'
import { createDateCounter } from '../limits'
import { DROP_REASONS, WARNINGS } from '../messages'
import { applyOverrides } from './applyOverrides'
import {
  cancelDeletedOverrides,
  removeIdenticalRepeats,
  selectCurrentMasters,
  selectCurrentOverrides,
} from './revisions'

interface MergeResult {
  drafts: EventDraft[]
  droppedEvents: DroppedEvent[]
}

/** Bounds the search for the master of an override among series that share a UID. */
const MAX_CANDIDATE_COUNT = 20

const hasOverriddenOccurrence = (master: EventDraft, override: EventDraft): boolean => {
  const from = parseIsoDate(override.event.recurrenceId ?? override.event.start)
  const schedule = { ...master.event, exDates: [] }
  return expandOccurrences(schedule, { from, to: from + 1, limit: 1 }).occurrences.length > 0
}

const groupByMaster = async (
  masters: EventDraft[],
  overrides: EventDraft[],
  slicer: TimeSlicer,
) => {
  const candidates = masters.filter(isRecurring).slice(0, MAX_CANDIDATE_COUNT)
  const findMaster = (override: EventDraft) =>
    candidates.length > 1
      ? candidates.find(master => hasOverriddenOccurrence(master, override))
      : candidates[0]
  const entries = await mapInSlices(
    overrides,
    override => [override, findMaster(override)] as const,
    slicer,
  )
  const mastersByOverride = new Map(entries)
  return groupByKey(
    overrides,
    override => mastersByOverride.get(override) ?? candidates[0] ?? masters[0],
  )
}

const flagRangeWithoutSeries = (override: EventDraft): EventDraft =>
  override.isThisAndFuture && !isRecurring(override)
    ? appendWarning(override, WARNINGS.rangeWithoutSeries)
    : override

/** A superseded revision that resembles no current one could be another event, so it is listed. */
const listDissimilarRevisions = (
  revisions: EventDraft[],
  masters: EventDraft[],
): DroppedEvent[] => {
  const titles = new Set(masters.map(({ event }) => event.title))
  const starts = new Set(masters.map(({ event }) => event.start))
  return revisions
    .map(({ event }) => event)
    .filter(
      ({ title, start, status }) =>
        status !== 'cancelled' && !titles.has(title) && !starts.has(start),
    )
    .map(({ title }) => ({ title, reason: DROP_REASONS.superseded }))
}

const mergeUidGroup = async (group: EventDraft[], slicer: TimeSlicer): Promise<MergeResult> => {
  const revisions = group.filter(draft => !draft.recurrenceId)
  const overrides = group.filter(draft => draft.recurrenceId)
  if (revisions.length === 0) {
    return {
      drafts: selectCurrentOverrides(overrides).map(flagRangeWithoutSeries),
      droppedEvents: [],
    }
  }

  const [soleMaster] = revisions
  if (soleMaster && revisions.length === 1) {
    return { drafts: await applyOverrides(soleMaster, overrides, slicer), droppedEvents: [] }
  }

  const masters = selectCurrentMasters(revisions)
  const overridesByMaster = await groupByMaster(
    masters,
    cancelDeletedOverrides(overrides, revisions),
    slicer,
  )
  const drafts: EventDraft[] = []
  for (const master of masters) {
    const masterOverrides = overridesByMaster.get(master)
    drafts.push(
      ...(masterOverrides ? await applyOverrides(master, masterOverrides, slicer) : [master]),
    )
  }
  return { drafts, droppedEvents: listDissimilarRevisions(revisions, masters) }
}

/** Resolves the revisions, overrides and cancellations among the VEVENTs of each UID. */
export const mergeDrafts = async (
  fileDrafts: EventDraft[],
  slicer: TimeSlicer,
): Promise<MergeResult> => {
  const drafts: EventDraft[] = []
  const droppedEvents: DroppedEvent[] = []
  const countDates = createDateCounter()
  for (const [uid, group] of groupByKey(fileDrafts, ({ event }) => event.uid)) {
    if (uid === '') {
      drafts.push(...removeIdenticalRepeats(group))
    } else if (group.length === 1 && group[0]) {
      drafts.push(flagRangeWithoutSeries(group[0]))
    } else {
      const result = await mergeUidGroup(group, slicer)
      result.drafts.forEach(({ event }) => countDates(event))
      drafts.push(...result.drafts)
      droppedEvents.push(...result.droppedEvents)
    }
    if (slicer.isExpired()) await slicer.yieldControl()
  }
  return { drafts, droppedEvents }
}
