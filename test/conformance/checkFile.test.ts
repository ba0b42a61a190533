import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { createCalendarText, createEventText } from '@test/factories/calendarText'

import { checkFile } from './checkFile'

const WEEKLY_CALENDAR = createCalendarText(
  createEventText(
    'UID:market',
    'SUMMARY:Market',
    'DTSTART;VALUE=DATE:20270306',
    'RRULE:FREQ=WEEKLY',
  ),
)
const OCCURRENCE = {
  title: 'Market',
  start: '2027-03-13',
  end: '2027-03-14',
  allDay: true,
  location: null,
}

let directory

const writeInput = (calendarText, occurrences) => {
  const window = ['2027-03-13T00:00:00Z', '2027-03-20T00:00:00Z']
  const expectation = { deviceTimeZone: process.env.TZ, window, occurrences }
  writeFileSync(join(directory, 'market.ics'), calendarText)
  writeFileSync(join(directory, 'market.expected.json'), JSON.stringify(expectation))
}

const checkInput = (options = {}) => checkFile('market', { inputDirectory: directory, ...options })

const readOutput = platform =>
  JSON.parse(readFileSync(join(directory, `market.${platform}.json`), 'utf8'))

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'conformance-'))
})

afterEach(() => rmSync(directory, { recursive: true }))

describe('checkFile', () => {
  it('accepts a file whose occurrences in the window are the expected ones', async () => {
    writeInput(WEEKLY_CALENDAR, [OCCURRENCE])

    expect(await checkInput()).toEqual({ problems: [], isCompared: true })
  })

  it('reports a difference for each platform', async () => {
    writeInput(WEEKLY_CALENDAR, [])

    expect((await checkInput()).problems).toEqual([
      `android: unexpected ${JSON.stringify(OCCURRENCE)}`,
      `ios: unexpected ${JSON.stringify(OCCURRENCE)}`,
    ])
  })

  it('reports a file that the parser refuses', async () => {
    writeInput('Shopping list', [OCCURRENCE])

    expect((await checkInput()).problems[0]).toMatch('refused (notCalendar)')
  })

  it('writes the output of a file without expected occurrences', async () => {
    writeInput(WEEKLY_CALENDAR, undefined)

    await checkInput({ outputDirectory: directory })

    expect(['android', 'ios'].map(readOutput)).toEqual([[OCCURRENCE], [OCCURRENCE]])
  })

  it('rejects a file without expected occurrences when there is no output directory', async () => {
    writeInput(WEEKLY_CALENDAR, undefined)

    await expect(checkInput()).rejects.toThrow('occurrences or --output')
  })
})
