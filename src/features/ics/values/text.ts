import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import { fromHex } from '@exodus/bytes/hex.js'

import { getProperty, type Component } from '../syntax/component'
import { copyTrimmed } from '../syntax/copyTrimmed'
import type { PropertyName } from '../syntax/propertyNames'

/** RFC 5545 §3.3.11. Any other backslash is kept, as in an unescaped Windows path. */
export const unescapeText = (text: string): string => {
  let result = ''
  let copiedLength = 0
  for (let index = text.indexOf('\\'); index >= 0; index = text.indexOf('\\', index + 2)) {
    const character = text[index + 1]
    if (character === 'n' || character === 'N') {
      result += `${text.slice(copiedLength, index)}\n`
      copiedLength = index + 2
    } else if (character === ',' || character === ';' || character === '\\') {
      result += text.slice(copiedLength, index)
      copiedLength = index + 1
    }
  }
  return copiedLength === 0 ? text : result + text.slice(copiedLength)
}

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
    .replace(/(?:=[0-9A-F]{2})+/gi, escapes => decodeOctets(escapes, charset))
    .replace(/\r\n?/g, '\n')

/** Returns the trimmed TEXT value of the property `name`, or null when it is missing or blank. */
export const readText = (component: Component, name: PropertyName): string | null => {
  const line = getProperty(component, name)
  if (!line) return null
  const value =
    line.parameters.get('ENCODING') === 'QUOTED-PRINTABLE'
      ? decodeQuotedPrintable(line.value, line.parameters.get('CHARSET'))
      : line.value
  return copyTrimmed(unescapeText(value)) || null
}
