import { screen } from '@testing-library/react-native'
import { DAY_MS, formatIsoDay } from '@/features/timeZone/isoDate'
import { createCalendarText, createEventText } from '@test/factories/calendarText'
import { createSnapshot } from '@test/factories/events'
import { createTitledCalendarText, createTitledEventText } from '@test/factories/sampleCalendars'
import { FAMILY_CALENDAR, WORK_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { doublePressButton } from '@test/support/doublePressButton'
import { renderApp } from '@test/support/renderApp'
import {
  confirmImport,
  importFile,
  openPreview,
  openSummary,
  pressButton,
  pressControl,
  returnToForeground,
} from '@test/support/userActions'

const createTrainingCalendarText = (...lines) =>
  createCalendarText(createTitledEventText('Training', { lines }))

let services

const summarizeFile = async (content, calendarTitle) => {
  await openPreview(services, content)
  await openSummary(calendarTitle)
}

beforeEach(async () => {
  services = await renderApp()
})

describe('counts', () => {
  it('counts new and flagged events', async () => {
    await summarizeFile(createTitledCalendarText('Training', 'Claim your prize'))

    expect(screen.getByLabelText('2 New')).toBeOnTheScreen()
    expect(screen.getByLabelText('1 Flagged')).toBeOnTheScreen()
  })

  it('counts a cancelled event as removed', async () => {
    await importFile(services, createTrainingCalendarText())

    await summarizeFile(createTrainingCalendarText('STATUS:CANCELLED'))

    expect(screen.getByLabelText('1 Removed')).toBeOnTheScreen()
  })

  it('counts again after an event is excluded in Event detail', async () => {
    await summarizeFile(createTitledCalendarText('Training', 'Claim your prize'))

    await pressButton('Claim your prize')
    await pressControl('switch', 'Include in import')
    await pressButton('Done')

    expect(await screen.findByLabelText('1 New')).toBeOnTheScreen()
  })

  it('says that there is nothing to import when every event is skipped', async () => {
    await importFile(services, createTrainingCalendarText())

    await summarizeFile(createTrainingCalendarText())

    expect(screen.getByRole('heading', { name: 'Nothing to import' })).toBeOnTheScreen()
  })
})

describe('"Check before you import"', () => {
  it('is absent for a file without notices', async () => {
    await summarizeFile(createTrainingCalendarText())

    expect(screen.queryByText('Check before you import')).toBeNull()
  })

  it.each([
    ['a private event', createTrainingCalendarText('CLASS:PRIVATE'), /private marking/],
    [
      'an expanded series',
      createTrainingCalendarText('RRULE:FREQ=HOURLY;COUNT=3'),
      /as 3 single events/,
    ],
    [
      'a dropped event',
      createCalendarText(createTitledEventText('Training'), createEventText('SUMMARY:Raffle')),
      /^Cannot be imported/,
    ],
    [
      'text that is not UTF-8',
      Buffer.from(createTitledCalendarText('Café'), 'latin1'),
      /not UTF-8/,
    ],
  ])('explains %s', async (_description, content, expectedMessage) => {
    await summarizeFile(content)

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
  })

  it('says that an event already in the target is skipped', async () => {
    const snapshot = createSnapshot({ title: 'Training', end: '2027-03-06T10:00:00Z' })
    services.calendar.user.addEvent(FAMILY_CALENDAR.id, snapshot)

    await summarizeFile(createTrainingCalendarText())

    expect(await screen.findByText('Already in Family, so it will be skipped.')).toBeOnTheScreen()
  })
})

describe('overlaps', () => {
  // Overlap detection covers only the next 12 months.
  const day = formatIsoDay(Date.now() + 7 * DAY_MS)
  const calendarText = createCalendarText(
    createTitledEventText('Training', { day: day.replaceAll('-', '') }),
  )

  beforeEach(() => {
    const span = { start: `${day}T09:30:00Z`, end: `${day}T10:30:00Z` }
    services.calendar.user.addEvent(WORK_CALENDAR.id, createSnapshot({ title: 'Dentist', ...span }))
  })

  it('names the event that a written row overlaps', async () => {
    await summarizeFile(calendarText)

    expect(await screen.findByText(/^Overlaps Dentist on/)).toBeOnTheScreen()
  })

  it('omits the overlap of a skipped row', async () => {
    await importFile(services, calendarText)
    await openPreview(services, calendarText)
    await screen.findByText('Overlap')

    await openSummary()

    expect(screen.queryByText(/^Overlaps/)).toBeNull()
  })
})

describe('options', () => {
  it('writes the chosen reminder', async () => {
    await summarizeFile(createTrainingCalendarText())

    await pressButton('Reminder, As in the file')
    await pressControl('radio', '30 min before')
    await confirmImport()

    expect(services.calendar.getContents()).toMatchObject([{ alarms: [30] }])
  })

  it('offers no reminder when no event is added', async () => {
    await importFile(services, createTrainingCalendarText())

    await summarizeFile(createTrainingCalendarText())

    expect(screen.queryByText('Reminder')).toBeNull()
  })

  it('adds a duplicate from another calendar on request', async () => {
    await importFile(services, createTrainingCalendarText())
    await summarizeFile(createTrainingCalendarText(), 'Work')

    await pressControl('switch', 'Add to Work too')
    await confirmImport()

    expect(services.calendar.getContents()).toMatchObject([
      { calendarId: FAMILY_CALENDAR.id },
      { calendarId: WORK_CALENDAR.id },
    ])
  })
})

describe('while the target calendar is checked', () => {
  const chooseCalendar = async () => {
    await openPreview(services, createTrainingCalendarText())
    await pressButton(/^Next/)
    await pressButton('Family')
  }

  it('shows a loading state', async () => {
    jest.spyOn(services.calendar, 'listOccurrences').mockReturnValue(new Promise(() => {}))

    await chooseCalendar()

    expect(screen.getByText('Checking your calendar')).toBeOnTheScreen()
  })

  it('builds the plan when a failed check is retried', async () => {
    const listSpy = jest.spyOn(services.calendar, 'listOccurrences')
    listSpy.mockRejectedValue(new Error('injected'))
    await chooseCalendar()
    await screen.findByText('Your calendar could not be checked')
    listSpy.mockRestore()

    await pressButton('Try again')

    expect(await screen.findByText('Ready to import')).toBeOnTheScreen()
  })
})

describe.each([
  ['was deleted', user => user.deleteCalendar(FAMILY_CALENDAR.id), 'That calendar is gone'],
  [
    'became read-only',
    user => user.setCalendarWritable(FAMILY_CALENDAR.id, false),
    'That calendar is now read-only',
  ],
])('when the target calendar %s', (_description, changeCalendar, expectedTitle) => {
  beforeEach(async () => {
    await summarizeFile(createTrainingCalendarText())
    changeCalendar(services.calendar.user)
    await returnToForeground()
  })

  it('names the cause', async () => {
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen()
  })

  it('imports into another calendar', async () => {
    await pressButton('Choose another calendar')
    await pressButton(/^Work/)
    await confirmImport()

    expect(services.calendar.getContents()).toMatchObject([{ calendarId: WORK_CALENDAR.id }])
  })
})

it('imports once on a double tap', async () => {
  await summarizeFile(createTrainingCalendarText())

  await doublePressButton('Confirm import')
  await screen.findByRole('button', { name: 'Done' })

  expect(services.calendar.getContents()).toHaveLength(1)
})
