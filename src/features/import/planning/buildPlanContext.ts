import { getCalendarId, listOwnEventIds } from '@/features/matching/linkedEvent'
import { getRowAction } from '@/features/matching/rowAction'
import { mapInSlices, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { DeviceCalendar } from '@/types/device'
import type { ParsedEvent } from '@/types/event'
import type { ImportOptions, ReminderChoice } from '@/types/plan'

import { findExistingRows } from './findExistingRows'
import type { PlanContext } from './rowPlan'

export interface PlanInput {
  fileName: string
  /** All rows, with the user's choices. */
  events: ParsedEvent[]
  scheduleId: string | null
  calendar: DeviceCalendar
  options: ImportOptions
  /** Epoch milliseconds; selects the occurrences of a truncated expansion. */
  now?: number
}

const getChosenAlarms = (reminder: ReminderChoice) => {
  if (reminder === 'file') return null
  return reminder === 'none' ? [] : [reminder]
}

const isImportedElsewhere = (event: ParsedEvent, calendarId: string) =>
  event.selected &&
  event.status === 'confirmed' &&
  event.match !== null &&
  event.match.linkedEvents.every(linked => getCalendarId(linked) !== calendarId)

/** A copied series excludes its overridden occurrences, so its changed overrides are copied too. */
const listCopiedRows = (duplicates: ParsedEvent[], rowsElsewhere: ParsedEvent[]) => {
  const duplicateIds = new Set<string | null | undefined>(duplicates.map(event => event.id))
  return duplicates.concat(
    rowsElsewhere.filter(event => duplicateIds.has(event.overrideContext?.seriesRowId)),
  )
}

const isOutdatedSeries = (event: ParsedEvent) =>
  event.seriesContext && event.dupState === 'changed' && getRowAction(event) !== 'update'

/** Decides what depends on the target calendar or on several rows. */
export const buildPlanContext = async (
  { events, calendar, options, now = Date.now() }: PlanInput,
  gateway: CalendarGateway,
  slicer: TimeSlicer,
): Promise<PlanContext & { copyableDuplicateCount: number }> => {
  const calendarId = calendar.id
  const rowsElsewhere = events.filter(event => isImportedElsewhere(event, calendarId))
  const duplicates = rowsElsewhere.filter(event => event.dupState === 'duplicate')
  const linkedEventIds = new Set((await mapInSlices(events, listOwnEventIds, slicer)).flat())
  const existingRows = await findExistingRows(
    events.filter(event => getRowAction(event) === 'create').concat(duplicates),
    { calendarId, linkedEventIds },
    gateway,
    slicer,
  )
  const copyableDuplicates = duplicates.filter(event => !existingRows.has(event))

  return {
    calendarId,
    canStoreSeries: gateway.canStoreSeries,
    now,
    chosenAlarms: getChosenAlarms(options.reminder),
    existingRows,
    copiedRows: new Set(
      options.copyDuplicates ? listCopiedRows(copyableDuplicates, rowsElsewhere) : [],
    ),
    outdatedSeriesUids: new Set(events.filter(isOutdatedSeries).map(event => event.uid)),
    copyableDuplicateCount: copyableDuplicates.length,
  }
}
