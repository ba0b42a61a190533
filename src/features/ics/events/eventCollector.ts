import { memoizeFunction } from '@/features/collections/memoizeFunction'
import { mapInSlices, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import type { DroppedEvent } from '@/types/event'

import { createDateCounter } from '../limits'
import { getKeyword, type Component } from '../syntax/component'
import { createZoneRegistry } from '../zones/zoneRegistry'
import { updateEvent, type EventDraft } from './eventDraft'
import { createParticipantReader } from './participants'
import { readEvent } from './readEvent'

/** Reads each VEVENT as soon as it ends, so that its content lines need not stay in memory. */
interface EventCollector {
  addComponent: (component: Component, calendar: Component) => void
  /** Call once, after the last component. */
  finishEvents: (slicer: TimeSlicer) => Promise<(EventDraft | DroppedEvent)[]>
}

interface Entry {
  result: EventDraft | DroppedEvent
  calendar: Component
  /** The VEVENT, if a VTIMEZONE or METHOD later in the file could change its dates. */
  pendingComponent: Component | null
}

export const isDropped = (result: EventDraft | DroppedEvent): result is DroppedEvent =>
  'reason' in result

export const createEventCollector = (): EventCollector => {
  const zoneRegistry = createZoneRegistry()
  const participants = createParticipantReader()
  const countDates = createDateCounter()
  const readMethod = memoizeFunction((calendar: Component) => getKeyword(calendar, 'METHOD'))
  const entries: Entry[] = []

  const readEntry = (component: Component, calendar: Component, isCancellation: boolean): Entry => {
    let isFinal = true
    const resolveZone = (tzid: string) => {
      const lookup = zoneRegistry.findZone(tzid, calendar)
      isFinal &&= lookup.isFinal
      return lookup.zone
    }
    const result = readEvent(component, { resolveZone, participants, isCancellation })
    return { result, calendar, pendingComponent: isFinal && !isDropped(result) ? null : component }
  }

  const addComponent = (component: Component, calendar: Component) => {
    if (component.name === 'VTIMEZONE') zoneRegistry.addDefinition(component, calendar)
    if (component.name !== 'VEVENT') return
    const entry = readEntry(component, calendar, false)
    if (!isDropped(entry.result)) countDates(entry.result.event)
    entries.push(entry)
  }

  const finishEntry = ({ result, calendar, pendingComponent }: Entry) => {
    const isCancellation = readMethod(calendar) === 'CANCEL'
    if (pendingComponent) return readEntry(pendingComponent, calendar, isCancellation).result
    return isCancellation && !isDropped(result)
      ? updateEvent(result, { status: 'cancelled' })
      : result
  }

  return { addComponent, finishEvents: slicer => mapInSlices(entries, finishEntry, slicer) }
}
