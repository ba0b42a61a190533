import { screen } from '@testing-library/react-native'
import { NATIVE_PLATFORMS } from '@test/fakes/calendar/createTestDevice'
import { importFile, openPreview } from '@test/support/userActions'
import { createScheduleText, listAgenda, renderOnDevice, undoRecord } from './scenarioSupport'

const BIN_COLLECTION = createScheduleText([
  { uid: '0', title: 'Paper bin', time: '03-01 07:00' },
  { uid: '1', title: 'Garden bin', time: '03-08 07:00' },
  { uid: '2', title: 'Paper bin', time: '03-15 07:00' },
  { uid: '3', title: 'Garden bin', time: '03-22 07:00' },
])
const SWIMMING = createScheduleText([
  { uid: '0', title: 'Swimming', time: '03-01 07:00' },
  { uid: '1', title: 'Swimming', time: '03-09 17:00' },
  { uid: '2', title: 'Swimming gala', time: '03-16 17:00' },
])

describe.each(NATIVE_PLATFORMS)(
  'two files named calendar.ics with counter UIDs on %s',
  platform => {
    let device, services

    beforeEach(async () => {
      ;({ device, services } = await renderOnDevice(platform))
      await importFile(services, BIN_COLLECTION, { fileName: 'calendar.ics' })
    })

    it('relates no row of the second file to the first', async () => {
      await openPreview(services, SWIMMING, 'calendar.ics')

      expect(screen.queryAllByText(/Changed|Duplicate|No longer in the file/)).toHaveLength(0)
    })

    it('holds both schedules, and only the second after the first is undone', async () => {
      await importFile(services, SWIMMING, { fileName: 'calendar.ics' })

      expect(listAgenda(device)).toEqual([
        '03-01 07:00 Paper bin',
        '03-01 07:00 Swimming',
        '03-08 07:00 Garden bin',
        '03-09 17:00 Swimming',
        '03-15 07:00 Paper bin',
        '03-16 17:00 Swimming gala',
        '03-22 07:00 Garden bin',
      ])

      await undoRecord(services, '4 added')
      expect(listAgenda(device)).toEqual([
        '03-01 07:00 Swimming',
        '03-09 17:00 Swimming',
        '03-16 17:00 Swimming gala',
      ])
    })
  },
)
