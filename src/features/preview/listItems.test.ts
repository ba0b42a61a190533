import { convertDeviceTime, createPreviewEntries } from '@test/factories/preview'
import { buildListItems } from './listItems'

const ENTRIES = createPreviewEntries(
  { id: 'a', start: convertDeviceTime('2027-03-06T00:15') },
  { id: 'b', start: convertDeviceTime('2027-03-06T23:45') },
  { id: 'c', start: convertDeviceTime('2027-03-09T17:30') },
)

it('groups rows under their day in the device zone', () => {
  expect(buildListItems(ENTRIES, 'date')).toMatchObject([
    { type: 'dayHeader', day: '2027-03-06' },
    { key: 'event:a', isFirst: true, isLast: false, showsDate: false },
    { key: 'event:b', isFirst: false, isLast: true, showsDate: false },
    { type: 'dayHeader', day: '2027-03-09' },
    { key: 'event:c', isFirst: true, isLast: true, showsDate: false },
  ])
})

it('shows the date in each row instead of a header when sorted by name', () => {
  expect(buildListItems(ENTRIES, 'name').map(item => item.showsDate)).toEqual([true, true, true])
})

it('lists missing events in their own group at the end', () => {
  const entries = createPreviewEntries({ id: 'missing', status: 'missing' }, { id: 'present' })

  expect(buildListItems(entries, 'date')).toMatchObject([
    { type: 'dayHeader' },
    { key: 'event:present' },
    { type: 'missingHeader', eventIds: ['missing'] },
    { key: 'event:missing', showsDate: true },
  ])
})
