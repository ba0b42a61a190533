import { getOrCreate, groupByKey } from '@/features/collections/maps'
import { expandOccurrences } from '@/features/recurrence/expandOccurrences'
import { createTimeSlicer } from '@/features/scheduling/timeSlicer'
import { DAY_MS, formatIsoInstant } from '@/features/timeZone/isoDate'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { DeviceOccurrence } from '@/types/device'
import type { IsoDate } from '@/types/event'
import type { EventSnapshot } from '@/types/snapshot'

/** Lists each period of a calendar once, on first use, and does not see later writes. */
export interface OccurrenceIndex {
  /** Returns the occurrences with the title and the first start of `snapshot`. */
  findByTitleAndStart: (calendarId: string, snapshot: EventSnapshot) => Promise<DeviceOccurrence[]>
  /** Returns the occurrences that start in the same period as `date`, by `eventId`. */
  groupByEvent: (
    calendarId: string,
    date: IsoDate,
  ) => Promise<ReadonlyMap<string, DeviceOccurrence[]>>
}

/** The dates of one period share their first `prefixLength` characters. */
const PERIODS = {
  year: { prefixLength: 'YYYY'.length, durationMs: 366 * DAY_MS },
  day: { prefixLength: 'YYYY-MM-DD'.length, durationMs: DAY_MS },
}

const getFirstStart = (snapshot: EventSnapshot) =>
  snapshot.rrule === null
    ? snapshot.start
    : (expandOccurrences(snapshot, { limit: 1 }).occurrences[0]?.start ?? snapshot.start)

/** Platforms trim text and change its line endings. */
export const collapseWhitespace = (text: string | null) => text?.replace(/\s+/g, ' ').trim() ?? ''

interface PeriodIndex {
  byEventId: Map<string, DeviceOccurrence[]>
  byStart: Map<IsoDate, DeviceOccurrence[]>
  /** Filled for each start on first use, because normalizing every title is slow. */
  byStartAndTitle: Map<IsoDate, Map<string, DeviceOccurrence[]>>
}

const createGroup = (): DeviceOccurrence[] => []

const indexOccurrences = async (occurrences: DeviceOccurrence[], prefix: string) => {
  const index: PeriodIndex = {
    byEventId: new Map(),
    byStart: new Map(),
    byStartAndTitle: new Map(),
  }
  const slicer = createTimeSlicer()
  for (const occurrence of occurrences) {
    if (!occurrence.start.startsWith(prefix)) continue
    getOrCreate(index.byEventId, occurrence.eventId, createGroup).push(occurrence)
    getOrCreate(index.byStart, occurrence.start, createGroup).push(occurrence)
    if (slicer.isExpired()) await slicer.yieldControl()
  }
  return index
}

/** Use the `year` period for many lookups and `day` for a few. */
export const createOccurrenceIndex = (
  calendar: CalendarGateway,
  period: keyof typeof PERIODS = 'year',
): OccurrenceIndex => {
  const { prefixLength, durationMs } = PERIODS[period]
  const periodIndexes = new Map<string, PeriodIndex>()

  const indexPeriod = async (calendarId: string, prefix: string) => {
    const periodStart = Date.parse(prefix)
    // The margin covers all-day events, which start at midnight in the device zone.
    const occurrences = await calendar.listOccurrences({
      start: formatIsoInstant(periodStart - DAY_MS),
      end: formatIsoInstant(periodStart + durationMs + DAY_MS),
      calendarIds: [calendarId],
    })
    return indexOccurrences(occurrences, prefix)
  }

  const loadPeriod = async (calendarId: string, date: IsoDate) => {
    const prefix = date.slice(0, prefixLength)
    const key = `${prefix} ${calendarId}`
    const index = periodIndexes.get(key) ?? (await indexPeriod(calendarId, prefix))
    periodIndexes.set(key, index)
    return index
  }

  return {
    findByTitleAndStart: async (calendarId, snapshot) => {
      const start = getFirstStart(snapshot)
      const { byStart, byStartAndTitle } = await loadPeriod(calendarId, start)
      const group = byStart.get(start)
      if (!group) return []
      const byTitle = getOrCreate(byStartAndTitle, start, () =>
        groupByKey(group, ({ title }) => collapseWhitespace(title)),
      )
      return byTitle.get(collapseWhitespace(snapshot.title)) ?? []
    },
    groupByEvent: async (calendarId, date) => (await loadPeriod(calendarId, date)).byEventId,
  }
}
