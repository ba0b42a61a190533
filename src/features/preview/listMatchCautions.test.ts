import { createSnapshot } from '@test/factories/events'
import { createSnapshotMatch } from '@test/factories/preview'
import { listMatchCautions } from './listMatchCautions'

const listCautions = fields => listMatchCautions({ ...createSnapshotMatch(), ...fields }, false)

it('has no caution for a match that is safe to apply', () => {
  expect(listCautions({})).toEqual([])
})

it('names the current title of a renamed device event', () => {
  const current = createSnapshot({ title: 'Our turn to drive' })

  expect(listCautions({ reviewReason: 'renamedOrMoved', current })).toEqual([
    expect.stringContaining('Your calendar now has it as “Our turn to drive”'),
  ])
})

it('says that the match comes from another import', () => {
  expect(listCautions({ reviewReason: 'otherSchedule' })).toEqual([
    expect.stringContaining('An event from another import'),
  ])
})

it('says that undo does not restore discarded guests', () => {
  expect(listCautions({ discardsGuests: true })).toEqual([
    'You added guests in your calendar. Updating drops them, and undo cannot bring them back.',
  ])
})
