import { createCalendarText } from '@test/factories/calendarText'
import { renderApp } from './renderApp'
import { getEventRow } from './screenQueries'
import { importFile, openPreview, pressButton } from './userActions'

/** Launches the app and opens Preview for a file with the given VEVENT texts. */
export const previewEvents = async (eventTexts, serviceOverrides = {}) => {
  const services = await renderApp(serviceOverrides)
  await openPreview(services, createCalendarText(...eventTexts))
}

/** Imports `before`, applies `userEdit` to its first device event, and opens Preview for `after`. */
export const previewNewVersion = async ({ before, after, userEdit = {} }) => {
  const services = await renderApp()
  await importFile(services, createCalendarText(...before))
  services.calendar.user.editEvent(services.calendar.listStoredEvents()[0].id, userEdit)
  await openPreview(services, createCalendarText(...after))
}

export const openEventDetail = title => pressButton(getEventRow(title).props.accessibilityLabel)
