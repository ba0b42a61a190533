import type { FileEvent } from '@/types/event'

export const isSeries = (event: FileEvent): boolean =>
  event.rrule !== null || event.rDates.length > 0
