import { isBlockedByLinks, readUnresolvedLinks } from '@/features/history/unresolvedWrites'
import type { HistoryStore, StoredSchedule } from '@/services/history/HistoryStore'
import type { ParsedEvent } from '@/types/event'

/**
 * Marks the rows whose event has an unresolved write. History does not say what the calendar holds
 * for such an event, so any further write could double it.
 */
export const markBlockedRows = async (
  rows: ParsedEvent[],
  schedules: StoredSchedule[],
  history: HistoryStore,
): Promise<ParsedEvent[]> => {
  const records = schedules.flatMap(schedule => schedule.records)
  const unresolvedLinks = await readUnresolvedLinks(records, history)
  if (unresolvedLinks.length === 0) return rows

  const isBlocked = (row: ParsedEvent) => {
    const { uid, title, match } = row
    const eventKeys = match?.linkedEvents.map(({ link }) => link.eventKey) ?? []
    return isBlockedByLinks({ uid, title, eventKeys, schedules: [row] }, unresolvedLinks)
  }
  const blockedUids = new Set(rows.filter(isBlocked).map(row => row.uid))
  return rows.map(row => (blockedUids.has(row.uid) ? { ...row, isBlocked: true } : row))
}
