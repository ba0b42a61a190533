import { mapInSlices, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import type { DroppedEvent, ParsedCalendar } from '@/types/event'

import type { EventDraft } from './events/eventDraft'
import { readEvent } from './events/readEvent'
import { mergeDrafts } from './series/mergeDrafts'
import { getChildren, getKeyword, type Component } from './syntax/component'
import { parseComponents } from './syntax/parseComponents'
import { readText } from './values/text'
import { assignIanaZone } from './zones/assignIanaZone'
import { createZoneRegistry } from './zones/zoneRegistry'

interface ParseOptions {
  slicer: TimeSlicer
  /** Receives the number of VEVENTs found so far, once per time slice. */
  onProgress?: (eventCount: number) => void
}

const readEvents = async (calendars: Component[], slicer: TimeSlicer) => {
  const zoneRegistry = createZoneRegistry(calendars)
  const drafts: EventDraft[] = []
  const droppedEvents: DroppedEvent[] = []
  for (const calendar of calendars) {
    const context = {
      resolveZone: zoneRegistry.createResolver(calendar),
      isCancellation: getKeyword(calendar, 'METHOD') === 'CANCEL',
    }
    for (const component of getChildren(calendar, 'VEVENT')) {
      const result = readEvent(component, context)
      if ('reason' in result) droppedEvents.push(result)
      else drafts.push(result)
      if (slicer.isExpired()) await slicer.yieldControl()
    }
  }
  return { drafts, droppedEvents }
}

// RFC 7986 §5.1 standardised X-WR-CALNAME as NAME.
const readCalendarName = (calendar: Component): string | null =>
  readText(calendar, 'NAME') ?? readText(calendar, 'X-WR-CALNAME')

/** Parses iCalendar text (RFC 5545). Rejects with `FileError` or `AbortError`. */
export const parseCalendar = async (
  text: string,
  { slicer, onProgress }: ParseOptions,
): Promise<ParsedCalendar> => {
  const calendars = await parseComponents(text, slicer, onProgress)
  const readResult = await readEvents(calendars, slicer)
  const mergeResult = await mergeDrafts(readResult.drafts, slicer)
  return {
    name: calendars.map(readCalendarName).find(name => name !== null) ?? null,
    events: await mapInSlices(mergeResult.drafts, assignIanaZone, slicer),
    droppedEvents: [...readResult.droppedEvents, ...mergeResult.droppedEvents],
    hasUndecodableText: text.includes('\uFFFD'),
  }
}
