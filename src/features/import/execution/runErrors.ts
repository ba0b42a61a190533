import type { LinkFailure } from '@/features/history/linkState'
import { CalendarError } from '@/services/calendar/CalendarError'
import type { StopReason } from '@/types/history'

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
  readonly code: LinkFailure

  constructor(code: LinkFailure, message: string) {
    super(message)
    this.name = 'LinkError'
    this.code = code
  }
}

export const throwStorageError = (cause: unknown): never => {
  throw new RunError('storageFailed', `The history store rejected a call: ${String(cause)}`)
}

/** Rethrows an error that concerns more than one link. */
export const getLinkFailure = (error: unknown): LinkFailure => {
  if (error instanceof RunError) throw error
  if (error instanceof LinkError) return error.code
  if (!(error instanceof CalendarError)) return 'rejected'
  if (error.code === 'permissionDenied') throw error
  return error.code === 'calendarMissing' ? 'missing' : error.code
}

export const getStopReason = (error: unknown): StopReason => {
  if (error instanceof RunError) return error.stopReason
  const code = error instanceof CalendarError ? error.code : null
  return code === 'permissionDenied' || code === 'calendarMissing' ? code : 'interrupted'
}
