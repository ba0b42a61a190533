import { createEntries } from '@/features/preview/previewEntry'
import { findChangedFields } from '@/features/snapshot/snapshotFields'
import { formatIsoInstant } from '@/features/timeZone/isoDate'
import { createEventText } from './calendarText'
import { createParsedEvent, createSnapshot } from './events'

/** Converts `YYYY-MM-DDTHH:mm` in the device zone to a UTC instant. */
export const convertDeviceTime = localTime => formatIsoInstant(new Date(localTime).getTime())

export const createPreviewEntries = (...eventFields) =>
  createEntries(eventFields.map(fields => createParsedEvent(fields)))

export const listEntryIds = entries => entries.map(entry => entry.event.id)

/** Returns a match between two snapshots, each given by its overrides. */
export const createSnapshotMatch = ({
  before = {},
  after = {},
  current = before,
  ...overrides
} = {}) => ({
  linkedEvents: [],
  importedAt: '2027-01-02T12:00:00Z',
  before: createSnapshot(before),
  after: createSnapshot(after),
  current: createSnapshot(current),
  changedFields: findChangedFields(createSnapshot(before), createSnapshot(after)),
  conflictingFields: [],
  isOlder: false,
  ...overrides,
})

/** Returns a one-hour VEVENT at the floating time `start`, with a UID derived from `title`. */
export const createHourEventText = (title, start, ...lines) =>
  createEventText(
    `UID:${encodeURIComponent(title)}@club.example`,
    `SUMMARY:${title}`,
    `DTSTART:${start}`,
    'DURATION:PT1H',
    ...lines,
  )
