import { readAndroidExDates } from './androidExDates'

describe('readAndroidExDates', () => {
  it.each([
    '20270313T090000Z,20270320T090000Z',
    '20270320T090000Z\n20270313T090000Z',
    'Europe/Berlin;20270313T100000,20270320T100000',
    '20270313T090000Z,invalid,20270320T090000Z',
  ])('reads the column %j', exdate => {
    expect(readAndroidExDates({ rrule: 'FREQ=WEEKLY', allDay: false, exdate })).toEqual([
      '2027-03-13T09:00:00Z',
      '2027-03-20T09:00:00Z',
    ])
  })

  it.each(['20270313', '20270313T000000Z', 'Asia/Tokyo;20270313T000000'])(
    'reads the all-day column %j',
    exdate => {
      expect(readAndroidExDates({ rrule: 'FREQ=WEEKLY', allDay: true, exdate })).toEqual([
        '2027-03-13',
      ])
    },
  )
})
