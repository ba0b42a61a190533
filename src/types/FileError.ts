export const MAX_FILE_BYTES = 10 * 1024 * 1024
export const MAX_EVENT_COUNT = 5000

export type FileErrorCode =
  | 'unreadable'
  | 'empty'
  | 'tooLarge'
  | 'notCalendar'
  | 'truncated'
  | 'noEvents'
  | 'tooManyEvents'
  | 'tooManyDates'

/** A file that cannot be previewed. The Parsing screen maps `code` to a message. */
export class FileError extends Error {
  readonly code: FileErrorCode

  constructor(code: FileErrorCode, message: string) {
    super(message)
    this.name = 'FileError'
    this.code = code
  }
}
