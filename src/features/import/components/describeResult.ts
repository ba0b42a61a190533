import type { StatusContent } from '@/components/StatusMessage'
import { formatCount } from '@/features/formatting/countFormat'
import {
  countWrittenEvents,
  describeFailures,
  describeStop,
  describeWrittenShare,
} from '@/features/history/components/recordText'
import type { ImportRecord } from '@/types/history'

const describeSuccess = ({ counts, kind, calendarTitle }: ImportRecord): StatusContent => {
  const importedCount = counts.created + counts.updated
  const title =
    importedCount > 0
      ? `${formatCount(importedCount, 'event')} imported`
      : `${formatCount(counts.removed, 'event')} removed`
  // An updated event stays in its own calendar, which may not be the record's.
  const message =
    kind === 'update'
      ? 'Your calendar has been updated.'
      : `${importedCount === 1 ? 'It is' : 'They are'} now in ${calendarTitle}.`

  return { icon: 'check-bold', tone: 'success', title, message }
}

export const describeResult = (record: ImportRecord): StatusContent => {
  const hasWrittenEvents = countWrittenEvents(record) > 0
  const writtenShare = `${describeWrittenShare(record)} imported`
  const stopMessage = describeStop(record)

  if (stopMessage) {
    return { icon: 'alert', tone: 'warning', title: 'Import stopped', message: stopMessage }
  }
  if (record.status === 'cancelled') {
    const message = hasWrittenEvents
      ? `${writtenShare}. You can undo this from History.`
      : 'Your calendar has not changed.'
    return { icon: 'stop-circle-outline', tone: 'neutral', title: 'Import cancelled', message }
  }
  if (record.counts.failed > 0) {
    const message = describeFailures(record)
    return hasWrittenEvents
      ? { icon: 'alert', tone: 'warning', title: writtenShare, message }
      : { icon: 'alert-circle', tone: 'error', title: 'Import failed', message }
  }
  if (!hasWrittenEvents) {
    return {
      icon: 'calendar-check-outline',
      title: 'Nothing added',
      message: 'Every event was skipped, so your calendar has not changed.',
    }
  }
  return describeSuccess(record)
}
