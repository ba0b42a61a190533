import { getOrCreate } from '@/features/collections/maps'
import type { EventSchedule, TimeZoneRules } from '@/types/event'

import { createIanaRules, isSupportedZone } from './ianaRules'
import { MINUTE_MS } from './isoDate'
import { createFixedRules } from './utcOffset'

const UTC_RULES = createFixedRules(0)
/** For a device zone whose name Intl reports but does not accept. */
const DATE_RULES: TimeZoneRules = {
  getOffset: instant => 0 - new Date(instant).getTimezoneOffset() * MINUTE_MS,
}

const rulesByName = new Map([['UTC', UTC_RULES]])
let deviceZone: { name: string; rules: TimeZoneRules } | null = null

// Intl follows a change of the device zone. Hermes' Date keeps its cached offset until a restart.
const readDeviceZone = () => {
  const name = new Intl.DateTimeFormat().resolvedOptions().timeZone
  return { name, rules: isSupportedZone(name) ? getZoneRules(name) : DATE_RULES }
}

const getDeviceZone = () => (deviceZone ??= readDeviceZone())

/** Makes the next use of the device zone read it again. */
export const invalidateDeviceZone = (): void => {
  deviceZone = null
}

/** Returns the rules of the IANA zone `name`, or of the device zone for null. */
export const getZoneRules = (name: string | null): TimeZoneRules =>
  name === null ? getDeviceZone().rules : getOrCreate(rulesByName, name, createIanaRules)

/** Returns the IANA name of the device zone. */
export const getDeviceTimeZone = (): string => getDeviceZone().name

/** Returns the rules in which the recurrence of `schedule` is evaluated. */
export const getScheduleRules = (schedule: EventSchedule): TimeZoneRules =>
  schedule.allDay ? UTC_RULES : (schedule.customTimeZone ?? getZoneRules(schedule.timeZone))
