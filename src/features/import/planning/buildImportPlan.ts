import { getRowAction } from '@/features/matching/rowAction'
import { createSeriesRowFinder } from '@/features/matching/seriesRelations'
import { mapInSlices, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { ParsedEvent } from '@/types/event'
import type { DeselectedEvent, WriteAction } from '@/types/history'
import type { ImportPlan, PlanItem } from '@/types/plan'

import { applyOverrides } from './applyOverrides'
import { buildOperation } from './buildOperation'
import { buildPlanContext, type PlanInput } from './buildPlanContext'
import { listNotices } from './listNotices'
import { planRow, type RowPlan } from './rowPlan'

const buildItem = ({ event, action, skipReason }: RowPlan): PlanItem => {
  const { title, start, allDay, rrule, match, dupState } = event
  const updatedFields = dupState === 'duplicate' ? match?.conflictingFields : match?.changedFields
  const changedFields = action === 'updated' ? (updatedFields ?? []) : []
  return { title, start, allDay, rrule, action, skipReason, changedFields }
}

const countPlans = (plans: RowPlan[]): ImportPlan['counts'] => {
  const countAction = (action: WriteAction | null) =>
    plans.filter(plan => plan.action === action).length
  const isFlagged = ({ action, event }: RowPlan) =>
    (action === 'created' || action === 'updated') && event.warnings.length > 0
  return {
    created: countAction('created'),
    updated: countAction('updated'),
    removed: countAction('deleted'),
    skipped: countAction(null),
    flagged: plans.filter(isFlagged).length,
  }
}

/** Deselecting a duplicate or a removal leaves nothing out. A new row with a match starts deselected. */
const isDeselectedByUser = ({ selected, status, dupState, match }: ParsedEvent) =>
  !selected && status === 'confirmed' && (dupState === 'changed' || match === null)

const listDeselectedEvents = (events: ParsedEvent[]): DeselectedEvent[] =>
  events.filter(isDeselectedByUser).map(({ uid, recurrenceId, fingerprint, title, start }) => ({
    uid,
    recurrenceId,
    fingerprint,
    title,
    start,
  }))

/** Turns the user's choices into writes. Rejects when the target calendar cannot be queried. */
export const buildImportPlan = async (
  input: PlanInput,
  gateway: CalendarGateway,
  slicer: TimeSlicer,
): Promise<ImportPlan> => {
  const { fileName, events, scheduleId, calendar } = input
  const context = await buildPlanContext(input, gateway, slicer)
  const selectedRows = events.filter(event => getRowAction(event) !== 'none')
  const plans = await mapInSlices(
    selectedRows,
    (event, itemIndex): RowPlan => ({ event, itemIndex, ...planRow(event, context) }),
    slicer,
  )

  const findSeriesRow = createSeriesRowFinder(events)
  const operations = await mapInSlices(
    await applyOverrides(plans, events, slicer),
    planned => buildOperation(planned, findSeriesRow(planned.owner.event)),
    slicer,
  )

  return {
    fileName,
    calendar,
    scheduleId,
    items: await mapInSlices(plans, buildItem, slicer),
    operations,
    deselectedEvents: listDeselectedEvents(events),
    notices: (await mapInSlices(plans, plan => listNotices(plan, calendar.id), slicer)).flat(),
    counts: countPlans(plans),
    copyableDuplicateCount: context.copyableDuplicateCount,
  }
}
