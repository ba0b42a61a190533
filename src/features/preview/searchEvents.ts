import Fuse from 'fuse.js'
import type { TimeSlicer } from '@/features/scheduling/timeSlicer'
import type { ParsedEvent } from '@/types/event'

interface SearchIndex {
  /** The id of the event behind each Fuse document. */
  eventIds: string[]
  fuse: Fuse<string>
}

// Text is normalized once, when it is indexed. Fuse's own options would repeat that on each query.
const FUSE_OPTIONS = {
  useExtendedSearch: true,
  isCaseSensitive: true,
  ignoreFieldNorm: true,
  shouldSort: false,
}

const CHARACTER_REPLACEMENTS = new Map([
  // Letters that Unicode does not decompose.
  ['ß', 'ss'],
  ['æ', 'ae'],
  ['œ', 'oe'],
  ['ø', 'o'],
  ['ł', 'l'],
  ['đ', 'd'],
  ['ı', 'i'],
  ['ς', 'σ'],
  // The iOS keyboard types typographic quotes.
  ['‘', "'"],
  ['’', "'"],
  ['“', '”'],
  // Characters that are syntax inside a quoted Fuse term.
  ['"', '”'],
  ['|', '¦'],
  ['\0', ' '],
])
// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel signs.
const ACCENT_RANGES = '\\u0300-\\u036f\\u0591-\\u05c7\\u064b-\\u065f'
const REPLACED_CHARACTER_PATTERN = new RegExp(
  `[${ACCENT_RANGES}${[...CHARACTER_REPLACEMENTS.keys()].join('')}]`,
  'g',
)

const normalizeText = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(REPLACED_CHARACTER_PATTERN, character => CHARACTER_REPLACEMENTS.get(character) ?? '')

export const buildSearchIndex = async (
  events: readonly ParsedEvent[],
  slicer: TimeSlicer,
): Promise<SearchIndex> => {
  const index: SearchIndex = { eventIds: [], fuse: new Fuse<string>([], FUSE_OPTIONS) }

  for (const { id, title, location, description } of events) {
    const text = normalizeText([title, location, description].join('\n'))
    // Fuse does not index a blank document.
    if (text.trim() === '') continue
    index.eventIds.push(id)
    index.fuse.add(text)
    if (slicer.isExpired()) await slicer.yieldControl()
  }
  return index
}

/** Returns the ids of the events with every word of `query` in the title, location or description. */
export const searchEvents = ({ eventIds, fuse }: SearchIndex, query: string): Set<string> => {
  const words = normalizeText(query).match(/\S+/g)
  if (!words) return new Set(eventIds)

  // Fuse's include-match lists every position of a word, which is slow for a query such as "e".
  // Its inverse stops at the first position, so this asks for the documents that lack a word.
  const mismatches = fuse.search(words.map(word => `!"${word}"`).join(' | '))
  const excludedIndexes = new Set(mismatches.map(result => result.refIndex))
  return new Set(eventIds.filter((_, index) => !excludedIndexes.has(index)))
}
