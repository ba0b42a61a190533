import { createDriverWithImport } from '@test/matching/createImportDriver'
import { createEvent } from '@test/matching/scheduleEvents'

const GAME = createEvent('Northside', 6, { description: 'Bring boots' })

it('retains one snapshot for an unchanged event', async () => {
  const driver = await createDriverWithImport([GAME])

  const [{ link, deviceEvent }] = (await driver.matchFirstRow([GAME])).match.linkedEvents

  expect(new Set([link.fileSnapshot, link.writtenSnapshot, deviceEvent.snapshot]).size).toBe(1)
})

it('keeps a device snapshot that differs only in its time zone', async () => {
  const driver = await createDriverWithImport([GAME])
  driver.editEvent(0, { timeZone: 'Europe/Paris' })

  const { match } = await driver.matchFirstRow([GAME])

  expect(match.current.timeZone).toBe('Europe/Paris')
})
