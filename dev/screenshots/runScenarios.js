const { applyViewport, captureState } = require('./captureState')
const { createScenarioDriver } = require('./createScenarioDriver')

/** A Friday, so that the samples start on Monday 1 March. */
const START_TIME = '2027-02-26T09:41:00Z'
const BUILD_TIMEOUT_MS = 600_000
const CONCURRENT_PAGE_COUNT = 3
const PAGE_OPTIONS = { locale: 'en-GB', timezoneId: 'Europe/London', deviceScaleFactor: 2 }

/** Runs `scenario` on a fresh install. Returns its failure and the console's errors. */
const runScenario = async (scenario, { browser, url, outputDirectory, viewports }) => {
  const page = await browser.newPage(PAGE_OPTIONS)
  const cdpSession = await page.context().newCDPSession(page)
  const target = { page, cdpSession, outputDirectory, viewports }
  const errors = []
  const expectedErrors = []
  page.on('pageerror', error => errors.push(error.stack))
  page.on('console', message => message.type() === 'error' && errors.push(message.text()))

  try {
    await applyViewport(target, viewports[0])
    await page.clock.setSystemTime(START_TIME)
    await page.goto(url, { timeout: BUILD_TIMEOUT_MS })
    const driver = createScenarioDriver(page)
    await driver.waitForText('Choose a file')
    await scenario({
      ...driver,
      expectConsoleError: text => expectedErrors.push(text),
      captureState: async (stateName, expectedText, options) => {
        await driver.waitForText(expectedText)
        await captureState(target, stateName, options)
      },
    })
  } catch (error) {
    errors.push(error.stack)
  }
  await page.close()
  return [...new Set(errors)].filter(error => !expectedErrors.some(text => error.includes(text)))
}

/** Runs each `[name, scenario]` entry. Rejects, once all have run, if any reported an error. */
const runScenarios = async (scenarios, options) => {
  const queue = [...scenarios]
  const failedNames = []

  const processQueue = async () => {
    while (queue.length > 0) {
      const [name, scenario] = queue.shift()
      const errors = await runScenario(scenario, options)
      console.log([`${errors.length > 0 ? 'FAIL' : 'PASS'} ${name}`, ...errors].join('\n'))
      if (errors.length > 0) failedNames.push(name)
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_PAGE_COUNT }, processQueue))
  if (failedNames.length > 0) throw new Error(`Failed scenarios: ${failedNames.join(', ')}`)
}

module.exports = { runScenarios }
