import { memoizeFunction } from '@/features/collections/memoizeFunction'

import { copyTrimmedText } from './copyTrimmedText'
import { findPropertyName, type PropertyName } from './propertyNames'

/** One `name;parameter=value:value` line (RFC 5545 §3.1). */
export interface ContentLine {
  /** Null for a property that Calsift does not read. */
  name: PropertyName | null
  /** From the first semicolon to the colon. Most parameters are never read, so none is parsed. */
  parameterText: string
  /** As written: the value type decides how it is unescaped. */
  value: string
}

/** The text before a colon. */
interface Header extends Omit<ContentLine, 'value'> {
  /** The colon is inside a quoted parameter value. */
  hasOpenQuote: boolean
  isProseWord: boolean
}

/** A link on a line of its own is stray text, not a property named HTTPS. */
const PROPERTY_NAME = /^(?!HTTPS?$)[A-Z][A-Z0-9_.-]*$/
/** So is a line such as `Doors: 19:00`. */
const PROSE_WORD = /^[A-Z][a-z]+$/
/** Longer quoted parameters are embedded data, such as Thunderbird's ALTREP, and are cut off. */
const MAX_QUOTED_PARAMETER_LENGTH = 2000
const IGNORED_LINE: ContentLine = { name: null, parameterText: '', value: '' }

const findUnquotedColon = (text: string): number | null => {
  for (const { 0: token, index } of text.matchAll(/[=]"[^"]*"|:/g)) {
    if (token === ':') return index
  }
  return null
}

/** Returns null unless `text` starts with a property name. */
const parseHeader = (text: string): Header | null => {
  const nameEnd = text.includes(';') ? text.indexOf(';') : text.length
  const upperCaseName = text.slice(0, nameEnd).trim().toUpperCase()
  if (!PROPERTY_NAME.test(upperCaseName)) return null

  const hasQuote = text.includes('"')
  const parameterEnd = hasQuote ? MAX_QUOTED_PARAMETER_LENGTH : text.length
  return {
    name: findPropertyName(upperCaseName),
    parameterText: copyTrimmedText(text.slice(nameEnd, parameterEnd)),
    hasOpenQuote: hasQuote && text.replace(/[=]"[^"]*"/g, '').includes('="'),
    isProseWord: PROSE_WORD.test(text),
  }
}

/** Returns a function that parses an unfolded line, and returns null for a malformed one. */
export const createContentLineParser = (): ((text: string) => ContentLine | null) => {
  // A file repeats few distinct headers.
  const readHeader = memoizeFunction(parseHeader)

  return text => {
    let colonIndex = text.indexOf(':')
    if (colonIndex < 0) return null
    let header = readHeader(text.slice(0, colonIndex))
    if (!header) return null
    if (header.name === null) {
      return header.isProseWord && text[colonIndex + 1] === ' ' ? null : IGNORED_LINE
    }

    if (header.hasOpenQuote) {
      // An unbalanced quote can leave no colon outside quotes.
      colonIndex = findUnquotedColon(text) ?? colonIndex
      header = readHeader(text.slice(0, colonIndex)) ?? header
    }
    const { name, parameterText } = header
    return { name, parameterText, value: text.slice(colonIndex + 1) }
  }
}
