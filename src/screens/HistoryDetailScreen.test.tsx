import { screen } from '@testing-library/react-native'
import { createTitledCalendarText } from '@test/factories/sampleCalendars'
import { doublePressButton } from '@test/support/doublePressButton'
import { renderApp } from '@test/support/renderApp'
import { answerDialog, importFile, pressButton } from '@test/support/userActions'

const CALENDAR_TEXT = createTitledCalendarText('Cup round', 'Training')

let services

const importAndOpenRecord = async (fileName = 'club.ics') => {
  await importFile(services, CALENDAR_TEXT, { fileName })
  await pressButton(fileName)
  await screen.findByText('Training')
}

const findEventId = title =>
  services.calendar.listStoredEvents().find(({ snapshot }) => snapshot.title === title).id

const confirmUndo = async (dialogLabel, buttonLabel = 'Undo import') => {
  await pressButton(buttonLabel)
  const dialog = await answerDialog(services, dialogLabel)
  await screen.findByRole('heading', { name: 'club.ics' })
  return dialog
}

beforeEach(async () => {
  services = await renderApp()
})

describe('undo', () => {
  beforeEach(() => importAndOpenRecord())

  it('returns to the record and shows its report', async () => {
    await confirmUndo('Undo')

    expect(screen.getByText('This import was undone')).toBeOnTheScreen()
    expect(screen.getByText('2 events were removed.')).toBeOnTheScreen()
  })

  it('is disabled once the record is undone', async () => {
    await confirmUndo('Undo')

    expect(screen.getByRole('button', { name: 'Undo import' })).toBeDisabled()
  })

  it('changes nothing when the dialog is cancelled', async () => {
    await confirmUndo('Cancel')

    expect(services.calendar.getContents()).toHaveLength(2)
  })

  it('opens one dialog on a double tap', async () => {
    const dialogSpy = jest.spyOn(services.system, 'showDialog')

    await doublePressButton('Undo import')
    await answerDialog(services, 'Cancel')

    expect(dialogSpy).toHaveBeenCalledTimes(1)
  })

  it('reports an event that is no longer in the calendar', async () => {
    services.calendar.user.deleteEvent(findEventId('Training'))

    await confirmUndo('Undo')

    expect(screen.getByText(/1 event was no longer in the calendar/)).toBeOnTheScreen()
  })

  it('offers Settings when permission is denied', async () => {
    services.calendar.setPermission('denied')

    await confirmUndo('Open Settings')

    expect(services.system.getState().settingsOpenCount).toBe(1)
  })

  it('says that nothing was changed when the events cannot be read', async () => {
    jest.spyOn(services.calendar, 'findEvents').mockRejectedValue(new Error('injected'))

    const dialog = await confirmUndo('OK')

    expect(dialog.message).toMatch(/^Nothing was changed/)
  })

  it('is not offered for a record that wrote nothing', async () => {
    await importAndOpenRecord('club-copy.ics')

    expect(screen.queryByRole('button', { name: 'Undo import' })).toBeNull()
  })
})

describe('undo after an edit', () => {
  beforeEach(async () => {
    await importAndOpenRecord()
    services.calendar.user.editEvent(findEventId('Training'), { notes: 'Bring boots' })
  })

  it('names the edited event in the dialog', async () => {
    const dialog = await confirmUndo('Cancel')

    expect(dialog.message).toContain('1 event has been edited since:\n• Training')
  })

  it('keeps the edited event on "Keep edited"', async () => {
    await confirmUndo('Keep edited')

    expect(services.calendar.getContents()).toMatchObject([{ title: 'Training' }])
  })

  it('can be finished later', async () => {
    await confirmUndo('Keep edited')

    await confirmUndo('Undo all', 'Finish undo')

    expect(services.calendar.getContents()).toEqual([])
  })
})

describe('a partial import', () => {
  beforeEach(async () => {
    services.calendar.failWrites(['Training'])
    await importAndOpenRecord()
    services.calendar.failWrites([])
  })

  it('writes the failed event on "Try again"', async () => {
    await pressButton('Try again')
    await screen.findByRole('button', { name: 'Done' })

    expect(services.calendar.getContents()).toHaveLength(2)
  })

  it('no longer needs attention after "Dismiss"', async () => {
    await pressButton('Dismiss')

    const { records } = await services.history.listRecords()
    expect(records).toMatchObject([{ needsAttention: false }])
  })

  it('reports a dismissal that cannot be stored', async () => {
    services.history.setWriteFailure(true)

    await pressButton('Dismiss')

    expect(await answerDialog(services, 'OK')).toMatchObject({
      title: 'History could not be saved',
    })
  })
})

describe('deleting the entry', () => {
  beforeEach(async () => {
    await importAndOpenRecord()
    await pressButton('Delete entry')
  })

  it('warns that the undo is lost', async () => {
    const dialog = await answerDialog(services, 'Cancel')

    expect(dialog.message).toContain('no longer be able to undo')
  })

  it('removes the record and keeps its events', async () => {
    await answerDialog(services, 'Delete')

    expect(await screen.findByText(/^No imports yet/)).toBeOnTheScreen()
    expect(services.calendar.getContents()).toHaveLength(2)
  })

  it('keeps the record open when storage fails', async () => {
    services.history.setWriteFailure(true)

    await answerDialog(services, 'Delete')
    await answerDialog(services, 'OK')

    expect(screen.getByRole('heading', { name: 'club.ics' })).toBeOnTheScreen()
  })
})

it('lists the events when a failed read is repeated', async () => {
  await importFile(services, CALENDAR_TEXT, { fileName: 'club.ics' })
  jest.spyOn(services.history, 'readRecordContent').mockRejectedValueOnce(new Error('injected'))
  await pressButton('club.ics')

  await pressButton('Reload')

  expect(await screen.findByText('Training')).toBeOnTheScreen()
})
