import { isExists } from 'date-fns/isExists'

import { memoizeFunction } from '@/features/collections/memoizeFunction'
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/features/timeZone/isoDate'
import { parseUtcOffset } from '@/features/timeZone/utcOffset'
import type { IsoDate } from '@/types/event'

/** A DATE or DATE-TIME value (RFC 5545 §3.3.4, §3.3.5) before its TZID is applied. */
export interface DateTime {
  localTime: number
  isDate: boolean
  isUtc: boolean
}

const DAY_FORM = /^\d{8}$/
const TIME_FORM = /^(?:T\d{6}Z?)?$/
const ISO_FORM =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:T?(\d\d):?(\d\d)(?::?(\d\d)(?:\.\d+)?)?(Z+|[+-][\d:]+)?|T?Z?)$/

/** Converts `YYYYMMDD`. Returns NaN for other text and for a day that does not exist. */
const convertDay = memoizeFunction((digits: string): number => {
  if (!DAY_FORM.test(digits)) return NaN
  const year = Number(digits.slice(0, 4))
  const monthIndex = Number(digits.slice(4, 6)) - 1
  const day = Number(digits.slice(6))
  // `Date` reads the years 0 to 99 as 1900 to 1999. The calendar repeats every 400 years.
  if (!isExists(year + 400, monthIndex, day)) return NaN
  return new Date(0).setUTCFullYear(year, monthIndex, day)
})

/** Converts `THHmmss`, `THHmmssZ` or no text. Returns NaN otherwise; 24:00:00 is accepted. */
const convertTime = memoizeFunction((text: string): number => {
  if (!TIME_FORM.test(text)) return NaN
  const hour = Number(text.slice(1, 3))
  const minute = Number(text.slice(3, 5))
  const second = Number(text.slice(5, 7))
  // RFC 5545 §3.3.12: without leap second support, second 60 is read as 59.
  const time = hour * HOUR_MS + minute * MINUTE_MS + (second === 60 ? 59 : second) * SECOND_MS
  return minute < 60 && second <= 60 && time <= DAY_MS ? time : NaN
})

const parseStandardForm = (text: string): DateTime | null => {
  const timeText = text.slice(8)
  const localTime = convertDay(text.slice(0, 8)) + convertTime(timeText)
  if (Number.isNaN(localTime)) return null
  return { localTime, isDate: timeText === '', isUtc: text.length > 15 }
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
  parseStandardForm(text) ?? parseIsoForm(text)

/** Returns `20270630` or `20270630T090000Z`. */
export const formatDateTimeValue = (value: IsoDate): string =>
  value.replaceAll('-', '').replaceAll(':', '')
