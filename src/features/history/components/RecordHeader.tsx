import { ColorBarTitle } from '@/components/ColorBarTitle'
import { NoticeBanner, type NoticeAction } from '@/components/NoticeBanner'
import { useAnnouncement } from '@/components/useAnnouncement'
import { formatDateTime } from '@/features/formatting/dateFormat'
import type { ImportRecord } from '@/types/history'
import { useDismissAction } from '../hooks/useDismissAction'
import { useRetryAction } from '../hooks/useRetryAction'
import { RecordCountCard } from './RecordCountCard'
import { getRecordReport } from './recordReport'

interface RecordHeaderProps {
  record: ImportRecord
}

export const RecordHeader = ({ record }: RecordHeaderProps) => {
  const dismissAction = useDismissAction(record)
  const retryAction = useRetryAction(record)
  const actions: NoticeAction[] = [dismissAction, retryAction].filter(action => action !== null)
  const report = getRecordReport(record)
  useAnnouncement(report && `${report.title}. ${report.message}`)

  return (
    <>
      <ColorBarTitle
        title={record.fileName}
        subtitle={`${formatDateTime(record.createdAt)} · ${record.calendarTitle}`}
        color={record.calendarColor}
      />
      {report && <NoticeBanner {...report} actions={actions} />}
      <RecordCountCard record={record} />
    </>
  )
}
