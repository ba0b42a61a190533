import type { BadgeProps } from '@/components/Badge'
import type { ListSection } from '@/components/GroupedList'
import { sortByKey } from '@/features/collections/sortByKey'
import { getDeviceInstant } from '@/features/timeZone/localTime'
import type { EventOutcome, OutcomeStatus } from '@/types/history'

// In display order: what needs a decision comes first.
const STATUS_BADGES: Record<OutcomeStatus, BadgeProps> = {
  kept: { label: 'Kept', icon: 'alert', tone: 'warning' },
  failed: { label: 'Failed', icon: 'alert-circle', tone: 'error' },
  deleted: { label: 'Removed', icon: 'minus', tone: 'error' },
  updated: { label: 'Updated', icon: 'swap-horizontal', tone: 'changed' },
  created: { label: 'Added', icon: 'plus', tone: 'success' },
  undone: { label: 'Undone', icon: 'undo', tone: 'neutral' },
  pending: { label: 'Not imported', icon: 'stop-circle-outline', tone: 'neutral' },
  skipped: { label: 'Skipped', icon: 'debug-step-over', tone: 'neutral' },
}

const MISSING_BADGE: BadgeProps = { label: 'Missing', icon: 'help-circle', tone: 'warning' }

export const getOutcomeBadge = ({ status, error }: EventOutcome): BadgeProps =>
  status === 'undone' && error === 'missing' ? MISSING_BADGE : STATUS_BADGES[status]

/** Returns one section per badge, each in date order. Sections can be empty. */
export const groupOutcomes = (outcomes: EventOutcome[]): ListSection<EventOutcome>[] => {
  const sortedOutcomes = sortByKey(outcomes, ({ start }) => getDeviceInstant(start))
  return [MISSING_BADGE, ...Object.values(STATUS_BADGES)].map(badge => ({
    title: badge.label,
    items: sortedOutcomes.filter(outcome => getOutcomeBadge(outcome) === badge),
  }))
}
