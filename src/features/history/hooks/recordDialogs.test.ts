import { buildUndoPlan } from '@/features/history/buildUndoPlan'
import { createImportDriver } from '@test/matching/createImportDriver'
import { createEvent, createSeries, getTime } from '@test/matching/scheduleEvents'
import { createUndoDialog } from './recordDialogs'

describe('the undo dialog for a series that a later import has moved again', () => {
  const importThreeVersions = async () => {
    const driver = createImportDriver()
    await driver.importFile([createSeries()])
    const { record } = await driver.importFile([
      createSeries(getTime(1, 11)),
      createEvent('Final', 27),
    ])
    await driver.importFile([createSeries(getTime(1, 14))])
    const createDialog = async () => createUndoDialog(await buildUndoPlan(record, driver))
    return { ...driver, createDialog }
  }

  it('names the series and what to do first', async () => {
    const { createDialog } = await importThreeVersions()

    expect((await createDialog()).message).toContain(
      '1 repeating event will be kept until you undo the later import that changes it:\n• Training',
    )
  })

  it('does not offer "Undo all"', async () => {
    const { createDialog } = await importThreeVersions()

    expect((await createDialog()).actions).toMatchObject([{ label: 'Undo' }])
  })

  it('names an edited event separately', async () => {
    const { createDialog, editEvent } = await importThreeVersions()
    editEvent(1, { notes: 'Bring boots' })

    expect((await createDialog()).message).toContain('1 event has been edited since:\n• Final')
  })
})
