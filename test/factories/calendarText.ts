export const createComponentText = (name, lines) =>
  [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n')

/** Returns a VEVENT with exactly the given content lines. */
export const createEventText = (...lines) => createComponentText('VEVENT', lines)

/** Returns a VCALENDAR around the given content lines and components. */
export const createCalendarText = (...lines) =>
  `${createComponentText('VCALENDAR', ['VERSION:2.0', 'PRODID:-//Calsift//Test//EN', ...lines])}\r\n`
