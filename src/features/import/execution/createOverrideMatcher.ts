import { groupByKey } from '@/features/collections/maps'
import { isApplied } from '@/features/history/linkState'
import { findOccurrence } from '@/features/snapshot/findOccurrence'
import { getDeviceDay } from '@/features/timeZone/localTime'
import type { IsoDate } from '@/types/event'
import type { ImportedEventLink } from '@/types/history'
import type { EventSnapshot } from '@/types/snapshot'
import { isSameSeries } from './findOutdatedItems'
import type { OtherImports } from './readOtherImports'

const includesOccurrence = (snapshot: EventSnapshot | null, start: IsoDate) => {
  const occurrence = snapshot && findOccurrence(snapshot, start)
  return occurrence !== null && !snapshot?.exDates.includes(occurrence.start)
}

const doublesOccurrence = (link: ImportedEventLink, laterLink: ImportedEventLink) => {
  const [start, laterStart] = [link.recurrenceId, laterLink.recurrenceId]
  // A new time of day for the series changes each RECURRENCE-ID.
  if (start && laterStart) return getDeviceDay(start) === getDeviceDay(laterStart)
  if (start) return includesOccurrence(laterLink.previousSnapshot, start)
  return laterStart !== null && includesOccurrence(link.writtenSnapshot, laterStart)
}

/**
 * Returns a predicate: the link's create would show an overridden occurrence twice, beside what a
 * later import has written or what the undo of that import restores.
 */
export const createOverrideMatcher = ({ laterImports }: OtherImports) => {
  const laterLinks = laterImports.flatMap(({ links }) => links?.filter(isApplied) ?? [])
  const laterLinksByUid = groupByKey(laterLinks, link => link.uid)

  return (link: ImportedEventLink): boolean =>
    link.action === 'created' &&
    (laterLinksByUid.get(link.uid) ?? []).some(
      laterLink => isSameSeries(link, laterLink) && doublesOccurrence(link, laterLink),
    )
}
