import { act, screen } from '@testing-library/react-native'
import { createTitledCalendarText } from '@test/factories/sampleCalendars'
import { renderApp } from '@test/support/renderApp'
import { listStoredTitles } from '@test/support/screenQueries'
import {
  confirmImport,
  openPreview,
  openSummary,
  returnToForeground,
} from '@test/support/userActions'

const FAILURE_TITLE = 'Your calendar could not be checked'

let services

const changePermissionInSettings = permission => {
  services.calendar.setPermission(permission)
  return returnToForeground()
}

beforeEach(async () => {
  services = await renderApp()
  await openPreview(services, createTitledCalendarText('Training'))
  await openSummary()
})

describe('Summary after a return from another app', () => {
  it('cannot be confirmed until matching has run again', async () => {
    let resolvePermission
    const permission = new Promise(resolve => (resolvePermission = resolve))
    jest.spyOn(services.calendar, 'getPermissionStatus').mockReturnValue(permission)

    await returnToForeground()

    expect(screen.getByRole('button', { name: /^Confirm/ })).toBeDisabled()
    await act(async () => resolvePermission('granted'))
  })

  it('reports a revoked permission', async () => {
    await changePermissionInSettings('denied')

    expect(await screen.findByText(FAILURE_TITLE)).toBeOnTheScreen()
  })

  it('imports once a revoked permission is granted again', async () => {
    await changePermissionInSettings('denied')
    await changePermissionInSettings('granted')

    await confirmImport()

    expect(listStoredTitles(services)).toEqual(['Training'])
  })
})
