const AT_END = { isScrolledToEnd: true }
const RENDER_ERROR_MESSAGE = 'injected render failure'

const createSeriesText = hour =>
  [
    'BEGIN:VCALENDAR',
    'BEGIN:VEVENT',
    'UID:training-7f3a9c1e52bd@club.example',
    'SUMMARY:Training',
    `DTSTART:20270306T${hour}0000Z`,
    'DURATION:PT1H',
    'RRULE:FREQ=WEEKLY;COUNT=4',
    'END:VEVENT',
    'END:VCALENDAR',
  ].join('\n')

module.exports = {
  'history-empty': async phone => {
    await phone.captureState('home-empty', 'No imports yet')
    await phone.pressButton('History')
    const cases = [
      ['all', 'All', 'Nothing imported yet'],
      ['imports', 'Imports', /^No imports$/],
      ['updates', 'Updates', 'No updates'],
      ['undone', 'Undone', 'Nothing undone'],
      ['needs-attention', 'Needs attention', 'Nothing needs attention'],
    ]
    for (const [name, filterLabel, expectedText] of cases) {
      await phone.chooseOption(filterLabel)
      await phone.captureState(`history-empty-${name}`, expectedText)
    }
  },

  'history-list': async phone => {
    const { clock } = phone.page
    await clock.setSystemTime('2027-01-04T20:04:00Z')
    await phone.evaluateServices(({ calendar }) => calendar.failWrites(['Exhibition']))
    await phone.importSample('Long text', 'Work')
    await clock.setSystemTime('2027-01-18T08:30:00Z')
    await phone.importSample('Spam', 'Work')
    await phone.pressButton(/^webinar-series/)
    await phone.pressButton('Undo import')
    await phone.answerDialog('Undo')
    await phone.waitForText('This import was undone')
    await clock.setSystemTime('2027-02-22T18:15:00Z')
    await phone.importSample('Fixtures')
    await clock.setSystemTime('2027-02-25T12:00:00Z')
    await phone.importSample('Trip', 'Personal')
    await clock.setSystemTime('2027-02-26T09:12:00Z')
    await phone.importSample('Fixtures, revised')

    await phone.captureState('home', 'Recent')
    await phone.pressButton('See all')
    await phone.captureState('history', 'January 2027')
  },

  'history-undo-problems': async phone => {
    await phone.importSample('Trip')
    await phone.evaluateServices(({ calendar }) => {
      const [editedEvent, deletedEvent] = calendar.listStoredEvents().slice(-2)
      calendar.user.editEvent(editedEvent.id, { notes: 'Bring the tickets' })
      calendar.user.deleteEvent(deletedEvent.id)
    })
    await phone.pressButton(/^lisbon-trip/)
    await phone.pressButton('Undo import')
    await phone.captureState('dialog-undo-edited', 'edited since')
    await phone.answerDialog('Keep edited')
    await phone.captureState('record-undo-problems', 'Undo not finished')
    await phone.pressButton('Delete entry')
    await phone.captureState('dialog-delete-entry', 'Delete this entry?')
    await phone.rejectCalls('history.deleteRecord')
    await phone.answerDialog('Delete')
    await phone.captureState('dialog-storage-failed', 'History could not be saved')
  },

  'history-undo-order': async phone => {
    for (const [index, hour] of ['09', '11', '14'].entries()) {
      await phone.shareFile(`training-v${index + 1}.ics`, createSeriesText(hour))
      await phone.importSelection()
      await phone.pressButton('Done')
      await phone.waitForText('Recent')
    }
    await phone.pressButton(/^training-v2/)
    await phone.pressButton('Undo import')
    await phone.captureState('dialog-undo-later-import', 'later import')
    await phone.page.getByRole('button', { name: 'Undo', exact: true }).click()
    await phone.captureState('result-undo-blocked', 'Undo that one first', AT_END)
  },

  'history-blocked': async phone => {
    await phone.importSample('Trip')
    await phone.evaluateServices(({ history }) => {
      const { readRecordContent } = history
      history.readRecordContent = async recordId => {
        const { items, links, ...content } = await readRecordContent(recordId)
        return {
          ...content,
          items: [items[0], items[1], { ...items[2], action: null, skipReason: 'blocked' }],
          links: [
            { ...links[0], state: 'failed', error: 'blocked' },
            { ...links[1], state: 'failed', error: 'duplicated' },
          ],
        }
      }
    })
    await phone.pressButton(/\.ics/)
    await phone.captureState('history-detail-blocked', 'Finish that one first', AT_END)
  },

  'history-unreadable': async phone => {
    await phone.importSample('Trip')
    await phone.rejectCalls('history.readRecordContent')
    await phone.pressButton(/^lisbon-trip/)
    await phone.captureState('record-unreadable', 'could not be read')
    await phone.pressButton('Undo import')
    await phone.captureState('dialog-undo-failed', 'could not be checked')
    await phone.answerDialog('OK')
    await phone.suspendCalls('history.readRecordContent')
    await phone.pressButton('Reload')
    await phone.captureState('record-loading', 'Added')

    await phone.evaluateServices(async ({ history }) => {
      const listing = await history.listRecords()
      history.listRecords = async () => ({ ...listing, unreadableCount: 1 })
    })
    await phone.restartApp()
    await phone.pressButton('See all')
    await phone.captureState('history-unreadable-entry', '1 history entry')

    await phone.rejectCalls('history.listRecords')
    await phone.restartApp()
    await phone.captureState('home-unreadable-history', 'Your history could not be read')
    await phone.pressButton('History')
    await phone.captureState('history-unreadable', 'Your history could not be read')

    await phone.suspendCalls('history.listRecords')
    await phone.restartApp()
    await phone.pressButton('History')
    await phone.captureState('history-loading', 'Reading your history')
  },

  recovery: async phone => {
    // React logs each error that a boundary catches.
    phone.expectConsoleError(RENDER_ERROR_MESSAGE)
    await phone.evaluateServices(({ history }, message) => {
      const record = {
        get id() {
          throw new Error(message)
        },
      }
      history.listRecords = async () => ({ records: [record], unreadableCount: 0 })
    }, RENDER_ERROR_MESSAGE)
    await phone.restartApp()
    await phone.captureState('recovery', 'Something went wrong')
  },
}
