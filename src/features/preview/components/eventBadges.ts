import type { BadgeProps } from '@/components/Badge'
import type { Tone } from '@/theme/colors'
import type { ParsedEvent } from '@/types/event'
import { getEventCategory } from '../eventCategory'

export const EVENT_BADGES = {
  duplicate: { label: 'Duplicate', icon: 'content-copy', tone: 'neutral' },
  changed: { label: 'Changed', icon: 'swap-horizontal', tone: 'changed' },
  cancelled: { label: 'Cancelled', icon: 'cancel', tone: 'error' },
  missing: { label: 'No longer in the file', icon: 'calendar-remove-outline', tone: 'neutral' },
  warning: { label: 'Warning', icon: 'alert', tone: 'warning' },
  overlap: { label: 'Overlap', icon: 'vector-intersection', tone: 'accent' },
} satisfies Record<string, BadgeProps>

/** A missing event has no badge in the list, where the header of its group says the same. */
export const listRowBadges = (event: ParsedEvent, hasOverlap: boolean): BadgeProps[] => {
  const category = getEventCategory(event)
  const badges: BadgeProps[] = []
  if (category !== 'new' && category !== 'missing') badges.push(EVENT_BADGES[category])
  if (event.warnings.length > 0) badges.push(EVENT_BADGES.warning)
  if (hasOverlap) badges.push(EVENT_BADGES.overlap)
  return badges
}

/** The colour of the event's month dot and title bar. */
export const getEventTone = (event: ParsedEvent): Tone =>
  event.status === 'missing' ? 'neutral' : (listRowBadges(event, false)[0]?.tone ?? 'accent')
