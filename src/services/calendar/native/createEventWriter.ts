import { findChangedFields } from '@/features/snapshot/snapshotFields'
import type { DeviceEvent } from '@/types/device'
import type { EventSnapshot } from '@/types/snapshot'

import { CalendarError } from '../CalendarError'
import { getErrorMessage } from './classifyErrors'
import type { NativeCalendarModule, NativeDate, NativeEvent } from './NativeCalendarModule'
import type { PlatformMapping } from './PlatformMapping'

/** The library's own rejection, not localised, when no occurrence starts at `exceptionDate`. */
const OCCURRENCE_MISSING_MESSAGE = 'No event found.'

// Android's provider accepts writes to a read-only calendar, which the next sync then reverts.
const createReadOnlyError = (calendarId: string) =>
  new CalendarError('readOnly', `calendarId ${calendarId} does not allow modifications`)

export const createEventWriter = (nativeModule: NativeCalendarModule, mapping: PlatformMapping) => {
  // Without `futureEvents`, iOS removes only the first occurrence of a series.
  const removeEvent = (id: string) => nativeModule.removeEvent(id, { futureEvents: true })

  /** Calls `rollBack` before it rejects. */
  const removeOccurrences = async (
    id: string,
    starts: NativeDate[],
    rollBack: () => Promise<unknown>,
  ) => {
    for (const exceptionDate of starts) {
      try {
        const isRemoved = await nativeModule.removeEvent(id, { exceptionDate, futureEvents: false })
        if (!isRemoved) throw new Error(`removeEvent returned false for an occurrence of id ${id}`)
      } catch (error) {
        if (getErrorMessage(error) === OCCURRENCE_MISSING_MESSAGE) continue
        await rollBack()
        throw error
      }
    }
  }

  const saveChangedFields = async (
    event: NativeEvent,
    before: EventSnapshot,
    after: EventSnapshot,
  ) => {
    const changedFields = findChangedFields(before, after)
    const details = mapping.buildDetails(after, field => changedFields.includes(field))
    const isTitleChanged = changedFields.includes('title')
    if (!isTitleChanged && Object.keys(details).length === 0) return

    // The library writes the title with every save.
    const title = isTitleChanged ? after.title : (event.title ?? '')
    await nativeModule.saveEvent(title, { ...details, id: event.id })
  }

  const createEvent = async (calendarId: string, snapshot: EventSnapshot) => {
    const details = mapping.buildDetails(snapshot, () => true)
    const startsToRemove = mapping.listStartsToRemove(null, snapshot)
    const id = await nativeModule.saveEvent(snapshot.title, { ...details, calendarId })
    await removeOccurrences(id, startsToRemove, () => removeEvent(id))
    return id
  }

  const updateEvent = async ({ id, snapshot: before }: DeviceEvent, after: EventSnapshot) => {
    // Android reports success for an unknown id.
    const event = await nativeModule.findEventById(id)
    if (!event) throw new Error(`event id ${id} does not exist`)
    if (event.calendar?.allowsModifications === false) throw createReadOnlyError(event.calendar.id)

    await saveChangedFields(event, before, after)
    await removeOccurrences(id, mapping.listStartsToRemove(before, after), () =>
      saveChangedFields(event, after, before),
    )
  }

  const deleteEvent = async ({ id, calendarId, isReadOnly }: DeviceEvent) => {
    if (isReadOnly) throw createReadOnlyError(calendarId)
    try {
      if (!(await removeEvent(id))) throw new Error(`removeEvent returned false for id ${id}`)
    } catch (error) {
      // Both platforms report an event that no longer exists as a failure.
      if (await nativeModule.findEventById(id)) throw error
    }
  }

  return { createEvent, updateEvent, deleteEvent }
}
