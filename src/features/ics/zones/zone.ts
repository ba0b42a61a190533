import type { EquivalentZoneFinder } from '@/features/timeZone/equivalentZone'
import { getZoneRules } from '@/features/timeZone/zoneRules'
import type { TimeZoneRules } from '@/types/event'

interface EquivalentZoneFinders {
  findExactZone: EquivalentZoneFinder
  /** Also accepts a zone whose transitions are at another hour of the same nights. */
  findDaytimeZone: EquivalentZoneFinder
}

/** The meaning of one TZID. */
export interface Zone {
  rules: TimeZoneRules
  /** Null for a custom zone and for the device zone. */
  ianaName: string | null
  /** Set only for a custom zone: a VTIMEZONE or a fixed offset. */
  equivalents: EquivalentZoneFinders | null
  /** Sentence shown to the user when the TZID is unresolved and `rules` is a substitute. */
  warning: string | null
}

export type ZoneResolver = (tzid: string) => Zone

/** Returns the zone `ianaName`, or the device zone for null. */
export const createPlatformZone = (ianaName: string | null): Zone => ({
  rules: getZoneRules(ianaName),
  ianaName,
  equivalents: null,
  warning: null,
})

export const UTC_ZONE = createPlatformZone('UTC')
