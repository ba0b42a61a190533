import { copyTrimmed } from './copyTrimmed'
import { findPropertyName, type PropertyName } from './propertyNames'

/** One `name;parameter=value:value` line (RFC 5545 §3.1). Names are upper-case. */
export interface ContentLine {
  /** Null for a property that Calsift does not read. */
  name: PropertyName | null
  parameters: ReadonlyMap<string, string>
  /** As written: the value type decides how it is unescaped. */
  value: string
}

/** The part of a content line before the colon. */
type Header = Omit<ContentLine, 'value'>

/** A link on a line of its own is stray text, not a property named HTTPS. */
const PROPERTY_NAME = /^(?!HTTPS?$)[A-Z][A-Z0-9_.-]*$/
const TEXT_PARAMETERS = new Set(['TZID', 'CN', 'EMAIL', 'CHARSET'])
/** RFC 5545 §3.2: enumerated values are case-insensitive, so they are stored in upper case. */
const KEYWORD_PARAMETERS = new Set(['VALUE', 'ENCODING', 'RANGE', 'RELATED', 'PARTSTAT'])
/** Every attendee has a header of their own. */
const MAX_CACHED_HEADER_COUNT = 2000
/** Thunderbird puts a whole HTML description into a parameter. */
const MAX_HEADER_LENGTH = 1_000_000
const CARET_ESCAPES: Record<string, string> = { '^n': '\n', "^'": '"', '^^': '^' }

const findUnquotedColon = (text: string, firstColonIndex: number): number => {
  if (!text.slice(0, firstColonIndex).includes('"')) return firstColonIndex
  for (const { 0: token, index } of text.matchAll(/[=]"[^"]*"|:/g)) {
    if (token === ':') return index
  }
  // An unbalanced quote can leave no colon outside quotes.
  return firstColonIndex
}

const splitHeader = (text: string): string[] =>
  text.includes('"') ? (text.match(/(?:="[^"]*"|[^;=]+|=)+/g) ?? []) : text.split(';')

/** Removes the quotes of RFC 5545 §3.2 and the caret escapes of RFC 6868. */
const decodeParameterValue = (text: string): string => {
  const value = text[0] === '"' ? text.replaceAll('"', '') : text
  return value.includes('^')
    ? value.replace(/\^[n'^]/g, escape => CARET_ESCAPES[escape] ?? escape)
    : value
}

const parseHeader = (text: string): Header | null => {
  if (text.length > MAX_HEADER_LENGTH) return null
  const parts = splitHeader(text)
  const name = parts.shift()?.trim().toUpperCase() ?? ''
  if (!PROPERTY_NAME.test(name)) return null

  const parameters = new Map<string, string>()
  for (const part of parts) {
    const equalsIndex = part.indexOf('=')
    // vCalendar 1.0 allows an encoding without its parameter name.
    const key = equalsIndex < 0 ? 'ENCODING' : part.slice(0, equalsIndex).trim().toUpperCase()
    const value = part.slice(equalsIndex + 1)
    if (TEXT_PARAMETERS.has(key)) parameters.set(key, decodeParameterValue(value))
    else if (KEYWORD_PARAMETERS.has(key)) {
      parameters.set(key, decodeParameterValue(value).toUpperCase())
    }
  }
  return { name: findPropertyName(name), parameters }
}

/**
 * Returns a function that parses an unfolded line, and returns null for a malformed one. A file
 * repeats few distinct headers, so each is parsed once.
 */
export const createContentLineParser = (): ((text: string) => ContentLine | null) => {
  const headers = new Map<string, Header>()

  return text => {
    let colonIndex = text.indexOf(':')
    if (colonIndex < 0) return null
    let header = headers.get(text.slice(0, colonIndex)) ?? null
    if (!header) {
      colonIndex = findUnquotedColon(text, colonIndex)
      const headerText = copyTrimmed(text.slice(0, colonIndex))
      header = headers.get(headerText) ?? parseHeader(headerText)
      if (!header) return null
      if (headers.size < MAX_CACHED_HEADER_COUNT) headers.set(headerText, header)
    }
    return { name: header.name, parameters: header.parameters, value: text.slice(colonIndex + 1) }
  }
}
