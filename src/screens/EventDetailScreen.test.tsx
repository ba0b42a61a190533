import { fireEvent, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { createEventText } from '@test/factories/calendarText'
import { createSnapshot } from '@test/factories/events'
import { convertDeviceTime, createHourEventText } from '@test/factories/preview'
import { createFakeCalendarGateway } from '@test/fakes/calendar/createFakeCalendarGateway'
import { FAMILY_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { mockLocaleAndClock } from '@test/support/mockLocaleAndClock'
import { openEventDetail, previewEvents, previewNewVersion } from '@test/support/previewActions'
import { getEventRow } from '@test/support/screenQueries'
import { pressButton, pressControl } from '@test/support/userActions'

mockLocaleAndClock('en-GB', new Date(2027, 2, 1))

const createMatchText = (...lines) => createHourEventText('Match', '20270306T100000', ...lines)

const openNewEvent = async (...lines) => {
  await previewEvents([createMatchText(...lines)])
  await openEventDetail('Match')
}

const openRelocatedEvent = async ({ sequence = 2, userEdit = {} } = {}) => {
  await previewNewVersion({
    before: [createMatchText('LOCATION:Pitch 1', 'SEQUENCE:1')],
    after: [createMatchText('LOCATION:Pitch 2', `SEQUENCE:${sequence}`)],
    userEdit,
  })
  await openEventDetail('Match')
}

describe('content', () => {
  it('lists the exceptions of a series', async () => {
    await openNewEvent('RRULE:FREQ=WEEKLY', 'EXDATE:20270313T100000')

    expect(screen.getByText(/^Except: .*13 Mar$/)).toBeOnTheScreen()
  })

  it('lists the next three dates of a series', async () => {
    await openNewEvent('RRULE:FREQ=WEEKLY', 'EXDATE:20270313T100000')

    expect(screen.getByText(/^Next: .* 6 Mar · .* 20 Mar · .* 27 Mar$/)).toBeOnTheScreen()
  })

  it('adds the time in the zone of the event', async () => {
    await previewEvents([
      createEventText('SUMMARY:Flight', 'DTSTART;TZID=Asia/Tokyo:20270306T180000'),
    ])

    await openEventDetail('Flight')

    expect(screen.getByText(/18:00 · Tokyo/)).toBeOnTheScreen()
  })

  it('gives the reason for a warning', async () => {
    await openNewEvent('URL:https://bit.ly/offer')

    expect(screen.getByText('A shortened link (bit.ly) hides where it leads.')).toBeOnTheScreen()
  })

  it('names an overlapping device event', async () => {
    const calendar = createFakeCalendarGateway({ permission: 'granted' })
    const [start, end] = ['2027-03-06T10:30', '2027-03-06T11:30'].map(convertDeviceTime)
    calendar.user.addEvent(FAMILY_CALENDAR.id, createSnapshot({ title: 'Dentist', start, end }))
    await previewEvents([createMatchText()], { calendar })

    await openEventDetail('Match')

    expect(await screen.findByText('Dentist')).toBeOnTheScreen()
  })

  it('shows the address of the organizer on its own line', async () => {
    await openNewEvent('ORGANIZER;CN=Club office:mailto:office@club.example')

    expect(screen.getByText('office@club.example')).toBeOnTheScreen()
  })

  it('shows the reply of an attendee', async () => {
    await openNewEvent('ATTENDEE;CN=Team coach;PARTSTAT=TENTATIVE:mailto:coach@club.example')

    expect(screen.getByText('Maybe')).toBeOnTheScreen()
  })

  it('reveals all of 50 attendees on request', async () => {
    const createLine = (_, index) => `ATTENDEE;CN=Player ${index}:mailto:p${index}@club.example`
    await openNewEvent(...Array.from({ length: 50 }, createLine))

    await pressButton('Show 44 more')

    expect(screen.getAllByText(/^Player \d+$/)).toHaveLength(50)
  })

  it('reveals the end of long notes on request', async () => {
    await openNewEvent(`DESCRIPTION:${'Bring water. '.repeat(500)}Last line`)

    await pressButton('Read more')

    expect(screen.getByText(/Last line$/)).toBeOnTheScreen()
  })

  it('does not open a link in the notes', async () => {
    await openNewEvent('DESCRIPTION:See https://club.example/map for parking')

    fireEvent.press(screen.getByText('https://club.example/map'))

    expect(Linking.openURL).not.toHaveBeenCalled()
  })
})

describe('choices', () => {
  it('deselects the row with the include toggle', async () => {
    await openNewEvent()

    await pressControl('switch', 'Include in import')

    await pressButton('Done')
    expect(screen.getByRole('checkbox', { name: 'Match' })).not.toBeChecked()
  })

  it('shows the old and new value of a changed field', async () => {
    await openRelocatedEvent()

    expect(screen.getByLabelText('Was: Pitch 1')).toBeOnTheScreen()
    expect(screen.getByLabelText('Now: Pitch 2')).toBeOnTheScreen()
  })

  it('skips a change on request', async () => {
    await openRelocatedEvent()

    await pressControl('radio', 'Skip')

    await pressButton('Done')
    expect(getEventRow('Match')).toHaveTextContent(/Will skip/)
  })

  it('includes a deselected event when Update is chosen', async () => {
    await openRelocatedEvent()
    await pressControl('switch', 'Include in import')

    await pressControl('radio', 'Update')

    expect(
      screen.getByRole('switch', { name: 'Include in import', checked: true }),
    ).toBeOnTheScreen()
  })

  it('explains that the file is older', async () => {
    await openRelocatedEvent({ sequence: 0 })

    expect(screen.getByText('This file is older than the version you imported.')).toBeOnTheScreen()
  })

  it('shows the edit that an update would replace', async () => {
    await openRelocatedEvent({ userEdit: { location: 'Car park' } })

    expect(screen.getByText('Your edit: Car park')).toBeOnTheScreen()
  })

  it('keeps a cancelled event on request', async () => {
    await previewNewVersion({
      before: [createMatchText()],
      after: [createMatchText('STATUS:CANCELLED')],
    })
    await openEventDetail('Match')

    await pressControl('switch', 'Remove from calendar')

    expect(screen.getByText('It will stay in your calendar.')).toBeOnTheScreen()
  })
})
