import { describeAlarm } from '@/features/formatting/alarmFormat'
import { formatDayAndMonth, formatShortDay, formatTimeSpan } from '@/features/formatting/dateFormat'
import { describeTimeZone } from '@/features/formatting/zoneFormat'
import { describeRecurrence } from '@/features/recurrence/describeRecurrence'
import { DAY_MS } from '@/features/timeZone/isoDate'
import { getDeviceDay } from '@/features/timeZone/localTime'
import { getDeviceTimeZone } from '@/features/timeZone/zoneRules'
import type { EventSchedule } from '@/types/event'
import type { EventMatch } from '@/types/match'
import type { EventSnapshot, SnapshotField } from '@/types/snapshot'
import { getCoveredDayRange, getDuration } from './eventTiming'

const MAX_EXCERPT_LENGTH = 240
const EXCERPT_CONTEXT_LENGTH = 40

export interface FieldDiff {
  field: SnapshotField
  /** Null when the file did not change the field. */
  change: { before: string; after: string } | null
  /** The user's own value, which applying the row would overwrite or delete. */
  editedValue: string | null
}

/** "Sat 6 Mar · 9:00 – 10:30". The span of a multi-day event names its days itself. */
export const formatDayAndTimeSpan = (span: Pick<EventSchedule, 'start' | 'end' | 'allDay'>) => {
  const { from, to } = getCoveredDayRange(span)
  const timeSpan = formatTimeSpan(span)
  const namesDays = to - from > DAY_MS || (!span.allDay && getDuration(span) === DAY_MS)
  return namesDays ? timeSpan : `${formatShortDay(span.start)} · ${timeSpan}`
}

/** Formats the time of `snapshot`, with its day or zone where they set it apart from `other`. */
export const formatComparedTime = (snapshot: EventSnapshot, other: EventSnapshot): string => {
  const { start, timeZone } = snapshot
  if (getDeviceDay(start) !== getDeviceDay(other.start)) return formatDayAndTimeSpan(snapshot)

  const timeSpan = formatTimeSpan(snapshot)
  if (timeSpan !== formatTimeSpan(other)) return timeSpan
  return `${timeSpan} · ${describeTimeZone(timeZone ?? getDeviceTimeZone(), start)}`
}

const formatField = (field: SnapshotField, snapshot: EventSnapshot, other: EventSnapshot) => {
  switch (field) {
    case 'time':
      return formatComparedTime(snapshot, other)
    case 'rrule':
      return describeRecurrence(snapshot) ?? 'Does not repeat'
    case 'exDates':
      return snapshot.exDates.map(formatDayAndMonth).join(' · ') || 'None'
    case 'alarms':
      return snapshot.alarms.map(describeAlarm).join(', ') || 'None'
    default:
      return snapshot[field] || 'None'
  }
}

/** Shortens a long `text` to the part where it first differs from `otherText`. */
const extractDifference = (text: string, otherText: string) => {
  if (text.length <= MAX_EXCERPT_LENGTH) return text
  let differenceIndex = 0
  while (differenceIndex < text.length && text[differenceIndex] === otherText[differenceIndex]) {
    differenceIndex += 1
  }

  const startIndex = Math.max(0, differenceIndex - EXCERPT_CONTEXT_LENGTH)
  const endIndex = startIndex + MAX_EXCERPT_LENGTH
  const excerpt = text.slice(startIndex, endIndex)
  return `${startIndex > 0 ? '…' : ''}${excerpt}${endIndex < text.length ? '…' : ''}`
}

const describeValue = (field: SnapshotField, snapshot: EventSnapshot, other: EventSnapshot) =>
  extractDifference(formatField(field, snapshot, other), formatField(field, other, snapshot))

/** Returns one diff for each field that the file changed or that conflicts with the user's edit. */
export const listFieldDiffs = (match: EventMatch): FieldDiff[] => {
  const { before, after, current, changedFields, conflictingFields } = match
  return [...new Set([...changedFields, ...conflictingFields])].map(field => ({
    field,
    change: changedFields.includes(field)
      ? { before: describeValue(field, before, after), after: describeValue(field, after, before) }
      : null,
    editedValue: conflictingFields.includes(field) ? describeValue(field, current, before) : null,
  }))
}
