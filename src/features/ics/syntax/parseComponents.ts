import { memoizeFunction } from '@/features/collections/memoizeFunction'
import type { TimeSlicer } from '@/features/scheduling/timeSlicer'
import { FileError } from '@/types/FileError'

import { assertEventLimit } from '../limits'
import { getChildren, type Component } from './component'
import { createComponentStack, isStandardName } from './componentStack'
import { createContentLineParser, type ContentLine } from './contentLine'
import { copyTrimmedText } from './copyTrimmedText'
import { unfoldLines } from './unfoldLines'

/** Some producers write the line breaks of a description without escaping them. */
const repairUnescapedLineBreak = (previousLine: ContentLine | null, malformedText: string) => {
  if (previousLine?.name === 'DESCRIPTION' && malformedText !== '') {
    previousLine.value += `\n${malformedText}`
  }
}

/** Returns null for the value of a stray line of text, such as `End: 22:00` or `Begin: noon`. */
const parseComponentName = (value: string): string | null => {
  const name = copyTrimmedText(value).toUpperCase()
  return isStandardName(name) || /^[A-Z]\S*\s*$/i.test(value) ? name : null
}

interface ComponentOptions {
  slicer: TimeSlicer
  onProgress?: (eventCount: number) => void
  /** Receives each VEVENT, VTIMEZONE or other calendar component, in file order. */
  onComponent: (component: Component, calendar: Component) => void
}

/**
 * Resolves with the VCALENDAR objects of `text`, without their calendar components. Rejects with
 * `FileError` unless the text is complete and has a VEVENT.
 */
export const parseComponents = async (
  text: string,
  { slicer, onProgress, onComponent }: ComponentOptions,
): Promise<Component[]> => {
  if (text.trim() === '') throw new FileError('empty', 'text is empty or whitespace')

  const parseContentLine = createContentLineParser()
  const stack = createComponentStack()
  const readComponentName = memoizeFunction(parseComponentName)
  let eventCount = 0
  let previousLine: ContentLine | null = null

  const addLine = (lineText: string) => {
    const line = parseContentLine(lineText)
    if (!line) return repairUnescapedLineBreak(previousLine, lineText)
    const { name, value } = line
    if (name !== 'BEGIN' && name !== 'END') {
      previousLine = line
      if (name !== null && value !== '') stack.addProperty(name, line)
      return
    }

    const componentName = readComponentName(value)
    if (componentName === null) return repairUnescapedLineBreak(previousLine, lineText)
    previousLine = line
    if (name === 'END') return stack.endComponent(componentName)
    if (componentName === 'VEVENT') assertEventLimit(++eventCount)
    stack.beginComponent(componentName)
  }

  const yieldControl = () => {
    onProgress?.(eventCount)
    return slicer.yieldControl()
  }

  for (const lines of unfoldLines(text)) {
    lines.forEach(addLine)
    if (slicer.isExpired()) await yieldControl()
    for (const { component, calendar } of stack.takeClosedComponents()) {
      onComponent(component, calendar)
      if (slicer.isExpired()) await yieldControl()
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
  return calendars
}
