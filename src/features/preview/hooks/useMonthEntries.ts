import { useCallback, useState } from 'react'
import type { TimeSlicer } from '@/features/scheduling/timeSlicer'
import type { ParsedEvent } from '@/types/event'
import { buildMonthEntries, getMonthStart } from '../monthEntries'
import { useSlicedTask } from './useSlicedTask'

/** Holds the month and day on display. `entriesByDay` is null while the month is being expanded. */
export const useMonthEntries = (events: ParsedEvent[], initialMonth: string, today: string) => {
  const [monthStart, setMonthStart] = useState(initialMonth)
  const [chosenDay, setChosenDay] = useState<string | null>(null)

  const expandMonth = useCallback(
    async (slicer: TimeSlicer) => ({
      monthStart,
      entriesByDay: await buildMonthEntries(events, monthStart, slicer),
    }),
    [events, monthStart],
  )
  const result = useSlicedTask(expandMonth)
  const entriesByDay = result?.monthStart === monthStart ? result.entriesByDay : null
  const eventDays = [...(entriesByDay?.keys() ?? [])].sort()
  const fallbackDay = getMonthStart(today) === monthStart ? today : monthStart

  return {
    monthStart,
    entriesByDay,
    selectedDay: chosenDay ?? eventDays.find(day => day >= today) ?? eventDays[0] ?? fallbackDay,
    selectDay: setChosenDay,
    shiftMonth: (monthOffset: number) => {
      setMonthStart(getMonthStart(monthStart, monthOffset))
      setChosenDay(null)
    },
  }
}
