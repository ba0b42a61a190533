import {
  MAX_YEAR_COUNT,
  YEAR_MS,
  type EquivalentZoneFinder,
} from '@/features/timeZone/equivalentZone'
import { parseIsoDate } from '@/features/timeZone/isoDate'
import { convertToLocalTime } from '@/features/timeZone/localTime'
import type { FileEvent, TimeZoneRules } from '@/types/event'

import type { EventDraft } from '../events/eventDraft'
import { hasTimeParts } from '../events/seriesDates'
import { findRuleEnd } from '../series/sliceSchedule'

const FIRST_DAYTIME_HOUR = 6
const LAST_DAYTIME_HOUR = 20

const startsOnlyInDaytime = (event: FileEvent, rules: TimeZoneRules): boolean => {
  const hour = new Date(convertToLocalTime(parseIsoDate(event.start), rules)).getUTCHours()
  return hour >= FIRST_DAYTIME_HOUR && hour <= LAST_DAYTIME_HOUR && !hasTimeParts(event)
}

// The end and the RDATEs are instants already, so only DTSTART and the rule depend on the zone.
const findZoneForEvent = (event: FileEvent, findZone: EquivalentZoneFinder): string | null => {
  const start = parseIsoDate(event.start)
  if (event.rrule === null) return findZone(start, start)
  // Most zones are equivalent for all time, which spares the expansion of the rule.
  return (
    findZone(start, Infinity) ??
    findZone(start, Math.max(start, findRuleEnd(event, start + MAX_YEAR_COUNT * YEAR_MS)))
  )
}

/** Device calendars store only IANA zones, so a custom zone is replaced where one is equivalent. */
export const assignIanaZone = ({ event, zone }: EventDraft): FileEvent => {
  if (!zone?.equivalents) return event

  const { findExactZone, findDaytimeZone } = zone.equivalents
  const findZone = startsOnlyInDaytime(event, zone.rules) ? findDaytimeZone : findExactZone
  const timeZone = findZoneForEvent(event, findZone)
  return timeZone === null ? event : { ...event, timeZone, customTimeZone: null }
}
