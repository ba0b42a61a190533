import type { LabelValue } from '@/components/LabelValueRow'
import type { Attendee, ParsedEvent } from '@/types/event'
import { ExpandableGroup } from './ExpandableGroup'

const REPLIES = new Map<string, Pick<LabelValue, 'value' | 'valueColor'>>([
  ['ACCEPTED', { value: 'Accepted', valueColor: 'success' }],
  ['DECLINED', { value: 'Declined', valueColor: 'error' }],
  ['TENTATIVE', { value: 'Maybe', valueColor: 'warning' }],
  ['DELEGATED', { value: 'Delegated' }],
])

const describeAttendee = ({ name, email, status }: Attendee): LabelValue => ({
  label: name || email || 'Unnamed guest',
  caption: name && email && name !== email ? email : undefined,
  // RFC 5545 §3.2.12: an unknown PARTSTAT is treated as NEEDS-ACTION.
  ...(REPLIES.get(status) ?? { value: 'No reply' }),
})

/** The parser writes an organizer that has both parts as `name (email)`. */
const describeOrganizer = (organizer: string): LabelValue => {
  const [, label = organizer, caption] = /^(.+) \(([^\s@]+@\S+)\)$/.exec(organizer) ?? []
  return { label, caption, value: 'Organizer' }
}

interface PeopleGroupProps {
  event: ParsedEvent
}

export const PeopleGroup = ({ event: { organizer, attendees } }: PeopleGroupProps) => {
  const rows = attendees.map(describeAttendee)
  if (organizer) rows.unshift(describeOrganizer(organizer))
  return <ExpandableGroup title="People" rows={rows} />
}
