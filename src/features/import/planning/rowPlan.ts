import { buildCreation, buildDeletion, type DeviceChange } from '@/features/matching/deviceChange'
import { diffEvent, getMergeFunction } from '@/features/matching/diffEvent'
import { getEventKind } from '@/features/matching/eventKind'
import { createCopyKey, getCalendarId, isOverriddenSeries } from '@/features/matching/linkedEvent'
import { getRowAction } from '@/features/matching/rowAction'
import { excludeOccurrence } from '@/features/matching/seriesOccurrences'
import { buildEventSnapshots, type EventSnapshots } from '@/features/snapshot/buildEventSnapshots'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { ParsedEvent } from '@/types/event'
import type { SkipReason, WriteAction } from '@/types/history'

interface RowEffect {
  action: WriteAction | null
  skipReason: SkipReason | null
  changes: DeviceChange[]
  /** Set when the row adds device events. */
  expansion: EventSnapshots | null
}

/** What the plan does for one selected row. */
export interface RowPlan extends RowEffect {
  event: ParsedEvent
  itemIndex: number
}

export interface PlanContext {
  calendarId: string
  canStoreSeries: CalendarGateway['canStoreSeries']
  now: number
  /** Null when the file's alarms apply. */
  chosenAlarms: number[] | null
  /** Rows that the target calendar already shows without a link. */
  existingRows: ReadonlySet<ParsedEvent>
  /** Imported rows that are also added to the target calendar. */
  copiedRows: ReadonlySet<ParsedEvent>
  /** UIDs of the imported series whose changed rule is not applied. */
  outdatedSeriesUids: ReadonlySet<string>
}

const listOwnEvents = (event: ParsedEvent) =>
  event.match?.linkedEvents.filter(linked => !isOverriddenSeries(event, linked)) ?? []

const planSkip = (skipReason: SkipReason): RowEffect => ({
  action: null,
  skipReason,
  changes: [],
  expansion: null,
})

const planNoChange = ({ dupState }: ParsedEvent) =>
  planSkip(dupState === 'duplicate' ? 'duplicate' : 'changeSkipped')

const planCreate = (event: ParsedEvent, context: PlanContext): RowEffect => {
  const { calendarId, canStoreSeries, now, chosenAlarms } = context
  const expansion = buildEventSnapshots(event, canStoreSeries, now)
  const [original] = listOwnEvents(event)
  const groupKey = original ? createCopyKey(original.link, calendarId, now) : null
  let changes = expansion.snapshots.map(snapshot =>
    buildCreation({ calendarId, groupKey }, snapshot, chosenAlarms),
  )
  // A copy shows what the file states, since the imported overrides are in another calendar.
  const seriesContext = event.dupState === 'new' ? event.seriesContext : undefined
  for (const start of seriesContext?.detachedStarts ?? []) {
    changes = changes
      .map(change => excludeOccurrence(change, { start, series: event }))
      .filter(change => change.writtenSnapshot)
  }
  if (changes.length === 0) return planSkip('noOccurrences')
  if (seriesContext) {
    const overrides = seriesContext.revertedOverrides.filter(
      linked => getCalendarId(linked) === calendarId,
    )
    // The deletions come first, so that no interruption shows an occurrence twice.
    changes = overrides.map(buildDeletion).concat(changes)
  }
  return { action: 'created', skipReason: null, changes, expansion }
}

const planUpdate = (event: ParsedEvent, { canStoreSeries, now }: PlanContext): RowEffect => {
  const mergeVersions = getMergeFunction(event)
  const linkedEvents = event.match?.linkedEvents ?? []
  const allChanges = diffEvent(event, linkedEvents, { canStoreSeries, now, mergeVersions })
  const changes = allChanges.filter(
    change => change.changedFields.length > 0 || !change.linkedEvent,
  )
  const hasCreation = changes.some(change => !change.linkedEvent)
  return {
    action: 'updated',
    skipReason: null,
    // Update on an unedited duplicate has nothing to change, but the record still lists it.
    changes: changes.length > 0 ? changes : allChanges.slice(0, 1),
    expansion: hasCreation ? buildEventSnapshots(event, canStoreSeries, now) : null,
  }
}

const planRemoval = (event: ParsedEvent): RowEffect => {
  const changes = listOwnEvents(event).map(buildDeletion)
  return { action: 'deleted', skipReason: null, changes, expansion: null }
}

/** A RANGE=THISANDFUTURE override would double the end of a series that is not shortened. */
const continuesOutdatedSeries = (event: ParsedEvent, { outdatedSeriesUids }: PlanContext) =>
  event.recurrenceId !== null &&
  getEventKind(event) === 'series' &&
  outdatedSeriesUids.has(event.uid)

/** Plans the row's own device events. `applyOverrides` adds the effect of an override on its series. */
export const planRow = (event: ParsedEvent, context: PlanContext): RowEffect => {
  if (event.isBlocked) {
    return getRowAction(event) === 'skip' ? planNoChange(event) : planSkip('blocked')
  }
  const isCopied = context.copiedRows.has(event)
  switch (getRowAction(event)) {
    case 'create':
      if (context.existingRows.has(event)) return planSkip('alreadyInCalendar')
      return continuesOutdatedSeries(event, context)
        ? planSkip('changeSkipped')
        : planCreate(event, context)
    case 'update': {
      const plan = planUpdate(event, context)
      if (!isCopied) return plan
      const { changes, expansion } = planCreate(event, context)
      return { ...plan, changes: plan.changes.concat(changes), expansion }
    }
    case 'remove':
      return planRemoval(event)
    default:
      if (isCopied) return planCreate(event, context)
      return planNoChange(event)
  }
}
