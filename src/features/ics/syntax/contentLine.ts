/** One `name;parameter=value:value` line (RFC 5545 §3.1). Names are upper-case. */
export interface ContentLine {
  name: string
  parameters: ReadonlyMap<string, string>
  /** As written: the value type decides how it is unescaped. */
  value: string
}

/** The part of a content line before the colon. */
type Header = Omit<ContentLine, 'value'>

const PROPERTY_NAME = /^[A-Z][A-Z0-9_.-]*$/
const CARET_ESCAPES: Record<string, string> = { '^n': '\n', "^'": '"', '^^': '^' }

/** Returns the index of the first `delimiter` that is not in a quoted parameter value, or -1. */
const findDelimiter = (text: string, delimiter: string, fromIndex: number): number => {
  let searchStart = fromIndex
  let index = text.indexOf(delimiter, searchStart)
  while (index >= 0) {
    const quoteOffset = text.slice(searchStart, index).lastIndexOf('="')
    if (quoteOffset < 0) break
    const closingIndex = text.indexOf('"', searchStart + quoteOffset + 2)
    if (closingIndex < index) break
    searchStart = closingIndex + 1
    index = text.indexOf(delimiter, searchStart)
  }
  return index
}

const splitHeader = (text: string): string[] => {
  if (!text.includes('"')) return text.split(';')
  const parts: string[] = []
  let start = 0
  for (let end = findDelimiter(text, ';', 0); end >= 0; end = findDelimiter(text, ';', start)) {
    parts.push(text.slice(start, end))
    start = end + 1
  }
  parts.push(text.slice(start))
  return parts
}

/** Removes the quotes of RFC 5545 §3.2 and the caret escapes of RFC 6868. */
const decodeParameterValue = (text: string): string => {
  const value = text[0] === '"' ? text.replaceAll('"', '') : text
  return value.includes('^')
    ? value.replace(/\^[n'^]/g, escape => CARET_ESCAPES[escape] ?? escape)
    : value
}

const parseHeader = (text: string): Header | null => {
  const parts = splitHeader(text)
  const name = parts.shift()?.trim().toUpperCase() ?? ''
  if (!PROPERTY_NAME.test(name)) return null

  const parameters = new Map<string, string>()
  for (const part of parts) {
    const equalsIndex = part.indexOf('=')
    // vCalendar 1.0 allows an encoding without its parameter name.
    const key = equalsIndex < 0 ? 'ENCODING' : part.slice(0, equalsIndex).trim().toUpperCase()
    parameters.set(key, decodeParameterValue(part.slice(equalsIndex + 1)))
  }
  return { name, parameters }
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
      // With an unbalanced quote no colon may be left outside quotes; the first one then applies.
      colonIndex = Math.max(findDelimiter(text, ':', 0), colonIndex)
      const headerText = text.slice(0, colonIndex)
      header = headers.get(headerText) ?? parseHeader(headerText)
      if (!header) return null
      headers.set(headerText, header)
    }
    return { name: header.name, parameters: header.parameters, value: text.slice(colonIndex + 1) }
  }
}

/** Compares an enumerated parameter, whose value is case-insensitive (RFC 5545 §3.2). */
export const hasParameter = (line: ContentLine, name: string, upperCaseValue: string): boolean =>
  line.parameters.get(name)?.toUpperCase() === upperCaseValue

export const isQuotedPrintable = (line: ContentLine): boolean =>
  hasParameter(line, 'ENCODING', 'QUOTED-PRINTABLE')
