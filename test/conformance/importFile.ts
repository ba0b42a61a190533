import { decodeCalendarFile } from '@/features/ics/decodeCalendarFile'
import { parseCalendar } from '@/features/ics/parseCalendar'
import { executePlan } from '@/features/import/execution/executePlan'
import { buildImportPlan } from '@/features/import/planning/buildImportPlan'
import { matchEvents } from '@/features/matching/matchEvents'
import { prepareEvents } from '@/features/matching/prepareEvents'
import { createTimeSlicer } from '@/features/scheduling/timeSlicer'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import { PERSONAL_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { createFakeHistoryStore } from '@test/fakes/history/createFakeHistoryStore'

/** Imports a file with default choices and an empty history, at the epoch millisecond `now`. */
export const importFile = async (bytes: Uint8Array, gateway: CalendarGateway, now: number) => {
  const slicer = createTimeSlicer()
  const services = { calendar: gateway, history: createFakeHistoryStore() }

  const parsedCalendar = await parseCalendar(await decodeCalendarFile(bytes, slicer), { slicer })
  const preparedEvents = await prepareEvents(parsedCalendar.events, slicer)
  const { events } = await matchEvents(preparedEvents, services, slicer)
  const plan = await buildImportPlan(
    {
      fileName: 'calendar.ics',
      events,
      scheduleId: null,
      calendar: PERSONAL_CALENDAR,
      options: { reminder: 'file', copyDuplicates: false },
      now,
    },
    gateway,
    slicer,
  )
  return executePlan(plan, services, { signal: new AbortController().signal, onProgress: () => {} })
}
