import {
  createEquivalentZoneFinder,
  type CustomZoneRules,
} from '@/features/timeZone/equivalentZone'
import { findIanaName } from '@/features/timeZone/ianaNames'
import { HOUR_MS, MINUTE_MS } from '@/features/timeZone/isoDate'
import { createFixedRules, parseUtcOffset } from '@/features/timeZone/utcOffset'
import { findWindowsZone, parseOffsetPrefix } from '@/features/timeZone/windowsNames'

import { describeApproximateZone, describeUnknownZone } from '../messages'
import type { Component } from '../syntax/component'
import { readTimeZoneDefinition } from './timeZoneDefinition'
import { createPlatformZone, type Zone } from './zone'

const createCustomZone = (rules: CustomZoneRules, preferredName: string | null): Zone => ({
  rules,
  ianaName: null,
  equivalents: {
    // Windows writes a midnight transition as 23:59:59.
    findExactZone: createEquivalentZoneFinder(rules, preferredName, MINUTE_MS),
    findDaytimeZone: createEquivalentZoneFinder(rules, preferredName, 2 * HOUR_MS + MINUTE_MS),
  },
  warning: null,
})

const createFixedZone = (offset: number): Zone =>
  createCustomZone({ ...createFixedRules(offset), listTransitions: () => [] }, null)

/** Parses `GMT-03:00`, `UTC+2` or `+0530`, with the sign as written. */
const parseFixedOffset = (tzid: string): number | null =>
  parseUtcOffset(tzid.replace(/^\(?(?:UTC|GMT) ?|\)$/gi, ''))

const createSubstituteZone = (tzid: string): Zone => {
  const statedOffset = parseOffsetPrefix(tzid)
  return statedOffset === null
    ? { ...createPlatformZone(null), warning: describeUnknownZone(tzid) }
    : { ...createFixedZone(statedOffset), warning: describeApproximateZone(tzid) }
}

/**
 * The VTIMEZONE of an `Area/Location` name is a copy of the zone database, often a partial or
 * outdated one, and is ignored. Any other name, even `GMT` or `EST`, means what the file defines.
 */
export const isDatabaseName = (tzid: string, ianaName: string | null): boolean =>
  ianaName !== null && tzid.includes('/')

/** Resolves `tzid`, given the VTIMEZONE of that name if the file has one. */
export const resolveZone = (tzid: string, definition: Component | undefined): Zone => {
  const ianaName = findIanaName(tzid)
  if (isDatabaseName(tzid, ianaName)) return createPlatformZone(ianaName)

  const fixedOffset = parseFixedOffset(tzid)
  const knownName = fixedOffset === null ? (ianaName ?? findWindowsZone(tzid)) : null
  const definedRules = definition && readTimeZoneDefinition(definition)
  if (definedRules) return createCustomZone(definedRules, knownName)
  if (knownName) return createPlatformZone(knownName)
  return fixedOffset === null ? createSubstituteZone(tzid) : createFixedZone(fixedOffset)
}
