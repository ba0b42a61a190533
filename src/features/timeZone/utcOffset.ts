import type { TimeZoneRules } from '@/types/event'

import { HOUR_MS, MINUTE_MS, SECOND_MS } from './isoDate'

const UTC_OFFSET = /^([+-])([01]?\d|2[0-3])(?:[:.]?([0-5]\d)(?::?([0-5]\d))?)?$/

/** Parses `+0530` (RFC 5545 §3.3.14), `+05:30` or `-3` into milliseconds. */
export const parseUtcOffset = (text: string): number | null => {
  const match = UTC_OFFSET.exec(text)
  if (!match) return null
  const [, sign, hours, minutes = 0, seconds = 0] = match
  const offset = Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS + Number(seconds) * SECOND_MS
  return sign === '-' ? 0 - offset : offset
}

export const createFixedRules = (offset: number): TimeZoneRules => ({ getOffset: () => offset })
