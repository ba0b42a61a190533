import { screen } from '@testing-library/react-native'
import { NATIVE_PLATFORMS } from '@test/fakes/calendar/createTestDevice'
import {
  confirmImport,
  importFile,
  openPreview,
  openSummary,
  pressButton,
} from '@test/support/userActions'
import { createScheduleText, listAgenda, renderOnDevice, undoRecord } from './scenarioSupport'

const createGame = (opponent, time, fields = {}) => ({
  uid: `spring-league-game-${opponent}@league.example`,
  title: `Rovers v ${opponent}`,
  time,
  ...fields,
})

const FIRST_VERSION = createScheduleText([
  createGame('Northside', '03-06 09:00'),
  createGame('Eastfield', '03-13 09:00'),
  createGame('Lakeside', '03-20 09:00'),
  createGame('Hillcrest', '03-27 09:00'),
])
const SECOND_VERSION = createScheduleText([
  createGame('Northside', '03-06 10:30'),
  createGame('Eastfield', '03-13 09:00', { lines: ['STATUS:CANCELLED'] }),
  createGame('Lakeside', '03-20 09:00'),
  createGame('Hillcrest', '03-27 09:00'),
  createGame('Westgate', '04-03 09:00'),
])
const THIRD_VERSION = createScheduleText([
  createGame('Northside', '03-07 14:00'),
  createGame('Hillcrest', '03-27 09:00', { location: 'Pitch 2' }),
  createGame('Westgate', '04-03 09:00'),
])

describe.each(NATIVE_PLATFORMS)('a sports schedule in three versions on %s', platform => {
  let device, services

  const importThirdVersion = async () => {
    await openPreview(services, THIRD_VERSION, 'third.ics')
    await pressButton('Remove all')
    await openSummary()
    await confirmImport()
  }

  beforeEach(async () => {
    ;({ device, services } = await renderOnDevice(platform))
    await importFile(services, FIRST_VERSION, { fileName: 'first.ics' })
    device.user.editEvent(device.listStoredEvents()[0].id, { notes: 'Our turn to drive' })
  })

  it('summarises the differences of the second version', async () => {
    await openPreview(services, SECOND_VERSION, 'second.ics')

    expect(screen.getByText('1 changed, 1 cancelled, 1 new')).toBeOnTheScreen()
  })

  it('keeps a dropped game by default', async () => {
    await importFile(services, SECOND_VERSION)

    await importFile(services, THIRD_VERSION)

    expect(listAgenda(device)).toContain('03-20 09:00 Rovers v Lakeside')
  })

  it('ends with the third version and the note, and undoes back to the first', async () => {
    const expectedContents = device.getContents()
    await importFile(services, SECOND_VERSION, { fileName: 'second.ics' })
    await importThirdVersion()

    expect(listAgenda(device)).toEqual([
      '03-07 14:00 Rovers v Northside',
      '03-27 09:00 Rovers v Hillcrest, Pitch 2',
      '04-03 09:00 Rovers v Westgate',
    ])
    expect(device.getContents().map(event => event.notes)).toEqual([
      'Our turn to drive',
      null,
      null,
    ])

    await undoRecord(services, 'third.ics')
    await undoRecord(services, 'second.ics')
    expect(device.getContents()).toEqual(expectedContents)
  })
})
