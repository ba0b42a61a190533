import { findEditedFields } from '@/features/snapshot/mergeSnapshots'
import type { LinkedEvent } from '@/types/match'
import type { EventSnapshot, SnapshotField } from '@/types/snapshot'

import { getCopyKey, getVersions } from './linkedEvent'

/** The copy of a file event to which a device event belongs. */
interface CopyIdentity {
  calendarId: string
  /** Null for the first import of the file event. */
  groupKey: string | null
}

/** What applying a row does to one device event. */
export interface DeviceChange extends CopyIdentity {
  /** Null for a create. */
  linkedEvent: LinkedEvent | null
  fileSnapshot: EventSnapshot
  /** Null for a delete. */
  writtenSnapshot: EventSnapshot | null
  hasChosenReminder: boolean
  /** Empty when the file has not changed this device event. */
  changedFields: SnapshotField[]
  conflictingFields: SnapshotField[]
}

/** `chosenAlarms` is null when the file's alarms apply. */
export const buildCreation = (
  { calendarId, groupKey }: CopyIdentity,
  fileSnapshot: EventSnapshot,
  chosenAlarms: number[] | null,
): DeviceChange => ({
  calendarId,
  groupKey,
  linkedEvent: null,
  fileSnapshot,
  writtenSnapshot: chosenAlarms ? { ...fileSnapshot, alarms: chosenAlarms } : fileSnapshot,
  hasChosenReminder: chosenAlarms !== null,
  changedFields: ['exDates'],
  conflictingFields: [],
})

/** Returns the update that leaves the device event as it is. */
export const buildEmptyUpdate = (linkedEvent: LinkedEvent): DeviceChange => ({
  calendarId: linkedEvent.link.calendarId,
  groupKey: getCopyKey(linkedEvent.link),
  linkedEvent,
  fileSnapshot: linkedEvent.link.fileSnapshot,
  writtenSnapshot: getVersions(linkedEvent).current,
  hasChosenReminder: linkedEvent.link.hasChosenReminder,
  changedFields: [],
  conflictingFields: [],
})

export const buildDeletion = (linkedEvent: LinkedEvent): DeviceChange => ({
  ...buildEmptyUpdate(linkedEvent),
  writtenSnapshot: null,
  changedFields: ['exDates'],
  conflictingFields: findEditedFields(getVersions(linkedEvent)),
})
