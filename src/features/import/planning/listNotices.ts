import { getCalendarId } from '@/features/matching/linkedEvent'
import type { PlanNotice } from '@/types/plan'

import type { RowPlan } from './rowPlan'

/** Returns what Summary says about one row. */
export const listNotices = (
  { event, action, skipReason, expansion }: RowPlan,
  targetCalendarId: string,
): PlanNotice[] => {
  const row = { eventId: event.id, title: event.title }
  if (skipReason === 'alreadyInCalendar' || skipReason === 'noOccurrences') {
    return [{ ...row, type: skipReason }]
  }
  if (action === null) return []

  const notices: PlanNotice[] = []
  if (event.status !== 'confirmed') {
    notices.push({ ...row, type: 'removal', reason: event.status })
  } else {
    const { warnings, isPrivate } = event
    if (warnings.length > 0) notices.push({ ...row, type: 'flagged', warnings })
    if (isPrivate) notices.push({ ...row, type: 'privacyNotKept' })
  }

  const lastSnapshot = expansion?.snapshots[expansion.snapshots.length - 1]
  if (expansion?.isExpanded && lastSnapshot) {
    const { snapshots, isTruncated } = expansion
    const lastStart = lastSnapshot.start
    notices.push({ ...row, type: 'expanded', eventCount: snapshots.length, lastStart, isTruncated })
  }

  if (action !== 'created') {
    for (const calendarId of new Set(event.match?.linkedEvents.map(getCalendarId))) {
      if (calendarId === targetCalendarId) continue
      notices.push({ ...row, type: 'otherCalendar', calendarId })
    }
  }
  return notices
}
