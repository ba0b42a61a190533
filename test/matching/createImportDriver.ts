import { buildUndoPlan } from '@/features/history/buildUndoPlan'
import { undoImport } from '@/features/history/undoImport'
import { executePlan } from '@/features/import/execution/executePlan'
import { retryImport } from '@/features/import/execution/retryImport'
import { buildImportPlan } from '@/features/import/planning/buildImportPlan'
import { matchEvents } from '@/features/matching/matchEvents'
import { prepareEvents } from '@/features/matching/prepareEvents'
import { getRowAction } from '@/features/matching/rowAction'
import { getEventCategory } from '@/features/preview/eventCategory'
import { createTimeSlicer } from '@/features/scheduling/timeSlicer'
import { createTestDevice } from '@test/fakes/calendar/createTestDevice'
import { FAMILY_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { createFakeHistoryStore } from '@test/fakes/history/createFakeHistoryStore'

const NOW = Date.parse('2027-01-01T00:00:00Z')
const YEAR_RANGE = { start: '2027-01-01T00:00:00Z', end: '2028-01-01T00:00:00Z' }

/** Runs matching, planning and the real executor on a fake device. */
export const createImportDriver = (platform = 'memory') => {
  const device = createTestDevice(platform, { permission: 'granted' })
  const services = { calendar: device.gateway, history: createFakeHistoryStore() }
  const slicer = createTimeSlicer()
  const runOptions = { signal: new AbortController().signal, onProgress: () => {} }

  const matchFile = async events =>
    matchEvents(await prepareEvents(events, slicer), services, slicer)

  /** `getRowChoice(row, index)` returns the user's changes to a row, if any. */
  const planFile = async (
    events,
    { getRowChoice, calendar = FAMILY_CALENDAR, ...options } = {},
  ) => {
    const match = await matchFile(events)
    const input = {
      fileName: 'calendar.ics',
      events: match.events.map((row, index) => ({ ...row, ...getRowChoice?.(row, index) })),
      scheduleId: match.schedule?.id ?? null,
      calendar,
      options: { reminder: 'file', copyDuplicates: false, ...options },
      now: options.now ?? NOW,
    }
    return buildImportPlan(input, device.gateway, slicer)
  }

  return {
    ...services,
    device,
    matchFile,
    planFile,

    importFile: async (events, options) =>
      executePlan(await planFile(events, options), services, runOptions),

    retryImport: record => retryImport(record, services, runOptions),

    undoImport: async record =>
      undoImport(await buildUndoPlan(record, services), services, {
        ...runOptions,
        includeEdited: false,
      }),

    matchFirstRow: async events => (await matchFile(events)).events[0],

    /** Returns each row as its category and default action, such as `changed update`. */
    listRowStates: async events =>
      (await matchFile(events)).events.map(row => `${getEventCategory(row)} ${getRowAction(row)}`),

    /** Edits, as the user, the event at `index` in creation order. */
    editEvent: (index, changes) =>
      device.user.editEvent(device.listStoredEvents()[index].id, changes),

    /** Returns the start of everything that the calendar app shows in 2027. */
    listStarts: ({ id } = FAMILY_CALENDAR) =>
      device.listStoredOccurrences({ ...YEAR_RANGE, calendarIds: [id] }).map(({ start }) => start),
  }
}

export const createDriverWithImport = async (events, options) => {
  const driver = createImportDriver()
  await driver.importFile(events, options)
  return driver
}

/** Returns `planFile` options that change the rows at the indexes in `choices`. */
export const chooseRows = choices => ({ getRowChoice: (_, index) => choices[index] })
