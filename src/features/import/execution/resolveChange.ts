import { findOccurrenceEdits } from '@/features/history/findOccurrenceEdits'
import { isEditedSinceWrite } from '@/features/history/isEditedSinceWrite'
import { getNextChange, isApplied } from '@/features/history/linkState'
import { copyFields, findChangedFields } from '@/features/snapshot/snapshotFields'
import type { DeviceEvent } from '@/types/device'
import type { ImportedEventLink } from '@/types/history'
import type { EventSnapshot } from '@/types/snapshot'
import type { Run } from './createRun'
import { findCurrentEvent } from './eventLookup'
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

/** Deleting the original series also deletes its changed occurrences and its exclusions. */
const buildReplacement = async (
  run: Run,
  original: DeviceEvent,
  target: EventSnapshot,
  canOverwriteEdits: boolean,
): Promise<EventSnapshot> => {
  const edits = await findOccurrenceEdits(original, run.occurrences)
  if (edits.hasChangedOccurrence && !canOverwriteEdits) throw createEditedError(original)
  if (canOverwriteEdits || target.rrule === null || target.start !== original.snapshot.start)
    return target
  return { ...target, exDates: [...new Set([...target.exDates, ...edits.deletedStarts])].sort() }
}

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
  if (!current) throw new LinkError('missing', `eventKey ${link.eventKey} has no device event`)

  const target = after && mergeEdits(before, after, current.snapshot)
  const isEdited = isApplied(link)
    ? await isEditedSinceWrite(link, current, run.occurrences)
    : overwritesEdit(before, current.snapshot, target)
  if (isEdited && !canOverwriteEdits) throw createEditedError(current)

  if (!target || run.calendar.canUpdateInPlace(current.snapshot, target)) return { current, target }
  return { current, target: await buildReplacement(run, current, target, canOverwriteEdits) }
}
