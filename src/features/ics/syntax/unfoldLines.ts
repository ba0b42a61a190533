/** Small enough to parse within one time slice. */
const CHUNK_LENGTH = 32 * 1024

const findChunkEnd = (text: string, chunkStart: number): number => {
  const unfoldedLineBreak = /[\r\n](?![\r\n \t])/g
  unfoldedLineBreak.lastIndex = chunkStart + CHUNK_LENGTH
  return unfoldedLineBreak.test(text) ? unfoldedLineBreak.lastIndex : text.length
}

/** A file written from an indented source template would otherwise unfold into a single line. */
const removeTemplateIndentation = (text: string): string => {
  const firstEventLine = /^([ \t]*)BEGIN:VEVENT$/m.exec(text.slice(0, CHUNK_LENGTH))
  return firstEventLine?.[1] ? text.replace(/^[ \t]+(?=[A-Z][A-Z-]+[:;])/gm, '') : text
}

const normalizeLineBreaks = (chunk: string): string => {
  const normalized = chunk.split('\r\n').join('\n').replaceAll('\r', '\n')
  return normalized.includes('\n\n') ? normalized.replace(/\n+/g, '\n') : normalized
}

/** Yields the unfolded lines (RFC 5545 §3.1) of `text`, one chunk at a time. */
export function* unfoldLines(foldedText: string): Generator<string[]> {
  const text = removeTemplateIndentation(foldedText)
  let chunkStart = 0
  while (chunkStart < text.length) {
    const chunkEnd = findChunkEnd(text, chunkStart)
    const chunk = normalizeLineBreaks(text.slice(chunkStart, chunkEnd))
    yield chunk.replaceAll('\n\t', '\n ').replaceAll('\n ', '').split('\n')
    chunkStart = chunkEnd
  }
}
