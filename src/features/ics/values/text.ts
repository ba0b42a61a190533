import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import { fromHex } from '@exodus/bytes/hex.js'

import { getProperty, type Component } from '../syntax/component'
import { isQuotedPrintable } from '../syntax/contentLine'

const replaceEscapes = (text: string): string =>
  text.replaceAll('\\n', '\n').replaceAll('\\,', ',').replaceAll('\\;', ';').replaceAll('\\N', '\n')

/** RFC 5545 §3.3.11. Any other backslash is kept, as in an unescaped Windows path. */
export const unescapeText = (text: string): string =>
  text.includes('\\') ? text.split('\\\\').map(replaceEscapes).join('\\') : text

const decodeOctets = (escapes: string, charset: string | undefined): string => {
  try {
    return legacyHookDecode(fromHex(escapes.replaceAll('=', '')), charset)
  } catch {
    // The decoder does not support `charset`.
    return '\uFFFD'
  }
}

/** RFC 2045 §6.7, as vCalendar 1.0 producers use it. */
const decodeQuotedPrintable = (text: string, charset: string | undefined): string =>
  text
    .replace(/=(?:\n|$)/g, '')
    .replace(/(?:=[0-9A-F]{2})+/gi, escapes => decodeOctets(escapes, charset))
    .replace(/\r\n?/g, '\n')

/** Returns the trimmed TEXT value of the property `name`, or null when it is missing or blank. */
export const readText = (component: Component, name: string): string | null => {
  const line = getProperty(component, name)
  if (!line) return null
  const value = isQuotedPrintable(line)
    ? decodeQuotedPrintable(line.value, line.parameters.get('CHARSET'))
    : line.value
  return unescapeText(value).trim() || null
}
