import { findChangedFields } from '@/features/snapshot/snapshotFields'
import type { ImportedEventLink } from '@/types/history'
import type { SnapshotField } from '@/types/snapshot'

const DATE_FIELDS: SnapshotField[] = ['time', 'rrule', 'exDates']

/** Whether `link` creates its event, deletes it or changes its dates. */
export const changesDates = ({ previousSnapshot, writtenSnapshot }: ImportedEventLink) =>
  previousSnapshot === null ||
  writtenSnapshot === null ||
  findChangedFields(previousSnapshot, writtenSnapshot).some(field => DATE_FIELDS.includes(field))

/** Whether `link` deletes its event or changes its dates. */
export const replacesDates = (link: ImportedEventLink) =>
  link.previousSnapshot !== null && changesDates(link)
