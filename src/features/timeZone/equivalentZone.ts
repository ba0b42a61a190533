import { daysInYear } from 'date-fns/constants'

import { getOrCreate } from '@/features/collections/maps'
import type { TimeZoneRules } from '@/types/event'

import { isSupportedZone, queryOffset } from './ianaRules'
import { DAY_MS, HOUR_MS } from './isoDate'
import { listZonesNearOffset } from './windowsNames'
import { getDeviceTimeZone, getZoneRules } from './zoneRules'

/** Rules that a file defines. A year index counts periods of `YEAR_MS` from 1970. */
export interface CustomZoneRules extends TimeZoneRules {
  /** Returns the instants in that year at which the offset changes. */
  listTransitions: (yearIndex: number) => number[]
}

/** Returns an IANA zone with the same offsets from `from` to `to`, which may be `Infinity`. */
export type EquivalentZoneFinder = (from: number, to: number) => string | null

export const YEAR_MS = Math.round(daysInYear * DAY_MS)

export const getYearIndex = (instant: number): number => Math.floor(instant / YEAR_MS)

/** Zone databases list transitions up to 2037 and repeat the last rule after it. */
const LAST_YEAR_INDEX = getYearIndex(Date.UTC(2037, 6))
/** No longer range is compared. */
export const MAX_YEAR_COUNT = 100
/** Mid-January and mid-July, as fractions of a year: one of them is in any daylight period. */
const SEASON_FRACTIONS = [0.04, 0.54]

/** The sign of an `Etc/GMT` name is the inverse of its offset. */
const getFixedZoneName = (offset: number): string | null => {
  if (offset === 0) return 'UTC'
  const name = `Etc/GMT${offset > 0 ? '-' : '+'}${Math.abs(offset) / HOUR_MS}`
  return offset % HOUR_MS === 0 && isSupportedZone(name) ? name : null
}

/**
 * `preferredName` is the zone that the TZID suggests. Transitions of the two zones count as equal
 * when they are less than `toleranceMs` apart.
 */
export const createEquivalentZoneFinder = (
  rules: CustomZoneRules,
  preferredName: string | null,
  toleranceMs: number,
): EquivalentZoneFinder => {
  const resultsByYear = new Map<string, boolean>()
  const namesByYearRange = new Map<string, string | null>()

  const matchesYear = (name: string, yearIndex: number): boolean =>
    getOrCreate(resultsByYear, `${name} ${yearIndex}`, () =>
      [
        ...SEASON_FRACTIONS.map(fraction => Math.round((yearIndex + fraction) * YEAR_MS)),
        ...rules
          .listTransitions(yearIndex)
          .flatMap(onset => [onset - toleranceMs, onset + toleranceMs]),
      ].every(instant => queryOffset(name, instant) === rules.getOffset(instant)),
    )

  const findZoneForYears = (yearIndexes: number[], offset: number): string | null => {
    const isFixed = yearIndexes.every(yearIndex => rules.listTransitions(yearIndex).length === 0)
    const candidates = [
      preferredName,
      isFixed ? getFixedZoneName(offset) : null,
      getDeviceTimeZone(),
      ...listZonesNearOffset(offset),
    ]
    const isEquivalent = (name: string | null) =>
      name !== null && isSupportedZone(name) && yearIndexes.every(index => matchesYear(name, index))
    return candidates.find(isEquivalent) ?? null
  }

  return (from, to) => {
    const firstIndex = getYearIndex(from)
    const lastIndex = Math.min(getYearIndex(to), Math.max(LAST_YEAR_INDEX, firstIndex + 1))
    const listYearIndexes = () =>
      Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => firstIndex + index)
    if (lastIndex - firstIndex > MAX_YEAR_COUNT) return null

    const name = getOrCreate(namesByYearRange, `${firstIndex} ${lastIndex}`, () =>
      findZoneForYears(listYearIndexes(), rules.getOffset(from)),
    )
    if (name) return name

    // No zone matches the whole years, but one can match an event that contains no transition.
    const offset = rules.getOffset(from)
    if (from === to && preferredName && getZoneRules(preferredName).getOffset(from) === offset) {
      return preferredName
    }
    const transitions = listYearIndexes().flatMap(rules.listTransitions)
    const hasTransition = transitions.some(instant => instant > from && instant <= to)
    return hasTransition ? null : getFixedZoneName(offset)
  }
}
