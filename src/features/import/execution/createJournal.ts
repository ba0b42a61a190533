import type { HistoryStore, RunContent } from '@/services/history/HistoryStore'
import type { DeselectedEvent, ImportedEventLink, ImportRecord, StopReason } from '@/types/history'
import { createCounter } from './createCounter'
import { RECORD_BUILDERS, type RunDirection } from './recordBuilders'
import { throwStorageError } from './runErrors'

/**
 * The durable state of one run. Until `finishRecord`, the record is stored as interrupted, which is
 * what it has to say after process termination.
 */
export interface Journal {
  links: readonly ImportedEventLink[]
  getLinkByEventId: (calendarEventId: string) => ImportedEventLink | undefined
  /** Whether a link has had this device id at any time in the run. */
  hadEventId: (calendarEventId: string) => boolean
  createRecord: (deselectedEvents: DeselectedEvent[]) => Promise<void>
  /** Marks a stored record as interrupted again. */
  reopenRecord: () => Promise<void>
  saveLink: (link: ImportedEventLink) => Promise<void>
  /** Never rejects: a storage failure becomes the `stopReason` of the returned record. */
  finishRecord: (stopReason: StopReason | null) => Promise<ImportRecord>
}

interface JournalOptions {
  direction: RunDirection
  record: ImportRecord
  content: RunContent
}

export const createJournal = (
  { direction, record, content }: JournalOptions,
  history: HistoryStore,
): Journal => {
  const links = [...content.links]
  const counter = createCounter(content)
  const linkByEventId = new Map(links.map(link => [link.calendarEventId, link]))
  const allIds = new Set(linkByEventId.keys())
  let unsavedLinks: ImportedEventLink[] = []

  const buildRecord = (stopReason: StopReason | null) =>
    RECORD_BUILDERS[direction](record, counter.getCounts(), stopReason)

  const replaceLink = (link: ImportedEventLink) => {
    const oldLink = links[link.index]
    if (!oldLink) throw new RangeError(`index ${link.index} is not in links`)
    links[link.index] = link
    counter.replaceLink(oldLink, link)
    const oldId = oldLink.calendarEventId
    if (linkByEventId.get(oldId) === oldLink) linkByEventId.delete(oldId)
    if (link.calendarEventId !== null) linkByEventId.set(link.calendarEventId, link)
    allIds.add(link.calendarEventId)
  }

  const saveProgress = async (changedLinks: ImportedEventLink[]) => {
    changedLinks.forEach(replaceLink)
    unsavedLinks = changedLinks
    await history.saveRecord(buildRecord('interrupted'), changedLinks).catch(throwStorageError)
    unsavedLinks = []
  }

  return {
    links,
    getLinkByEventId: calendarEventId => linkByEventId.get(calendarEventId),
    hadEventId: calendarEventId => allIds.has(calendarEventId),

    createRecord: deselectedEvents =>
      history.createRecord(buildRecord('interrupted'), { ...content, deselectedEvents }),

    reopenRecord: () => saveProgress([]),

    saveLink: link => saveProgress([link]),

    finishRecord: async stopReason => {
      const finishedRecord = buildRecord(stopReason)
      try {
        await history.saveRecord(finishedRecord, unsavedLinks)
        return finishedRecord
      } catch {
        return buildRecord('storageFailed')
      }
    },
  }
}
