import { createParsedEvent } from '@test/factories/events'
import { transferChoices } from './transferChoices'

const transferRowChoice = ({ defaults = {}, choice, rematched }) => {
  const defaultEvent = createParsedEvent(defaults)
  const session = {
    defaultEvents: [defaultEvent],
    events: [choice ? { ...defaultEvent, ...choice } : defaultEvent],
    eventIndexById: new Map([[defaultEvent.id, 0]]),
  }
  return transferChoices(session, [createParsedEvent({ ...defaults, ...rematched })])[0]
}

it('uses the new default for a row that the user did not touch', () => {
  const row = transferRowChoice({ rematched: { selected: false } })

  expect(row.selected).toBe(false)
})

it('keeps a chosen dupAction', () => {
  const row = transferRowChoice({
    defaults: { dupState: 'duplicate' },
    choice: { dupAction: 'update' },
  })

  expect(row.dupAction).toBe('update')
})

it('resets a chosen update that would overwrite a newly found edit', () => {
  const row = transferRowChoice({
    defaults: { dupState: 'duplicate', match: { conflictingFields: [] } },
    choice: { dupAction: 'update' },
    rematched: { match: { conflictingFields: ['notes'] } },
  })

  expect(row.dupAction).toBe('skip')
})

it('resets a chosen update when matching finds a reviewReason', () => {
  const row = transferRowChoice({
    defaults: { dupState: 'changed', match: { conflictingFields: [] } },
    choice: { dupAction: 'update' },
    rematched: { match: { conflictingFields: [], reviewReason: 'renamedOrMoved' } },
  })

  expect(row.dupAction).toBe('skip')
})

it('resets a chosen update that would discard newly found guests', () => {
  const row = transferRowChoice({
    defaults: { dupState: 'changed', match: { conflictingFields: [] } },
    choice: { dupAction: 'update' },
    rematched: { match: { conflictingFields: [], discardsGuests: true } },
  })

  expect(row.dupAction).toBe('skip')
})

it('keeps an update that was chosen with its reviewReason shown', () => {
  const match = { conflictingFields: [], reviewReason: 'otherSchedule' }
  const row = transferRowChoice({
    defaults: { dupState: 'changed', match },
    choice: { dupAction: 'update' },
  })

  expect(row.dupAction).toBe('update')
})

it('deselects a chosen removal whose event is gone', () => {
  const row = transferRowChoice({
    defaults: { status: 'cancelled', selected: false, match: { conflictingFields: [] } },
    choice: { selected: true },
    rematched: { match: null },
  })

  expect(row.selected).toBe(false)
})
