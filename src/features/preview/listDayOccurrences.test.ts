import { createSnapshot } from '@test/factories/events'
import { convertDeviceTime } from '@test/factories/preview'
import { createFakeCalendarGateway } from '@test/fakes/calendar/createFakeCalendarGateway'
import { FAMILY_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { listDayOccurrences } from './listDayOccurrences'

it('lists only the occurrences that cover the day in the device zone', async () => {
  const calendar = createFakeCalendarGateway({ permission: 'granted' })
  const snapshots = [
    { title: 'Late', start: convertDeviceTime('2027-03-06T23:30'), end: null },
    { title: 'Next day', start: convertDeviceTime('2027-03-07T00:00'), end: null },
    { title: 'Previous day', start: '2027-03-05', end: '2027-03-06', allDay: true },
    { title: 'All day', start: '2027-03-06', end: '2027-03-07', allDay: true },
  ]
  snapshots.forEach(fields => calendar.user.addEvent(FAMILY_CALENDAR.id, createSnapshot(fields)))

  const occurrences = await listDayOccurrences('2027-03-06', calendar)

  expect(occurrences.map(occurrence => occurrence.title)).toEqual(['All day', 'Late'])
})

it('does not request permission', async () => {
  const calendar = createFakeCalendarGateway({ permission: 'undetermined' })

  await listDayOccurrences('2027-03-06', calendar)

  expect(calendar.getPermission()).toBe('undetermined')
})
