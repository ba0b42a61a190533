import displayZones from 'timezones.json'
import { WINDOWS_TO_IANA_MAP } from 'windows-iana'

import { findSupportedName } from './ianaNames'
import { HOUR_MS } from './isoDate'
import { parseUtcOffset } from './utcOffset'

/** The CLDR territory whose entry is the default IANA zone of a Windows zone. */
const DEFAULT_TERRITORY = '001'
/** `windows-iana` names Chihuahua and Almaty, which left these zones in 2022 and 2024. */
const CORRECTED_NAMES = new Map([
  ['Mountain Standard Time (Mexico)', 'America/Mazatlan'],
  ['Central Asia Standard Time', 'Asia/Bishkek'],
])
const OFFSET_PREFIX = /^\((?:UTC|GMT) ?([+-][\d:.]+)?\)/i

interface WindowsZoneIndex {
  /** IANA names by the key of a Windows name, or of one place in a display name. */
  namesByKey: Map<string, string>
  standardOffsetsByName: Map<string, number>
}

/** Ignores case, accents, punctuation and the words that vary between Windows versions. */
const getNameKey = (name: string): string =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replace(/\b(?:standard|daylight|summer|time|us (?:&|and) canada)\b|[^a-z0-9+-]/g, '')

const listLocationKeys = (displayName: string): string[] =>
  displayName
    .replace(OFFSET_PREFIX, '')
    .split(/[,;:/]/)
    .map(getNameKey)

/** Returns the offset in a display name such as `(UTC+02:00) Athens, Bucharest`. */
export const parseOffsetPrefix = (displayName: string): number | null => {
  const match = OFFSET_PREFIX.exec(displayName)
  return match && parseUtcOffset(match[1] ?? '+0')
}

const indexWindowsZones = (): WindowsZoneIndex => {
  const namesByKey = new Map<string, string>()
  for (const { windowsName, territory, iana } of WINDOWS_TO_IANA_MAP) {
    if (territory !== DEFAULT_TERRITORY) continue
    namesByKey.set(getNameKey(windowsName), CORRECTED_NAMES.get(windowsName) ?? iana[0])
  }
  const defaultNames = new Set(namesByKey.values())

  const standardOffsetsByName = new Map<string, number>()
  for (const { value: windowsName, text: displayName, utc: ianaNames } of displayZones) {
    const windowsKey = getNameKey(windowsName)
    const name = namesByKey.get(windowsKey) ?? ianaNames.find(iana => defaultNames.has(iana))
    if (!name) continue
    for (const key of [windowsKey, ...listLocationKeys(displayName)]) {
      if (!namesByKey.has(key)) namesByKey.set(key, name)
    }
    standardOffsetsByName.set(name, parseOffsetPrefix(displayName) ?? 0)
  }
  return { namesByKey, standardOffsetsByName }
}

let windowsZoneIndex: WindowsZoneIndex | null = null
const getIndex = (): WindowsZoneIndex => (windowsZoneIndex ??= indexWindowsZones())

/** Returns the major IANA zones whose standard offset is within an hour of `offset`. */
export const listZonesNearOffset = (offset: number): string[] =>
  [...getIndex().standardOffsetsByName]
    .filter(([, standardOffset]) => Math.abs(standardOffset - offset) <= HOUR_MS)
    .map(([name]) => name)

/** Returns the IANA zone for a Windows zone name or display name. */
export const findWindowsZone = (tzid: string): string | null => {
  const statedOffset = parseOffsetPrefix(tzid)
  const plausibleNames = statedOffset === null ? null : listZonesNearOffset(statedOffset)
  for (const key of listLocationKeys(tzid)) {
    const name = getIndex().namesByKey.get(key)
    if (name && (!plausibleNames || plausibleNames.includes(name))) return findSupportedName(name)
  }
  return null
}
