import type { CalendarGateway } from './calendar/CalendarGateway'
import type { FileGateway } from './file/FileGateway'
import type { HistoryStore } from './history/HistoryStore'
import type { SystemGateway } from './system/SystemGateway'

export interface Services {
  calendar: CalendarGateway
  history: HistoryStore
  files: FileGateway
  system: SystemGateway
}

/** The services that matching, planning and writing use. */
export type DataServices = Pick<Services, 'calendar' | 'history'>
