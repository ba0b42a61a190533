const TRAINING_LINES = 'UID:9f3c7a1be04d5c21\nSUMMARY:Training\nDURATION:PT1H'
const SERIES_TEXT = `BEGIN:VEVENT\n${TRAINING_LINES}\nDTSTART:20270306T090000Z\nRRULE:FREQ=WEEKLY;COUNT=4\nEND:VEVENT\n`
const OVERRIDE_TEXT = `BEGIN:VEVENT\n${TRAINING_LINES}\nDTSTART:20270314T090000Z\nRECURRENCE-ID:20270313T090000Z\nEND:VEVENT\n`

const shareEvents = (phone, text) =>
  phone.shareFile('training.ics', `BEGIN:VCALENDAR\n${text}END:VCALENDAR\n`)

/** Starts importing 800 events into Work, and pauses after `writtenCount` of them. */
const startPausedImport = async (phone, writtenCount) => {
  await phone.pauseAfterCalls('calendar.createEvent', writtenCount)
  await phone.shareSample('800 events')
  await phone.openSummary('Work')
  await phone.pressButton('Confirm import')
  await phone.page.waitForFunction(
    count => window.preview.services.calendar.listStoredEvents().length > count,
    writtenCount,
  )
}

module.exports = {
  'calendar-unavailable': async phone => {
    await phone.evaluateServices(({ calendar }) => calendar.setPromptAnswer('denied'))
    await phone.shareSample('Trip')
    await phone.pressButton(/^Next/)
    await phone.captureState('calendars-denied', 'Allow calendar access')
    await phone.pressBack()

    await phone.rejectCalls('calendar.getPermissionStatus')
    await phone.pressButton(/^Next/)
    await phone.captureState('calendars-failed', 'could not be read')
  },

  'summary-reverted': async phone => {
    await shareEvents(phone, SERIES_TEXT + OVERRIDE_TEXT)
    await phone.importSelection()
    await phone.pressButton('Done')
    await phone.evaluateServices(({ calendar }) =>
      calendar.user.deleteEvent(calendar.listStoredEvents().find(event => event.snapshot.rrule).id),
    )
    await shareEvents(phone, SERIES_TEXT)
    await phone.openSummary()
    await phone.captureState('summary-reverted', 'go back to how this file has them')
  },

  'summary-blocked': async phone => {
    await phone.evaluateServices(({ calendar, history }) => {
      calendar.createEvent = async () => history.setWriteFailure(true)
    })
    await shareEvents(phone, SERIES_TEXT)
    await phone.importSelection()
    await phone.pressButton('Done')
    await shareEvents(phone, SERIES_TEXT)
    await phone.pressButton(/^Next/)
    await phone.pressButton(/^Family/)
    await phone.captureState('summary-blocked', 'was interrupted')
  },

  'calendar-loading': async phone => {
    await phone.suspendCalls('calendar.listCalendars')
    await phone.shareSample('Trip')
    await phone.pressButton(/^Next/)
    await phone.captureState('calendars-loading', 'Finding your calendars')
  },

  'calendar-creation': async phone => {
    await phone.evaluateServices(({ calendar }) =>
      calendar
        .listStoredCalendars()
        .forEach(({ id }) => calendar.user.setCalendarWritable(id, false)),
    )
    await phone.shareSample('Timetable')
    await phone.pressButton(/^Next/)
    await phone.captureState('calendars-none-writable', 'No calendar to add to')
    await phone.pressButton('New calendar')
    await phone.captureState('new-calendar', 'Colour')

    await phone.enterText('Name', '')
    await phone.pressButton('Create')
    await phone.captureState('new-calendar-invalid', 'Enter a name')

    await phone.rejectCalls('calendar.createCalendar')
    await phone.enterText('Name', 'University')
    await phone.chooseOption('Purple')
    await phone.pressButton('Create')
    await phone.captureState('new-calendar-failed', 'could not be created')
    await phone.pressButton('Cancel')
    await phone.captureState('dialog-discard-calendar', 'Discard this calendar?')
  },

  'summary-unavailable': async phone => {
    await phone.rejectCalls('calendar.listOccurrences')
    await phone.shareSample('Trip')
    await phone.pressButton(/^Next/)
    await phone.pressButton('Family')
    await phone.captureState('summary-failed', 'could not be checked')
    await phone.suspendCalls('calendar.listOccurrences')
    await phone.pressButton('Try again')
    await phone.captureState('summary-loading', 'Checking your calendar')
  },

  'summary-calendar-changed': async phone => {
    await phone.shareSample('Trip')
    await phone.pressButton(/^Next/)
    await phone.waitForText('Family')
    await phone.evaluateServices(({ calendar }) => {
      const { id } = calendar.listStoredCalendars().find(({ title }) => title === 'Family')
      calendar.user.deleteCalendar(id)
    })
    await phone.pressButton('Family')
    await phone.captureState('summary-calendar-gone', 'That calendar is gone')
    await phone.pressButton('Choose another calendar')
    await phone.evaluateServices(({ calendar }) =>
      calendar
        .listStoredCalendars()
        .forEach(({ id }) => calendar.user.setCalendarWritable(id, false)),
    )
    await phone.pressButton('Personal')
    await phone.captureState('summary-calendar-read-only', 'now read-only')
  },

  'import-and-update': async phone => {
    await phone.shareSample('Fixtures')
    await phone.openSummary()
    await phone.captureState('summary', 'Overlaps Dentist')
    await phone.pressButton(/^Reminder/)
    await phone.captureState('summary-reminder', '15 min before')
    await phone.pressButton('Confirm import')
    await phone.captureState('result', '9 events imported')

    await phone.shareSample('Fixtures, revised')
    await phone.pressButton(/^Next/)
    await phone.captureState('calendars', 'Last used for this schedule')
    await phone.pressButton(/^Family/)
    await phone.captureState('summary-update', 'Ready to import')
    await phone.pressButton('Confirm import')
    await phone.captureState('result-update', 'has been updated')
    await phone.pressButton('View in history')
    await phone.captureState('record-update', 'Rovers v Northside')
  },

  'import-nothing': async phone => {
    await phone.importSample('Trip')
    await phone.shareSample('Trip')
    await phone.openSummary('Personal')
    await phone.captureState('summary-nothing-to-import', 'Nothing to import')
    await phone.pressButton('Confirm import')
    await phone.captureState('result-nothing-added', 'Every event was skipped')
  },

  'import-failures': async phone => {
    await phone.evaluateServices(({ calendar }) =>
      calendar.failWrites(['Exhibition', 'Night train to Vienna']),
    )
    await phone.shareSample('Long text')
    await phone.openSummary()
    await phone.captureState('summary-long-text', 'Ready to import')
    await phone.pressButton('Confirm import')
    await phone.captureState('result-partial', 'could not be added')
    await phone.pressButton('View in history')
    await phone.captureState('record-partial', 'Exhibition')

    await phone.evaluateServices(({ calendar }) => calendar.failWrites(() => true))
    await phone.shareSample('Trip')
    await phone.importSelection()
    await phone.captureState('result-failed', 'Import failed')

    await phone.evaluateServices(({ history }) => history.setWriteFailure(true))
    await phone.shareSample('Timetable')
    await phone.openSummary()
    await phone.pressButton('Confirm import')
    await phone.captureState('progress-not-stored', 'could not save it to History')
  },

  'import-storage-full': async phone => {
    await startPausedImport(phone, 40)
    await phone.evaluateServices(({ history }) => history.setWriteFailure(true))
    await phone.resumeCalls()
    await phone.captureState('result-storage-failed', 'could not save its progress')
  },

  'import-cancelled': async phone => {
    await phone.evaluateServices(({ calendar }) => calendar.setWriteDelay(20))
    await startPausedImport(phone, 120)
    await phone.captureState('progress', 'of 800')
    await phone.pressButton('Cancel')
    await phone.captureState('progress-cancelling', 'Cancelling')
    await phone.resumeCalls()
    await phone.captureState('result-cancelled', 'Import cancelled')
    await phone.pressButton('View in history')
    await phone.captureState('record-cancelled', 'Planning 1')

    await phone.pauseAfterCalls('calendar.deleteEvent', 50)
    await phone.pressButton('Undo import')
    await phone.captureState('dialog-undo', 'Undo this import?')
    await phone.answerDialog('Undo')
    await phone.captureState('progress-undo', /^[45]\d of 121/)
    await phone.resumeCalls()
    await phone.captureState('record-undone', 'This import was undone')
  },

  'import-interrupted': async phone => {
    await startPausedImport(phone, 40)
    await phone.restartApp()
    await phone.captureState('home-interrupted', 'Needs attention')
    await phone.pressButton(/^old-work-calendar/)
    await phone.captureState('record-interrupted', 'Planning 1')
    await phone.rejectCalls('history.readRecordContent')
    await phone.pressButton('Try again')
    await phone.captureState('progress-failed', 'could not start')
  },

  'import-permission-revoked': async phone => {
    await startPausedImport(phone, 40)
    await phone.evaluateServices(({ calendar }) => calendar.setPermission('denied'))
    await phone.resumeCalls()
    await phone.captureState('result-permission-revoked', 'Import stopped')
    await phone.pressButton('Try again')
    await phone.captureState('dialog-permission', 'Allow calendar access')
  },
}
