import type { IsoDate } from '@/types/event'
import type { EventSnapshot, SnapshotField } from '@/types/snapshot'

import { findOccurrence } from './findOccurrence'
import { copyFields, findChangedFields } from './snapshotFields'

/** What is known about one imported device event. */
export interface SnapshotVersions {
  /** As the earlier file stated it. */
  base: EventSnapshot
  /** As the latest import left it on the device. */
  written: EventSnapshot
  /** As the device shows it now. */
  current: EventSnapshot
  hasChosenReminder: boolean
}

interface MergeResult {
  writtenSnapshot: EventSnapshot
  changedFields: SnapshotField[]
  /** User edits that `writtenSnapshot` overwrites. */
  conflictingFields: SnapshotField[]
}

/** Returns the fields that the user edited, including edits that an earlier update kept. */
export const findEditedFields = (versions: SnapshotVersions): SnapshotField[] => {
  const { base, written, current, hasChosenReminder } = versions
  if (current === base && current === written) return []
  // An import can write values of these fields that `base` does not have.
  const isSetByImport = (field: SnapshotField) =>
    field === 'exDates' || (field === 'alarms' && hasChosenReminder)
  return [
    ...findChangedFields(base, current).filter(field => !isSetByImport(field)),
    ...findChangedFields(written, current).filter(isSetByImport),
  ]
}

/** Returns the exclusions of `source` as occurrence starts of `target`. */
const alignExclusions = (source: EventSnapshot, target: EventSnapshot): IsoDate[] => {
  const { start, rrule, timeZone, exDates } = source
  return start === target.start && rrule === target.rrule && timeZone === target.timeZone
    ? exDates
    : exDates.flatMap(exDate => findOccurrence(target, exDate)?.start ?? [])
}

/** Adds to the exclusions of `next` those that the device has and the earlier file did not state. */
const mergeExclusions = (
  { base, current }: SnapshotVersions,
  next: EventSnapshot,
  merged: EventSnapshot,
) => {
  if (merged.rrule === null) return { exDates: [], isChanged: false }

  const baseStarts = new Set(alignExclusions(base, merged))
  const currentStarts = new Set(alignExclusions(current, merged))
  const keptStarts = [...currentStarts].filter(start => !baseStarts.has(start))
  const exDates = [...new Set([...alignExclusions(next, merged), ...keptStarts])].sort()
  const differsFromStarts = (starts: Set<IsoDate>) =>
    exDates.length !== starts.size || exDates.some(start => !starts.has(start))
  return { exDates, isChanged: differsFromStarts(currentStarts) && differsFromStarts(baseStarts) }
}

/** Applies to the device content the fields in which `next` differs from `reference`. */
const applyDifferences = (
  versions: SnapshotVersions,
  reference: EventSnapshot,
  next: EventSnapshot,
): MergeResult => {
  const { current, hasChosenReminder } = versions
  const differingFields = findChangedFields(reference, next)
  if (differingFields.length === 0) {
    return { writtenSnapshot: current, changedFields: [], conflictingFields: [] }
  }

  const copiedFields = differingFields.filter(
    field => field !== 'exDates' && !(field === 'alarms' && hasChosenReminder),
  )
  const merged = copyFields(current, next, copiedFields)
  const { exDates, isChanged } = mergeExclusions(versions, next, merged)
  const overwrittenFields = findChangedFields(current, merged)
  // An exclusion by the user can stand for an edited occurrence, which rescheduling would orphan.
  const isRescheduled = overwrittenFields.includes('time') || overwrittenFields.includes('rrule')
  return {
    writtenSnapshot: { ...merged, exDates },
    changedFields: isChanged ? [...copiedFields, 'exDates'] : copiedFields,
    conflictingFields: findEditedFields(versions).filter(field =>
      field === 'exDates' ? isRescheduled : overwrittenFields.includes(field),
    ),
  }
}

/** Three-way merge: applies only the fields that the file changed, so other user edits survive. */
export const mergeSnapshots = (versions: SnapshotVersions, next: EventSnapshot): MergeResult =>
  applyDifferences(versions, versions.base, next)

/** Applies every field of `next`. Extra exclusions and a chosen reminder stay. */
export const overwriteSnapshot = (versions: SnapshotVersions, next: EventSnapshot): MergeResult =>
  applyDifferences(versions, versions.current, next)
