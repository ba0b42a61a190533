import { getOrCreate } from '@/features/collections/maps'

import type { Component } from '../syntax/component'
import { readText, unescapeText } from '../values/text'
import { isDatabaseName, resolveZone } from './resolveZone'
import type { Zone } from './zone'

interface ZoneLookup {
  zone: Zone
  /** No VTIMEZONE later in the file can change `zone`. */
  isFinal: boolean
}

/** The zones of one file. */
interface ZoneRegistry {
  addDefinition: (definition: Component, calendar: Component) => void
  /** Prefers a VTIMEZONE of `calendar`, then one anywhere else in the file. */
  findZone: (tzid: string, calendar: Component) => ZoneLookup
}

interface CalendarZones {
  definitions: Map<string, Component>
  lookups: Map<string, ZoneLookup>
}

/** Producers quote and escape one TZID differently in the property and in the parameter. */
const normalizeTzid = (tzid: string): string => unescapeText(tzid).replaceAll('"', '').trim()

const serializeObservances = (definition: Component | undefined): string =>
  (definition?.children ?? [])
    .flatMap(observance => [...observance.properties.values()].flat())
    .map(line => `${line.name}:${line.value}`)
    .join('\n')

const createCalendarZones = (): CalendarZones => ({ definitions: new Map(), lookups: new Map() })

export const createZoneRegistry = (): ZoneRegistry => {
  const fileDefinitions = new Map<string, Component>()
  const zonesByCalendar = new Map<Component, CalendarZones>()
  const zonesByDefinition = new Map<Component | string, Zone>()
  // Concatenated invitations repeat one VTIMEZONE in every VCALENDAR; it is evaluated once.
  const zonesByContent = new Map<string, Zone>()

  const addDefinition = (definition: Component, calendar: Component) => {
    const key = normalizeTzid(readText(definition, 'TZID') ?? '').toLowerCase()
    const { definitions } = getOrCreate(zonesByCalendar, calendar, createCalendarZones)
    if (!definitions.has(key)) definitions.set(key, definition)
    if (!fileDefinitions.has(key)) fileDefinitions.set(key, definition)
  }

  const loadZone = (tzid: string, definition: Component | undefined): Zone =>
    getOrCreate(zonesByDefinition, definition ?? tzid, () =>
      getOrCreate(zonesByContent, `${tzid}\n${serializeObservances(definition)}`, () =>
        resolveZone(tzid, definition),
      ),
    )

  const findZone = (parameterValue: string, calendar: Component): ZoneLookup => {
    const { definitions, lookups } = getOrCreate(zonesByCalendar, calendar, createCalendarZones)
    const cachedLookup = lookups.get(parameterValue)
    if (cachedLookup?.isFinal) return cachedLookup

    const tzid = normalizeTzid(parameterValue)
    const key = tzid.toLowerCase()
    const zone = loadZone(tzid, definitions.get(key) ?? fileDefinitions.get(key))
    const lookup = { zone, isFinal: definitions.has(key) || isDatabaseName(tzid, zone.ianaName) }
    lookups.set(parameterValue, lookup)
    return lookup
  }

  return { addDefinition, findZone }
}
