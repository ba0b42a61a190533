import { useCallback } from 'react'
import { formatTimeSpan } from '@/features/formatting/dateFormat'
import { formatTitle } from '@/features/formatting/eventFormat'
import { useServices } from '@/store/StoreProvider'
import { useSlicedTask } from '../hooks/useSlicedTask'
import { listDayOccurrences } from '../listDayOccurrences'
import { ExpandableGroup } from './ExpandableGroup'

interface DeviceDayGroupProps {
  day: string
}

export const DeviceDayGroup = ({ day }: DeviceDayGroupProps) => {
  const { calendar } = useServices()
  // The group does not affect what is written, so a failed query only leaves it out.
  const loadOccurrences = useCallback(
    () => listDayOccurrences(day, calendar).catch(() => []),
    [calendar, day],
  )
  const rows = (useSlicedTask(loadOccurrences) ?? []).map(occurrence => ({
    label: formatTitle(occurrence.title),
    value: formatTimeSpan(occurrence),
    labelDotColor: occurrence.calendarColor,
  }))

  return <ExpandableGroup title="Already in your calendars" rows={rows} />
}
