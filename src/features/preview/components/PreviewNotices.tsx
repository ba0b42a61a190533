import { memo, useMemo } from 'react'
import { NoticeBanner } from '@/components/NoticeBanner'
import { formatCount } from '@/features/formatting/countFormat'
import { formatDayAndMonth } from '@/features/formatting/dateFormat'
import { useAppStore } from '@/store/StoreProvider'
import type { ParsedEvent } from '@/types/event'
import { describeDifferences } from '../describeDifferences'
import type { PreviewListItem } from '../listItems'

interface PreviewNoticesProps {
  events: ParsedEvent[]
  onShowGroup: (headerType: PreviewListItem['type']) => void
}

export const PreviewNotices = memo(({ events, onShowGroup }: PreviewNoticesProps) => {
  const importedAt = useAppStore(state => state.session?.schedule?.importedAt)
  const droppedCount = useAppStore(state => state.session?.droppedEvents.length ?? 0)
  const hasUndecodableText = useAppStore(state => state.session?.hasUndecodableText)
  const isHistoryUnreadable = useAppStore(state => state.session?.isHistoryUnreadable)
  const differences = useMemo(() => describeDifferences(events), [events])
  const hasMissingEvents = useMemo(() => events.some(event => event.status === 'missing'), [events])

  return (
    <>
      {importedAt !== undefined && (
        <NoticeBanner
          tone={differences ? 'changed' : 'success'}
          icon={differences ? 'swap-horizontal' : 'check-circle-outline'}
          message={
            differences ?? `Nothing new since your import on ${formatDayAndMonth(importedAt)}.`
          }
          actions={
            hasMissingEvents ? [{ label: 'Show', onPress: () => onShowGroup('missingHeader') }] : []
          }
        />
      )}
      {droppedCount > 0 && (
        <NoticeBanner
          message={`${formatCount(droppedCount, 'event')} could not be read.`}
          actions={[{ label: 'See why', onPress: () => onShowGroup('droppedHeader') }]}
        />
      )}
      {hasUndecodableText && (
        <NoticeBanner message="This file is not UTF-8, so some characters could not be read." />
      )}
      {isHistoryUnreadable && (
        <NoticeBanner message="Your history could not be read, so earlier imports may show as new." />
      )}
    </>
  )
})
