import { Parser } from 'htmlparser2'

import { memoizeFunction } from '@/features/collections/memoizeFunction'

export interface HtmlTag {
  name: string
  isClosing: boolean
  /** As written, with its entities. */
  href: string | undefined
}

export const PARAGRAPH_TAGS = new Set('p h1 h2 h3 h4 h5 h6 blockquote pre table hr'.split(' '))
export const LINE_TAGS = new Set(
  'div li ul ol dl dt dd tr section article header footer'.split(' '),
)
export const HIDDEN_TAGS = new Set('script style title xml'.split(' '))
const OTHER_TAGS =
  'a b i u s em strong span font small big sub sup code strike mark center br wbr img figure ' +
  'td th tbody thead tfoot col colgroup html head body meta link html-blob'
/** Microsoft Word's namespaced tags, such as `o:p`. */
const OFFICE_TAG = '[ovw]:[a-z]+'
const TAG_NAME = [
  ...PARAGRAPH_TAGS,
  ...LINE_TAGS,
  ...HIDDEN_TAGS,
  ...OTHER_TAGS.split(' '),
  OFFICE_TAG,
].join('|')

/** An opening tag alone is no evidence of HTML: `x <a and b> y` is plain text. */
const HTML_EVIDENCE = new RegExp(`</(?:${TAG_NAME})>|<(?:br|hr|p) ?/?>|<img [^<>]*src=`, 'iy')
/** A known tag, a comment or a declaration. Any other `<`, as in `<https://…>`, is text. */
const MARKUP = new RegExp(
  `<(?:/?(?:${TAG_NAME})(?:[\\s/](?:"[^"<]*"|[^"<>])*)?>|!--[^]*?(?:-->|$)|![^<>]*>)`,
  'iy',
)

/** Returns the first match of the sticky `pattern` at a `<` from `fromIndex` on. */
const matchAtBracket = (pattern: RegExp, text: string, fromIndex: number) => {
  for (let index = text.indexOf('<', fromIndex); index >= 0; index = text.indexOf('<', index + 1)) {
    pattern.lastIndex = index
    const match = pattern.exec(text)
    if (match) return match
  }
  return null
}

export const containsHtml = (text: string): boolean =>
  matchAtBracket(HTML_EVIDENCE, text, 0) !== null

export const findMarkup = (html: string, fromIndex: number): RegExpExecArray | null =>
  matchAtBracket(MARKUP, html, fromIndex)

/** Returns null for a comment or a declaration. Descriptions repeat few distinct tags. */
export const parseTag = memoizeFunction((markup: string): HtmlTag | null => {
  const isClosing = markup.startsWith('</')
  const tags: HtmlTag[] = []
  const parser = new Parser(
    { onopentag: (name, { href }) => tags.push({ name, isClosing, href }) },
    { decodeEntities: false },
  )
  // The parser ignores a closing tag without its opening tag.
  parser.end(isClosing ? markup.replace('/', '') : markup)
  return tags[0] ?? null
})
