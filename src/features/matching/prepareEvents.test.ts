import { createHash } from 'crypto'

import { createTimeSlicer } from '@/features/scheduling/timeSlicer'
import { createFileEvent } from '@test/factories/events'

import { prepareEvents } from './prepareEvents'

const prepareRows = (...overrides) =>
  prepareEvents(overrides.map(createFileEvent), createTimeSlicer())

describe('prepareEvents', () => {
  it('hashes the lower-case trimmed title, the start and the end with SHA-256', async () => {
    const [row] = await prepareRows({
      title: ' Café Quiz ',
      start: '2027-03-06',
      end: '2027-03-07',
    })

    const hash = createHash('sha256').update('café quiz|tu8800|tua2o0')
    expect(row.fingerprint).toBe(hash.digest('hex'))
  })

  it('reduces an HTML description to text', async () => {
    const [row] = await prepareRows({ description: 'Bring <b>boots</b>' })

    expect(row.description).toBe('Bring boots')
  })

  it('gives a description of only markup as null', async () => {
    const [row] = await prepareRows({ description: '<p></p>' })

    expect(row.description).toBeNull()
  })

  it('keeps every field of the file event, including optional ones', async () => {
    const event = createFileEvent({ nominalDayCount: 1 })

    expect(await prepareRows(event)).toMatchObject([event])
  })

  it('uses the fingerprint in place of a missing UID', async () => {
    const [row] = await prepareRows({ uid: '' })

    expect(row.uid).toBe(row.fingerprint)
  })

  it('gives distinct ids to events with one UID and fingerprint', async () => {
    const [first, second] = await prepareRows({ location: 'Room 1' }, { location: 'Room 2' })

    expect(first.id).not.toBe(second.id)
  })

  it("appends content warnings to the parser's", async () => {
    const [row] = await prepareRows({ title: 'Claim your prize', warnings: ['Unknown zone.'] })

    expect(row.warnings).toEqual(['Unknown zone.', expect.stringContaining('prize')])
  })

  it('selects every event that is not cancelled', async () => {
    const rows = await prepareRows({}, { status: 'cancelled' })

    expect(rows.map(row => row.selected)).toEqual([true, false])
  })
})
