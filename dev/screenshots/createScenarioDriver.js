const { createPhoneDriver } = require('../browser/createPhoneDriver')

/** Controls of the stand-in services. `methodPath` is a service and a method: `history.listRecords`. */
const createServiceControls = page => {
  /** Runs `callback` in the page, with the services and the serializable `argument`. */
  const evaluateServices = async (callback, argument) => {
    const services = await page.evaluateHandle(() => window.preview.services)
    return services.evaluate(callback, argument)
  }

  return {
    evaluateServices,
    /** Later calls never settle, which holds a loading state. */
    suspendCalls: methodPath =>
      evaluateServices((services, [serviceName, methodName]) => {
        services[serviceName][methodName] = () => new Promise(() => {})
      }, methodPath.split('.')),
    rejectCalls: methodPath =>
      evaluateServices((services, [serviceName, methodName]) => {
        services[serviceName][methodName] = () =>
          Promise.reject(new Error(`injected ${methodName} failure`))
      }, methodPath.split('.')),
    /** The call after the first `callCount` waits for `resumeCalls`. */
    pauseAfterCalls: (methodPath, callCount) =>
      evaluateServices(
        (services, [serviceName, methodName, remainingCount]) => {
          const callMethod = services[serviceName][methodName]
          const pause = new Promise(resolve => (window.resumeCalls = resolve))
          services[serviceName][methodName] = async (...parameters) => {
            if (remainingCount === 0) await pause
            remainingCount -= 1
            return callMethod(...parameters)
          }
        },
        [...methodPath.split('.'), callCount],
      ),
    resumeCalls: () => page.evaluate(() => window.resumeCalls()),
    shareSample: label => page.evaluate(sample => window.preview.shareSample(sample), label),
    shareFile: (fileName, content) =>
      evaluateServices(({ files }, file) => files.shareFile(...file), [fileName, content]),
    restartApp: () => page.evaluate(() => window.preview.launchApp()),
  }
}

/** The actions with which a scenario reaches its states. */
const createScenarioDriver = page => {
  const phone = createPhoneDriver(page)
  const controls = createServiceControls(page)

  return {
    ...phone,
    ...controls,
    page,
    pressBack: () => page.getByLabel(/back$/i).filter({ visible: true }).click(),
    chooseOption: name => page.getByRole('radio', { name }).click(),
    enterText: (label, text) => page.getByLabel(label, { exact: true }).fill(text),
    /** Imports a sample with default choices and returns to Home. */
    importSample: async (label, calendarTitle) => {
      await controls.shareSample(label)
      await phone.importSelection(calendarTitle)
      await phone.pressButton('Done')
      await phone.waitForText('Recent')
    },
  }
}

module.exports = { createScenarioDriver }
