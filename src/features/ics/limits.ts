import type { FileEvent } from '@/types/event'
import { FileError, MAX_EVENT_COUNT } from '@/types/FileError'

/** A short rule can expand to 1,000 dates, so the file size alone does not bound the memory. */
const MAX_FILE_DATE_COUNT = 250_000
/** The dates of one event are read without yielding. This is every day for 13 years. */
const MAX_EVENT_DATE_COUNT = 5000

export const assertEventLimit = (eventCount: number): void => {
  if (eventCount <= MAX_EVENT_COUNT) return
  throw new FileError(
    'tooManyEvents',
    `eventCount ${eventCount} exceeds MAX_EVENT_COUNT ${MAX_EVENT_COUNT}`,
  )
}

const assertDateLimit = (dateCount: number, maxDateCount: number): void => {
  if (dateCount <= maxDateCount) return
  throw new FileError('tooManyDates', `dateCount ${dateCount} exceeds maxDateCount ${maxDateCount}`)
}

/** Throws when one event has too many extra dates, or too many excluded dates. */
export const assertEventDateLimit = (dateCount: number): void =>
  assertDateLimit(dateCount, MAX_EVENT_DATE_COUNT)

/** Returns a function that adds up extra and excluded dates, and throws past their limit. */
export const createDateCounter = (): ((event: FileEvent) => void) => {
  let dateCount = 0
  return ({ rDates, exDates }) => {
    dateCount += rDates.length + exDates.length
    assertDateLimit(dateCount, MAX_FILE_DATE_COUNT)
  }
}
