import { discardsGuests } from '@/features/history/discardsGuests'
import { findOccurrenceEdits } from '@/features/history/findOccurrenceEdits'
import { isEditedSinceWrite } from '@/features/history/isEditedSinceWrite'
import { getNextChange, isApplied } from '@/features/history/linkState'
import { copyFields, findChangedFields } from '@/features/snapshot/snapshotFields'
import type { DeviceEvent } from '@/types/device'
import type { IsoDate } from '@/types/event'
import type { ImportedEventLink } from '@/types/history'
import type { EventSnapshot } from '@/types/snapshot'
import type { Run } from './createRun'
import { classifyAbsence, findCurrentEvent } from './eventLookup'
import { LinkError } from './runErrors'

/** `current` is null for a create and `target` is null for a delete. */
export interface ResolvedChange {
  current: DeviceEvent | null
  target: EventSnapshot | null
}

/** Returns `after` with the edits of `current` in the fields that the change does not write. */
const mergeEdits = (before: EventSnapshot, after: EventSnapshot, current: EventSnapshot) => {
  const writtenFields = findChangedFields(before, after)
  const editedFields = findChangedFields(before, current)
  return copyFields(
    after,
    current,
    editedFields.filter(field => !writtenFields.includes(field)),
  )
}

const overwritesEdit = (
  before: EventSnapshot,
  current: EventSnapshot,
  target: EventSnapshot | null,
) => {
  const editedFields = findChangedFields(before, current)
  return target
    ? findChangedFields(current, target).some(field => editedFields.includes(field))
    : editedFields.length > 0
}

const createEditedError = ({ id }: DeviceEvent) =>
  new LinkError('edited', `The write would overwrite an edit of event id ${id}`)

/** A replacement must not bring back the occurrences that the user deleted from the original. */
const addExclusions = (target: EventSnapshot, original: EventSnapshot, starts: IsoDate[]) =>
  target.rrule !== null && target.start === original.start && starts.length > 0
    ? { ...target, exDates: [...new Set([...target.exDates, ...starts])].sort() }
    : target

/**
 * Reads the link's event and applies the link's next change to its current content. Rejects with a
 * `LinkError` when the event is gone or when the write would destroy an edit.
 */
export const resolveChange = async (
  run: Run,
  link: ImportedEventLink,
  canOverwriteEdits: boolean,
): Promise<ResolvedChange> => {
  const { before, after } = getNextChange(link)
  if (!before) return { current: null, target: after }

  const current = await findCurrentEvent(run, link, before)
  if (!current) {
    const failure = await classifyAbsence(run, link, before)
    throw new LinkError(failure, `eventKey ${link.eventKey} has no device event`)
  }

  const target = after && mergeEdits(before, after, current.snapshot)
  const isEdited = isApplied(link)
    ? await isEditedSinceWrite(link, current, run.occurrences, run.calendar)
    : overwritesEdit(before, current.snapshot, target) ||
      (!link.canDiscardGuests && discardsGuests(current, target, run.calendar))
  if (isEdited && !canOverwriteEdits) throw createEditedError(current)

  if (target && run.calendar.canUpdateInPlace(current.snapshot, target)) return { current, target }
  // `isEditedSinceWrite` has already compared the occurrences.
  if (isApplied(link) && !isEdited) return { current, target }

  // Deleting or replacing a series also deletes its changed occurrences.
  const { hasChangedOccurrence, absentStarts } = await findOccurrenceEdits(current, run.occurrences)
  if (!hasChangedOccurrence) {
    return { current, target: target && addExclusions(target, current.snapshot, absentStarts) }
  }
  if (canOverwriteEdits || link.canDiscardOccurrenceEdits) return { current, target }
  throw createEditedError(current)
}
