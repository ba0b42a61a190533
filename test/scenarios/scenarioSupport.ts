import { screen } from '@testing-library/react-native'
import { createCalendarText, createEventText } from '@test/factories/calendarText'
import { createTestDevice } from '@test/fakes/calendar/createTestDevice'
import { renderApp, restartApp } from '@test/support/renderApp'
import { answerDialog, pressButton } from '@test/support/userActions'

const SCENARIO_RANGE = { start: '2027-01-01T00:00:00Z', end: '2028-01-01T00:00:00Z' }

/** Each event lasts one hour from `time`, a UTC time in 2027 written as `MM-DD HH:mm`. */
export const createScheduleText = events =>
  createCalendarText(
    ...events.map(({ uid, title, time, location = '', lines = [] }) =>
      createEventText(
        `UID:${uid}`,
        `SUMMARY:${title}`,
        `DTSTART:2027${time.replace(/[-:]/g, '').replace(' ', 'T')}00Z`,
        'DURATION:PT1H',
        `LOCATION:${location}`,
        ...lines,
      ),
    ),
  )

/** Launches the app with the real gateway on the native module fake of `platform`. */
export const renderOnDevice = async platform => {
  const device = createTestDevice(platform)
  return { device, services: await renderApp({ calendar: device.gateway }) }
}

/** Returns what the calendar app shows, as `MM-DD HH:mm title, location` lines. */
export const listAgenda = device =>
  device.listStoredOccurrences(SCENARIO_RANGE).map(({ start, title, location }) => {
    const time = start.slice(5, 16).replace('T', ' ')
    return location ? `${time} ${title}, ${location}` : `${time} ${title}`
  })

/** Restarts the app and undoes the record on Home whose row matches `name`. */
export const undoRecord = async (services, name) => {
  await restartApp(services)
  await pressButton(name)
  await pressButton('Undo import')
  await answerDialog(services, 'Undo')
  await screen.findByText(/^This import was undone/)
}
