import { useMemo } from 'react'
import { GroupedList, groupIntoSections } from '@/components/GroupedList'
import { formatMonth } from '@/features/formatting/dateFormat'
import type { ImportRecord } from '@/types/history'
import { RecordRow } from './RecordRow'

interface RecordListProps {
  records: ImportRecord[]
  onOpenRecord: (recordId: string) => void
}

export const RecordList = ({ records, onOpenRecord }: RecordListProps) => {
  const sections = useMemo(
    () => groupIntoSections(records, record => formatMonth(record.createdAt)),
    [records],
  )

  return (
    <GroupedList
      sections={sections}
      renderRow={(record, position) => (
        <RecordRow record={record} onOpen={onOpenRecord} {...position} />
      )}
    />
  )
}
