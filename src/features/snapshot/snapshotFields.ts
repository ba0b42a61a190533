import type { EventSnapshot, SnapshotField } from '@/types/snapshot'

const SNAPSHOT_FIELDS: SnapshotField[] = [
  'title',
  'time',
  'location',
  'notes',
  'url',
  'rrule',
  'exDates',
  'alarms',
]

const areListsEqual = (left: readonly unknown[], right: readonly unknown[]) =>
  left.length === right.length && left.every((value, index) => value === right[index])

// The zone of a single event does not affect its instants, so it counts only between series.
const areTimesEqual = (left: EventSnapshot, right: EventSnapshot) =>
  left.start === right.start &&
  (left.end ?? left.start) === (right.end ?? right.start) &&
  (left.rrule === null || right.rrule === null || left.timeZone === right.timeZone)

const isFieldEqual = (left: EventSnapshot, right: EventSnapshot, field: SnapshotField) => {
  switch (field) {
    case 'time':
      return areTimesEqual(left, right)
    case 'exDates':
    case 'alarms':
      return areListsEqual(left[field], right[field])
    default:
      return left[field] === right[field]
  }
}

export const findChangedFields = (before: EventSnapshot, after: EventSnapshot): SnapshotField[] =>
  SNAPSHOT_FIELDS.filter(field => !isFieldEqual(before, after, field))

const pickField = (snapshot: EventSnapshot, field: SnapshotField): Partial<EventSnapshot> => {
  const { start, end, allDay, timeZone } = snapshot
  return field === 'time' ? { start, end, allDay, timeZone } : { [field]: snapshot[field] }
}

/** Returns `target` with the given fields taken from `source`. */
export const copyFields = (
  target: EventSnapshot,
  source: EventSnapshot,
  fields: SnapshotField[],
): EventSnapshot =>
  fields.reduce((snapshot, field) => ({ ...snapshot, ...pickField(source, field) }), target)
