import { mapInSlices, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import type { FileEvent, ParsedCalendar } from '@/types/event'

import { createEventCollector, isDropped } from './events/eventCollector'
import { mergeDrafts } from './series/mergeDrafts'
import type { Component } from './syntax/component'
import { parseComponents } from './syntax/parseComponents'
import { readText } from './values/text'
import { assignIanaZone } from './zones/assignIanaZone'

interface ParseOptions {
  slicer: TimeSlicer
  /** Receives the number of VEVENTs found so far, once per time slice. */
  onProgress?: (eventCount: number) => void
}

// RFC 7986 §5.1 standardised X-WR-CALNAME as NAME.
const readCalendarName = (calendar: Component): string | null =>
  readText(calendar, 'NAME') ?? readText(calendar, 'X-WR-CALNAME')

/** A quoted-printable value is decoded after the file, so the events are checked as well. */
const hasUndecodableText = (text: string, events: FileEvent[]): boolean =>
  text.includes('\uFFFD') ||
  events.some(
    ({ title, location, description }) =>
      title.includes('\uFFFD') || location?.includes('\uFFFD') || description?.includes('\uFFFD'),
  )

/** Parses iCalendar text (RFC 5545). Rejects with `FileError` or `AbortError`. */
export const parseCalendar = async (
  text: string,
  { slicer, onProgress }: ParseOptions,
): Promise<ParsedCalendar> => {
  const { addComponent, finishEvents } = createEventCollector()
  const calendars = await parseComponents(text, { slicer, onProgress, onComponent: addComponent })
  const results = await finishEvents(slicer)
  const mergeResult = await mergeDrafts(
    results.filter(result => 'event' in result),
    slicer,
  )
  const events = await mapInSlices(mergeResult.drafts, assignIanaZone, slicer)
  return {
    name: calendars.map(readCalendarName).find(name => name !== null) ?? null,
    events,
    droppedEvents: [...results.filter(isDropped), ...mergeResult.droppedEvents],
    hasUndecodableText: hasUndecodableText(text, events),
  }
}
