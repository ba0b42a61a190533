import { isExists } from 'date-fns/isExists'

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/features/timeZone/isoDate'
import { parseUtcOffset } from '@/features/timeZone/utcOffset'
import type { IsoDate } from '@/types/event'

/** A DATE or DATE-TIME value (RFC 5545 §3.3.4, §3.3.5) before its TZID is applied. */
export interface DateTime {
  localTime: number
  isDate: boolean
  isUtc: boolean
}

const STANDARD_FORM = /^\d{8}(?:T\d{6}Z?)?$/
const ISO_FORM =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:T?(\d\d):?(\d\d)(?::?(\d\d)(?:\.\d+)?)?(Z+|[+-][\d:]+)?|T?Z?)$/
const SHORTEST_MONTH_LENGTH = 28

/** `digits` is `YYYYMMDD` as a number. Returns NaN for a day that does not exist. */
const convertDay = (digits: number): number => {
  const day = digits % 100
  const monthIndex = ((digits % 10_000) - day) / 100 - 1
  const year = Math.floor(digits / 10_000)
  const isInEveryYear =
    monthIndex >= 0 && monthIndex < 12 && day >= 1 && day <= SHORTEST_MONTH_LENGTH
  if (!isInEveryYear && !isExists(year, monthIndex, day)) return NaN
  // `Date.UTC` reads the years 0 to 99 as 1900 to 1999.
  return year < 100
    ? new Date(0).setUTCFullYear(year, monthIndex, day)
    : Date.UTC(year, monthIndex, day)
}

/** `digits` is `HHmmss` as a number. Returns NaN for an invalid time; 24:00:00 is accepted. */
const convertTime = (digits: number): number => {
  const second = digits % 100
  const minute = ((digits % 10_000) - second) / 100
  const hour = Math.floor(digits / 10_000)
  // RFC 5545 §3.3.12: without leap second support, second 60 is read as 59.
  const time = hour * HOUR_MS + minute * MINUTE_MS + (second === 60 ? 59 : second) * SECOND_MS
  return minute < 60 && second <= 60 && time <= DAY_MS ? time : NaN
}

const parseStandardForm = (text: string): DateTime | null => {
  const timeDigits = text.slice(9, 15)
  const localTime = convertDay(Number(text.slice(0, 8))) + convertTime(Number(timeDigits))
  if (Number.isNaN(localTime)) return null
  return { localTime, isDate: timeDigits === '', isUtc: text.length > 15 }
}

/** Producers borrow from ISO 8601: separators, fractions, omitted seconds and numeric offsets. */
const parseIsoForm = (text: string): DateTime | null => {
  // A trailing space before a fold, or the misplaced closing quote of a TZID, ends up in the value.
  const match = ISO_FORM.exec(text.replace(/[\s"]+/g, '').toUpperCase())
  if (!match) return null
  const [, year, month, day, hour, minute, second = '00', suffix] = match
  const dateTime = parseStandardForm(
    `${year}${month}${day}${hour ? `T${hour}${minute}${second}` : ''}`,
  )
  if (!dateTime || !suffix) return dateTime
  const offset = suffix.startsWith('Z') ? 0 : parseUtcOffset(suffix)
  return offset === null
    ? null
    : { localTime: dateTime.localTime - offset, isDate: false, isUtc: true }
}

/** Returns null for a malformed value and for a day that does not exist. */
export const parseDateTime = (text: string): DateTime | null =>
  STANDARD_FORM.test(text) ? parseStandardForm(text) : parseIsoForm(text)

/** Returns `20270630` or `20270630T090000Z`. */
export const formatDateTimeValue = (value: IsoDate): string =>
  value.replaceAll('-', '').replaceAll(':', '')
