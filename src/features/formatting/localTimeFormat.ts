// Formats local times (see timeZone/localTime.ts) in the device locale. The formatters use UTC, so
// one set serves every zone and stays valid when the device zone changes.

import { getOrCreate } from '@/features/collections/maps'
import { DAY_MS, MINUTE_MS } from '@/features/timeZone/isoDate'
import { getLocalMidnight } from '@/features/timeZone/localTime'

type LocalTimeFormatter = (localTime: number) => string

/** Each Intl call crosses into platform code, so results are cached by `normalizeTime`'s value. */
const createFormatter = (
  options: Intl.DateTimeFormatOptions,
  normalizeTime = getLocalMidnight,
): LocalTimeFormatter => {
  const textByTime = new Map<number, string>()
  let dateTimeFormat: Intl.DateTimeFormat | undefined

  const formatUncached = (time: number) => {
    dateTimeFormat ??= new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' })
    return dateTimeFormat.format(time)
  }
  return localTime => getOrCreate(textByTime, normalizeTime(localTime), formatUncached)
}

/** The formatter adds the year to a day outside the current year. */
const createDayFormatter = (options: Intl.DateTimeFormatOptions): LocalTimeFormatter => {
  const formatWithoutYear = createFormatter(options)
  const formatWithYear = createFormatter({ ...options, year: 'numeric' })
  return localTime =>
    new Date(localTime).getUTCFullYear() === new Date(Date.now()).getFullYear()
      ? formatWithoutYear(localTime)
      : formatWithYear(localTime)
}

const getWholeMinuteOfDay = (localTime: number) =>
  Math.floor((localTime - getLocalMidnight(localTime)) / MINUTE_MS) * MINUTE_MS

export const LOCAL_FORMATTERS = {
  time: createFormatter({ hour: 'numeric', minute: '2-digit' }, getWholeMinuteOfDay),
  longDay: createDayFormatter({ weekday: 'long', day: 'numeric', month: 'long' }),
  shortDay: createDayFormatter({ weekday: 'short', day: 'numeric', month: 'short' }),
  dayAndMonth: createDayFormatter({ day: 'numeric', month: 'long' }),
  dayAndShortMonth: createDayFormatter({ day: 'numeric', month: 'short' }),
  fullDay: createFormatter({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }),
  fullDate: createFormatter({ day: 'numeric', month: 'long', year: 'numeric' }),
  // The month grid is Gregorian, whichever calendar the locale uses.
  month: createFormatter({ month: 'long', year: 'numeric', calendar: 'gregory' }),
}

const formatDayAndTime = (localTime: number) =>
  `${LOCAL_FORMATTERS.dayAndShortMonth(localTime)}, ${LOCAL_FORMATTERS.time(localTime)}`

/**
 * "9:00 – 10:30". Days are named only when the span is not within the day of `referenceTime`. An
 * end at the following midnight is within that day, unless the span lasts the full 24 hours.
 */
export const formatLocalSpan = (start: number, end: number, referenceTime = start): string => {
  const day = getLocalMidnight(start)
  if (end > day + DAY_MS || end - start === DAY_MS) {
    return `${formatDayAndTime(start)} – ${formatDayAndTime(end)}`
  }
  const isOnReferenceDay = day === getLocalMidnight(referenceTime)
  const startText = isOnReferenceDay ? LOCAL_FORMATTERS.time(start) : formatDayAndTime(start)
  return end === start ? startText : `${startText} – ${LOCAL_FORMATTERS.time(end)}`
}
