import { DAY_MS } from '@/features/timeZone/isoDate'
import { getDeviceDay } from '@/features/timeZone/localTime'

import { normalizeTitle } from './fingerprint'
import { getDistance, type Pair, type Pairable } from './pairing'

/** Under a week, because next week's timetable can repeat this week's UIDs and titles. */
const NEARBY_DISTANCE_MS = 6 * DAY_MS
const WORD = /[\p{L}\p{M}\p{N}]+/gu
/** A result can replace this word: "Rovers 2-1 Northside". */
const VERSUS = / vs?\.? /

type TitleAndStart = Pick<Pairable, 'title' | 'start'>
type EventPair = [TitleAndStart, TitleAndStart]

const listWords = (title: string): string[] =>
  normalizeTitle(title).replace(VERSUS, ' ').match(WORD) ?? [title]

const containsWords = (words: string[], expectedWords: string[]) => {
  const wordSet = new Set(words)
  return expectedWords.every(word => wordSet.has(word))
}

/** Whether one title has every word of the other, as "Cancelled: Training" has "Training". */
export const hasRelatedTitle = ([row, candidate]: EventPair): boolean => {
  if (row.title === candidate.title) return true
  const [rowWords, candidateWords] = [listWords(row.title), listWords(candidate.title)]
  return containsWords(rowWords, candidateWords) || containsWords(candidateWords, rowWords)
}

/** RFC 5546 §3.2.5: a cancellation may state nothing but the UID of its event. */
export const hasCompatibleTitle = (pair: EventPair): boolean =>
  pair[0].title === '' || hasRelatedTitle(pair)

export const isNearby = ([row, candidate]: Pair<Pairable>): boolean =>
  getDistance(row, candidate) <= NEARBY_DISTANCE_MS

export const isOnSameDay = ([row, candidate]: EventPair): boolean =>
  getDeviceDay(row.start) === getDeviceDay(candidate.start)

export const isRevised = ([row, { sequence }]: Pair<Pairable>): boolean =>
  sequence !== undefined && row.sequence > sequence
