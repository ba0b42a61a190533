import { mapInSlices, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import { buildSnapshot } from '@/features/snapshot/buildEventSnapshots'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { ParsedEvent } from '@/types/event'
import type { ImportedEventLink } from '@/types/history'
import type { EventMatch } from '@/types/match'
import type { EventSnapshot } from '@/types/snapshot'

import { getGroupKey, isOlderThanLink } from './linkedEvent'
import { pairByUidOrFingerprint } from './pairByIdentity'
import { createPairing } from './pairing'
import { getRowAction } from './rowAction'
import { hasRelatedTitle, isOnSameDay } from './similarity'

const DETAIL_FIELDS = ['location', 'notes', 'url'] as const

type DeselectionReason = Pick<EventMatch, 'isOlder' | 'reviewReason'>

interface FormerLinks {
  /** Links of the events that an import removed. */
  removedLinks: ImportedEventLink[]
  /** Links for which the lookup found no event. */
  goneLinks: ImportedEventLink[]
}

const pairWithLinks = async (
  rows: ParsedEvent[],
  links: ImportedEventLink[],
  slicer: TimeSlicer,
) => {
  const linkByGroupKey = new Map(links.map(link => [getGroupKey(link), link]))
  const candidates = await mapInSlices(
    [...linkByGroupKey.values()],
    link => ({ ...link, title: link.fileSnapshot.title, start: link.fileSnapshot.start }),
    slicer,
  )
  const pairing = createPairing(rows, candidates, slicer)
  await pairByUidOrFingerprint(pairing)
  return [...pairing.pairs]
}

const isSimilarEvent = (written: EventSnapshot, found: EventSnapshot) =>
  DETAIL_FIELDS.some(field => written[field] !== null && written[field] === found[field]) ||
  hasRelatedTitle([written, found]) ||
  isOnSameDay([written, found])

/**
 * An id whose title and start have both changed may belong to another event, so it is never written.
 * When its event still resembles the imported one, adding the row would probably double it.
 */
const findEditedRows = async (
  pairs: [ParsedEvent, ImportedEventLink][],
  calendar: CalendarGateway,
) => {
  const lookups = pairs.flatMap(([row, link]) => {
    const { calendarEventId: id, calendarId, writtenSnapshot: snapshot } = link
    return id !== null && snapshot ? { row, known: { id, calendarId, snapshot } } : []
  })
  if (lookups.length === 0) return []

  const events = await calendar.findEvents(lookups.map(({ known }) => known)).catch(() => [])
  return lookups.flatMap(({ row, known }, index) => {
    const found = events[index]
    return found && isSimilarEvent(known.snapshot, found.snapshot) ? row : []
  })
}

const deselectRow = (row: ParsedEvent, reason: DeselectionReason): ParsedEvent => {
  const snapshot = buildSnapshot(row)
  const match: EventMatch = {
    linkedEvents: [],
    importedAt: '',
    before: snapshot,
    after: snapshot,
    current: snapshot,
    changedFields: [],
    conflictingFields: [],
    ...reason,
  }
  return { ...row, selected: false, match }
}

/** Deselects the new rows that would bring back a cancelled event or double an edited one. */
export const reviewNewRows = async (
  rows: ParsedEvent[],
  { removedLinks, goneLinks }: FormerLinks,
  calendar: CalendarGateway,
  slicer: TimeSlicer,
): Promise<ParsedEvent[]> => {
  if (removedLinks.length + goneLinks.length === 0) return rows

  const newRows = rows.filter(row => getRowAction(row) === 'create')
  const reasonByRowId = new Map<string | null | undefined, DeselectionReason>()
  for (const row of await findEditedRows(
    await pairWithLinks(newRows, goneLinks, slicer),
    calendar,
  )) {
    reasonByRowId.set(row.id, { isOlder: false, reviewReason: 'renamedOrMoved' })
  }
  for (const [row, link] of await pairWithLinks(newRows, removedLinks, slicer)) {
    if (isOlderThanLink(row, link)) reasonByRowId.set(row.id, { isOlder: true })
  }

  return rows.map(row => {
    const reason = reasonByRowId.get(row.id) ?? reasonByRowId.get(row.overrideContext?.seriesRowId)
    return reason && getRowAction(row) === 'create' ? deselectRow(row, reason) : row
  })
}
