import { formatNumber } from '@/features/formatting/countFormat'
import type { ParsedEvent } from '@/types/event'
import { getEventCategory, type EventCategory } from './eventCategory'

const DIFFERENCE_LABELS: [EventCategory, string][] = [
  ['changed', 'changed'],
  ['cancelled', 'cancelled'],
  ['new', 'new'],
  ['missing', 'no longer in the file'],
]

// An event deselected last time is no difference, nor is the cancellation of one never imported.
const isDifference = (event: ParsedEvent) =>
  event.match !== null || (event.status === 'confirmed' && !event.wasDeselected)

/** Returns a line such as "2 changed, 1 cancelled, 3 new"; null when nothing differs. */
export const describeDifferences = (events: readonly ParsedEvent[]): string | null => {
  const categories = events.filter(isDifference).map(getEventCategory)
  const parts = DIFFERENCE_LABELS.flatMap(([category, label]) => {
    const count = categories.filter(candidate => candidate === category).length
    return count > 0 ? [`${formatNumber(count)}\u00a0${label}`] : []
  })
  return parts.length > 0 ? parts.join(', ') : null
}
