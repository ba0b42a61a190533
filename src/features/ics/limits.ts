import type { FileEvent } from '@/types/event'
import { FileError, MAX_EVENT_COUNT } from '@/types/FileError'

/** A short rule can expand to 1,000 dates, so the file size alone does not bound the memory. */
const MAX_LISTED_DATE_COUNT = 250_000

export const assertEventLimit = (eventCount: number): void => {
  if (eventCount <= MAX_EVENT_COUNT) return
  throw new FileError(
    'tooManyEvents',
    `eventCount ${eventCount} exceeds MAX_EVENT_COUNT ${MAX_EVENT_COUNT}`,
  )
}

export const assertDateLimit = (dateCount: number): void => {
  if (dateCount <= MAX_LISTED_DATE_COUNT) return
  throw new FileError(
    'tooManyEvents',
    `dateCount ${dateCount} exceeds MAX_LISTED_DATE_COUNT ${MAX_LISTED_DATE_COUNT}`,
  )
}

/** Returns a function that adds up extra and excluded dates, and throws past their limit. */
export const createDateCounter = (): ((event: FileEvent) => void) => {
  let dateCount = 0
  return ({ rDates, exDates }) => {
    dateCount += rDates.length + exDates.length
    assertDateLimit(dateCount)
  }
}
