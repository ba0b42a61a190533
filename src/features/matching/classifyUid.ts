import type { EventIdentity } from '@/types/history'

/**
 * `unique`: has a random part, so no other event has it. `named`: words without a number, such as
 * `dentist@clinic.example`. `counter`: short or numbered, so other files are likely to reuse it.
 */
export type UidClass = 'unique' | 'named' | 'counter'

const MIN_NAMED_UID_LENGTH = 8
const MIN_RANDOM_TOKEN_LENGTH = 8
const DATE_STAMP = /(?:19|20)\d\d[01]\d[0-3]\d(?:t?\d{4}(?:\d\d)?z?)?/g
const ZERO_PADDING = /0{3,}/g
/** Six significant digits, twelve hexadecimal digits, or alternating letters and digits. */
const RANDOM_TEXT = /[1-9]\d{5}|[\da-f]{12}|\d[a-z]{1,20}\d{1,20}[a-z]/

const isRandomToken = (token: string) =>
  (token.length >= MIN_RANDOM_TOKEN_LENGTH || !/[a-z]/.test(token)) && RANDOM_TEXT.test(token)

export const classifyUid = ({ uid, fingerprint }: EventIdentity): UidClass => {
  // The fallback for a missing UID is no evidence beyond the fingerprint itself.
  if (uid === fingerprint) return 'counter'

  // The domain and a date are the same in unrelated files from one generator.
  const [localPart = ''] = uid.toLowerCase().split('@', 1)
  const tokens = localPart
    .replace(DATE_STAMP, '-')
    .replace(ZERO_PADDING, '0')
    .split(/[^a-z\d]+/)
  if (tokens.some(isRandomToken)) return 'unique'
  return uid.length < MIN_NAMED_UID_LENGTH || /\d/.test(localPart) ? 'counter' : 'named'
}
