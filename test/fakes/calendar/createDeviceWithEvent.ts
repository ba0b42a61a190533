import { createSnapshot } from '@test/factories/events'

import { createTestDevice } from './createTestDevice'
import { FAMILY_CALENDAR } from './defaultCalendars'

const DISPLAYED_RANGE = { start: '2026-01-01T00:00:00Z', end: '2040-01-01T00:00:00Z' }

/** Returns a test device on which the gateway has created `event` from the snapshot `overrides`. */
export const createDeviceWithEvent = async (platform, overrides = {}) => {
  const device = createTestDevice(platform)
  const snapshot = createSnapshot(overrides)
  const calendarId = FAMILY_CALENDAR.id
  const event = { id: await device.gateway.createEvent(calendarId, snapshot), calendarId, snapshot }

  return {
    ...device,
    event,
    readSnapshot: async () => (await device.gateway.findEvent(event)).snapshot,
    updateSnapshot: changes => device.gateway.updateEvent(event, { ...snapshot, ...changes }),
    getStoredSnapshot: () => device.listStoredEvents()[0].snapshot,
    listStarts: () => device.listStoredOccurrences(DISPLAYED_RANGE).map(({ start }) => start),
  }
}
