import type { HistoryStore, RecordContent } from '@/services/history/HistoryStore'
import type { ImportedEventLink, ImportRecord, StopReason } from '@/types/history'
import { createCounter } from './createCounter'
import { RECORD_BUILDERS, type RunDirection } from './recordBuilders'
import { throwStorageError } from './runErrors'

/**
 * The durable state of one run. Until `finishRecord`, the record is stored as interrupted, which is
 * what it has to say after process termination.
 */
export interface Journal {
  links: readonly ImportedEventLink[]
  /** Returns the `eventKey` of the link that currently has this device id. */
  getEventKey: (calendarEventId: string) => string | undefined
  createRecord: () => Promise<void>
  saveLinks: (changedLinks: ImportedEventLink[]) => Promise<void>
  /** Never rejects: a storage failure becomes the `stopReason` of the returned record. */
  finishRecord: (stopReason: StopReason | null) => Promise<ImportRecord>
}

interface JournalOptions {
  direction: RunDirection
  record: ImportRecord
  content: RecordContent
}

export const createJournal = (
  { direction, record, content }: JournalOptions,
  history: HistoryStore,
): Journal => {
  const links = [...content.links]
  const counter = createCounter(content)
  const eventKeyById = new Map(links.map(link => [link.calendarEventId, link.eventKey]))
  let unsavedLinks: ImportedEventLink[] = []

  const buildRecord = (stopReason: StopReason | null) =>
    RECORD_BUILDERS[direction](record, counter.getCounts(), stopReason)

  const replaceLink = (link: ImportedEventLink) => {
    const oldLink = links[link.index]
    if (!oldLink) throw new RangeError(`index ${link.index} is not in links`)
    links[link.index] = link
    counter.replaceLink(oldLink, link)
    eventKeyById.delete(oldLink.calendarEventId)
    eventKeyById.set(link.calendarEventId, link.eventKey)
  }

  return {
    links,
    getEventKey: calendarEventId => eventKeyById.get(calendarEventId),

    createRecord: () =>
      history.createRecord(buildRecord('interrupted'), content).catch(throwStorageError),

    saveLinks: async changedLinks => {
      changedLinks.forEach(replaceLink)
      unsavedLinks = changedLinks
      await history.saveRecord(buildRecord('interrupted'), changedLinks).catch(throwStorageError)
      unsavedLinks = []
    },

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
