import { Button } from '@/components/Button'
import { Footer } from '@/components/Footer'
import type { ImportRecord } from '@/types/history'
import { useUndoAction } from '../hooks/useUndoAction'

interface UndoFooterProps {
  record: ImportRecord
}

export const UndoFooter = ({ record }: UndoFooterProps) => {
  const { isPending, requestUndo } = useUndoAction(record)
  const isUndone = record.status === 'undone'
  const isUndoUnfinished = !isUndone && record.undoCounts !== null

  if (record.plannedCount === 0) return null

  return (
    <Footer>
      <Button
        label={isUndoUnfinished ? 'Finish undo' : 'Undo import'}
        variant="destructive"
        icon="undo"
        disabled={isUndone}
        isBusy={isPending}
        onPress={requestUndo}
      />
    </Footer>
  )
}
