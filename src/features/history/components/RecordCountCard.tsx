import { CountCard, type CountItem } from '@/components/CountCard'
import type { ImportCounts } from '@/types/history'

interface RecordCountCardProps {
  counts: ImportCounts
}

export const RecordCountCard = ({ counts }: RecordCountCardProps) => {
  const items: CountItem[] = [
    { label: 'Added', count: counts.created, tone: 'success' },
    { label: 'Updated', count: counts.updated, tone: 'changed' },
    { label: 'Removed', count: counts.removed, tone: 'error', isHiddenAtZero: true },
    { label: 'Skipped', count: counts.skipped, tone: 'neutral' },
    { label: 'Failed', count: counts.failed, tone: 'error' },
  ]

  return <CountCard items={items} />
}
