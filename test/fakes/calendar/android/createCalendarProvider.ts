import type { IsoDate } from '@/types/event'

import type { EventDatabase, StoredEvent } from '../EventDatabase'
import {
  convertRowToSnapshot,
  convertSnapshotToColumns,
  DEFAULT_COLUMNS,
  validateRow,
  type EventRow,
} from './eventRow'

export type CalendarProvider = ReturnType<typeof createCalendarProvider>

/** The Events table of Android's calendar provider. */
export const createCalendarProvider = () => {
  const rows = new Map<string, EventRow>()
  const exceptionIdsBySeriesId = new Map<string, string[]>()
  let nextRowId = 1
  let isReusingRowIds = false

  const listExceptionRows = (id: string) =>
    (exceptionIdsBySeriesId.get(id) ?? [])
      .map(exceptionId => rows.get(exceptionId))
      .filter(row => row?.originalId === id)

  const storeRow = (row: EventRow) => {
    validateRow(row)
    rows.set(row.id, row)
  }

  const insertRow = (columns: Partial<EventRow>) => {
    while (rows.has(String(nextRowId))) nextRowId += 1
    const id = String(nextRowId)
    storeRow({ ...DEFAULT_COLUMNS, ...columns, id } as EventRow)
    nextRowId += 1
    return id
  }

  const deleteRow = (id: string) => {
    listExceptionRows(id).forEach(exception => deleteRow(exception.id))
    exceptionIdsBySeriesId.delete(id)
    rows.delete(id)
    if (isReusingRowIds) nextRowId = Math.min(nextRowId, Number(id))
  }

  const insertException = (originalId: string, start: IsoDate, columns: Partial<EventRow>) => {
    const { calendarId } = rows.get(originalId)
    const id = insertRow({
      ...columns,
      calendarId,
      originalId,
      originalInstanceTime: Date.parse(start),
    })
    exceptionIdsBySeriesId.set(originalId, [...(exceptionIdsBySeriesId.get(originalId) ?? []), id])
    return id
  }

  const convertToStoredEvent = (row: EventRow): StoredEvent => ({
    id: row.id,
    calendarId: row.calendarId,
    snapshot: convertRowToSnapshot(row, listExceptionRows(row.id)),
    isBusy: row.isBusy,
    seriesId: row.originalId,
    guestEmails: row.guestEmails,
  })

  const database: EventDatabase = {
    listEvents: () => [...rows.values()].filter(row => !row.isCanceled).map(convertToStoredEvent),
    getEvent: id => convertToStoredEvent(rows.get(id)),
    addEvent: (calendarId, snapshot, isBusy) =>
      insertRow({ ...convertSnapshotToColumns(snapshot), calendarId, isBusy }),
    editEvent: (id, changes) => {
      const row = rows.get(id)
      storeRow({
        ...row,
        ...convertSnapshotToColumns({ ...convertRowToSnapshot(row, []), ...changes }),
      })
    },
    addGuest: (id, email) => {
      const row = rows.get(id)
      storeRow({ ...row, guestEmails: [...(row.guestEmails ?? []), email] })
    },
    deleteEvent: deleteRow,
    deleteOccurrence: (id, start) => {
      const dtstart = Date.parse(start)
      insertException(id, start, {
        dtstart,
        dtend: dtstart,
        eventTimezone: 'UTC',
        isCanceled: true,
      })
    },
    detachOccurrence: (id, start, snapshot) =>
      insertException(id, start, convertSnapshotToColumns(snapshot)),
  }

  /** From now on, a new event takes the lowest free row id, as after a reset of the provider. */
  const reuseRowIds = () => {
    isReusingRowIds = true
    nextRowId = 1
  }

  return { database, rows, listExceptionRows, insertRow, storeRow, deleteRow, reuseRowIds }
}
