import { copyFields, findChangedFields } from '@/features/snapshot/snapshotFields'
import { isSupportedZone } from '@/features/timeZone/ianaRules'
import { DAY_MS, parseIsoDate } from '@/features/timeZone/isoDate'
import { getZoneRules } from '@/features/timeZone/zoneRules'
import type { DeviceEvent } from '@/types/device'
import type { EventSnapshot } from '@/types/snapshot'

import { hasGuests } from './hasGuests'
import type { NativeEvent } from './NativeCalendarModule'
import { normalizeStoredText } from './nativeValues'
import type { PlatformMapping } from './PlatformMapping'

const QUARTER_OFFSETS_MS = [0, 91, 182, 273].map(dayCount => dayCount * DAY_MS)

// Platforms and servers rename zones: iOS returns `GMT` for `UTC`, and Exchange keeps one city for
// each Windows zone.
const areZonesEquivalent = (left: string, right: string, start: number) =>
  left === right ||
  QUARTER_OFFSETS_MS.every(
    offset =>
      getZoneRules(left).getOffset(start + offset) ===
      getZoneRules(right).getOffset(start + offset),
  )

const reconcileZone = ({ allDay, start, timeZone }: EventSnapshot, known: EventSnapshot) => {
  const isKnownFloating = known.timeZone === null && !known.allDay
  if (allDay || isKnownFloating || !timeZone) return null
  if (!isSupportedZone(timeZone)) return known.timeZone
  return known.timeZone && areZonesEquivalent(timeZone, known.timeZone, parseIsoDate(start))
    ? known.timeZone
    : timeZone
}

const reconcileText = (storedText: string | null, knownText: string | null) => {
  if (storedText === knownText) return knownText
  const text = normalizeStoredText(storedText)
  return text === normalizeStoredText(knownText) ? knownText : text
}

/** Returns `known` with the fields that differ on the device. */
export const readDeviceEvent = (
  event: NativeEvent,
  known: DeviceEvent,
  mapping: PlatformMapping,
): DeviceEvent => {
  const stored = mapping.readSnapshot(event, known.snapshot)
  const current = {
    ...stored,
    title: reconcileText(stored.title, known.snapshot.title) ?? '',
    timeZone: reconcileZone(stored, known.snapshot),
    location: reconcileText(stored.location, known.snapshot.location),
    notes: reconcileText(stored.notes, known.snapshot.notes),
    alarms: [...new Set(stored.alarms)].sort((left, right) => left - right),
  }
  return {
    id: known.id,
    calendarId: event.calendar?.id ?? known.calendarId,
    snapshot: copyFields(known.snapshot, current, findChangedFields(known.snapshot, current)),
    isReadOnly: event.calendar?.allowsModifications === false ? true : undefined,
    hasGuests: hasGuests(event) ? true : undefined,
  }
}
