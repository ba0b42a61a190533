import { screen } from '@testing-library/react-native'
import { formatIsoInstant, HOUR_MS } from '@/features/timeZone/isoDate'
import { createSnapshot } from '@test/factories/events'
import { NATIVE_PLATFORMS } from '@test/fakes/calendar/createTestDevice'
import { FAMILY_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { confirmImport, openPreview, openSummary } from '@test/support/userActions'
import { createScheduleText, listAgenda, renderOnDevice, undoRecord } from './scenarioSupport'

const MEETINGS = Array.from({ length: 1000 }, (_, index) => {
  const instant = Date.UTC(2027, 0, 4) + index * 6 * HOUR_MS
  const start = formatIsoInstant(instant)
  return {
    uid: `${instant.toString(36)}k3v9q7m2x8r4@calendar.example`,
    title: `Planning meeting ${index}`,
    time: start.slice(5, 16).replace('T', ' '),
    start,
    end: formatIsoInstant(instant + HOUR_MS),
  }
})

describe.each(NATIVE_PLATFORMS)('an export of which half is in the calendar on %s', platform => {
  let device, services

  beforeEach(async () => {
    ;({ device, services } = await renderOnDevice(platform))
    for (const { title, start, end } of MEETINGS.filter((_, index) => index % 2 === 0)) {
      device.user.addEvent(FAMILY_CALENDAR.id, createSnapshot({ title, start, end }))
    }
    await openPreview(services, createScheduleText(MEETINGS), 'export.ics')
    await openSummary()
  })

  it('says on Summary that the existing half is skipped', () => {
    expect(screen.getByLabelText('500 Skipped')).toBeOnTheScreen()
    expect(screen.getAllByText('Already in Family, so it will be skipped.')).not.toHaveLength(0)
  })

  it('holds each event once, and only the original half after undo', async () => {
    const expectedEvents = device.listStoredEvents()
    await confirmImport()

    expect(listAgenda(device)).toEqual(MEETINGS.map(({ time, title }) => `${time} ${title}`))

    await undoRecord(services, 'export.ics')
    expect(device.listStoredEvents()).toEqual(expectedEvents)
  })
})
