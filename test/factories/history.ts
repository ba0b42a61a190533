import { FAMILY_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { createSnapshot } from './events'

export const createRecord = (overrides = {}) => ({
  id: 'record-1',
  scheduleId: overrides.id ?? 'record-1',
  fileName: 'fixtures.ics',
  createdAt: '2027-01-04T09:12:00.000Z',
  calendarId: FAMILY_CALENDAR.id,
  calendarTitle: FAMILY_CALENDAR.title,
  calendarColor: FAMILY_CALENDAR.color,
  kind: 'import',
  status: 'complete',
  needsAttention: false,
  plannedCount: 1,
  stopReason: null,
  undoCounts: null,
  ...overrides,
  counts: { created: 1, updated: 0, removed: 0, skipped: 0, failed: 0, ...overrides.counts },
})

export const createPlanItem = (overrides = {}) => {
  const { title, start, allDay, rrule } = createSnapshot()
  const item = { title, start, allDay, rrule, action: 'created', skipReason: null }
  return { ...item, changedFields: [], ...overrides }
}

const createPlanItems = operations =>
  operations.map(({ action, fileSnapshot: { title, start, allDay, rrule } }) =>
    createPlanItem({ title, start, allDay, rrule, action }),
  )

export const createOutcome = (overrides = {}) =>
  createPlanItem({ status: 'created', error: null, ...overrides })

/** A create of `fileSnapshot`, unless overridden. */
const createOperation = ({ fileSnapshot = createSnapshot(), ...overrides } = {}) => ({
  uid: 'match-7@club.example',
  recurrenceId: null,
  fingerprint: `${fileSnapshot.title}|${fileSnapshot.start}|${fileSnapshot.end}`,
  action: 'created',
  itemIndex: 0,
  eventKey: null,
  groupKey: null,
  parentSeries: null,
  hasChosenReminder: false,
  sequence: 0,
  calendarId: FAMILY_CALENDAR.id,
  calendarEventId: null,
  fileSnapshot,
  previousSnapshot: null,
  writtenSnapshot: fileSnapshot,
  ...overrides,
})

/** A written create. Its keys and its device id follow `recordId` and `index`. */
export const createLink = ({ recordId = 'record-1', index = 0, ...overrides } = {}) =>
  createOperation({
    recordId,
    index,
    itemIndex: index,
    eventKey: `${recordId}.${index}`,
    calendarEventId: `event-${index + 1}`,
    state: 'written',
    error: null,
    ...overrides,
  })

/** Content with one item for each of `links`, unless overridden. */
export const createRecordContent = ({ links = [createLink()], ...overrides } = {}) => ({
  items: createPlanItems(links),
  links,
  deselectedEvents: [],
  ...overrides,
})

/** A create whose UID follows the title. */
export const createCreateOperation = (snapshotOverrides = {}) => {
  const fileSnapshot = createSnapshot(snapshotOverrides)
  return createOperation({ uid: `${fileSnapshot.title}@club.example`, fileSnapshot })
}

const createLinkedOperation = (link, overrides) => {
  const { uid, eventKey, calendarId, calendarEventId, fileSnapshot, writtenSnapshot } = link
  const target = { uid, eventKey, calendarId, calendarEventId, fileSnapshot }
  return createOperation({ ...target, previousSnapshot: writtenSnapshot, ...overrides })
}

export const createUpdateOperation = (link, changes) =>
  createLinkedOperation(link, {
    action: 'updated',
    fileSnapshot: { ...link.writtenSnapshot, ...changes },
  })

export const createDeleteOperation = link =>
  createLinkedOperation(link, { action: 'deleted', writtenSnapshot: null })

/** A plan with one item for each of `operations`, unless overridden. */
export const createPlan = (operations, overrides = {}) => ({
  fileName: 'fixtures.ics',
  calendar: FAMILY_CALENDAR,
  scheduleId: 'schedule-1',
  items: createPlanItems(operations),
  operations: operations.map((operation, itemIndex) => ({ ...operation, itemIndex })),
  deselectedEvents: [],
  ...overrides,
})
