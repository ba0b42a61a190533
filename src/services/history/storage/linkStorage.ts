import { createTimeSlicer, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import type { ImportedEventLink } from '@/types/history'
import { type Database, type Entry, splitIntoBatches } from './createDatabase'
import { decodeLink, decodeLinkPage, encodeLinkPage, encodeLinkState } from './linkEncoding'
import { eventStateSchema, linkPageSchema, linkStateSchema, ownerSchema } from './schemas'
import { getEventStateKey, getOwnerKey, getRecordKey } from './storageKeys'

/** Part of the storage format. */
const LINKS_PER_PAGE = 100

/** Whether the executor has just read or written the event under `calendarEventId`. */
const hasVerifiedEventId = ({ state, error }: ImportedEventLink) =>
  error === null && state !== 'pending' && state !== 'superseded'

const getStateKey = ({ recordId, index }: Pick<ImportedEventLink, 'recordId' | 'index'>) =>
  getRecordKey(recordId, `state/${index}`)

export const buildStateEntries = (links: ImportedEventLink[]): Entry[] => {
  const entries: Entry[] = []
  for (const link of links) {
    entries.push([getStateKey(link), encodeLinkState(link)])
    if (!hasVerifiedEventId(link)) continue
    const { eventKey, calendarEventId, latestStart } = link
    entries.push([getEventStateKey(eventKey), { calendarEventId, latestStart }])
    if (calendarEventId !== null) entries.push([getOwnerKey(calendarEventId), eventKey])
  }
  return entries
}

export const createLinks = async (
  database: Database,
  recordId: string,
  links: ImportedEventLink[],
) => {
  const slicer = createTimeSlicer()
  for (const [pageIndex, page] of splitIntoBatches(links, LINKS_PER_PAGE).entries()) {
    await database.writeValues([
      [getRecordKey(recordId, `link/${pageIndex}`), encodeLinkPage(page)],
      ...buildStateEntries(page),
    ])
    if (slicer.isExpired()) await slicer.yieldControl()
  }
}

const readPageEntries = async (database: Database, recordId: string, indexes: number[]) => {
  const pageIndexes = [...new Set(indexes.map(index => Math.floor(index / LINKS_PER_PAGE)))]
  const keys = pageIndexes.map(pageIndex => getRecordKey(recordId, `link/${pageIndex}`))
  const pages = await database.readValues(keys, linkPageSchema)
  const requestedIndexes = new Set(indexes)
  return pageIndexes
    .flatMap((pageIndex, offset) => {
      const page = pages[offset]?.data
      return page ? decodeLinkPage(page, recordId, pageIndex * LINKS_PER_PAGE) : []
    })
    .filter(entry => requestedIndexes.has(entry.index))
}

/** The id becomes null when the platform has since given it to another imported event. */
const loadCurrentIds = async (database: Database, links: ImportedEventLink[]) => {
  const eventKeys = links.map(link => getEventStateKey(link.eventKey))
  const eventStates = await database.readValues(eventKeys, eventStateSchema)
  links.forEach((link, offset) => Object.assign(link, eventStates[offset]?.data))

  const ownerKeys = links.map(link => getOwnerKey(link.calendarEventId ?? ''))
  const owners = await database.readValues(ownerKeys, ownerSchema)
  links.forEach((link, offset) => {
    if ((owners[offset]?.data ?? link.eventKey) !== link.eventKey) link.calendarEventId = null
  })
}

/** Returns the readable links among `indexes`, each with the current id of its device event. */
export const readLinks = async (
  database: Database,
  recordId: string,
  indexes: number[],
  slicer: TimeSlicer,
): Promise<ImportedEventLink[]> => {
  const links: ImportedEventLink[] = []
  for (const batch of splitIntoBatches(indexes)) {
    const entries = await readPageEntries(database, recordId, batch)
    if (slicer.isExpired()) await slicer.yieldControl()
    const states = await database.readValues(entries.map(getStateKey), linkStateSchema)
    const batchLinks = entries.flatMap((entry, offset) => {
      const state = states[offset]?.data
      return state ? decodeLink(entry, state) : []
    })
    await loadCurrentIds(database, batchLinks)
    links.push(...batchLinks)
    if (slicer.isExpired()) await slicer.yieldControl()
  }
  return links
}
