import { convertToInstant } from '@/features/timeZone/localTime'
import type { TimeZoneRules } from '@/types/event'

import type { ContentLine } from '../syntax/contentLine'
import { getTzid, getValueType } from '../syntax/parameters'
import { UTC_ZONE, type Zone, type ZoneResolver } from '../zones/zone'
import { parseDateTime } from './dateTime'

export interface DateValue {
  localTime: number
  isDate: boolean
  /** Null for a date and for a floating time. */
  zone: Zone | null
}

/**
 * Moves the text before the date into the parameters, where an unquoted or mistyped colon ended
 * them early: `DTSTART;TZID=GMT+09:30:20270820T060000` and `DTSTART:VALUE=DATE:20270820`.
 */
export const repairDateParameters = (line: ContentLine): ContentLine => {
  if (!line.value.includes(':')) return line
  const colonIndex = line.value.search(/:\d{4}-?\d\d-?\d\d/)
  if (colonIndex < 0) return line
  const separator = /^(?:TZID|VALUE)=/i.test(line.value) ? ';' : ':'
  return {
    name: line.name,
    parameterText: line.parameterText + separator + line.value.slice(0, colonIndex),
    value: line.value.slice(colonIndex + 1),
  }
}

/** Some producers append a midnight time to a value that they declare as a date. */
const isDateWithMidnight = (line: ContentLine): boolean =>
  line.value.includes('T000000') && getValueType(line) === 'DATE'

/** Returns null when the value of `line` is malformed. */
export const parseDateValue = (line: ContentLine, resolveZone: ZoneResolver): DateValue | null => {
  const dateTime = parseDateTime(line.value)
  if (!dateTime) return null
  const { localTime } = dateTime
  if (dateTime.isDate || isDateWithMidnight(line)) return { localTime, isDate: true, zone: null }
  // RFC 5545 §3.2.19: TZID does not apply to a UTC time.
  if (dateTime.isUtc) return { localTime, isDate: false, zone: UTC_ZONE }
  const tzid = getTzid(line)
  return { localTime, isDate: false, zone: tzid ? resolveZone(tzid) : null }
}

/** Reads a property with a single date. Returns null when it is missing or malformed. */
export const readDateValue = (
  line: ContentLine | undefined,
  resolveZone: ZoneResolver,
): DateValue | null =>
  line
    ? (parseDateValue(line, resolveZone) ?? parseDateValue(repairDateParameters(line), resolveZone))
    : null

/** A value without a zone is read in `defaultRules`. */
export const getInstant = (value: DateValue, defaultRules: TimeZoneRules): number =>
  convertToInstant(value.localTime, value.zone?.rules ?? defaultRules)
