import type { IconTileProps } from '@/components/IconTile'
import { formatCount } from '@/features/formatting/countFormat'
import { formatDayAndMonth } from '@/features/formatting/dateFormat'
import { formatTitle } from '@/features/formatting/eventFormat'
import { getRowAction } from '@/features/matching/rowAction'
import type { DeviceCalendar } from '@/types/device'
import type { OverlapMap } from '@/types/match'
import type { ImportPlan, PlanNotice } from '@/types/plan'
import type { ImportSession } from '@/types/session'
import { describeNotice } from './describeNotice'

/** One row of "Check before you import". */
export interface CheckItem extends IconTileProps {
  title: string
  message: string
  /** Absent when the item has no Preview row to open. */
  eventId?: string
}

interface CheckSources {
  plan: ImportPlan
  session: ImportSession
  overlaps: OverlapMap
  calendars: DeviceCalendar[]
}

const UNDECODABLE_TEXT_ITEM: CheckItem = {
  icon: 'format-text',
  tone: 'warning',
  title: 'Some characters could not be read',
  message: 'This file is not UTF-8, so some names may look wrong.',
}

const UNREADABLE_HISTORY_ITEM: CheckItem = {
  icon: 'history',
  tone: 'warning',
  title: 'Your history could not be read',
  message: 'Events that changed since an earlier import may be added again.',
}

const isSkipNotice = ({ type }: PlanNotice) =>
  type === 'alreadyInCalendar' || type === 'noOccurrences' || type === 'blocked'

const listFileItems = (session: ImportSession): CheckItem[] => [
  ...(session.isHistoryUnreadable ? [UNREADABLE_HISTORY_ITEM] : []),
  ...(session.hasUndecodableText ? [UNDECODABLE_TEXT_ITEM] : []),
  ...session.droppedEvents.map<CheckItem>(({ title, reason }) => ({
    icon: 'calendar-alert',
    tone: 'error',
    title,
    message: `Cannot be imported. ${reason}`,
  })),
]

const listOverlapItems = ({ plan, session, overlaps }: CheckSources): CheckItem[] => {
  const skippedIds = new Set(plan.notices.filter(isSkipNotice).map(notice => notice.eventId))

  return session.events.flatMap<CheckItem>(event => {
    const occurrences = overlaps.get(event.id)
    const first = occurrences?.[0]
    if (!first || skippedIds.has(event.id)) return []
    if (!['create', 'update'].includes(getRowAction(event))) return []

    const otherCount = occurrences.length - 1
    const others = otherCount > 0 ? `, and ${formatCount(otherCount, 'other event')}` : ''
    const message = `Overlaps ${formatTitle(first.title)} on ${formatDayAndMonth(first.start)}${others}.`
    return { icon: 'vector-intersection', title: event.title, message, eventId: event.id }
  })
}

/** Removals precede other notices. Skipped rows come last: they change nothing. */
export const listCheckItems = (sources: CheckSources): CheckItem[] => {
  const { plan, session, calendars } = sources
  const writeNotices = plan.notices.filter(notice => !isSkipNotice(notice))
  const createNoticeItem = (notice: PlanNotice): CheckItem => ({
    title: notice.title,
    eventId: notice.eventId,
    ...describeNotice(notice, plan.calendar, calendars),
  })

  return [
    ...listFileItems(session),
    ...writeNotices.filter(({ type }) => type === 'removal').map(createNoticeItem),
    ...writeNotices.filter(({ type }) => type !== 'removal').map(createNoticeItem),
    ...listOverlapItems(sources),
    ...plan.notices.filter(isSkipNotice).map(createNoticeItem),
  ]
}
