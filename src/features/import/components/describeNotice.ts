import type { IconTileProps } from '@/components/IconTile'
import { formatCount } from '@/features/formatting/countFormat'
import { formatDayAndMonth } from '@/features/formatting/dateFormat'
import type { DeviceCalendar } from '@/types/device'
import type { PlanNotice } from '@/types/plan'

const REMOVAL_MESSAGES = {
  cancelled: 'Cancelled. It will be removed from your calendar.',
  missing: 'No longer in the file. It will be removed from your calendar.',
}

type ExpansionNotice = Extract<PlanNotice, { type: 'expanded' }>

const describeOmission = ({ omitsEarlierDates, omitsLaterDates }: ExpansionNotice) => {
  if (omitsEarlierDates && omitsLaterDates) return ' Earlier and later dates are left out.'
  if (omitsEarlierDates) return ' Earlier dates are left out.'
  return omitsLaterDates ? ' Later dates are left out.' : ''
}

const describeExpansion = (notice: ExpansionNotice) => {
  const events = formatCount(notice.eventCount, 'single event')
  const from = notice.omitsEarlierDates ? `from ${formatDayAndMonth(notice.firstStart)} ` : ''
  const range = `${from}up to ${formatDayAndMonth(notice.lastStart)}`
  return `Your calendar cannot repeat it this way, so it is added as ${events}, ${range}.${describeOmission(notice)}`
}

export const describeNotice = (
  notice: PlanNotice,
  targetCalendar: DeviceCalendar,
  calendars: DeviceCalendar[],
): IconTileProps & { message: string } => {
  switch (notice.type) {
    case 'flagged':
      return { icon: 'alert', tone: 'warning', message: notice.warnings.join(' ') }
    case 'removal':
      return {
        icon: 'calendar-remove-outline',
        tone: 'error',
        message: REMOVAL_MESSAGES[notice.reason],
      }
    case 'expanded':
      return {
        icon: 'repeat',
        tone: notice.omitsEarlierDates || notice.omitsLaterDates ? 'warning' : 'accent',
        message: describeExpansion(notice),
      }
    case 'overridesReverted':
      return {
        icon: 'swap-horizontal',
        tone: 'changed',
        message: 'Dates that an earlier file changed go back to how this file has them.',
      }
    case 'privacyNotKept':
      return {
        icon: 'eye-outline',
        tone: 'warning',
        message: 'Its private marking cannot be kept. Anyone who shares this calendar can see it.',
      }
    case 'otherCalendar': {
      const title =
        calendars.find(({ id }) => id === notice.calendarId)?.title ?? 'its own calendar'
      return {
        icon: 'swap-horizontal',
        tone: 'changed',
        message: `Stays in ${title} and is changed there, not in ${targetCalendar.title}.`,
      }
    }
    case 'alreadyInCalendar':
      return {
        icon: 'content-copy',
        tone: 'neutral',
        message: `Already in ${targetCalendar.title}, so it will be skipped.`,
      }
    case 'blocked':
      return {
        icon: 'history',
        tone: 'warning',
        message:
          'An earlier change to it was interrupted, so it will be skipped. If your calendar app shows it twice, delete one copy. Finish the change in History, then open this file again.',
      }
    case 'noOccurrences':
      return {
        icon: 'calendar-blank-outline',
        tone: 'neutral',
        message: 'It has no dates to add, so it will be skipped.',
      }
  }
}
