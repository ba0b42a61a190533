import { memoizeFunction } from '@/features/collections/memoizeFunction'

import type { ContentLine } from './contentLine'

type ParameterReader = (line: ContentLine) => string | undefined

const CARET_ESCAPES: Record<string, string> = { '^n': '\n', "^'": '"', '^^': '^' }

/** RFC 6868 §3. */
const unescapeCarets = (value: string): string =>
  value.replace(/\^[n'^]/g, escape => CARET_ESCAPES[escape] ?? escape)

/** Returns a function that reads the parameter `name` (RFC 5545 §3.2), without its quotes. */
const createParameterReader = (name: string): ParameterReader => {
  const assignment = `; *${name}=(?:"([^"]*)"|([^;]*))`
  const pattern = new RegExp(assignment, 'i')
  const quoteSkippingPattern = new RegExp(`^(?:[^"]|"[^"]*")*?${assignment}`, 'i')

  const findValue = memoizeFunction((parameterText: string) => {
    const match = (parameterText.includes('"') ? quoteSkippingPattern : pattern).exec(parameterText)
    const value = match?.[1] ?? match?.[2] ?? null
    return value?.includes('^') ? unescapeCarets(value) : value
  })
  return ({ parameterText }) =>
    parameterText === '' ? undefined : (findValue(parameterText) ?? undefined)
}

/** An enumerated value is case-insensitive, so it is returned in upper case. */
const createKeywordReader = (name: string): ParameterReader => {
  const readParameter = createParameterReader(name)
  return line => readParameter(line)?.toUpperCase()
}

export const getTzid = createParameterReader('TZID')
export const getCommonName = createParameterReader('CN')
export const getEmail = createParameterReader('EMAIL')
export const getCharset = createParameterReader('CHARSET')
export const getValueType = createKeywordReader('VALUE')
export const getRange = createKeywordReader('RANGE')
export const getTriggerRelation = createKeywordReader('RELATED')
export const getParticipationStatus = createKeywordReader('PARTSTAT')

/** vCalendar 1.0 allows the encoding without its parameter name. */
export const isQuotedPrintable = ({ parameterText }: ContentLine): boolean =>
  parameterText !== '' && /;(?:ENCODING="?)?QUOTED-PRINTABLE/i.test(parameterText)
