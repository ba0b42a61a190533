import { addToGroup, getOrCreate, groupByKey } from '@/features/collections/maps'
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

type OccurrenceGroups = Map<string, DeviceOccurrence[]>

/** Each grouping is built on first use: an import mostly needs `start`, and an undo `eventId`. */
interface PeriodIndex {
  prefix: string
  occurrences: DeviceOccurrence[]
  groupsByField: { eventId?: OccurrenceGroups; start?: OccurrenceGroups }
  byStartAndTitle: Map<IsoDate, OccurrenceGroups>
}

const buildGroups = async (index: PeriodIndex, field: 'eventId' | 'start') => {
  const groups: OccurrenceGroups = new Map()
  const slicer = createTimeSlicer()
  for (const occurrence of index.occurrences) {
    if (!occurrence.start.startsWith(index.prefix)) continue
    addToGroup(groups, occurrence[field], occurrence)
    if (slicer.isExpired()) await slicer.yieldControl()
  }
  index.groupsByField[field] = groups
  return groups
}

/** Use the `year` period for many lookups and `day` for a few. */
export const createOccurrenceIndex = (
  calendar: CalendarGateway,
  period: keyof typeof PERIODS = 'year',
): OccurrenceIndex => {
  const { prefixLength, durationMs } = PERIODS[period]
  const periodIndexes = new Map<string, PeriodIndex>()

  const indexPeriod = async (calendarId: string, prefix: string): Promise<PeriodIndex> => {
    const periodStart = Date.parse(prefix)
    // The margin covers all-day events, which start at midnight in the device zone.
    const occurrences = await calendar.listOccurrences({
      start: formatIsoInstant(periodStart - DAY_MS),
      end: formatIsoInstant(periodStart + durationMs + DAY_MS),
      calendarIds: [calendarId],
    })
    return { prefix, occurrences, groupsByField: {}, byStartAndTitle: new Map() }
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
      const index = await loadPeriod(calendarId, start)
      const byStart = index.groupsByField.start ?? (await buildGroups(index, 'start'))
      const group = byStart.get(start)
      if (!group) return []
      const byTitle = getOrCreate(index.byStartAndTitle, start, () =>
        groupByKey(group, ({ title }) => collapseWhitespace(title)),
      )
      return byTitle.get(collapseWhitespace(snapshot.title)) ?? []
    },
    groupByEvent: async (calendarId, date) => {
      const index = await loadPeriod(calendarId, date)
      return index.groupsByField.eventId ?? buildGroups(index, 'eventId')
    },
  }
}
