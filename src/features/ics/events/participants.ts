import type { Attendee } from '@/types/event'

import { getProperties, getProperty, type Component } from '../syntax/component'
import type { ContentLine } from '../syntax/contentLine'
import { copyTrimmed } from '../syntax/copyTrimmed'
import { unescapeText } from '../values/text'

/** A CAL-ADDRESS (RFC 5545 §3.3.3) can be any URI, such as `urn:uuid:…` or `invalid:nomail`. */
const readEmail = ({ value, parameters }: ContentLine): string =>
  value.includes('@')
    ? copyTrimmed(value.slice(value.indexOf(':') + 1))
    : (parameters.get('EMAIL') ?? '')

const readParticipant = (line: ContentLine): Attendee => ({
  name: unescapeText(line.parameters.get('CN') ?? '').trim(),
  email: readEmail(line),
  // RFC 5545 §3.2.12 sets this default.
  status: line.parameters.get('PARTSTAT') ?? 'NEEDS-ACTION',
})

export const readAttendees = (component: Component): Attendee[] =>
  getProperties(component, 'ATTENDEE')
    .map(readParticipant)
    .filter(({ name, email }) => name !== '' || email !== '')

export const readOrganizer = (component: Component): string | null => {
  const line = getProperty(component, 'ORGANIZER')
  if (!line) return null
  const { name, email } = readParticipant(line)
  return name && email && name !== email ? `${name} (${email})` : name || email || null
}
