import { decodeHTMLStrict } from 'entities/decode'
import { Parser } from 'htmlparser2'

/** Conversion is synchronous, and htmlparser2 is quadratic in the nesting depth. */
const MAX_HTML_LENGTH = 100_000
const BULLET = '• '

const PARAGRAPH_TAGS = new Set('p h1 h2 h3 h4 h5 h6 blockquote pre table hr'.split(' '))
const LINE_TAGS = new Set('div li ul ol dl dt dd tr section article header footer'.split(' '))
const HIDDEN_TAGS = new Set('head script style title'.split(' '))
const OTHER_TAGS =
  'a b i u s em strong span font small big sub sup code strike mark center br wbr img figure ' +
  'td th tbody thead tfoot col colgroup html body meta link html-blob'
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
  `(<(?:/?(?:${TAG_NAME})(?:[\\s/](?:"[^"<]*"|[^"<>])*)?>|!--[^]*?(?:-->|$)|![^<>]*>))`,
  'i',
)
const DOCUMENT_START = /^<(?:!doctype|html[\s>]|body)/i

const containsHtml = (text: string): boolean => {
  for (let index = text.indexOf('<'); index >= 0; index = text.indexOf('<', index + 1)) {
    HTML_EVIDENCE.lastIndex = index
    if (HTML_EVIDENCE.test(text)) return true
  }
  return false
}

const normalizeAddress = (address: string): string =>
  address.trim().replace(/^(?:https?:\/\/|mailto:|tel:)|\/$/gi, '')

const formatLinkTarget = (target: string, label: string): string => {
  if (target.startsWith('#') || normalizeAddress(label) === normalizeAddress(target)) return ''
  return label.trim() === '' ? target : ` (${target})`
}

const extractLines = (html: string): string[] => {
  // Google Calendar mixes tags with real line breaks; only in a whole document are they layout.
  const isDocument = DOCUMENT_START.test(html)
  const lines: string[] = []
  let line = ''
  let link: { target: string; label: string } | null = null
  let hiddenDepth = 0

  const endLine = () => {
    lines.push(line.trim())
    line = ''
  }
  const separateBlock = (tagName: string) => {
    const isParagraph = PARAGRAPH_TAGS.has(tagName)
    if ((!isParagraph && !LINE_TAGS.has(tagName)) || line === BULLET) return
    if (line.trim() !== '') endLine()
    if (isParagraph) endLine()
  }

  const appendText = (encodedText: string) => {
    if (hiddenDepth > 0) return
    // Strict decoding requires the semicolon, and so leaves `?a=1&copy=2` in a link intact.
    const text = decodeHTMLStrict(isDocument ? encodedText.replace(/\s+/g, ' ') : encodedText)
    line += text
    if (link) link.label += text
  }

  const parser = new Parser(
    {
      onopentag: (tagName, { href }) => {
        separateBlock(tagName)
        if (tagName === 'br') endLine()
        else if (tagName === 'li') line = BULLET
        else if (tagName === 'a' && href) link = { target: decodeHTMLStrict(href), label: '' }
        else if (HIDDEN_TAGS.has(tagName)) hiddenDepth += 1
      },
      onclosetag: tagName => {
        separateBlock(tagName)
        if (tagName === 'td' || tagName === 'th') line += ' '
        else if (HIDDEN_TAGS.has(tagName)) hiddenDepth -= 1
        else if (tagName === 'a' && link) {
          line += formatLinkTarget(link.target, link.label)
          link = null
        }
      },
    },
    { decodeEntities: false },
  )
  // `split` puts the captured markup at the odd indexes.
  html.split(MARKUP).forEach((part, index) => {
    if (index % 2 === 1) parser.write(part)
    else if (part !== '') appendText(part)
  })
  parser.end()
  endLine()
  return lines
}

/** Reduces HTML to plain text that keeps link targets. Other text is returned unchanged. */
export const convertHtmlToText = (text: string): string => {
  if (text.length > MAX_HTML_LENGTH || !containsHtml(text)) return text
  return extractLines(text)
    .filter((line, index, lines) => line !== '' || lines[index - 1] !== '')
    .join('\n')
    .replaceAll('\u00A0', ' ')
    .trim()
}
