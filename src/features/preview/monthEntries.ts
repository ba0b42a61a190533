import { addToGroup } from '@/features/collections/maps'
import { expandOccurrences } from '@/features/recurrence/expandOccurrences'
import type { TimeSlicer } from '@/features/scheduling/timeSlicer'
import { DAY_MS, formatIsoDay, parseIsoDate } from '@/features/timeZone/isoDate'
import type { ParsedEvent } from '@/types/event'
import { getCoveredDayRange, getDuration } from './eventTiming'
import { createEntry, type PreviewEntry } from './previewEntry'

/** Covers a month of an hourly series. */
const MAX_MONTH_OCCURRENCE_COUNT = 1000

/** Entries by `YYYY-MM-DD` day, at most one for each event. A day without events has no key. */
export type EntriesByDay = ReadonlyMap<string, PreviewEntry[]>

/** Returns the first day of the month that lies `monthOffset` months after the month of `day`. */
export const getMonthStart = (day: string, monthOffset = 0): string => {
  const date = new Date(parseIsoDate(day))
  return formatIsoDay(date.setUTCMonth(date.getUTCMonth() + monthOffset, 1))
}

/** `from` and `to` are device-zone midnights. */
const mapDaysToEntries = (event: ParsedEvent, from: number, to: number) => {
  // The margin of one day covers every difference between local time and UTC.
  const { occurrences } = expandOccurrences(event, {
    from: from - getDuration(event) - DAY_MS,
    to: to + DAY_MS,
    limit: MAX_MONTH_OCCURRENCE_COUNT,
  })
  const entryByDay = new Map<string, PreviewEntry>()

  for (const occurrence of occurrences) {
    const entry = createEntry(event, occurrence)
    const range = getCoveredDayRange(occurrence)
    for (let time = Math.max(range.from, from); time < Math.min(range.to, to); time += DAY_MS) {
      const day = formatIsoDay(time)
      // The first occurrence that starts on a day replaces one that continues from an earlier day.
      if (entryByDay.get(day)?.startDay !== day) entryByDay.set(day, entry)
    }
  }
  return entryByDay
}

/** Lists the file's events on each day of a month, with recurrences and multi-day events. */
export const buildMonthEntries = async (
  events: readonly ParsedEvent[],
  monthStart: string,
  slicer: TimeSlicer,
): Promise<EntriesByDay> => {
  const from = parseIsoDate(monthStart)
  const to = parseIsoDate(getMonthStart(monthStart, 1))
  const entriesByDay = new Map<string, PreviewEntry[]>()

  for (const event of events) {
    if (event.status === 'missing') continue
    for (const [day, entry] of mapDaysToEntries(event, from, to)) {
      addToGroup(entriesByDay, day, entry)
    }
    if (slicer.isExpired()) await slicer.yieldControl()
  }
  return entriesByDay
}

/** Returns the month of the first event that is not past, or else that of the last event. */
export const findInitialMonth = (
  entries: readonly PreviewEntry[],
  pastIds: ReadonlySet<string>,
  today: string,
): string => {
  const fileEntries = entries.filter(entry => entry.event.status !== 'missing')
  const [firstDay] = fileEntries
    .filter(entry => !pastIds.has(entry.event.id))
    .map(entry => (entry.startDay > today ? entry.startDay : today))
    .sort()
  const startDays = fileEntries.map(entry => entry.startDay)
  return getMonthStart(firstDay ?? startDays.sort().pop() ?? today)
}
