import { clampInstant } from '@/features/timeZone/isoDate'
import { getDeviceTimeZone } from '@/features/timeZone/zoneRules'
import type { EventSnapshot } from '@/types/snapshot'

import type { NativeDate } from './NativeCalendarModule'
import type { FieldPredicate } from './PlatformMapping'

export const formatNativeDate = (instant: number): NativeDate =>
  new Date(clampInstant(instant)).toISOString()

/** Calendar servers trim text and convert its line endings, which is not an edit. */
export const normalizeStoredText = (text: string | null | undefined): string | null =>
  text?.replace(/\r\n?/g, '\n').trim() || null

/**
 * Returns the zone to write for a timed event. Null keeps the stored zone: a floating event stays
 * in the zone that the device had when its time was written.
 */
export const getZoneToWrite = (
  snapshot: EventSnapshot,
  shouldWrite: FieldPredicate,
): string | null => snapshot.timeZone ?? (shouldWrite('time') ? getDeviceTimeZone() : null)
