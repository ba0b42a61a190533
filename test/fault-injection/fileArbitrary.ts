import fc from 'fast-check'
import { DAY_MS, formatIsoDay, formatIsoInstant, HOUR_MS } from '@/features/timeZone/isoDate'
import { createFileEvent } from '@test/factories/events'

const TITLES = ['League match', 'Training', 'Club meeting', 'Tournament']
// All occurrences fall in February and early March, when London time is UTC.
const FIRST_DAY = Date.parse('2027-02-01T00:00:00Z')
const WEEK_MS = 7 * DAY_MS

const getSpan = instant => ({
  start: formatIsoInstant(instant),
  end: formatIsoInstant(instant + HOUR_MS),
})

/** Each form returns the fields of the one or two VEVENTs of a UID. */
const FORMS = {
  single: () => [{}],
  cancelled: () => [{ status: 'cancelled' }],
  absent: () => [],
  allDay: instant => [
    {
      start: formatIsoDay(instant),
      end: formatIsoDay(instant + DAY_MS),
      allDay: true,
      timeZone: null,
    },
  ],
  series: (_instant, rrule) => [{ rrule }],
  firstExcluded: (instant, rrule) => [{ rrule, exDates: [formatIsoInstant(instant)] }],
  secondExcluded: (instant, rrule) => [{ rrule, exDates: [formatIsoInstant(instant + WEEK_MS)] }],
  secondMoved: (instant, rrule) => [
    ...FORMS.secondExcluded(instant, rrule),
    {
      recurrenceId: formatIsoInstant(instant + WEEK_MS),
      ...getSpan(instant + WEEK_MS + 2 * HOUR_MS),
    },
  ],
  expanded: instant => [
    { rDates: [1, 2].map(weekCount => getSpan(instant + weekCount * WEEK_MS)) },
  ],
}

const createVersionArbitrary = (title, index) =>
  fc
    .record({
      form: fc.constantFrom(...Object.keys(FORMS)),
      hour: fc.constantFrom(9, 14),
      occurrenceCount: fc.constantFrom(3, 4),
      location: fc.constantFrom(null, 'Pitch 2'),
      alarms: fc.constantFrom([], [{ minutesBefore: 15 }]),
    })
    .map(({ form, hour, occurrenceCount, ...fields }) => {
      const instant = FIRST_DAY + index * DAY_MS + hour * HOUR_MS
      const uid = `9f3c7a1be04d5c2${index}@club.example`
      return FORMS[form](instant, `FREQ=WEEKLY;COUNT=${occurrenceCount}`).map(formFields =>
        createFileEvent({ uid, title, ...getSpan(instant), ...fields, ...formFields }),
      )
    })

/** The parsed events of one version of a four-event schedule. */
export const fileArbitrary = fc
  .tuple(...TITLES.map(createVersionArbitrary))
  .map(versions => versions.flat())
