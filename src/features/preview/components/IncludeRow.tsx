import { NoticeBanner } from '@/components/NoticeBanner'
import { SwitchRow } from '@/components/SwitchRow'
import { canSelectEvent } from '@/features/matching/rowAction'
import { useAppStore } from '@/store/StoreProvider'
import type { ParsedEvent } from '@/types/event'
import { describeDeselection } from '../describeRow'

interface IncludeRowProps {
  event: ParsedEvent
}

export const IncludeRow = ({ event }: IncludeRowProps) => {
  const setSelected = useAppStore(state => state.setSelected)

  if (!canSelectEvent(event)) {
    return (
      <NoticeBanner
        tone="error"
        icon="cancel"
        message="This event is cancelled, so it will not be added."
      />
    )
  }

  return (
    <SwitchRow
      label={event.status === 'confirmed' ? 'Include in import' : 'Remove from calendar'}
      detail={describeDeselection(event) ?? undefined}
      value={event.selected}
      onChange={selected => setSelected([event.id], selected)}
    />
  )
}
