/** User actions on the app in `root`, a Playwright page or frame locator. */
const createPhoneDriver = root => {
  const pressButton = name => root.getByRole('button', { name }).click()

  // Screens lower in the stack stay in the document, hidden.
  const waitForText = text => root.getByText(text).filter({ visible: true }).first().waitFor()

  const openSummary = async (calendarTitle = 'Family') => {
    await pressButton(/^Next/)
    await pressButton(new RegExp(`^${calendarTitle}`))
    await root.getByRole('button', { name: 'Confirm import', disabled: false }).waitFor()
  }

  /** Goes from Preview to Result with default choices. */
  const importSelection = async calendarTitle => {
    await openSummary(calendarTitle)
    await pressButton('Confirm import')
    await waitForText('View in history')
  }

  const answerDialog = name =>
    root.getByRole('dialog').getByRole('button', { name, exact: true }).click()

  return { pressButton, waitForText, openSummary, importSelection, answerDialog }
}

module.exports = { createPhoneDriver }
