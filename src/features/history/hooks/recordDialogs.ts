import { formatCount, formatNumber } from '@/features/formatting/countFormat'
import { formatShortDay } from '@/features/formatting/dateFormat'
import { formatTitle } from '@/features/formatting/eventFormat'
import type { DialogRequest } from '@/services/system/SystemGateway'
import type { EventSummary, ImportRecord } from '@/types/history'
import type { UndoPlan } from '@/types/plan'

const MAX_NAMED_EVENT_COUNT = 5

export const INCLUDE_EDITED_ACTION_ID = 'undoAll'

export const PERMISSION_DIALOG: DialogRequest = {
  title: 'Allow calendar access',
  message: 'Calsift needs full access to your calendars to do this.',
  cancelLabel: 'Not now',
  actions: [{ id: 'openSettings', label: 'Open Settings' }],
}

export const PREPARATION_FAILED_DIALOG: DialogRequest = {
  title: 'The events could not be checked',
  message: 'Nothing was changed. Try again in a moment.',
  cancelLabel: 'OK',
  actions: [],
}

export const STORAGE_FAILED_DIALOG: DialogRequest = {
  title: 'History could not be saved',
  message: 'Free up some space on this phone, then try again.',
  cancelLabel: 'OK',
  actions: [],
}

export const createDeleteDialog = ({ status, plannedCount }: ImportRecord): DialogRequest => ({
  title: 'Delete this entry?',
  message:
    status === 'undone' || plannedCount === 0
      ? 'Your calendar will not change.'
      : 'Its events stay in your calendar, but you will no longer be able to undo this import, and a newer file may not recognise them.',
  cancelLabel: 'Cancel',
  actions: [{ id: 'delete', label: 'Delete', isDestructive: true }],
})

const formatEventLines = (events: EventSummary[]) => {
  const lines = events
    .slice(0, MAX_NAMED_EVENT_COUNT)
    .map(({ title, start }) => `• ${formatTitle(title)} (${formatShortDay(start)})`)
  const unnamedCount = events.length - lines.length
  if (unnamedCount > 0) lines.push(`and ${formatNumber(unnamedCount)} more`)
  return lines.join('\n')
}

const describeEdited = (events: EventSummary[]) => {
  const subject = formatCount(events.length, 'event has', 'events have')
  return `${subject} been edited since:\n${formatEventLines(events)}`
}

const describeBlocked = (events: EventSummary[]) => {
  const subject = formatCount(events.length, 'repeating event')
  const pronoun = events.length === 1 ? 'it' : 'them'
  return `${subject} will be kept until you undo the later import that changes ${pronoun}:\n${formatEventLines(events)}`
}

export const createUndoDialog = (plan: UndoPlan): DialogRequest => {
  const { record, editedEvents, blockedEvents } = plan
  const paragraphs = [
    record.kind === 'import'
      ? `The events it added will be removed from ${record.calendarTitle}.`
      : 'The events it added will be removed. Those it changed or removed will be put back.',
  ]
  if (blockedEvents.length > 0) paragraphs.push(describeBlocked(blockedEvents))
  if (editedEvents.length > 0) paragraphs.push(describeEdited(editedEvents))

  return {
    title: 'Undo this import?',
    message: paragraphs.join('\n\n'),
    cancelLabel: 'Cancel',
    actions:
      editedEvents.length === 0
        ? [{ id: 'undo', label: 'Undo', isDestructive: true }]
        : [
            { id: INCLUDE_EDITED_ACTION_ID, label: 'Undo all', isDestructive: true },
            { id: 'undo', label: 'Keep edited' },
          ],
  }
}
