const { parseArgs } = require('node:util')
const { launchBrowser } = require('../browser/launchBrowser')
const { startPreviewServer } = require('../server/startPreviewServer')
const { runScenarios } = require('./runScenarios')
const { PHONE_VIEWPORTS, WIDE_VIEWPORTS } = require('./viewports')

const SCENARIOS = Object.entries({
  ...require('./scenarios/file'),
  ...require('./scenarios/preview'),
  ...require('./scenarios/import'),
  ...require('./scenarios/history'),
})

const USAGE = `Usage: npm run screenshots -- <output_directory> [--filter <text>] [--wide]

  --filter  Run only the scenarios whose name contains <text>.
  --wide    Capture a tablet and a phone in landscape instead of two phones in portrait.

Scenarios: ${SCENARIOS.map(([name]) => name).join(', ')}`

const captureScreenshots = async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { filter: { type: 'string', default: '' }, wide: { type: 'boolean' } },
  })
  const scenarios = SCENARIOS.filter(([name]) => name.includes(values.filter))
  if (positionals.length !== 1 || scenarios.length === 0) throw new Error(USAGE)

  const browser = await launchBrowser()
  const server = await startPreviewServer({ port: 0, isWatching: false })
  try {
    await runScenarios(scenarios, {
      browser,
      url: `${server.url}/phone`,
      outputDirectory: positionals[0],
      viewports: values.wide ? WIDE_VIEWPORTS : PHONE_VIEWPORTS,
    })
  } finally {
    await browser.close()
    await server.stopServer()
  }
}

captureScreenshots().catch(error => {
  console.error(error.message)
  process.exit(1)
})
