import { createFakeCalendarGateway } from './calendar/createFakeCalendarGateway'
import { createFakeFileGateway } from './file/createFakeFileGateway'
import { createFakeHistoryStore } from './history/createFakeHistoryStore'
import { createFakeSystemGateway } from './system/createFakeSystemGateway'

export const createFakeServices = (overrides = {}) => ({
  calendar: createFakeCalendarGateway(),
  files: createFakeFileGateway(),
  history: createFakeHistoryStore(),
  system: createFakeSystemGateway(),
  ...overrides,
})
