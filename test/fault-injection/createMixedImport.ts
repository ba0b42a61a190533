import { createCalendarGateway } from '@/services/calendar/native/createCalendarGateway'
import { createHistoryStore } from '@/services/history/storage/createHistoryStore'
import { createSnapshot } from '@test/factories/events'
import {
  createCreateOperation,
  createDeleteOperation,
  createUpdateOperation,
} from '@test/factories/history'
import { FAMILY_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { createFaultInjector, type Fault } from './createFaultInjector'
import { createRunActions, createRunDriver } from './createRunDriver'

const EX_DATES = ['2027-03-13T09:00:00Z', '2027-03-20T09:00:00Z']
const SERIES = { rrule: 'FREQ=WEEKLY;COUNT=4' }
const SERIES_WITH_EXCLUSIONS = { ...SERIES, exDates: EX_DATES }
const ALL_DAY = { start: '2027-03-07', end: '2027-03-08', allDay: true, timeZone: null }

/** A device with one finished import, and the operations of a second that use every write path. */
export const createMixedImport = async platform => {
  const { device, services, importEvents } = createRunDriver(platform)
  const userEvent = createSnapshot({ title: 'Added', location: 'Own entry' })
  device.user.addEvent(FAMILY_CALENDAR.id, userEvent)
  const firstImport = await importEvents(
    { title: 'Moved', alarms: [15] },
    { title: 'Gains exclusions', ...SERIES },
    { title: 'Extended', ...SERIES_WITH_EXCLUSIONS },
    { title: 'New weekday', rrule: 'FREQ=WEEKLY;COUNT=4;BYDAY=SA' },
    { title: 'Removed', notes: 'Away kit' },
    { title: 'Removed series', ...SERIES_WITH_EXCLUSIONS },
  )
  const [moved, gainsExclusions, extended, newWeekday, ...removed] = firstImport.links
  const operations = [
    createCreateOperation({ title: 'Added', alarms: [30] }),
    createUpdateOperation(moved, { title: 'Renamed', start: '2027-03-06T08:00:00Z', alarms: [] }),
    createUpdateOperation(gainsExclusions, { location: 'Pitch 2', exDates: EX_DATES }),
    createUpdateOperation(extended, { rrule: 'FREQ=WEEKLY;COUNT=6' }),
    createUpdateOperation(newWeekday, { rrule: 'FREQ=WEEKLY;COUNT=4;BYDAY=SA,SU' }),
    ...removed.map(createDeleteOperation),
    createCreateOperation({ title: 'Added series', ...SERIES_WITH_EXCLUSIONS }),
    createCreateOperation({ title: 'Added twice', ...ALL_DAY }),
    createCreateOperation({ title: 'Added twice', ...ALL_DAY }),
  ]
  const { storage } = services.history

  return {
    device,
    operations,
    userEvent,
    originalContents: device.getContents(),

    /** Resolves to false when `startRun` makes too few calls to reach `fault`. */
    runWithFault: (fault: Fault, startRun) => {
      const { wrapModule, waitForTask } = createFaultInjector(fault)
      const faultyActions = createRunActions({
        calendar: createCalendarGateway(wrapModule(device.nativeModule), platform),
        history: createHistoryStore({
          catalog: wrapModule(storage.catalog),
          content: wrapModule(storage.content),
        }),
      })
      return waitForTask(startRun(faultyActions))
    },

    restartApp: () =>
      createRunActions({ calendar: device.gateway, history: createHistoryStore(storage) }),
  }
}
