import { parseIsoDate } from '@/features/timeZone/isoDate'
import type { FileEvent } from '@/types/event'

import type { EventDraft } from '../events/eventDraft'
import { findRuleEnd } from '../series/sliceSchedule'

/** Device calendars store only IANA zones, so a custom zone is replaced where one is equivalent. */
export const assignIanaZone = ({ event, zone }: EventDraft): FileEvent => {
  if (!zone?.findEquivalentZone) return event

  const { start, end, rrule, rDates } = event
  const from = Math.min(parseIsoDate(start), parseIsoDate(rDates[0]?.start ?? start))
  const to = Math.max(parseIsoDate(end ?? start), parseIsoDate(rDates.at(-1)?.start ?? start))
  // Most zones are equivalent for all time, which spares the expansion of the rule.
  const timeZone =
    rrule === null
      ? zone.findEquivalentZone(from, to)
      : (zone.findEquivalentZone(from, Infinity) ??
        zone.findEquivalentZone(from, Math.max(to, findRuleEnd(event))))
  return timeZone === null ? event : { ...event, timeZone, customTimeZone: null }
}
