const OVERSIZED_BYTE_COUNT = 11 * 1024 * 1024
const EVENT_TEXT = 'BEGIN:VEVENT\nSUMMARY:Morning shift\nDTSTART:20270306T090000Z\nEND:VEVENT\n'
const MANY_DATES_EVENT_TEXT = `BEGIN:VEVENT\nDTSTART:20270306\nRDATE:${'20270307,'.repeat(5001)}\nEND:VEVENT\n`

const wrapInCalendar = text => `BEGIN:VCALENDAR\n${text}END:VCALENDAR\n`

module.exports = {
  'file-loading': async phone => {
    await phone.suspendCalls('history.findSchedules')
    await phone.shareSample('800 events')
    await phone.captureState('parsing', '800 events read')
    await phone.pressBack()
    await phone.waitForText('Choose a file')
    await phone.shareSample('Long text')
    await phone.captureState('parsing-long-name', /^international/)
  },

  'file-errors': async phone => {
    const cases = [
      ['not-calendar', 'Buy milk', 'not a calendar file'],
      ['unreadable', null, 'could not be read'],
      ['empty', '', 'is empty'],
      ['truncated', `BEGIN:VCALENDAR\n${EVENT_TEXT}BEGIN:VEVENT\nSUMM`, 'is incomplete'],
      ['too-large', 'x'.repeat(OVERSIZED_BYTE_COUNT), 'is larger than'],
      ['too-many-events', wrapInCalendar(EVENT_TEXT.repeat(5001)), 'more than 5,000 events'],
      ['too-many-dates', wrapInCalendar(MANY_DATES_EVENT_TEXT), 'too many dates'],
      ['no-events', wrapInCalendar(''), 'has no events'],
    ]
    for (const [name, content, expectedText] of cases) {
      await phone.shareFile('shifts.ics', content)
      await phone.captureState(`parsing-${name}`, expectedText)
    }
    await phone.shareFile(
      'shifts.ics',
      wrapInCalendar('BEGIN:VEVENT\nSUMMARY:Late shift\nEND:VEVENT\n'),
    )
    await phone.captureState('preview-no-readable-events', 'Nothing to import')
  },

  'file-dialogs': async phone => {
    await phone.rejectCalls('files.pickFile')
    await phone.pressButton('Choose a file')
    await phone.captureState('dialog-picker-failed', 'could not be opened')
    await phone.answerDialog('OK')

    await phone.shareSample('Trip')
    await phone.waitForText('Flight to Lisbon')
    await phone.shareSample('Timetable')
    await phone.captureState('dialog-second-file', 'has not been imported yet')
  },
}
