import type { TimeSlicer } from '@/features/scheduling/timeSlicer'
import { FileError, MAX_EVENT_COUNT } from '@/types/FileError'

import { getChildren, type Component } from './component'
import { createComponentStack } from './componentStack'
import { createContentLineParser, isQuotedPrintable, type ContentLine } from './contentLine'
import { unfoldLines } from './unfoldLines'

/** RFC 2045 §6.7: a quoted-printable line that ends with `=` continues on the next line. */
const hasSoftLineBreak = (line: ContentLine, lineText: string): boolean =>
  lineText[lineText.length - 1] === '=' && isQuotedPrintable(line)

/** Some producers write the line breaks of a description without escaping them. */
const isUnescapedDescriptionLine = (previousLine: ContentLine, line: ContentLine | null): boolean =>
  previousLine.name === 'DESCRIPTION' && (!line || line.name === 'HTTP' || line.name === 'HTTPS')

/**
 * Returns a function that parses the next line of the file. It returns null for a line that is
 * empty or malformed, or that it appended to the value of the previous one.
 */
const createLineReader = (): ((lineText: string) => ContentLine | null) => {
  const parseContentLine = createContentLineParser()
  let previousLine: ContentLine | null = null
  let isContinued = false

  return lineText => {
    if (lineText === '') return null
    if (isContinued && previousLine && !lineText.startsWith('END:V')) {
      isContinued = hasSoftLineBreak(previousLine, lineText)
      previousLine.value += `\n${lineText}`
      return null
    }
    const line = parseContentLine(lineText)
    if (previousLine && isUnescapedDescriptionLine(previousLine, line)) {
      previousLine.value += `\n${lineText}`
      return null
    }
    previousLine = line
    isContinued = line !== null && hasSoftLineBreak(line, lineText)
    return line
  }
}

const assertEventLimit = (eventCount: number) => {
  if (eventCount <= MAX_EVENT_COUNT) return
  throw new FileError(
    'tooManyEvents',
    `eventCount ${eventCount} exceeds MAX_EVENT_COUNT ${MAX_EVENT_COUNT}`,
  )
}

/**
 * Returns the VCALENDAR objects of `text`, followed by an unnamed one that holds any components
 * outside them. Rejects with `FileError` unless the text is complete and has a VEVENT.
 */
export const parseComponents = async (
  text: string,
  slicer: TimeSlicer,
  onProgress?: (eventCount: number) => void,
): Promise<Component[]> => {
  if (text.trim() === '') throw new FileError('empty', 'text is empty or whitespace')

  const readLine = createLineReader()
  const stack = createComponentStack()
  let eventCount = 0

  const addLine = (lineText: string) => {
    const line = readLine(lineText)
    if (!line?.value) return
    if (line.name === 'BEGIN') {
      const name = line.value.trim().toUpperCase()
      if (name === 'VEVENT') assertEventLimit(++eventCount)
      stack.beginComponent(name)
    } else if (line.name === 'END') {
      stack.endComponent(line.value.trim().toUpperCase())
    } else {
      stack.addProperty(line)
    }
  }

  for (const lines of unfoldLines(text)) {
    lines.forEach(addLine)
    if (slicer.isExpired()) {
      onProgress?.(eventCount)
      await slicer.yieldControl()
    }
  }

  const calendars = getChildren(stack.root, 'VCALENDAR')
  if (stack.isOpen('VCALENDAR') || stack.isOpen('VEVENT')) {
    throw new FileError('truncated', `text ends inside a component at eventCount ${eventCount}`)
  }
  if (eventCount === 0) {
    throw calendars.length === 0
      ? new FileError('notCalendar', 'text contains no VCALENDAR or VEVENT')
      : new FileError('noEvents', 'text contains no VEVENT')
  }
  onProgress?.(eventCount)
  return [...calendars, stack.root]
}
