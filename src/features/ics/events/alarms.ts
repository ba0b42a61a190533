import { DAY_MS, MINUTE_MS } from '@/features/timeZone/isoDate'
import { convertToInstant } from '@/features/timeZone/localTime'
import { getZoneRules } from '@/features/timeZone/zoneRules'
import type { Alarm } from '@/types/event'

import { getChildren, getKeyword, getProperty, type Component } from '../syntax/component'
import type { ContentLine } from '../syntax/contentLine'
import { getTriggerRelation } from '../syntax/parameters'
import { getInstant, readDateValue } from '../values/dateValue'
import { parseDuration } from '../values/duration'
import type { ZoneResolver } from '../zones/zone'
import type { EventTimes } from './eventTimes'

/** Returns the milliseconds from the trigger (RFC 5545 §3.8.6.3) to the start of the event. */
const readLeadTime = (
  trigger: ContentLine,
  { start, end, allDay, rules }: EventTimes,
  resolveZone: ZoneResolver,
): number | null => {
  const duration = parseDuration(trigger.value)
  if (duration) {
    const anchor = getTriggerRelation(trigger) === 'END' ? (end ?? start) : start
    return start - (anchor + duration.dayCount * DAY_MS + duration.exactMs)
  }
  const triggerValue = readDateValue(trigger, resolveZone)
  if (!triggerValue) return null
  if (!allDay) return start - getInstant(triggerValue, rules)
  const deviceRules = getZoneRules(null)
  return convertToInstant(start, deviceRules) - getInstant(triggerValue, deviceRules)
}

/** Apple writes `ACTION:NONE` with a trigger in 1976 to say that there is no alarm. */
const isPlaceholderAlarm = (alarm: Component): boolean => getKeyword(alarm, 'ACTION') === 'NONE'

/** Returns the distinct alarms, latest first. */
export const readAlarms = (
  component: Component,
  times: EventTimes,
  resolveZone: ZoneResolver,
): Alarm[] => {
  if (component.children.length === 0) return []

  const leadMinutes = new Set<number>()
  for (const alarm of getChildren(component, 'VALARM')) {
    const trigger = getProperty(alarm, 'TRIGGER')
    if (!trigger || isPlaceholderAlarm(alarm)) continue
    const leadTime = readLeadTime(trigger, times, resolveZone)
    if (leadTime !== null) leadMinutes.add(Math.round(leadTime / MINUTE_MS))
  }
  return [...leadMinutes]
    .sort((left, right) => left - right)
    .map(minutesBefore => ({ minutesBefore }))
}
