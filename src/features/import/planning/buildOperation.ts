import { getEventKind } from '@/features/matching/eventKind'
import { getDeviceEventId, getVersions } from '@/features/matching/linkedEvent'
import type { ParsedEvent } from '@/types/event'
import type { PlanOperation } from '@/types/history'

import type { PlannedChange } from './applyOverrides'
import type { RowPlan } from './rowPlan'

type LinkIdentity = Pick<
  PlanOperation,
  'uid' | 'recurrenceId' | 'fingerprint' | 'sequence' | 'parentSeries'
>

const getParentSeries = ({ start, end, rrule }: ParsedEvent) => ({ start, end, rrule })

/**
 * A series and its overrides keep the UID of their first import. That relates their links when a
 * generator issues new UIDs and an import rewrites only some of them.
 */
const getLinkUid = (event: ParsedEvent) => {
  const seriesEvents =
    getEventKind(event) === 'series'
      ? event.match?.linkedEvents
      : event.overrideContext?.seriesEvents
  return seriesEvents?.[0]?.link.uid ?? event.uid
}

const buildIdentity = (event: ParsedEvent, seriesRow: ParsedEvent | undefined): LinkIdentity => {
  const parentRow = getEventKind(event) === 'series' ? event : seriesRow
  return {
    uid: getLinkUid(event),
    recurrenceId: event.recurrenceId,
    fingerprint: event.fingerprint,
    sequence: event.sequence,
    parentSeries: parentRow ? getParentSeries(parentRow) : null,
  }
}

/** A row that discards guests is applied only by the user's choice. */
const allowsGuestLoss = ({ event }: RowPlan) => event.match?.discardsGuests

/** `seriesRow` is the series of the owning row, when that is an override and the file has both. */
export const buildOperation = (
  { change, owner, sharedOwners, source }: PlannedChange,
  seriesRow: ParsedEvent | undefined,
): PlanOperation => {
  const { linkedEvent, fileSnapshot, writtenSnapshot } = change
  const identity =
    linkedEvent && (!source || !writtenSnapshot)
      ? linkedEvent.link
      : buildIdentity(source ?? owner.event, seriesRow)
  const linkedAction = writtenSnapshot ? 'updated' : 'deleted'
  // The cancellation's SEQUENCE tells an older file from one that reinstates the event. A file that
  // has the series can withdraw the cancellation of an occurrence without raising any SEQUENCE.
  const isCancellation = !writtenSnapshot && owner.event.status === 'cancelled' && !seriesRow

  return {
    action: linkedEvent ? linkedAction : 'created',
    itemIndex: owner.itemIndex,
    sharedItemIndexes: sharedOwners?.map(plan => plan.itemIndex),
    uid: identity.uid,
    recurrenceId: identity.recurrenceId,
    fingerprint: identity.fingerprint,
    sequence: isCancellation ? owner.event.sequence : identity.sequence,
    parentSeries: fileSnapshot.rrule === null ? identity.parentSeries : null,
    eventKey: linkedEvent?.link.eventKey ?? null,
    groupKey: change.groupKey,
    hasChosenReminder: change.hasChosenReminder,
    canDiscardOccurrenceEdits: owner.event.match?.conflictingFields.includes('exDates'),
    canDiscardGuests: sharedOwners?.some(allowsGuestLoss) || allowsGuestLoss(owner),
    calendarId: change.calendarId,
    calendarEventId: linkedEvent && getDeviceEventId(linkedEvent),
    fileSnapshot,
    previousSnapshot: linkedEvent && getVersions(linkedEvent).current,
    writtenSnapshot,
  }
}
