import { useMemo } from 'react'
import { GroupedList } from '@/components/GroupedList'
import { useAppStore } from '@/store/StoreProvider'
import type { ImportPlan } from '@/types/plan'
import { listCheckItems } from './checkItems'
import { CheckRow } from './CheckRow'
import { PlanOverview } from './PlanOverview'
import { PlanSettings } from './PlanSettings'

interface PlanSummaryProps {
  plan: ImportPlan
  onChangeCalendar: () => void
  onOpenEvent: (eventId: string) => void
}

export const PlanSummary = ({ plan, onChangeCalendar, onOpenEvent }: PlanSummaryProps) => {
  const session = useAppStore(state => state.session)
  const overlaps = useAppStore(state => state.overlaps)
  const calendars = useAppStore(state => state.calendars)

  const items = useMemo(
    () => (session ? listCheckItems({ plan, session, overlaps, calendars }) : []),
    [calendars, overlaps, plan, session],
  )
  const sections = useMemo(() => [{ title: 'Check before you import', items }], [items])

  return (
    <GroupedList
      sections={sections}
      renderRow={(item, position) => (
        <CheckRow item={item} onOpenEvent={onOpenEvent} {...position} />
      )}
      header={
        <>
          <PlanOverview plan={plan} checkItemCount={items.length} />
          <PlanSettings plan={plan} onChangeCalendar={onChangeCalendar} />
        </>
      }
    />
  )
}
