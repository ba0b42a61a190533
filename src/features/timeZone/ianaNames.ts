import { IANA_ALIAS_MAP } from 'windows-iana'

import { isSupportedZone } from './ianaRules'

const AREA = 'Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific'
const GEOGRAPHIC_NAME = new RegExp(`^(?:${AREA})/[A-Za-z_/-]+$`)
/** IANA zones that the alias table omits. Intl also accepts ambiguous ones, such as `BST`. */
const EUROPEAN_NAMES = new Set(['CET', 'EET', 'MET', 'WET'])
const UTC_NAMES = new Set(['Etc/UTC', 'Etc/GMT'])
/** An IANA name has up to three segments, as in `America/Argentina/Salta`. */
const SEGMENT_COUNTS = [3, 2, 1]

/** Ignores case and separators, so that `US-Eastern` and `America/New York` match. */
const getNameKey = (name: string): string => name.toLowerCase().replace(/[\s_/]|-(?!\d)/g, '')

let aliasesByKey: Map<string, readonly string[]> | null = null

/** Maps each name to its equivalents, best first: `US/Eastern` becomes `America/New_York`. */
const indexAliases = (): Map<string, readonly string[]> => {
  const index = new Map<string, readonly string[]>()
  for (const { alias: aliases } of IANA_ALIAS_MAP) {
    for (const name of aliases) {
      index.set(getNameKey(name), GEOGRAPHIC_NAME.test(name) ? [name, ...aliases] : aliases)
    }
  }
  return index
}

/** Returns the name under which the platform knows the IANA zone or alias `name`. */
export const findSupportedName = (name: string): string | null => {
  aliasesByKey ??= indexAliases()
  const isPlausible = GEOGRAPHIC_NAME.test(name) || EUROPEAN_NAMES.has(name)
  const candidates = aliasesByKey.get(getNameKey(name)) ?? (isPlausible ? [name] : [])
  if (candidates.some(candidate => UTC_NAMES.has(candidate))) return 'UTC'
  return candidates.find(isSupportedZone) ?? null
}

/** Returns the IANA zone that `tzid` names, also after a prefix such as `/mozilla.org/2007_1/`. */
export const findIanaName = (tzid: string): string | null => {
  const segments = tzid.split('/')
  for (const segmentCount of SEGMENT_COUNTS.filter(count => count <= segments.length)) {
    const name = findSupportedName(segments.slice(-segmentCount).join('/'))
    if (name) return name
  }
  return null
}
