import { getRowPosition } from '@/components/GroupedRow'
import { describeAlarm } from '@/features/formatting/alarmFormat'
import { formatFullDay, formatShortDay } from '@/features/formatting/dateFormat'
import { describeRecurrence } from '@/features/recurrence/describeRecurrence'
import type { ParsedEvent } from '@/types/event'
import { describeExceptions, describeNextDates, describeTimes } from '../describeSchedule'
import { DetailRow, type DetailContent } from './DetailRow'

const listDetails = (event: ParsedEvent) => {
  const { start, recurrenceId, location, alarms, url, isPrivate } = event
  const recurrence = describeRecurrence(event)
  const details: DetailContent[] = [
    {
      icon: 'clock-outline',
      title: formatFullDay(start),
      titleVariant: 'bodyStrong',
      lines: describeTimes(event),
    },
  ]

  if (recurrence) {
    const lines = [describeExceptions(event), describeNextDates(event, Date.now())]
    details.push({ icon: 'repeat', title: recurrence, lines: lines.filter(line => line !== null) })
  } else if (recurrenceId) {
    const lines = [`Originally ${formatShortDay(recurrenceId)}`]
    details.push({ icon: 'repeat-once', title: 'One date of a repeating event', lines })
  }
  if (location) details.push({ icon: 'map-marker-outline', title: location })
  if (alarms.length > 0) {
    const title = alarms.map(alarm => describeAlarm(alarm.minutesBefore)).join('\n')
    details.push({ icon: 'bell-outline', title })
  }
  if (url) details.push({ icon: 'link-variant', title: url, titleVariant: 'detail' })
  if (isPrivate) details.push({ icon: 'lock-outline', title: 'Marked private' })
  return details
}

interface DetailGroupProps {
  event: ParsedEvent
}

export const DetailGroup = ({ event }: DetailGroupProps) =>
  listDetails(event).map((detail, index, details) => (
    <DetailRow key={detail.icon} {...detail} {...getRowPosition(index, details.length)} />
  ))
