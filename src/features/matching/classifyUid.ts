import { memoizeFunction } from '@/features/collections/memoizeFunction'
import type { EventIdentity } from '@/types/history'

/**
 * `unique`: has a random part, so no other event has it. `named`: words without a number, or with one
 * too large for a position in a file. `counter`: numbered, so other files are likely to reuse it.
 */
type UidClass = 'unique' | 'named' | 'counter'

const MIN_NAMED_UID_LENGTH = 8
const MIN_RANDOM_TOKEN_LENGTH = 8
const REFERENCE_NUMBER = /[1-9]\d{4}/
const DATE_STAMP = /(?:19|20)\d\d[01]\d[0-3]\d(?:t?\d{4}(?:\d\d)?z?)?/g
const ZERO_PADDING = /0{3,}/g
/** Six significant digits, twelve hexadecimal digits, or alternating letters and digits. */
const RANDOM_TEXT = /[1-9]\d{5}|[\da-f]{12}|\d[a-z]{1,20}\d{1,20}[a-z]/

const isRandomToken = (token: string) =>
  (token.length >= MIN_RANDOM_TOKEN_LENGTH || !/[a-z]/.test(token)) && RANDOM_TEXT.test(token)

const getLocalPart = (uid: string) => uid.toLowerCase().split('@', 1)[0] ?? ''

/** The domain and a date are the same in unrelated files from one generator. */
const getSignificantText = (uid: string) =>
  getLocalPart(uid).replace(DATE_STAMP, '-').replace(ZERO_PADDING, '0')

const classifyStatedUid = memoizeFunction((uid: string): UidClass => {
  const text = getSignificantText(uid)
  if (text.split(/[^a-z\d]+/).some(isRandomToken)) return 'unique'
  if (uid.length < MIN_NAMED_UID_LENGTH) return 'counter'
  return REFERENCE_NUMBER.test(text) || !/\d/.test(getLocalPart(uid)) ? 'named' : 'counter'
})

/** The fallback for a missing UID is no evidence beyond the fingerprint itself. */
export const classifyUid = ({ uid, fingerprint }: EventIdentity): UidClass =>
  uid === fingerprint ? 'counter' : classifyStatedUid(uid)

/** Whether a counter UID is a bare number, such as `7`, without a label as in `match-7`. */
export const isShortUid = (uid: string): boolean => !/[a-z]/.test(getSignificantText(uid))
