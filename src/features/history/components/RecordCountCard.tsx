import { CountCard, type CountItem } from '@/components/CountCard'
import type { ImportRecord } from '@/types/history'

interface RecordCountCardProps {
  record: ImportRecord
}

export const RecordCountCard = ({ record: { counts, status } }: RecordCountCardProps) => {
  const items: CountItem[] = [
    { label: 'Added', count: counts.created, tone: 'success' },
    { label: 'Updated', count: counts.updated, tone: 'changed' },
    { label: 'Removed', count: counts.removed, tone: 'error', isHiddenAtZero: true },
    { label: 'Skipped', count: counts.skipped, tone: 'neutral' },
    { label: 'Failed', count: counts.failed, tone: 'error' },
  ]

  // The counts of an undone import no longer describe the calendar.
  const isUndone = status === 'undone'

  return <CountCard items={isUndone ? items.map(item => ({ ...item, tone: 'neutral' })) : items} />
}
