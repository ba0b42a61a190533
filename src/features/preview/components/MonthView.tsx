import { useMemo, useState } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import { GroupedRow } from '@/components/GroupedRow'
import { Icon } from '@/components/Icon'
import { SectionHeader } from '@/components/SectionHeader'
import { formatLongDay } from '@/features/formatting/dateFormat'
import { formatIsoInstant } from '@/features/timeZone/isoDate'
import { getDeviceDay } from '@/features/timeZone/localTime'
import { SPACE } from '@/theme/metrics'
import { useTheme } from '@/theme/useTheme'
import type { ParsedEvent } from '@/types/event'
import { useMonthEntries } from '../hooks/useMonthEntries'
import type { PreviewListState } from '../hooks/usePreviewList'
import { buildGroupItems } from '../listItems'
import { findInitialMonth } from '../monthEntries'
import { sortEntriesByDate } from '../sortEntries'
import { DeviceDayGroup } from './DeviceDayGroup'
import { EntryList } from './EntryList'
import { MonthCard } from './MonthCard'

interface MonthViewProps {
  events: ParsedEvent[]
  list: PreviewListState
  onOpenEvent: (eventId: string) => void
}

export const MonthView = ({ events, list, onOpenEvent }: MonthViewProps) => {
  const { colors } = useTheme()
  const [today] = useState(() => getDeviceDay(formatIsoInstant(Date.now())))
  const [initialMonth] = useState(() => findInitialMonth(list.entries, list.pastIds, today))
  const { monthStart, entriesByDay, selectedDay, selectDay, shiftMonth } = useMonthEntries(
    events,
    initialMonth,
    today,
  )
  const items = useMemo(
    () => buildGroupItems(sortEntriesByDate(entriesByDay?.get(selectedDay) ?? []), selectedDay),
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
        <ActivityIndicator
          aria-label="Loading"
          color={colors.secondaryText}
          style={styles.spinner}
        />
      )}
    </>
  )
  const footer = entriesByDay && (
    <>
      {items.length === 0 && (
        <GroupedRow isFirst isLast>
          <Icon name="calendar-blank-outline" />
          <AppText variant="detail" color="secondaryText" style={styles.emptyText}>
            Nothing in this file on this day
          </AppText>
        </GroupedRow>
      )}
      <DeviceDayGroup key={selectedDay} day={selectedDay} />
    </>
  )

  return <EntryList items={items} header={header} footer={footer} onOpenEvent={onOpenEvent} />
}

const styles = StyleSheet.create({
  spinner: { margin: SPACE.xl },
  emptyText: { flex: 1 },
})
