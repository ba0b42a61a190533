import { createDriverWithImport } from './createImportDriver'
import { createCancellation, createSeries } from './scheduleEvents'

it('counts each cancelled occurrence as failed when their one write fails', async () => {
  const driver = await createDriverWithImport([createSeries()])
  driver.device.failWrites(['Training'])

  const { record } = await driver.importFile([createCancellation(8), createCancellation(15)])

  expect(record.counts).toMatchObject({ failed: 2, removed: 0 })
})
