import { groupByKey } from '@/features/collections/maps'
import {
  buildCreation,
  buildEmptyUpdate,
  type DeviceChange,
} from '@/features/matching/deviceChange'
import { excludeOccurrence, restoreOccurrence } from '@/features/matching/seriesOccurrences'
import { getOriginalStart } from '@/features/matching/pairing'
import { mapInSlices, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import type { Occurrence, ParsedEvent } from '@/types/event'
import type { LinkedEvent } from '@/types/match'

import type { RowPlan } from './rowPlan'

/** One write of the plan. */
export interface PlannedChange {
  change: DeviceChange
  /** The row under which Result lists the write. */
  owner: RowPlan
  /** The other rows that need the write. */
  sharedOwners?: RowPlan[]
  /** The row that the written link describes. Null when the link keeps its present identity. */
  source: ParsedEvent | null
}

/** One device event of a series, and the row that writes it; null while no row has changed it. */
interface SeriesEntry {
  change: DeviceChange
  owner: RowPlan | null
  sharedOwners?: RowPlan[]
}

const listSeriesEntries = (
  seriesPlan: RowPlan | undefined,
  seriesEvents: LinkedEvent[],
): SeriesEntry[] => {
  const entries = seriesPlan?.changes.map(change => ({ change, owner: seriesPlan })) ?? []
  const changedEvents = new Set(entries.map(({ change }) => change.linkedEvent))
  const unchangedEvents = seriesEvents.filter(linked => !changedEvents.has(linked))
  return [
    ...entries,
    ...unchangedEvents.map(linked => ({ change: buildEmptyUpdate(linked), owner: null })),
  ]
}

/** Returns whether `transformChange` changed an entry. */
const transformEntries = (
  entries: SeriesEntry[],
  owner: RowPlan,
  transformChange: (change: DeviceChange) => DeviceChange,
) => {
  let isChanged = false
  for (const entry of entries) {
    const change = transformChange(entry.change)
    if (change === entry.change) continue
    entry.change = change
    entry.owner ??= owner
    if (entry.owner !== owner) entry.sharedOwners = [...(entry.sharedOwners ?? []), owner]
    isChanged = true
  }
  return isChanged
}

/** Returns the entries to add: an expanded series has no exclusion to remove, and needs an event. */
const restoreInCopies = (entries: SeriesEntry[], owner: RowPlan, occurrence: Occurrence) => {
  const calendarIds = new Set(owner.event.match?.linkedEvents.map(({ link }) => link.calendarId))
  const copies = groupByKey(entries, ({ change }) => change.calendarId)
  return [...copies].flatMap(([calendarId, copy]): SeriesEntry[] => {
    const isNewCopy = copy.every(({ change }) => !change.linkedEvent)
    if (!isNewCopy && !calendarIds.has(calendarId)) return []
    if (transformEntries(copy, owner, part => restoreOccurrence(part, occurrence.start))) return []

    const sibling = copy.find(({ change }) => change.writtenSnapshot?.rrule === null)
    if (!sibling?.change.writtenSnapshot) return []
    const { fileSnapshot, writtenSnapshot, hasChosenReminder } = sibling.change
    const alarms = hasChosenReminder ? writtenSnapshot.alarms : null
    const change = buildCreation(sibling.change, { ...fileSnapshot, ...occurrence }, alarms)
    // In a first import, the owner's `itemIndex` is what groups the occurrences.
    return [{ change, owner: isNewCopy ? sibling.owner : owner }]
  })
}

const listOwnChanges = (owner: RowPlan): PlannedChange[] =>
  owner.changes.map(change => ({ change, owner, source: owner.event }))

const planSeries = async (
  overridePlans: RowPlan[],
  { seriesRow, seriesPlan }: { seriesRow?: ParsedEvent; seriesPlan?: RowPlan },
  slicer: TimeSlicer,
): Promise<PlannedChange[]> => {
  const seriesEvents = overridePlans[0]?.event.overrideContext?.seriesEvents ?? []
  const entries = listSeriesEntries(seriesPlan, seriesEvents)
  for (const plan of overridePlans) {
    const restoredOccurrence = plan.event.overrideContext?.restoredOccurrence
    if (restoredOccurrence) entries.push(...restoreInCopies(entries, plan, restoredOccurrence))
  }
  // Exclusions come second, because a series without occurrences is deleted.
  for (const plan of overridePlans) {
    if (plan.event.overrideContext?.restoredOccurrence) continue
    const reference = { start: getOriginalStart(plan.event), series: seriesRow }
    transformEntries(entries, plan, change => excludeOccurrence(change, reference))
    if (slicer.isExpired()) await slicer.yieldControl()
  }

  return entries.flatMap(({ change, owner, sharedOwners }) => {
    if (!owner || !(change.linkedEvent ?? change.writtenSnapshot)) return []
    const keepsIdentity = owner !== seriesPlan && change.linkedEvent !== null
    return { change, owner, sharedOwners, source: keepsIdentity ? null : (seriesRow ?? null) }
  })
}

/**
 * Returns the writes of `plans`, with the effect of each applied override on its series. A device
 * event is written once, however many rows change it, and a series before its overrides.
 */
export const applyOverrides = async (
  plans: RowPlan[],
  rows: ParsedEvent[],
  slicer: TimeSlicer,
): Promise<PlannedChange[]> => {
  const seriesRowById = new Map(rows.filter(row => row.seriesContext).map(row => [row.id, row]))
  const remainingPlans = new Map(plans.map(plan => [plan.event, plan]))
  const plansBySeries = groupByKey(
    plans.filter(
      ({ event, action }) =>
        event.overrideContext && (action === 'updated' || action === 'deleted'),
    ),
    ({ event }) => event.overrideContext?.seriesRowId ?? event.overrideContext?.seriesEvents[0],
  )

  const seriesChanges: PlannedChange[][] = []
  for (const overridePlans of plansBySeries.values()) {
    const seriesRowId = overridePlans[0]?.event.overrideContext?.seriesRowId
    const seriesRow = seriesRowId ? seriesRowById.get(seriesRowId) : undefined
    const seriesPlan = seriesRow && remainingPlans.get(seriesRow)
    if (seriesRow) remainingPlans.delete(seriesRow)
    overridePlans.forEach(({ event }) => remainingPlans.delete(event))
    const changes = await planSeries(overridePlans, { seriesRow, seriesPlan }, slicer)
    seriesChanges.push(changes.concat(overridePlans.flatMap(listOwnChanges)))
  }
  const otherChanges = await mapInSlices([...remainingPlans.values()], listOwnChanges, slicer)
  return otherChanges.concat(seriesChanges).flat()
}
