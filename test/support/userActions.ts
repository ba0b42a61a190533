import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AppState } from 'react-native'

/** Waits until the control exists and is enabled, then presses it. */
export const pressControl = async (role, name) => {
  const control = await screen.findByRole(role, { name, disabled: false })
  // fireEvent returns the handler's promise, which can stay pending until a dialog is answered.
  await act(async () => {
    fireEvent.press(control)
  })
}

export const pressButton = name => pressControl('button', name)

export const toggleEvent = title => pressControl('checkbox', title)

export const typeQuery = query =>
  act(async () => fireEvent.changeText(screen.getByRole('searchbox'), query))

export const shareFile = (services, content, fileName = 'calendar.ics') =>
  act(async () => services.files.shareFile(fileName, content))

/** Shares a file and waits for Preview. */
export const openPreview = async (services, content, fileName = 'calendar.ics') => {
  await shareFile(services, content, fileName)
  await screen.findByRole('button', { name: /^Next/ })
}

/** Goes from Preview to a Summary that can be confirmed. */
export const openSummary = async (calendarTitle = 'Family') => {
  await pressButton(/^Next/)
  await pressButton(new RegExp(`^${calendarTitle}`))
  await screen.findByRole('button', { name: /^Confirm/, disabled: false })
}

/** Goes from Summary to Result. */
export const confirmImport = async () => {
  await pressButton(/^Confirm/)
  await screen.findByRole('button', { name: 'Done' })
}

/** Imports a file with default choices and returns to Home. */
export const importFile = async (
  services,
  content,
  { fileName = 'calendar.ics', calendarTitle = 'Family' } = {},
) => {
  await openPreview(services, content, fileName)
  await openSummary(calendarTitle)
  await confirmImport()
  await pressButton('Done')
}

/** Waits for a dialog, presses its button `label`, and returns the dialog. */
export const answerDialog = async ({ system }, label) => {
  await waitFor(() => expect(system.getState().dialog).not.toBeNull())
  const { dialog } = system.getState()
  await act(async () => system.answerDialog(label))
  return dialog
}

export const returnToForeground = () =>
  act(async () => {
    const { calls, results } = AppState.addEventListener.mock
    calls.forEach(([type, listener], index) => {
      const isSubscribed = results[index].value.remove.mock.calls.length === 0
      if (type === 'change' && isSubscribed) listener('active')
    })
  })
