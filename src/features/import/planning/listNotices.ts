import { getCalendarId } from '@/features/matching/linkedEvent'
import { expandOccurrences } from '@/features/recurrence/expandOccurrences'
import { hasOccurrence } from '@/features/snapshot/findOccurrence'
import { parseIsoDate } from '@/features/timeZone/isoDate'
import type { PlanNotice } from '@/types/plan'

import type { RowPlan } from './rowPlan'

/** Describes the single events that the plan adds in place of a native series. */
const summarizeExpansion = ({ event, action, changes, expansion }: RowPlan) => {
  if (!expansion?.isExpanded) return null
  const creations = changes.filter(change => !change.linkedEvent)
  const starts = [...new Set(creations.map(change => change.fileSnapshot.start))].sort()
  const [firstStart, lastStart] = [starts[0], starts[starts.length - 1]]
  if (!firstStart || !lastStart) return null

  const hasEarlierDates = () =>
    expandOccurrences(event, { to: parseIsoDate(firstStart), limit: 1 }).occurrences.length > 0
  return {
    eventCount: starts.length,
    firstStart,
    lastStart,
    omitsEarlierDates: expansion.isTruncated && action === 'created' && hasEarlierDates(),
    omitsLaterDates: expansion.isTruncated && hasOccurrence(event, parseIsoDate(lastStart) + 1),
  }
}

/** Returns what Summary says about one row. */
export const listNotices = (plan: RowPlan, targetCalendarId: string): PlanNotice[] => {
  const { event, action, skipReason } = plan
  const row = { eventId: event.id, title: event.title }
  if (
    skipReason === 'alreadyInCalendar' ||
    skipReason === 'noOccurrences' ||
    skipReason === 'blocked'
  ) {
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

  const expansion = summarizeExpansion(plan)
  if (expansion) notices.push({ ...row, type: 'expanded', ...expansion })

  if (action === 'created' && plan.changes[0]?.linkedEvent) {
    notices.push({ ...row, type: 'overridesReverted' })
  }

  if (action !== 'created') {
    for (const calendarId of new Set(event.match?.linkedEvents.map(getCalendarId))) {
      if (calendarId === targetCalendarId) continue
      notices.push({ ...row, type: 'otherCalendar', calendarId })
    }
  }
  return notices
}
