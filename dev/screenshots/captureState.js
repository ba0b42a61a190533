const path = require('node:path')

const COLOR_SCHEMES = ['dark', 'light']
/** Exceeds MOTION_DURATION_MS and the transition by which the browser reports new insets. */
const LAYOUT_DELAY_MS = 350

const waitForPaint = page =>
  page.evaluate(() => new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 20))))

const applyViewport = async ({ page, cdpSession }, { width, height, insets }) => {
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets })
  await page.setViewportSize({ width, height })
}

/** Scrolls each list to its end. A virtualised list grows as it measures its rows, hence the loop. */
const scrollToEnd = async page => {
  for (let passIndex = 0; passIndex < 3; passIndex += 1) {
    await page
      .locator('div')
      .evaluateAll(elements =>
        elements
          .filter(element => getComputedStyle(element).overflowY === 'auto')
          .forEach(element => (element.scrollTop = element.scrollHeight)),
      )
    await waitForPaint(page)
  }
}

/** Saves `<stateName>.<width>x<height>.<colorScheme>.png`, and returns to the first viewport. */
const captureState = async (target, stateName, { isScrolledToEnd = false } = {}) => {
  const { page, viewports, outputDirectory } = target
  for (const viewport of viewports) {
    await applyViewport(target, viewport)
    await page.waitForTimeout(LAYOUT_DELAY_MS)
    if (isScrolledToEnd) await scrollToEnd(page)
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme })
      await waitForPaint(page)
      const fileName = `${stateName}.${viewport.width}x${viewport.height}.${colorScheme}.png`
      await page.screenshot({ path: path.join(outputDirectory, fileName) })
    }
  }
  await applyViewport(target, viewports[0])
}

module.exports = { applyViewport, captureState }
