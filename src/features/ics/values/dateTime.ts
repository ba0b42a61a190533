import { isExists } from 'date-fns/isExists'

import { parseUtcOffset } from '@/features/timeZone/utcOffset'
import type { IsoDate } from '@/types/event'

/** A DATE or DATE-TIME value (RFC 5545 §3.3.4, §3.3.5) before its TZID is applied. */
export interface DateTime {
  localTime: number
  isDate: boolean
  isUtc: boolean
}

// Also accepts what producers borrow from ISO 8601: separators, fractions and omitted seconds.
const DATE = /(\d{4})-?(0[1-9]|1[0-2])-?(0[1-9]|[12]\d|3[01])/
const TIME = /([01]\d|2[0-4]):?([0-5]\d)(?::?([0-5]\d|60)(?:\.\d+)?)?/
const OFFSET = /[+-]\d\d(?::?\d\d)?/
const DATE_TIME = new RegExp(
  `^\\s*${DATE.source}(?:[T ]${TIME.source}(?:(Z+)|(${OFFSET.source}))?|T?Z?)\\s*$`,
  'i',
)
const SHORTEST_MONTH_LENGTH = 28

/** Returns null for a malformed value and for a day that does not exist. */
export const parseDateTime = (text: string): DateTime | null => {
  const match = DATE_TIME.exec(text)
  if (!match) return null
  const { 1: year, 2: month, 3: day, 4: hour, 5: minute, 6: second, 7: utcMark, 8: offset } = match
  if (
    Number(day) > SHORTEST_MONTH_LENGTH &&
    !isExists(Number(year), Number(month) - 1, Number(day))
  ) {
    return null
  }
  // RFC 5545 §3.3.12: without leap second support, second 60 is read as 59.
  const time = hour ? `${hour}:${minute}:${second === '60' ? '59' : (second ?? '00')}` : '00:00:00'
  const localTime = Date.parse(`${year}-${month}-${day}T${time}Z`)
  const utcOffset = offset ? parseUtcOffset(offset) : 0
  if (Number.isNaN(localTime) || utcOffset === null) return null
  return { localTime: localTime - utcOffset, isDate: !hour, isUtc: Boolean(utcMark ?? offset) }
}

/** Returns `20270630` or `20270630T090000Z`. */
export const formatDateTimeValue = (value: IsoDate): string =>
  value.replaceAll('-', '').replaceAll(':', '')
