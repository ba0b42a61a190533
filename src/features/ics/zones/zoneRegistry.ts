import { getOrCreate } from '@/features/collections/maps'

import { getChildren, type Component } from '../syntax/component'
import { readText, unescapeText } from '../values/text'
import { resolveZone } from './resolveZone'
import type { Zone, ZoneResolver } from './zone'

export interface ZoneRegistry {
  /** Prefers the VTIMEZONEs of `calendar`, then those anywhere else in the file. */
  createResolver: (calendar: Component) => ZoneResolver
}

/** Producers quote and escape one TZID differently in the property and in the parameter. */
const normalizeTzid = (tzid: string): string => unescapeText(tzid).replaceAll('"', '').trim()

const indexDefinitions = (calendars: Component[]): Map<string, Component> =>
  new Map(
    calendars
      .flatMap(calendar => getChildren(calendar, 'VTIMEZONE'))
      .map(definition => [
        normalizeTzid(readText(definition, 'TZID') ?? '').toLowerCase(),
        definition,
      ]),
  )

const serializeObservances = (definition: Component | undefined): string =>
  (definition?.children ?? [])
    .flatMap(observance => [...observance.properties.values()].flat())
    .map(line => `${line.name}:${line.value}`)
    .join('\n')

export const createZoneRegistry = (calendars: Component[]): ZoneRegistry => {
  const fileDefinitions = indexDefinitions(calendars)
  // Concatenated invitations repeat one VTIMEZONE in every VCALENDAR; it is evaluated once.
  const zonesByDefinition = new Map<string, Zone>()

  const createResolver = (calendar: Component): ZoneResolver => {
    const calendarDefinitions = indexDefinitions([calendar])
    const zonesByTzid = new Map<string, Zone>()

    const loadZone = (parameterValue: string): Zone => {
      const tzid = normalizeTzid(parameterValue)
      const key = tzid.toLowerCase()
      const definition = calendarDefinitions.get(key) ?? fileDefinitions.get(key)
      return getOrCreate(zonesByDefinition, `${tzid}\n${serializeObservances(definition)}`, () =>
        resolveZone(tzid, definition),
      )
    }
    return tzid => getOrCreate(zonesByTzid, tzid, loadZone)
  }

  return { createResolver }
}
