import { formatIsoInstant, HOUR_MS } from '@/features/timeZone/isoDate'
import { createFileEvent } from '@test/factories/events'

/** Returns an instant in March 2027; `day` may exceed 31. The 1st is a Monday. */
export const getStart = (day, hour = 9) => formatIsoInstant(Date.UTC(2027, 2, day, hour))

export const getTime = (day, hour = 9) => ({
  start: getStart(day, hour),
  end: formatIsoInstant(Date.parse(getStart(day, hour)) + HOUR_MS),
})

const createUniqueUid = name => `${name}-7f3a9c1e52bd@club.example`

export const createEvent = (title, day, overrides = {}) =>
  createFileEvent({
    uid: createUniqueUid(`${title}-${day}`),
    title,
    timeZone: 'UTC',
    ...getTime(day),
    ...overrides,
  })

/** Four games, one each Saturday. */
export const createGames = () =>
  ['Northside', 'Harbour', 'Valley', 'Eastfield'].map((title, index) =>
    createEvent(title, 6 + 7 * index),
  )

export const regenerateUids = (events, version = 'v2') =>
  events.map(event => ({ ...event, uid: `${version}-${event.uid}` }))

export const numberUids = (events, prefix = '') =>
  events.map((event, index) => ({ ...event, uid: `${prefix}${index}` }))

export const changeEvent = (events, index, changes) =>
  events.map((event, eventIndex) => (eventIndex === index ? { ...event, ...changes } : event))

/** The overrides that make a series native or expanded on every platform. */
export const SERIES_FORMS = [
  ['a native series', {}],
  ['an expanded series', { timeZone: null, customTimeZone: { getOffset: () => 0 } }],
]

/** Training on 1, 8, 15 and 22 March. */
export const createSeries = (overrides = {}) =>
  createEvent('Training', 1, { rrule: 'FREQ=WEEKLY;COUNT=4', ...overrides })

/** Moves the training of `day` to the next day. */
export const createOverride = (day, overrides = {}) =>
  createSeries({ rrule: null, recurrenceId: getStart(day), ...getTime(day + 1), ...overrides })

export const createCancellation = day =>
  createOverride(day, { status: 'cancelled', ...getTime(day) })

/** Returns a series and its overrides as the parser does. */
export const combineSeries = (series, ...overrides) => [
  {
    ...series,
    exDates: [...series.exDates, ...overrides.map(override => override.recurrenceId)].sort(),
  },
  ...overrides,
]

export const getStarts = (...days) => days.map(day => getStart(day))
