const assert = require('node:assert/strict')
const { after, afterEach, before, beforeEach, describe, it } = require('node:test')
const { createPhoneDriver } = require('../../dev/browser/createPhoneDriver')
const { launchBrowser } = require('../../dev/browser/launchBrowser')
const { startPreviewServer } = require('../../dev/server/startPreviewServer')

const BUILD_TIMEOUT_MS = 600_000

let server, browser, page, frame, phone, panel, consoleErrors

const shareSample = name => panel.getByRole('button', { name, exact: true }).click()

const listPanelTitles = () =>
  panel.getByRole('group', { name: 'Family' }).locator('li span').allTextContents()

const listPanelRows = () =>
  panel.getByRole('group', { name: 'Family' }).getByRole('listitem').allTextContents()

const importSample = async name => {
  await shareSample(name)
  await phone.importSelection()
}

const undoFromResult = async () => {
  await phone.pressButton('View in history')
  await phone.pressButton('Undo import')
  await phone.answerDialog('Undo')
  await phone.waitForText('This import was undone')
}

describe('the app in the browser preview', () => {
  before(async () => {
    server = await startPreviewServer({ port: 0, isWatching: false })
    browser = await launchBrowser()
  })

  after(async () => {
    await browser?.close()
    await server?.stopServer()
  })

  beforeEach(async () => {
    page = await browser.newPage({ viewport: { width: 1000, height: 880 }, locale: 'en-GB' })
    consoleErrors = []
    page.on('pageerror', error => consoleErrors.push(error.stack))
    page.on('console', message => message.type() === 'error' && consoleErrors.push(message.text()))
    await page.goto(server.url, { timeout: BUILD_TIMEOUT_MS })
    frame = page.frameLocator('iframe')
    phone = createPhoneDriver(frame)
    panel = page.getByRole('complementary')
  })

  afterEach(async () => {
    await page.close()
    assert.deepEqual(consoleErrors, [])
  })

  it('has the browser revalidate the bundle on each reload', async () => {
    const bundlePath = await frame.locator('script[src]').getAttribute('src')

    const response = await page.request.get(`${server.url}${bundlePath}`)

    assert.equal(response.headers()['cache-control'], 'no-cache')
  })

  it('imports only the selected events', async () => {
    await shareSample('Trip')
    await frame.getByRole('checkbox', { name: 'Hotel in Alfama' }).click()

    await phone.importSelection()

    assert.deepEqual(await listPanelTitles(), [
      'Flight to Lisbon',
      'Belém walking tour',
      'Flight home',
    ])
  })

  it('updates a schedule from its revised file', async () => {
    await importSample('Fixtures')

    await importSample('Fixtures, revised')

    const movedRows = (await listPanelRows()).filter(row => row.startsWith('Rovers v Northside'))
    assert.equal(movedRows.length, 1)
    assert.match(movedRows[0], /Riverside Park, pitch 2/)
  })

  it('restores the earlier schedule when its update is undone', async () => {
    await importSample('Fixtures')
    const expectedRows = (await listPanelRows()).sort()
    await importSample('Fixtures, revised')

    await undoFromResult()

    assert.deepEqual((await listPanelRows()).sort(), expectedRows)
  })

  it('empties the calendar when an import is undone', async () => {
    await importSample('Timetable')

    await undoFromResult()

    assert.deepEqual(await listPanelTitles(), [])
  })

  it('records the number of events written before Cancel', async () => {
    await panel.getByLabel('Write delay').fill('20')
    await shareSample('800 events')
    await phone.openSummary()
    await phone.pressButton('Confirm import')
    const calendarHeading = panel.getByRole('heading', { name: /^Family \(\d{3}\)/ })
    await calendarHeading.waitFor()

    await phone.pressButton('Cancel')

    await phone.pressButton('Done')
    const [writtenCount] = (await calendarHeading.textContent()).match(/\d+/)
    const recordText = await frame.getByText(/^Cancelled/).textContent()
    assert.equal(recordText, `Cancelled · ${writtenCount} of 800 added`)
  })

  it('lists the calendars once access is granted in Settings', async () => {
    await panel.getByLabel('Calendar permission').selectOption('denied')
    await shareSample('Trip')
    await phone.pressButton(/^Next/)
    await phone.waitForText('Allow calendar access')

    await panel.getByLabel('Calendar permission').selectOption('granted')

    await phone.waitForText('iCloud')
    assert.ok(await frame.getByRole('button', { name: 'Family' }).isVisible())
  })

  it('renders only the visible rows of a long list', async () => {
    await shareSample('800 events')
    await phone.waitForText('Planning 1')

    assert.ok((await frame.getByRole('checkbox').count()) < 40)
  })

  it('shows the error for a picked file that is not a calendar', async () => {
    const fileChooser = page.waitForEvent('filechooser')
    await phone.pressButton('Choose a file')

    const file = { name: 'notes.ics', mimeType: 'text/calendar', buffer: Buffer.from('Buy milk') }
    await (await fileChooser).setFiles(file)

    await phone.waitForText('Choose another file')
    assert.ok(await frame.getByText('This is not a calendar file').isVisible())
  })
})
