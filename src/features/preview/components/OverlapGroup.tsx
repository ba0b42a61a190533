import { formatTimeSpan } from '@/features/formatting/dateFormat'
import { formatTitle } from '@/features/formatting/eventFormat'
import { isSeries } from '@/features/recurrence/isSeries'
import { getDeviceDay } from '@/features/timeZone/localTime'
import { useAppStore } from '@/store/StoreProvider'
import type { ParsedEvent } from '@/types/event'
import { formatDayAndTimeSpan } from '../fieldDiffs'
import { ExpandableGroup } from './ExpandableGroup'

interface OverlapGroupProps {
  event: ParsedEvent
}

export const OverlapGroup = ({ event }: OverlapGroupProps) => {
  const overlaps = useAppStore(state => state.overlaps.get(event.id)) ?? []
  const eventDay = getDeviceDay(event.start)
  const showsDates =
    isSeries(event) || overlaps.some(overlap => getDeviceDay(overlap.start) !== eventDay)
  const rows = overlaps.map(overlap => ({
    label: formatTitle(overlap.title),
    value: showsDates ? formatDayAndTimeSpan(overlap) : formatTimeSpan(overlap),
    labelDotColor: overlap.calendarColor,
  }))

  return <ExpandableGroup title="Overlaps in your calendars" rows={rows} />
}
