import { memoizeFunction } from '@/features/collections/memoizeFunction'
import type { Attendee } from '@/types/event'

import { getProperties, getProperty, type Component } from '../syntax/component'
import type { ContentLine } from '../syntax/contentLine'
import { getCommonName, getEmail, getParticipationStatus } from '../syntax/parameters'
import { unescapeText } from '../values/text'

export interface ParticipantReader {
  readAttendees: (component: Component) => Attendee[]
  readOrganizer: (component: Component) => string | null
}

/** A CAL-ADDRESS (RFC 5545 §3.3.3) can be any URI, such as `urn:uuid:…` or `invalid:nomail`. */
const readEmail = (line: ContentLine): string =>
  line.value.includes('@') ? line.value.slice(line.value.indexOf(':') + 1) : (getEmail(line) ?? '')

const parseParticipant = (line: ContentLine): Attendee | null => {
  const name = unescapeText(getCommonName(line) ?? '').trim()
  const email = readEmail(line).trim()
  // RFC 5545 §3.2.12 sets the default status.
  return name || email
    ? { name, email, status: getParticipationStatus(line) ?? 'NEEDS-ACTION' }
    : null
}

/** The same people attend many events of a file, so each distinct line is parsed once. */
export const createParticipantReader = (): ParticipantReader => {
  const parseKey = memoizeFunction((key: string) => {
    const [parameterText = '', value = ''] = key.split('\n')
    return parseParticipant({ name: 'ATTENDEE', parameterText, value })
  })
  const readParticipant = (line: ContentLine) => parseKey(`${line.parameterText}\n${line.value}`)

  return {
    readAttendees: component =>
      getProperties(component, 'ATTENDEE')
        .map(readParticipant)
        .filter(attendee => attendee !== null),
    readOrganizer: component => {
      const line = getProperty(component, 'ORGANIZER')
      const organizer = line && readParticipant(line)
      if (!organizer) return null
      const { name, email } = organizer
      return name && email && name !== email ? `${name} (${email})` : name || email
    },
  }
}
