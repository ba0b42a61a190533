import type { DeviceCalendar } from '@/types/device'

const NATIVE_DATE_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/

/** Both native date parsers require milliseconds. */
export const parseNativeDate = (value: string): number => {
  if (!NATIVE_DATE_PATTERN.test(value)) throw new Error(`Unparseable date: "${value}"`)
  return Date.parse(value)
}

export const serializeDate = (instant: number): string => new Date(instant).toISOString()

/** Returns `YYYYMMDDTHHmmssZ`. */
export const serializeBasicDate = (instant: number): string =>
  serializeDate(instant).replace(/[-:]|\.\d+/g, '')

export const serializeCalendar = ({ isWritable, ...calendar }: DeviceCalendar) => ({
  ...calendar,
  allowsModifications: isWritable,
})
