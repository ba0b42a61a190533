import { convertDeviceTime, createPreviewEntries, listEntryIds } from '@test/factories/preview'
import { sortEntriesByDate, sortEntriesByName } from './sortEntries'

it('sorts an all-day event at the start of its day in the device zone', () => {
  const entries = createPreviewEntries(
    { id: 'midnight', start: convertDeviceTime('2027-03-06T00:00') },
    { id: 'allDay', start: '2027-03-06', end: '2027-03-07', allDay: true },
    { id: 'previousDay', start: convertDeviceTime('2027-03-05T23:30') },
  )

  expect(listEntryIds(sortEntriesByDate(entries))).toEqual(['previousDay', 'allDay', 'midnight'])
})

it.each([
  ['without regard to case and accents', ['apple', 'Éclair', 'Zoo']],
  ['with numbers by value', ['Lecture 2', 'Lecture 10']],
])('sorts names %s', (_, expectedTitles) => {
  const entries = createPreviewEntries(...expectedTitles.map(title => ({ id: title, title })))

  expect(listEntryIds(sortEntriesByName(entries.reverse()))).toEqual(expectedTitles)
})

it('sorts equal names by date', () => {
  const entries = createPreviewEntries(
    { id: 'later', start: '2027-03-13T09:00:00Z' },
    { id: 'earlier', start: '2027-03-06T09:00:00Z' },
  )

  expect(listEntryIds(sortEntriesByName(sortEntriesByDate(entries)))).toEqual(['earlier', 'later'])
})

it('sorts names that differ only in case by date', () => {
  const entries = createPreviewEntries(
    { id: 'third', title: 'Yoga', start: '2027-03-20T09:00:00Z' },
    { id: 'second', title: 'yoga', start: '2027-03-13T09:00:00Z' },
    { id: 'first', title: 'Yoga', start: '2027-03-06T09:00:00Z' },
  )

  expect(listEntryIds(sortEntriesByName(sortEntriesByDate(entries)))).toEqual([
    'first',
    'second',
    'third',
  ])
})
