import { addLocalDays } from '@/features/timeZone/localTime'
import type { FileSchedule, IsoDate, Occurrence } from '@/types/event'

import { assertEventDateLimit } from '../limits'
import { WARNINGS } from '../messages'
import { getProperties, type Component } from '../syntax/component'
import type { ContentLine } from '../syntax/contentLine'
import { getInstant, parseDateValue, repairDateParameters } from '../values/dateValue'
import { addDuration, parseDuration } from '../values/duration'
import type { EventContext } from './eventDraft'
import { formatInStartForm, getAllDayEnd, type EventTimes } from './eventTimes'
import { alignStart, createStartFinder, sortDistinctDates } from './seriesDates'

/** Returns one line for each comma-separated value (RFC 5545 §3.1.1) of the property `name`. */
const splitListValues = (component: Component, name: 'RDATE' | 'EXDATE'): ContentLine[] => {
  const lines: ContentLine[] = []
  for (const line of getProperties(component, name)) {
    const { parameterText, value: list } = repairDateParameters(line)
    for (const value of list.split(',')) {
      if (value.trim() !== '') lines.push({ name, parameterText, value })
      assertEventDateLimit(lines.length)
    }
  }
  return lines
}

/** RFC 5545 §3.3.9: a PERIOD has its own end or duration. Another RDATE lasts as the event does. */
const parseExtraDate = (
  line: ContentLine,
  times: EventTimes,
  { resolveZone }: EventContext,
): Occurrence | null => {
  const [startText = '', endText = ''] = line.value.split('/')
  const startValue = parseDateValue({ ...line, value: startText }, resolveZone)
  if (!startValue) return null
  const start = alignStart(startValue, times)

  const readPeriodEnd = (): number | null => {
    const duration = parseDuration(endText)
    if (duration) return addDuration(start, duration, times.rules)
    const endValue = parseDateValue({ ...line, value: endText }, resolveZone)
    return endValue && getInstant(endValue, times.rules)
  }
  const periodEnd = readPeriodEnd()
  const addNominalDays = (instant: number) =>
    addLocalDays(instant, times.nominalDayCount ?? 0, times.rules)
  const defaultEnd =
    times.end === null ? null : addNominalDays(start) + times.end - addNominalDays(times.start)
  const timedEnd = periodEnd !== null && periodEnd >= start ? periodEnd : defaultEnd
  const end = times.allDay ? getAllDayEnd(start, timedEnd) : timedEnd
  return {
    start: formatInStartForm(start, times),
    end: end === null ? null : formatInStartForm(end, times),
  }
}

/** Reads RDATE (RFC 5545 §3.8.5.2). */
export const readExtraDates = (
  component: Component,
  times: EventTimes,
  context: EventContext,
): Occurrence[] =>
  splitListValues(component, 'RDATE').flatMap(line => {
    const occurrence = parseExtraDate(line, times, context)
    if (!occurrence) context.addWarning(WARNINGS.invalidExtraDate)
    return occurrence ?? []
  })

/** Reads EXDATE (RFC 5545 §3.8.5.1). */
export const readExcludedDates = (
  component: Component,
  schedule: FileSchedule,
  context: EventContext,
): IsoDate[] => {
  const lines = splitListValues(component, 'EXDATE')
  if (lines.length === 0) return []

  const findStarts = createStartFinder(schedule)
  const exDates: IsoDate[] = []
  for (const line of lines) {
    const value = parseDateValue(line, context.resolveZone)
    if (value) exDates.push(...findStarts(value))
    else context.addWarning(WARNINGS.invalidExclusion)
    assertEventDateLimit(exDates.length)
  }
  return sortDistinctDates(exDates)
}
