import { findLinkedEvents } from '@/features/history/findLinkedEvents'
import type { TimeSlicer } from '@/features/scheduling/timeSlicer'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { ImportedEventLink } from '@/types/history'

import type { ImportedEvent } from './importedEvents'

/** Resolves to null without permission or when a lookup fails. Never prompts. */
const readLinkedEvents = async (links: ImportedEventLink[], calendar: CalendarGateway) => {
  try {
    const status = await calendar.getPermissionStatus()
    return status === 'granted' ? await findLinkedEvents(links, calendar) : null
  } catch {
    return null
  }
}

/**
 * Sets the device content of the `importedEvents` that have not been looked up yet, and removes
 * their links to events that are gone. When the device cannot be read, they stay as history has them.
 */
export const loadDeviceContent = async (
  importedEvents: ImportedEvent[],
  calendar: CalendarGateway,
  slicer: TimeSlicer,
): Promise<void> => {
  const unreadEvents = importedEvents.filter(event => event.goneLinks === null)
  const links = unreadEvents.flatMap(event => event.linkedEvents.map(({ link }) => link))
  const deviceEvents = links.length > 0 ? await readLinkedEvents(links, calendar) : null
  if (!deviceEvents) return

  let linkIndex = 0
  for (const event of unreadEvents) {
    const { linkedEvents } = event
    event.linkedEvents = []
    event.goneLinks = []
    for (const { link } of linkedEvents) {
      const deviceEvent = deviceEvents[linkIndex++]
      if (deviceEvent) event.linkedEvents.push({ link, deviceEvent })
      else event.goneLinks.push(link)
    }
    if (slicer.isExpired()) await slicer.yieldControl()
  }
}
