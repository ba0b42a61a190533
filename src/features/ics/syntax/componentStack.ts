import { createComponent, type Component } from './component'
import type { ContentLine } from './contentLine'
import type { PropertyName } from './propertyNames'

/** RFC 5545 §3.6: these are always children of VCALENDAR. */
const CALENDAR_CHILD_NAMES = new Set(['VEVENT', 'VTODO', 'VJOURNAL', 'VFREEBUSY', 'VTIMEZONE'])
const SUBCOMPONENT_NAMES = new Set(['VALARM', 'STANDARD', 'DAYLIGHT'])
/** Bounds the search for the component that an END line closes. */
const MAX_DEPTH = 16

interface CalendarComponent {
  component: Component
  calendar: Component
}

/** Builds the component tree from content lines in file order. */
interface ComponentStack {
  /** Unnamed parent of every VCALENDAR. It serves as the calendar of components outside one. */
  root: Component
  beginComponent: (name: string) => void
  endComponent: (name: string) => void
  addProperty: (name: PropertyName, line: ContentLine) => void
  isOpen: (name: string) => boolean
  /** Returns the calendar components that ended since the last call. The tree omits them. */
  takeClosedComponents: () => CalendarComponent[]
}

export const isStandardName = (name: string): boolean =>
  name === 'VCALENDAR' || CALENDAR_CHILD_NAMES.has(name) || SUBCOMPONENT_NAMES.has(name)

/** Files that are concatenated without a line break give `END:VCALENDARBEGIN:VCALENDAR`. */
const isJoinedToNextCalendar = (name: string): boolean => name.endsWith('BEGIN:VCALENDAR')

export const createComponentStack = (): ComponentStack => {
  const root = createComponent('')
  const parents: Component[] = []
  const closedComponents: CalendarComponent[] = []
  let current = root

  const closeCurrentComponent = () => {
    const component = current
    current = parents.pop() ?? root
    if (CALENDAR_CHILD_NAMES.has(component.name)) {
      closedComponents.push({ component, calendar: current })
    } else current.children.push(component)
  }

  const isOpen = (name: string) =>
    current.name === name || parents.some(parent => parent.name === name)

  const canContain = (name: string): boolean => {
    if (current === root) return true
    if (CALENDAR_CHILD_NAMES.has(name)) return current.name === 'VCALENDAR'
    if (SUBCOMPONENT_NAMES.has(name) && SUBCOMPONENT_NAMES.has(current.name)) return false
    return name !== 'VCALENDAR' && parents.length < MAX_DEPTH
  }

  const closeComponentsWithoutEnd = (nextName: string) => {
    while (!canContain(nextName)) closeCurrentComponent()
  }

  const beginComponent = (name: string) => {
    closeComponentsWithoutEnd(name)
    parents.push(current)
    current = createComponent(name)
  }

  const endComponent = (name: string) => {
    if (isOpen(name)) {
      while (current.name !== name) closeCurrentComponent()
      closeCurrentComponent()
    } else if (isJoinedToNextCalendar(name)) {
      beginComponent('VCALENDAR')
    } else if (!isStandardName(name)) {
      // The name is misspelled.
      closeCurrentComponent()
    }
  }

  const addProperty = (name: PropertyName, line: ContentLine) => {
    const lines = current.properties.get(name)
    if (lines) lines.push(line)
    else current.properties.set(name, [line])
  }

  const takeClosedComponents = () => closedComponents.splice(0)

  return { root, beginComponent, endComponent, addProperty, isOpen, takeClosedComponents }
}
