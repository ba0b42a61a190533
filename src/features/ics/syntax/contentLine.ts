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

/** A link on a line of its own is stray text, not a property named HTTPS. */
const PROPERTY_NAME = /^(?!HTTPS?$)[A-Z][A-Z0-9_.-]*$/
/** So is a line such as `Doors: 19:00`. */
const PROSE_LABEL = /^[A-Z][a-z]+: /
/** Longer quoted parameters are embedded data, such as Thunderbird's ALTREP, and are cut off. */
const MAX_QUOTED_PARAMETER_LENGTH = 2000
const IGNORED_LINE: ContentLine = { name: null, parameterText: '', value: '' }

const findUnquotedColon = (text: string): number | null => {
  for (const { 0: token, index } of text.matchAll(/[=]"[^"]*"|:/g)) {
    if (token === ':') return index
  }
  return null
}

/** Returns a function that parses an unfolded line, and returns null for a malformed one. */
export const createContentLineParser = (): ((text: string) => ContentLine | null) => {
  const namesByText = new Map<string, PropertyName | null>()

  return text => {
    let colonIndex = text.indexOf(':')
    if (colonIndex < 0) return null
    const semicolonIndex = text.indexOf(';')
    const nameEnd = semicolonIndex >= 0 && semicolonIndex < colonIndex ? semicolonIndex : colonIndex

    const nameText = text.slice(0, nameEnd)
    let name = namesByText.get(nameText)
    if (name === undefined) {
      const upperCaseName = nameText.trim().toUpperCase()
      if (!PROPERTY_NAME.test(upperCaseName)) return null
      name = findPropertyName(upperCaseName)
      if (name === null && PROSE_LABEL.test(text)) return null
      namesByText.set(nameText, name)
    }
    if (name === null) return IGNORED_LINE
    if (nameEnd === colonIndex) {
      return { name, parameterText: '', value: text.slice(colonIndex + 1) }
    }

    let parameterText = text.slice(nameEnd, colonIndex)
    if (parameterText.includes('"')) {
      // An unbalanced quote can leave no colon outside quotes.
      colonIndex = findUnquotedColon(text) ?? colonIndex
      parameterText = text.slice(nameEnd, Math.min(colonIndex, MAX_QUOTED_PARAMETER_LENGTH))
    }
    return { name, parameterText, value: text.slice(colonIndex + 1) }
  }
}
