import { CalendarError } from '@/services/calendar/CalendarError'
import type { StopReason, WriteError } from '@/types/history'

/** Ends the run. */
export class RunError extends Error {
  readonly stopReason: StopReason

  constructor(stopReason: StopReason, message: string) {
    super(message)
    this.name = 'RunError'
    this.stopReason = stopReason
  }
}

/** Fails one link. The run continues. */
export class LinkError extends Error {
  readonly code: WriteError

  constructor(code: WriteError, message: string) {
    super(message)
    this.name = 'LinkError'
    this.code = code
  }
}

export const throwStorageError = (cause: unknown): never => {
  throw new RunError('storageFailed', `The history store rejected a call: ${String(cause)}`)
}

/** Rethrows an error that concerns more than one link. */
export const getWriteError = (error: unknown): WriteError => {
  if (error instanceof LinkError) return error.code
  if (!(error instanceof CalendarError) || error.code === 'permissionDenied') throw error
  return error.code === 'calendarMissing' ? 'missing' : error.code
}

/** Rethrows an error that no service reports. */
export const getStopReason = (error: unknown): StopReason => {
  if (error instanceof RunError) return error.stopReason
  if (!(error instanceof CalendarError)) throw error
  const { code } = error
  return code === 'permissionDenied' || code === 'calendarMissing' ? code : 'interrupted'
}
