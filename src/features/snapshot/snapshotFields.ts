import type { EventSnapshot, SnapshotField } from '@/types/snapshot'

const areListsEqual = (left: readonly unknown[], right: readonly unknown[]) => {
  if (left.length !== right.length) return false
  for (let index = 0; index < left.length; index++) {
    if (left[index] !== right[index]) return false
  }
  return true
}

// The zone of a single event does not affect its instants, so it counts only between series.
const areTimesEqual = (left: EventSnapshot, right: EventSnapshot) =>
  left.start === right.start &&
  (left.end ?? left.start) === (right.end ?? right.start) &&
  (left.rrule === null || right.rrule === null || left.timeZone === right.timeZone)

export const findChangedFields = (before: EventSnapshot, after: EventSnapshot): SnapshotField[] => {
  const fields: SnapshotField[] = []
  if (before === after) return fields
  if (before.title !== after.title) fields.push('title')
  if (!areTimesEqual(before, after)) fields.push('time')
  if (before.location !== after.location) fields.push('location')
  if (before.notes !== after.notes) fields.push('notes')
  if (before.url !== after.url) fields.push('url')
  if (before.rrule !== after.rrule) fields.push('rrule')
  if (!areListsEqual(before.exDates, after.exDates)) fields.push('exDates')
  if (!areListsEqual(before.alarms, after.alarms)) fields.push('alarms')
  return fields
}

/** Whether every property is equal, including those whose difference is not a changed field. */
export const areSnapshotsEqual = (left: EventSnapshot, right: EventSnapshot): boolean =>
  left.end === right.end &&
  left.allDay === right.allDay &&
  left.timeZone === right.timeZone &&
  findChangedFields(left, right).length === 0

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
