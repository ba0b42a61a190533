import { isSeries } from '@/features/recurrence/isSeries'
import type { FileEvent } from '@/types/event'
import type { PlanOperation } from '@/types/history'

/** An override replaces one occurrence of a series (RFC 5545 §3.8.4.4). */
export type EventKind = 'single' | 'series' | 'override'

export const getEventKind = (event: FileEvent): EventKind => {
  if (isSeries(event)) return 'series'
  return event.recurrenceId === null ? 'single' : 'override'
}

/** Returns the kind of the file event from which `link` was written. */
export const getLinkKind = (link: PlanOperation): EventKind => {
  if (link.fileSnapshot.rrule !== null) return 'series'
  if (link.recurrenceId !== null) return 'override'
  return link.parentSeries ? 'series' : 'single'
}
