import type { LaterImport } from '@/features/import/execution/readOtherImports'
import { classifyUid } from '@/features/matching/classifyUid'
import { getLinkKind } from '@/features/matching/eventKind'
import { getCopyKey } from '@/features/matching/linkedEvent'
import type { TimeSlicer } from '@/features/scheduling/timeSlicer'
import type { ImportedEventLink, ImportRecord } from '@/types/history'
import { changesDates } from './dateChanges'
import { isApplied, isRetryable } from './linkState'

const isSeriesPart = (link: ImportedEventLink) =>
  getLinkKind(link) !== 'single' || Boolean(link.previousSnapshot?.rrule)

/** Links with a common key belong to one file event or series, in one calendar. */
const listSeriesKeys = (link: ImportedEventLink, { scheduleId }: ImportRecord) => {
  // Unrelated files reuse a counter UID.
  const scopes = classifyUid(link) === 'counter' ? [scheduleId, link.fileSnapshot.title] : ['']
  return [getCopyKey(link), ...scopes.map(scope => [link.calendarId, link.uid, scope].join('\n'))]
}

/** Whether the write of `link` is in the calendar, may be, or can still be made by a retry. */
const isActive = (link: ImportedEventLink, record: ImportRecord) =>
  isApplied(link) || link.attempt !== undefined || (isRetryable(link) && !record.undoCounts)

/**
 * Returns a predicate on the links of one UID in `record`: `laterRecord` has an active link that
 * changes the dates of the same file event, and that is a series in either record.
 */
export const createSeriesMatcher = async (
  record: ImportRecord,
  { record: laterRecord, links: laterLinks }: LaterImport,
  slicer: TimeSlicer,
) => {
  // An unreadable record may have written any series.
  if (!laterLinks) return (links: ImportedEventLink[]) => links.some(isSeriesPart)

  const laterKeys = new Set<string>()
  const laterSeriesKeys = new Set<string>()
  for (const link of laterLinks.filter(laterLink => isActive(laterLink, laterRecord))) {
    if (slicer.isExpired()) await slicer.yieldControl()
    if (!changesDates(link)) continue
    for (const key of listSeriesKeys(link, laterRecord)) {
      laterKeys.add(key)
      if (isSeriesPart(link)) laterSeriesKeys.add(key)
    }
  }
  return (links: ImportedEventLink[]) => {
    const keys = links.some(isSeriesPart) ? laterKeys : laterSeriesKeys
    return links.some(link => listSeriesKeys(link, record).some(key => keys.has(key)))
  }
}
