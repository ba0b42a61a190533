import { decodeHTMLStrict } from 'entities/decode'

import { memoizeFunction } from '@/features/collections/memoizeFunction'
import { copyTrimmedText } from '@/features/ics/syntax/copyTrimmedText'

import {
  containsHtml,
  findMarkup,
  HIDDEN_TAGS,
  LINE_TAGS,
  PARAGRAPH_TAGS,
  parseTag,
  type HtmlTag,
} from './htmlTags'

/** Conversion is synchronous. */
const MAX_HTML_LENGTH = 500_000
const BULLET = '• '
const DOCUMENT_START = /^<(?:!doctype|html[\s>]|body)/i

interface Link {
  target: string
  label: string
}

const decodeEntity = memoizeFunction((entity: string) =>
  decodeHTMLStrict(entity).replace('\u00A0', ' '),
)

// Requiring the semicolon leaves `?a=1&copy=2` in a link intact.
const decodeEntities = (text: string): string =>
  text.includes('&') ? text.replace(/&#?\w{1,32};/g, decodeEntity) : text

const normalizeAddress = (address: string): string =>
  address
    .trim()
    .replace(/^(?:https?:\/\/|mailto:|tel:)/i, '')
    .replace(/\/$/, '')

const formatLinkTarget = ({ target, label }: Link): string => {
  if (target.startsWith('#') || normalizeAddress(label) === normalizeAddress(target)) return ''
  return label.trim() === '' ? target : ` (${target})`
}

const createTextWriter = () => {
  const lines: string[] = []
  let line = ''
  let link: Link | null = null
  let isHidden = false

  const endLine = () => {
    const text = line.trim()
    if (text !== '' || lines[lines.length - 1] !== '') lines.push(text)
    line = ''
  }

  const endLink = () => {
    if (link) line += formatLinkTarget(link)
    link = null
  }

  const writeBlockTag = ({ name, isClosing }: HtmlTag) => {
    if (line === BULLET) return
    if (line.trim() !== '') endLine()
    if (PARAGRAPH_TAGS.has(name)) endLine()
    if (name === 'li' && !isClosing) line = BULLET
  }

  const writeTag = (tag: HtmlTag) => {
    const { name, isClosing, href } = tag
    if (name === 'br') endLine()
    else if (name === 'a') endLink()
    else if (PARAGRAPH_TAGS.has(name) || LINE_TAGS.has(name)) writeBlockTag(tag)
    else if (HIDDEN_TAGS.has(name)) isHidden = !isClosing
    else if (isClosing && (name === 'td' || name === 'th')) line += ' '
    if (name === 'a' && href) link = { target: decodeEntities(href), label: '' }
  }

  const writeText = (text: string) => {
    if (isHidden) return
    line += text
    if (link) link.label += text
  }

  const finishText = (): string => {
    endLink()
    endLine()
    return lines.join('\n').trim()
  }

  return { writeTag, writeText, finishText }
}

/** Reduces HTML to plain text that keeps link targets. Other text is returned unchanged. */
export const convertHtmlToText = (html: string): string => {
  if (html.length > MAX_HTML_LENGTH || !containsHtml(html)) return html

  // Google Calendar mixes tags with real line breaks; only in a whole document are they layout.
  const source = DOCUMENT_START.test(html) ? html.replace(/\s+/g, ' ') : html
  const writer = createTextWriter()
  // htmlparser2 receives only the tags: without a JIT, its loop over all text takes three times as long.
  let textStart = 0
  for (let match = findMarkup(source, 0); match; match = findMarkup(source, textStart)) {
    if (match.index > textStart) {
      writer.writeText(decodeEntities(source.slice(textStart, match.index)))
    }
    const tag = parseTag(copyTrimmedText(match[0]))
    if (tag) writer.writeTag(tag)
    textStart = match.index + match[0].length
  }
  writer.writeText(decodeEntities(source.slice(textStart)))
  return writer.finishText()
}
