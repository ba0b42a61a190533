export type CalendarErrorCode = 'permissionDenied' | 'calendarMissing' | 'readOnly' | 'rejected'

export class CalendarError extends Error {
  readonly code: CalendarErrorCode

  constructor(code: CalendarErrorCode, message: string) {
    super(message)
    this.name = 'CalendarError'
    this.code = code
  }
}
