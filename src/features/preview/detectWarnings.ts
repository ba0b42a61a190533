import { memoizeFunction } from '@/features/collections/memoizeFunction'
import { formatList } from '@/features/formatting/countFormat'
import type { FileEvent } from '@/types/event'
import { findLinkCandidates, isLink, type LinkCandidate } from './linkCandidates'

type EventText = Pick<FileEvent, 'title' | 'location' | 'description' | 'url'>

const MAX_TITLE_LENGTH = 200
const MAX_LINK_COUNT = 3
/** Bounds the work on a very long title, which is flagged for its length in any case. */
const MAX_INSPECTED_TITLE_LENGTH = 1000
/** Bounds the linkifyjs calls for one event. */
const MAX_SCHEMELESS_CANDIDATE_COUNT = 50

const PHRASES = 'click|prizes?|won|jackpot|verify\\s+(?:your\\s+)?account'
const PHRASE_PATTERN = new RegExp(
  `\\b(?<![\\p{L}\\p{M}])(?:${PHRASES})(?![\\p{L}\\p{M}\\d]|['’]t)`,
  'gu',
)
const LETTERS_PATTERN = /[\p{L}\p{M}]+/gu
// U+200D and U+FE0F are invisible parts of an emoji.
const UNCOUNTED_CHARACTER_PATTERN = /\s|\u200d|\ufe0f/g

const SHORTENER_HOSTS = new Set([
  'adf.ly',
  'bit.do',
  'bit.ly',
  'bitly.com',
  'buff.ly',
  'clck.ru',
  'cutt.ly',
  'goo.gl',
  'is.gd',
  'j.mp',
  'lnkd.in',
  'ow.ly',
  'rb.gy',
  'rebrand.ly',
  's.id',
  'shorturl.at',
  't.co',
  't.ly',
  'tiny.cc',
  'tinyurl.com',
  'v.gd',
])

const countCharacters = (text: string) => Array.from(text).length

const findPhrases = (title: string) => [...new Set(title.toLowerCase().match(PHRASE_PATTERN))]

const isMostlyNonLetters = (title: string) => {
  const characters = title.replace(UNCOUNTED_CHARACTER_PATTERN, '')
  const nonLetters = characters.replace(LETTERS_PATTERN, '')
  return countCharacters(nonLetters) * 2 > countCharacters(characters)
}

const isShortened = (candidate: LinkCandidate) => SHORTENER_HOSTS.has(candidate.normalizedHost)

const hasTooManyLinks = (candidates: LinkCandidate[]) => {
  if (candidates.length <= MAX_LINK_COUNT) return false
  const withScheme = candidates.filter(candidate => candidate.hasScheme)
  const withoutScheme = candidates
    .filter(candidate => !candidate.hasScheme)
    .slice(0, MAX_SCHEMELESS_CANDIDATE_COUNT)

  const addresses = new Set<string>()
  for (const candidate of withScheme.concat(withoutScheme)) {
    if (!addresses.has(candidate.address) && isLink(candidate)) addresses.add(candidate.address)
    if (addresses.size > MAX_LINK_COUNT) return true
  }
  return false
}

// Titles repeat within a file.
const detectTitleWarnings = memoizeFunction((title: string) => {
  const warnings: string[] = []
  const phrases = findPhrases(title)

  if (findLinkCandidates(title).some(isLink)) warnings.push('The title contains a link.')
  if (phrases.length > 0) {
    warnings.push(`The title contains ${formatList(phrases.map(phrase => `“${phrase}”`))}.`)
  }
  if (isMostlyNonLetters(title)) warnings.push('The title is mostly symbols or numbers.')
  if (countCharacters(title) > MAX_TITLE_LENGTH) {
    warnings.push(`The title is longer than ${MAX_TITLE_LENGTH} characters.`)
  }
  return warnings
})

const detectLinkWarnings = ({ title, location, description, url }: EventText) => {
  const warnings: string[] = []
  const candidates = findLinkCandidates([title, location, url].join('\n')).concat(
    findLinkCandidates(description ?? ''),
  )
  const shortenerHost = candidates.find(isShortened)?.normalizedHost

  if (hasTooManyLinks(candidates)) warnings.push(`The event has more than ${MAX_LINK_COUNT} links.`)
  if (shortenerHost) warnings.push(`A shortened link (${shortenerHost}) hides where it leads.`)
  return warnings
}

/** Returns one sentence for each reason why the event may be unwanted. */
export const detectWarnings = (event: EventText): string[] =>
  detectTitleWarnings(event.title.slice(0, MAX_INSPECTED_TITLE_LENGTH)).concat(
    detectLinkWarnings(event),
  )
