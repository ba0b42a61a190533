import { findPropertyName } from './propertyNames'

/** Small enough to parse within one time slice. */
const CHUNK_LENGTH = 32 * 1024

const QUOTED_PRINTABLE_HEADER = /^[^:]*QUOTED-PRINTABLE/i

/** A chunk ends after a line break that is neither a fold nor a soft line break. */
const findChunkEnd = (text: string, chunkStart: number): number => {
  const lineEnd = /[^=\r\n][\r\n]+(?![\r\n \t])/g
  lineEnd.lastIndex = chunkStart + CHUNK_LENGTH
  return lineEnd.test(text) ? lineEnd.lastIndex : text.length
}

/** A file written from an indented source template would otherwise unfold into a single line. */
const removeTemplateIndentation = (text: string): string => {
  const firstEventLine = /^([ \t]*)BEGIN:VEVENT$/m.exec(text.slice(0, CHUNK_LENGTH))
  return firstEventLine?.[1] ? text.replace(/^[ \t]+(?=[A-Z][A-Z-]+[:;])/gm, '') : text
}

/** In a quoted-printable value, `=` before a line break and a space is a fold only within `=XX`. */
const removeSoftBreaksBeforeSpace = (text: string): string =>
  text.replace(/QUOTED-PRINTABLE.*(?:(?:\n |(?<==)\n).*)*/g, value =>
    value.replace(/[=]\n (?![0-9A-F]{2})/g, ' '),
  )

// Without a JIT, built-in passes over a chunk are faster than a loop over its physical lines.
const removeFolds = (text: string, lineBreak: string): string => {
  const unfoldedText = text.split(`${lineBreak} `).join('')
  return unfoldedText.includes('\t') ? unfoldedText.split(`${lineBreak}\t`).join('') : unfoldedText
}

const startsProperty = (line: string): boolean =>
  findPropertyName(/^[A-Z-]+(?=[:;])/.exec(line)?.[0] ?? '') !== null

/** RFC 2045 §6.7: a quoted-printable line that ends with `=` continues on the next line. */
const joinSoftLineBreaks = (lines: string[]): string[] => {
  const joinedLines: string[] = []
  let prefix = ''
  for (const line of lines) {
    // A value can end with a soft line break and a blank line, which has been removed.
    if (prefix !== '' && startsProperty(line)) {
      joinedLines.push(prefix)
      prefix = ''
    }
    if (line.endsWith('=') && (prefix !== '' || QUOTED_PRINTABLE_HEADER.test(line))) {
      prefix += line.slice(0, -1)
    } else {
      joinedLines.push(prefix + line)
      prefix = ''
    }
  }
  return joinedLines
}

const splitLines = (text: string, lineBreak: string): string[] => {
  const unfoldedText = removeFolds(text, lineBreak)
  const lines = unfoldedText.split(lineBreak)
  return unfoldedText.includes(`=${lineBreak}`) ? joinSoftLineBreaks(lines) : lines
}

const hasLineBreak = (text: string): boolean => text.includes('\n') || text.includes('\r')

/** Most chunks have one kind of line break and no blank line, and need no normalization. */
const unfoldChunk = (chunk: string): string[] => {
  const lineBreak = chunk.includes('\r') ? '\r\n' : '\n'
  const hasQuotedPrintable = chunk.includes('QUOTED-PRINTABLE')
  if (!hasQuotedPrintable && !chunk.includes(lineBreak + lineBreak)) {
    const lines = splitLines(chunk, lineBreak)
    if (!hasLineBreak(lines.join(''))) return lines
  }

  const text = chunk.replace(/\r/g, '\n').replace(/\n\n+/g, '\n').replace(/\n\t/g, '\n ')
  return splitLines(hasQuotedPrintable ? removeSoftBreaksBeforeSpace(text) : text, '\n')
}

/** Yields the unfolded lines (RFC 5545 §3.1) of `text`, one chunk at a time. */
export function* unfoldLines(foldedText: string): Generator<string[]> {
  const text = removeTemplateIndentation(foldedText)
  let chunkStart = 0
  while (chunkStart < text.length) {
    const chunkEnd = findChunkEnd(text, chunkStart)
    yield unfoldChunk(text.slice(chunkStart, chunkEnd))
    chunkStart = chunkEnd
  }
}
