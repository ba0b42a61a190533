const fs = require('node:fs')
const path = require('node:path')
const { chromium } = require('playwright-core')

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser']

const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(path.delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)))
    .find(filePath => fs.existsSync(filePath))

const launchBrowser = () => {
  const executablePath = findChromium()
  if (!executablePath) throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set')
  return chromium.launch({ executablePath, args: ['--font-render-hinting=none'] })
}

module.exports = { launchBrowser }
