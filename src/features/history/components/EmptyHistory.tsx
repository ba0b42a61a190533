import { Button } from '@/components/Button'
import type { StatusContent } from '@/components/StatusMessage'
import { StatusView } from '@/components/StatusView'
import { useAppStore } from '@/store/StoreProvider'
import type { HistoryFilter } from '@/types/history'

const EMPTY_CONTENT: Record<HistoryFilter, StatusContent> = {
  all: {
    icon: 'history',
    title: 'Nothing imported yet.',
    message: 'Each import is listed here, so you can check it or undo it later.',
  },
  imports: {
    icon: 'tray-arrow-down',
    title: 'No imports',
    message: 'When a file adds only new events, its import is listed here.',
  },
  updates: {
    icon: 'swap-horizontal',
    tone: 'changed',
    title: 'No updates',
    message: 'Open a newer version of a schedule, and the changes you accept are listed here.',
  },
  undone: {
    icon: 'undo',
    tone: 'neutral',
    title: 'Nothing undone',
    message: 'When you take an import back with Undo, it is listed here.',
  },
  needsAttention: {
    icon: 'check-bold',
    tone: 'success',
    title: 'Nothing needs attention',
    message: 'If an import or an undo runs into a problem, it is listed here.',
  },
}

interface EmptyHistoryProps {
  filter: HistoryFilter
  onShowAll: () => void
}

export const EmptyHistory = ({ filter, onShowAll }: EmptyHistoryProps) => {
  const hasRecords = useAppStore(state => state.records.length > 0)
  const chooseFile = useAppStore(state => state.chooseFile)

  return (
    <StatusView {...EMPTY_CONTENT[filter]}>
      {hasRecords ? (
        <Button label="Show all" variant="secondary" onPress={onShowAll} />
      ) : (
        <Button label="Choose a file" icon="file-plus-outline" onPress={chooseFile} />
      )}
    </StatusView>
  )
}
