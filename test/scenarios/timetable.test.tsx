import { NATIVE_PLATFORMS } from '@test/fakes/calendar/createTestDevice'
import { getRowQueries } from '@test/support/screenQueries'
import {
  confirmImport,
  importFile,
  openPreview,
  openSummary,
  toggleEvent,
} from '@test/support/userActions'
import { createScheduleText, listAgenda, renderOnDevice, undoRecord } from './scenarioSupport'

const ALGEBRA = { title: 'Algebra', time: '03-01 08:00', lines: ['RRULE:FREQ=WEEKLY;COUNT=2'] }
const CHEMISTRY = { title: 'Chemistry', time: '03-02 10:00' }
const SPANISH = { title: 'Spanish', time: '03-05 11:00' }

const FIRST_VERSION = createScheduleText([
  { uid: '0b6f1c52-8a47-4d0e-9f31-5c2e7a9d4b10', ...ALGEBRA, location: 'Room 101' },
  { uid: '7d93e4a8-21bc-4f65-a0d7-3e8b6c1f5a22', ...CHEMISTRY },
  { uid: 'c41a7f09-6e3d-48b2-b5c8-9d0f2a7e6c33', title: 'Statistics', time: '03-03 09:00' },
  { uid: 'e58d2b76-94f0-4a1c-8e63-1b7c4d9a0f44', ...SPANISH },
])
const SECOND_VERSION = createScheduleText([
  { uid: '3fa8c6d1-57e2-4b90-8c14-6a5d9e2b7f55', ...ALGEBRA, location: 'Room 204' },
  { uid: '92c5e0b7-3d18-4e7a-a6f9-4c1b8d3e5a66', ...CHEMISTRY },
  { uid: '5e17b9f4-c0a6-42d3-9b85-7f2e6a4c1d77', title: 'Statistics', time: '03-04 14:00' },
  { uid: 'a86f3d20-7b59-4c4e-b2a1-8e9c5f0d3b88', ...SPANISH },
])

describe.each(NATIVE_PLATFORMS)('a timetable with regenerated UIDs on %s', platform => {
  let device, services

  beforeEach(async () => {
    ;({ device, services } = await renderOnDevice(platform))
    await openPreview(services, FIRST_VERSION, 'first.ics')
    await toggleEvent('Spanish')
    await openSummary()
    await confirmImport()
  })

  it('says why the elective starts deselected', async () => {
    await openPreview(services, SECOND_VERSION)

    expect(getRowQueries('Spanish').getByText('You left this out last time')).toBeOnTheScreen()
  })

  it('applies the room change and the move without the elective, and undoes them', async () => {
    const expectedContents = device.getContents()
    await importFile(services, SECOND_VERSION, { fileName: 'second.ics' })

    expect(listAgenda(device)).toEqual([
      '03-01 08:00 Algebra, Room 204',
      '03-02 10:00 Chemistry',
      '03-04 14:00 Statistics',
      '03-08 08:00 Algebra, Room 204',
    ])

    await undoRecord(services, 'second.ics')
    expect(device.getContents()).toEqual(expectedContents)
  })
})
