import { test as isLinkable } from 'linkifyjs'

/** Text shaped like a host name with an optional path. `isLink` decides whether it is a link. */
export interface LinkCandidate {
  host: string
  /** Lower-case and without `www.`. */
  normalizedHost: string
  /** `normalizedHost` followed by the path: equal for two spellings of one URL. */
  address: string
  hasScheme: boolean
}

// The range covers the alphabets of international domain names, and excludes CJK text, which
// touches a link without a space.
const LABEL = '[\\w\\u00c0-\\u1fff-]{1,63}'
const PATH = '[/?#:][^\\s<>"\\u2000-\\uffff]{0,2048}'
// Applied at the first dot of a host: the lookbehind captures the label before that dot.
const CANDIDATE_PATTERN = new RegExp(`(?<=(${LABEL}))((?:\\.${LABEL}){1,16})(${PATH})?`, 'y')
/** Bounds the memory that one crafted text can take. */
const MAX_CANDIDATE_COUNT = 10_000
const TRAILING_PUNCTUATION = ".,;:!?)]'/"
/** Words that end like a top-level domain. */
const DOTTED_WORD_PATTERNS = [
  // An abbreviation or a missing space: "M.Sc", "Dr.Li".
  /\.[A-Z][a-z]+$/,
  // A product name: "Socket.IO", "ASP.NET".
  /^[A-Z][a-z]+\.(?:AI|IO|NET)$/,
  /^(?:ado|asp|ml|vb)\.net$/i,
  // A number: "Room 4.12", "at 9.30".
  /\.\d+$/,
  // A file name: "README.md", "slides.zip".
  /\.(?:java|md|mov|py|sh|zip)$/i,
]

const trimPunctuation = (path: string) => {
  let length = path.length
  while (length > 0 && TRAILING_PUNCTUATION.includes(path.charAt(length - 1))) length -= 1
  return path.slice(0, length)
}

const normalizeHost = (host: string): string => {
  const lowerCaseHost = host.toLowerCase()
  return lowerCaseHost.startsWith('www.') ? lowerCaseHost.slice('www.'.length) : lowerCaseHost
}

/** Visits only the dots of `text`: linkifyjs is too slow to tokenize megabytes of descriptions. */
export const findLinkCandidates = (text: string): LinkCandidate[] => {
  const candidates: LinkCandidate[] = []

  for (let index = text.indexOf('.'); index !== -1; index = text.indexOf('.', index + 1)) {
    const nextCharacter = text[index + 1]
    if (nextCharacter === ' ' || nextCharacter === '\n') continue
    CANDIDATE_PATTERN.lastIndex = index
    const match = CANDIDATE_PATTERN.exec(text)
    if (!match) continue

    const firstLabel = match[1] ?? ''
    const host = firstLabel + match[2]
    const path = trimPunctuation(match[3] ?? '')
    const startIndex = index - firstLabel.length
    index = CANDIDATE_PATTERN.lastIndex

    const isEmailAddress = path === '' && (text[startIndex - 1] === '@' || text[index] === '@')
    if (isEmailAddress) continue
    const hasScheme = text.endsWith('://', startIndex)
    const normalizedHost = normalizeHost(host)
    candidates.push({ host, normalizedHost, address: normalizedHost + path, hasScheme })
    if (candidates.length === MAX_CANDIDATE_COUNT) break
  }
  return candidates
}

const isDottedWord = (host: string) =>
  !/^www\./i.test(host) && DOTTED_WORD_PATTERNS.some(pattern => pattern.test(host))

export const isLink = ({ host, hasScheme }: LinkCandidate): boolean =>
  hasScheme || (!isDottedWord(host) && isLinkable(host, 'url'))
