import { createFakeHistoryStore } from '@test/fakes/history/createFakeHistoryStore'
import fixture from '@test/fakes/history/formatVersion1.json'

// Installed apps hold data like the fixture. When a test fails, add a migration; keep the fixture.
const loadFixture = () => {
  const store = createFakeHistoryStore()
  for (const [databaseName, values] of Object.entries(fixture)) {
    for (const [key, value] of Object.entries(values)) {
      store.storage[databaseName].values.set(key, JSON.stringify(value))
    }
  }
  return store
}

it('lists the records', async () => {
  expect(await loadFixture().listRecords()).toMatchObject({
    records: [
      { id: 'second', status: 'partial', stopReason: 'interrupted' },
      { id: 'first', status: 'complete', counts: { created: 1 } },
    ],
    unreadableCount: 0,
  })
})

it('reads a write in flight', async () => {
  const { links } = await loadFixture().readRecordContent('second')

  expect(links).toMatchObject([
    {
      state: 'writing',
      writtenSnapshot: { location: 'Pitch 2' },
      attempt: { before: { location: null } },
    },
  ])
})

it('finds the schedule', async () => {
  const query = { uids: new Set(['match-7@club.example']), fingerprints: new Set() }

  expect(await loadFixture().findSchedules(query)).toMatchObject([
    {
      id: 'first',
      links: [{ recordId: 'first', calendarEventId: 'event-1' }],
      deselectedEvents: [[], [{ title: 'Club party' }]],
    },
  ])
})
