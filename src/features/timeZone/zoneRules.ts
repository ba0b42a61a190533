import { getOrCreate } from '@/features/collections/maps'
import type { EventSchedule, TimeZoneRules } from '@/types/event'

import { createIanaRules } from './ianaRules'
import { DAY_MS, MINUTE_MS } from './isoDate'
import { createFixedRules } from './utcOffset'

const HALF_YEAR_MS = 183 * DAY_MS

const UTC_RULES = createFixedRules(0)
const DEVICE_RULES: TimeZoneRules = {
  getOffset: instant => 0 - new Date(instant).getTimezoneOffset() * MINUTE_MS,
}

const rulesByName = new Map([['UTC', UTC_RULES]])
let deviceZone: { offsetKey: string; name: string } | null = null

/** Returns the rules of the IANA zone `name`, or of the device zone for null. */
export const getZoneRules = (name: string | null): TimeZoneRules =>
  name === null ? DEVICE_RULES : getOrCreate(rulesByName, name, createIanaRules)

/** Returns the IANA name of the device zone. It is cached until the device's offsets change. */
export const getDeviceTimeZone = (): string => {
  const now = Date.now()
  const offsetKey = `${DEVICE_RULES.getOffset(now)}/${DEVICE_RULES.getOffset(now + HALF_YEAR_MS)}`
  if (deviceZone?.offsetKey !== offsetKey) {
    deviceZone = { offsetKey, name: new Intl.DateTimeFormat().resolvedOptions().timeZone }
  }
  return deviceZone.name
}

/** Returns the rules in which the recurrence of `schedule` is evaluated. */
export const getScheduleRules = (schedule: EventSchedule): TimeZoneRules =>
  schedule.allDay ? UTC_RULES : (schedule.customTimeZone ?? getZoneRules(schedule.timeZone))
