import { isSeries } from '@/features/recurrence/isSeries'
import type { FileEvent } from '@/types/event'

import type { DateValue } from '../values/dateValue'
import type { Zone, ZoneResolver } from '../zones/zone'

/** One VEVENT, before the other VEVENTs with its UID are taken into account. */
export interface EventDraft {
  /** A custom zone is still in `customTimeZone`, even where it has an IANA equivalent. */
  event: FileEvent
  /** The zone of DTSTART. */
  zone: Zone | null
  recurrenceId: DateValue | null
  isThisAndFuture: boolean
  /** A cancellation or override without DTSTART, whose `event.start` is a substitute. */
  isUndated: boolean
  /** DTSTAMP as written. Its values are in UTC, so they compare correctly as strings. */
  timestamp: string
}

export interface EventContext {
  resolveZone: ZoneResolver
  addWarning: (warning: string) => void
}

export const updateEvent = (draft: EventDraft, changes: Partial<FileEvent>): EventDraft => ({
  ...draft,
  event: { ...draft.event, ...changes },
})

export const appendWarning = (draft: EventDraft, warning: string): EventDraft =>
  updateEvent(draft, { warnings: [...draft.event.warnings, warning] })

export const isRecurring = ({ event }: EventDraft): boolean => isSeries(event)
