import { memo } from 'react'
import { Badge } from '@/components/Badge'
import { GroupedRow, type RowPosition } from '@/components/GroupedRow'
import { IconTile, type IconTileProps } from '@/components/IconTile'
import { RowText } from '@/components/RowText'
import { formatRelativeDay } from '@/features/formatting/dateFormat'
import type { ImportRecord } from '@/types/history'
import { summarizeRecord } from './recordText'

interface RecordRowProps extends RowPosition {
  record: ImportRecord
  onOpen: (recordId: string) => void
}

const getRecordIcon = ({
  needsAttention,
  undoCounts,
  status,
  kind,
}: ImportRecord): IconTileProps => {
  if (needsAttention) return { icon: 'alert', tone: 'warning' }
  if (undoCounts) return { icon: 'undo', tone: 'neutral' }
  if (status !== 'complete') return { icon: 'stop-circle-outline', tone: 'neutral' }
  if (kind === 'update') return { icon: 'swap-horizontal', tone: 'changed' }
  return { icon: 'tray-arrow-down', tone: 'success' }
}

export const RecordRow = memo(({ record, onOpen, ...position }: RecordRowProps) => (
  <GroupedRow hasChevron onPress={() => onOpen(record.id)} {...position}>
    <IconTile {...getRecordIcon(record)} />
    <RowText
      title={record.fileName}
      detail={summarizeRecord(record)}
      caption={`${formatRelativeDay(record.createdAt)} · ${record.calendarTitle}`}
      badge={record.needsAttention && <Badge label="Needs attention" icon="alert" tone="warning" />}
    />
  </GroupedRow>
))
