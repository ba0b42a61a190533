const AT_END = { isScrolledToEnd: true }

const captureEventDetail = async (phone, stateName, rowName, options) => {
  await phone.page.getByRole('button', { name: rowName }).first().click()
  await phone.captureState(stateName, /^Done$/, options)
  await phone.pressButton('Done')
}

module.exports = {
  'preview-list': async phone => {
    await phone.shareSample('Timetable')
    await phone.captureState('preview', 'Linear algebra')
    await captureEventDetail(phone, 'detail-series', /^Linear algebra/)
    await phone.chooseOption('Name')
    await phone.pressButton('Select none')
    await phone.captureState('preview-by-name-none-selected', /^Next$/)
    await phone.enterText('Search', 'room 10')
    await phone.captureState('preview-search', 'Room 102')
    await phone.enterText('Search', 'swimming')
    await phone.captureState('preview-no-results', 'No matching events')
  },

  'preview-trip': async phone => {
    await phone.shareSample('Trip')
    await phone.captureState('preview-trip', 'Flight to Lisbon')
    await captureEventDetail(phone, 'detail-time-zone', /^Flight to Lisbon/)
    await captureEventDetail(phone, 'detail-multi-day', /^Hotel/)
  },

  'preview-spam': async phone => {
    await phone.shareSample('Spam')
    await phone.captureState('preview-warnings', 'Weekend offers')
    await captureEventDetail(phone, 'detail-warning', /^Verify account/)
    await phone.openSummary()
    await phone.captureState('summary-warnings', 'Check before you import')
  },

  'preview-refresh': async phone => {
    await phone.importSample('Fixtures')
    await phone.shareSample('Fixtures, revised')
    await phone.captureState('preview-refresh', 'Overlap')
    await captureEventDetail(phone, 'detail-changed', /^Rovers v Northside/)
    await captureEventDetail(phone, 'detail-duplicate', /^Eastfield v Rovers/)
    await phone.captureState('preview-refresh-missing', /^Next/, AT_END)
    await phone.enterText('Search', 'Westgate')
    await captureEventDetail(phone, 'detail-missing', /^Westgate v Rovers/)
    await phone.pressButton('Clear search')
    await phone.chooseOption(/^Cancelled/)
    await phone.captureState('preview-filter-cancelled', 'Will remove')
    await captureEventDetail(phone, 'detail-cancelled', /^Rovers v Lakeside/)
  },

  'preview-conflicts': async phone => {
    await phone.importSample('Fixtures')
    await phone.evaluateServices(({ calendar }) => {
      const findId = title =>
        calendar.listStoredEvents().find(event => event.snapshot.title === title).id
      calendar.user.editEvent(findId('Rovers v Northside'), { location: 'Meet at the car park' })
      calendar.user.editEvent(findId('Rovers v Hillcrest'), {
        title: 'Hillcrest, our turn to drive',
      })
    })
    await phone.shareSample('Fixtures, revised')
    await phone.chooseOption(/^Changed/)
    await phone.captureState('preview-conflicts', 'Will skip')
    await captureEventDetail(phone, 'detail-conflict', /^Rovers v Northside/)
    await captureEventDetail(phone, 'detail-renamed', /^Rovers v Hillcrest/)
  },

  'preview-skip-rule': async phone => {
    const rule = 'RRULE:RSCALE=GREGORIAN;FREQ=MONTHLY;SKIP=BACKWARD'
    const event = `UID:rent\nSUMMARY:Rent\nDTSTART;VALUE=DATE:20270331\n${rule}`
    await phone.shareFile(
      'rent.ics',
      `BEGIN:VCALENDAR\nBEGIN:VEVENT\n${event}\nEND:VEVENT\nEND:VCALENDAR`,
    )
    await captureEventDetail(phone, 'detail-skip-rule', /^Rent/)
  },

  'preview-guests': async phone => {
    await phone.importSample('Fixtures')
    await phone.evaluateServices(({ calendar }) => {
      for (const { id } of calendar.listStoredEvents()) {
        calendar.user.addGuest(id, 'guest@example.com')
      }
    })
    await phone.shareSample('Fixtures, revised')
    await phone.chooseOption(/^Cancelled/)
    await phone.captureState('preview-guests', 'You added guests in your calendar')
    await captureEventDetail(phone, 'detail-guests', /You added guests/)
  },

  'preview-month': async phone => {
    await phone.evaluateServices(({ calendar }) => calendar.setPermission('granted'))
    await phone.shareSample('Fixtures, revised')
    await phone.pressButton('Month view')
    await phone.pressButton(/^Saturday,? 13 March/)
    await phone.captureState('month', 'Dentist')
    await phone.pressButton('Previous month')
    await phone.captureState('month-empty', 'Nothing in this file')
  },

  'preview-long-text': async phone => {
    await phone.importSample('Long text')
    await phone.shareSample('Long text')
    await phone.captureState('preview-long-text', 'Overlap')
    await captureEventDetail(phone, 'detail-long-title', /^Opening plenary/)
    await captureEventDetail(phone, 'detail-50-attendees', /^Opening plenary/, AT_END)
    await captureEventDetail(phone, 'detail-japanese', /^新幹線/)
    await captureEventDetail(phone, 'detail-arabic', /^ورشة/)
    await phone.chooseOption(/^Warning/)
    await phone.captureState('preview-three-badges', 'Overlap')
  },

  'preview-notices': async phone => {
    await phone.rejectCalls('history.findSchedules')
    await phone.shareSample('Damaged')
    await phone.captureState('preview-notices', /history could not be read/)
    await phone.captureState('preview-dropped-events', /^Next/, AT_END)
    await phone.openSummary()
    await phone.captureState('summary-notices', 'Check before you import', AT_END)
  },

  'preview-loading': async phone => {
    // A sliced task continues in an idle callback. Dropping those on Preview suspends its tasks.
    await phone.page.evaluate(() => {
      const { requestIdleCallback } = window
      window.requestIdleCallback = (callback, options) =>
        document.querySelector('[aria-label^=Next]') ? 0 : requestIdleCallback(callback, options)

      // Each reading advances the clock, so that no machine finishes 5,000 events in one slice.
      const { now } = Date
      let callCount = 0
      Date.now = () => now() + Math.floor(++callCount / 100)
    })
    await phone.shareSample('5,000 events')
    await phone.enterText('Search', 'budget')
    await phone.captureState('preview-searching', 'Searching')
    await phone.pressButton('Month view')
    await phone.captureState('month-loading', 'February 2027')
  },
}
