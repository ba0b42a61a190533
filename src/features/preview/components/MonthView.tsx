import { useMemo, useState } from 'react'
import { ActivityIndicator } from 'react-native'
import { AppText } from '@/components/AppText'
import { GroupedRow } from '@/components/GroupedRow'
import { Icon } from '@/components/Icon'
import { SectionHeader } from '@/components/SectionHeader'
import { formatLongDay } from '@/features/formatting/dateFormat'
import { formatIsoInstant } from '@/features/timeZone/isoDate'
import { getDeviceDay } from '@/features/timeZone/localTime'
import type { ParsedEvent } from '@/types/event'
import { useMonthEntries } from '../hooks/useMonthEntries'
import type { PreviewListState } from '../hooks/usePreviewList'
import { buildGroupItems } from '../listItems'
import { findInitialMonth } from '../monthEntries'
import { sortEntries } from '../sortEntries'
import { DeviceDayGroup } from './DeviceDayGroup'
import { EntryList } from './EntryList'
import { MonthCard } from './MonthCard'

interface MonthViewProps {
  events: ParsedEvent[]
  list: PreviewListState
  onOpenEvent: (eventId: string) => void
}

export const MonthView = ({ events, list, onOpenEvent }: MonthViewProps) => {
  const [today] = useState(() => getDeviceDay(formatIsoInstant(Date.now())))
  const [initialMonth] = useState(() => findInitialMonth(list.entries, list.pastIds, today))
  const { monthStart, entriesByDay, selectedDay, selectDay, shiftMonth } = useMonthEntries(
    events,
    initialMonth,
    today,
  )
  const items = useMemo(
    () => buildGroupItems(sortEntries(entriesByDay?.get(selectedDay) ?? [], 'date'), selectedDay),
    [entriesByDay, selectedDay],
  )

  const header = (
    <>
      <MonthCard
        monthStart={monthStart}
        entriesByDay={entriesByDay}
        selectedDay={selectedDay}
        onSelectDay={selectDay}
        onShiftMonth={shiftMonth}
      />
      {entriesByDay ? (
        <SectionHeader title={formatLongDay(selectedDay)} />
      ) : (
        <ActivityIndicator aria-label="Loading" />
      )}
    </>
  )
  const footer = entriesByDay && (
    <>
      {items.length === 0 && (
        <GroupedRow isFirst isLast>
          <Icon name="calendar-blank-outline" />
          <AppText variant="detail" color="secondaryText">
            Nothing in this file
          </AppText>
        </GroupedRow>
      )}
      <DeviceDayGroup key={selectedDay} day={selectedDay} />
    </>
  )

  return <EntryList items={items} header={header} footer={footer} onOpenEvent={onOpenEvent} />
}
