import { addToGroup } from '@/features/collections/maps'
import { getTitleAndTimeKey, normalizeTitle } from '@/features/matching/fingerprint'
import { expandOccurrences } from '@/features/recurrence/expandOccurrences'
import { isSeries } from '@/features/recurrence/isSeries'
import { mapInSlices, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import { DAY_MS, formatIsoInstant, parseIsoDate } from '@/features/timeZone/isoDate'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { DeviceOccurrence } from '@/types/device'
import type { ParsedEvent } from '@/types/event'

/** A series is compared by its first occurrences. The period holds two of a yearly rule. */
const SAMPLE_DURATION_MS = 372 * DAY_MS
const MAX_SAMPLE_COUNT = 60
/** The user may have moved or deleted some occurrences of their copy. */
const MIN_PRESENT_RATIO = 0.75
/** A longer period without events is not queried, because iOS needs a call per four years. */
const MAX_GAP_MS = 4 * 365 * DAY_MS

interface TargetCalendar {
  calendarId: string
  /** Device events that belong to rows through their links. */
  linkedEventIds: ReadonlySet<string | null>
}

type OccurrenceIndex = Map<string, DeviceOccurrence[]>

/** The margin of a day covers all-day events, which start at midnight in the device zone. */
const getQueryRange = (event: ParsedEvent) => {
  const start = parseIsoDate(event.start)
  return { from: start - DAY_MS, to: start + DAY_MS + (isSeries(event) ? SAMPLE_DURATION_MS : 0) }
}

const mergeRanges = (ranges: { from: number; to: number }[]) => {
  const mergedRanges: typeof ranges = []
  for (const range of ranges.sort((left, right) => left.from - right.from)) {
    const lastRange = mergedRanges[mergedRanges.length - 1]
    if (!lastRange || range.from - lastRange.to > MAX_GAP_MS) mergedRanges.push(range)
    else lastRange.to = Math.max(lastRange.to, range.to)
  }
  return mergedRanges
}

/** Removes from `index` the occurrences that stand for the series, if it has enough of them. */
const takeSeries = (event: ParsedEvent, index: OccurrenceIndex) => {
  const to = parseIsoDate(event.start) + SAMPLE_DURATION_MS
  const groups = expandOccurrences(event, { to, limit: MAX_SAMPLE_COUNT }).occurrences.map(
    occurrence => index.get(getTitleAndTimeKey({ title: event.title, ...occurrence })) ?? [],
  )
  const lastOccurrence = groups[groups.length - 1]?.[0]
  const presentCount = groups.filter(group => group.length > 0).length
  if (!lastOccurrence || presentCount < groups.length * MIN_PRESENT_RATIO) return false

  const isSingleEvent = presentCount === 1 && !lastOccurrence.isRecurring
  if (isSingleEvent && expandOccurrences(event, { limit: 1 }).isTruncated) return false
  groups.forEach(group => group.shift())
  return true
}

/** Removes from `index` one accepted occurrence with the title and time of `event`. */
const takeOccurrence = (
  event: ParsedEvent,
  index: OccurrenceIndex,
  isAccepted: (occurrence: DeviceOccurrence) => boolean,
) => {
  const group = index.get(getTitleAndTimeKey(event)) ?? []
  const occurrenceIndex = group.findIndex(isAccepted)
  if (occurrenceIndex >= 0) group.splice(occurrenceIndex, 1)
  return occurrenceIndex >= 0
}

/**
 * Returns the `rows` that the target calendar already shows with the same title and time. A failed
 * query rejects, because continuing could write doubles.
 */
export const findExistingRows = async (
  rows: ParsedEvent[],
  { calendarId, linkedEventIds }: TargetCalendar,
  gateway: CalendarGateway,
  slicer: TimeSlicer,
): Promise<Set<ParsedEvent>> => {
  const index: OccurrenceIndex = new Map()
  const titles = new Set<string>()
  const addOccurrence = (occurrence: DeviceOccurrence) => {
    if (linkedEventIds.has(occurrence.eventId)) return
    addToGroup(index, getTitleAndTimeKey(occurrence), occurrence)
    titles.add(normalizeTitle(occurrence.title))
  }
  for (const { from, to } of mergeRanges(await mapInSlices(rows, getQueryRange, slicer))) {
    const range = { start: formatIsoInstant(from), end: formatIsoInstant(to) }
    const occurrences = await gateway.listOccurrences({ ...range, calendarIds: [calendarId] })
    await mapInSlices(occurrences, addOccurrence, slicer)
  }

  const candidates = rows.filter(row => titles.has(normalizeTitle(row.title)))
  const existingRows = new Set<ParsedEvent>()
  const addRows = (takeRow: (row: ParsedEvent) => boolean) => {
    const addRow = (row: ParsedEvent) => {
      if (!existingRows.has(row) && takeRow(row)) existingRows.add(row)
    }
    return mapInSlices(candidates, addRow, slicer)
  }
  // Of two rows with one title and time, the one at the device event's location is the copy.
  await addRows(row =>
    isSeries(row)
      ? takeSeries(row, index)
      : takeOccurrence(row, index, ({ location }) => location === row.location),
  )
  await addRows(row => !isSeries(row) && takeOccurrence(row, index, () => true))
  return existingRows
}
