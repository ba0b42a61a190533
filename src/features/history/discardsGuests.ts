import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { DeviceEvent } from '@/types/device'
import type { EventSnapshot } from '@/types/snapshot'

/**
 * Whether writing `target`, which is null for a delete, loses guests of `event`. They are not part
 * of a snapshot, so only an update in place keeps them and no undo restores them.
 */
export const discardsGuests = (
  event: DeviceEvent,
  target: EventSnapshot | null,
  calendar: CalendarGateway,
): boolean =>
  event.hasGuests === true && !(target && calendar.canUpdateInPlace(event.snapshot, target))
