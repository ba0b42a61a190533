import type { Attendee } from '@/types/event'

import { getProperties, getProperty, type Component } from '../syntax/component'
import type { ContentLine } from '../syntax/contentLine'
import { copyTrimmedText } from '../syntax/copyTrimmedText'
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
  const email = copyTrimmedText(readEmail(line))
  // RFC 5545 §3.2.12 sets the default status.
  return name || email
    ? { name, email, status: getParticipationStatus(line) ?? 'NEEDS-ACTION' }
    : null
}

/** The same people attend many events of a file, so a repeated line is not parsed again. */
export const createParticipantReader = (): ParticipantReader => {
  // Keyed by the parameters, whose text is shared between lines and therefore quick to look up.
  const latestResults = new Map<string, { value: string; participant: Attendee | null }>()

  const readParticipant = (line: ContentLine) => {
    const latestResult = latestResults.get(line.parameterText)
    if (latestResult?.value === line.value) return latestResult.participant
    const participant = parseParticipant(line)
    latestResults.set(line.parameterText, { value: line.value, participant })
    return participant
  }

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
