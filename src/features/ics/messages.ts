// Sentences that the user reads, in `FileEvent.warnings` and `DroppedEvent.reason`.

export const DROP_REASONS = {
  missingStart: 'It has no start date.',
  invalidStart: 'Its start date could not be read.',
  invalidRecurrenceId: 'It changes one date of a repeating event, but that date could not be read.',
  superseded: 'The file has a newer version of it, with another title and date.',
}

export const WARNINGS = {
  invalidEnd: 'Its end could not be read, so only its start is used.',
  endBeforeStart: 'It ends before it starts, so only its start is used.',
  invalidRule: 'Its repeat rule could not be read, so its repeats are left out.',
  invalidExclusion: 'Some of its skipped dates could not be read, so they may still be added.',
  invalidExtraDate: 'Some of its extra dates could not be read, so they are left out.',
  rangeWithoutSeries:
    'This change also applies to later dates, but the file does not list them. Only this date is used.',
  shortenedSeries:
    'It repeats in a way that calendars cannot store, so its latest dates are left out.',
  undatedCancellation:
    'This cancellation does not say when the event is, so the time it was sent is shown.',
}

const MAX_TZID_LENGTH = 80

const quoteTzid = (tzid: string): string => `“${tzid.slice(0, MAX_TZID_LENGTH)}”`

export const describeUnknownZone = (tzid: string): string =>
  `The time zone ${quoteTzid(tzid)} is unknown, so your own time zone is used. Check the time.`

export const describeApproximateZone = (tzid: string): string =>
  `The time zone ${quoteTzid(tzid)} is unknown, so the time may be an hour off in summer.`
