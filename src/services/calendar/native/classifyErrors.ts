import { CalendarError, type CalendarErrorCode } from '../CalendarError'
import type { NativeCalendarModule } from './NativeCalendarModule'

export const getErrorMessage = (error: unknown): string =>
  error instanceof Error ? error.message : String(error)

// Native messages are localised and differ by platform, so the cause comes from the device's state.
const findErrorCode = async (
  nativeModule: NativeCalendarModule,
  calendarId?: string,
): Promise<CalendarErrorCode> => {
  if ((await nativeModule.checkPermissions()) !== 'authorized') return 'permissionDenied'
  if (calendarId === undefined) return 'rejected'

  const calendar = (await nativeModule.findCalendars()).find(({ id }) => id === calendarId)
  if (!calendar) return 'calendarMissing'
  return calendar.allowsModifications ? 'rejected' : 'readOnly'
}

/** Runs `operation`, which writes to `calendarId` if given, and rejects only with `CalendarError`. */
export const classifyErrors = async <Result>(
  nativeModule: NativeCalendarModule,
  operation: () => Promise<Result>,
  calendarId?: string,
): Promise<Result> => {
  try {
    return await operation()
  } catch (error) {
    if (error instanceof CalendarError) throw error
    const code = await findErrorCode(nativeModule, calendarId).catch(() => 'rejected' as const)
    throw new CalendarError(code, getErrorMessage(error))
  }
}
