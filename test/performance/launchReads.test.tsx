import { createTitledCalendarText } from '@test/factories/sampleCalendars'
import { renderApp, restartApp } from '@test/support/renderApp'
import { importFile, pressButton } from '@test/support/userActions'

it('reads only record headers from launch to the History list', async () => {
  const services = await renderApp()
  await importFile(services, createTitledCalendarText('Training'))
  const readSpy = jest.spyOn(services.history.storage.content, 'getMany')

  await restartApp(services)
  await pressButton('See all')

  const valueNames = readSpy.mock.calls.flat(2).map(key => key.split('/').at(-1))
  expect(new Set(valueNames)).toEqual(new Set(['header']))
})
