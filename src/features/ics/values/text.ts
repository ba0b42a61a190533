import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import { fromHex } from '@exodus/bytes/hex.js'

import { getProperty, type Component } from '../syntax/component'
import { copyTrimmedText } from '../syntax/copyTrimmedText'
import { getCharset, isQuotedPrintable } from '../syntax/parameters'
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

const ESCAPED_OCTETS = /(?:=[0-9A-F]{2})+/gi

/** RFC 2045 §6.7, as vCalendar 1.0 producers use it. */
const decodeQuotedPrintable = (text: string, charset: string | undefined): string => {
  const decodeOctets = (escapes: string) =>
    legacyHookDecode(fromHex(escapes.replaceAll('=', '')), charset)
  try {
    return text.replace(ESCAPED_OCTETS, decodeOctets).replace(/\r\n?/g, '\n')
  } catch {
    // The decoder does not support `charset`.
    return text.replace(ESCAPED_OCTETS, '\uFFFD')
  }
}

/** Returns the trimmed TEXT value of the property `name`, or null when it is missing or blank. */
export const readText = (component: Component, name: PropertyName): string | null => {
  const line = getProperty(component, name)
  if (!line) return null
  const value = isQuotedPrintable(line)
    ? decodeQuotedPrintable(line.value, getCharset(line))
    : line.value
  return copyTrimmedText(unescapeText(value)) || null
}
