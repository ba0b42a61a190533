import { createTitledCalendarText } from '@test/factories/sampleCalendars'
import { terminateAfterCall } from '@test/fault-injection/terminateAfterCall'
import { renderApp, restartApp } from '@test/support/renderApp'
import { answerDialog, openPreview, openSummary, pressButton } from '@test/support/userActions'

let services

const openOtherFile = () => openPreview(services, createTitledCalendarText('Flight'))

const grantPermissionAfterPreview = async () => {
  services.calendar.setPermission('undetermined')
  await openOtherFile()
  await openSummary()
}

const cancelUndo = async () => {
  await pressButton(/^club.ics/)
  await pressButton('Undo import')
  await answerDialog(services, 'Cancel')
}

beforeEach(async () => {
  services = await renderApp()
  await openPreview(services, createTitledCalendarText('Training'), 'club.ics')
  await openSummary()
  const termination = terminateAfterCall(services.calendar, 'createEvent')
  await pressButton('Confirm import')
  await termination
  await restartApp(services)
})

it.each([
  ['a file is matched', openOtherFile],
  ['a file is matched again with permission', grantPermissionAfterPreview],
  ['an undo is planned', cancelUndo],
])('resolves a write in flight before %s', async (_description, runSteps) => {
  await runSteps()

  const { records } = await services.history.listRecords()
  expect(records).toMatchObject([{ counts: { created: 1 }, hasUnresolvedWrite: false }])
})
