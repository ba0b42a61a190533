import { createSnapshot } from '@test/factories/events'
import { createLink, createRecord, createRecordContent } from '@test/factories/history'
import { createFakeHistoryStore } from '@test/fakes/history/createFakeHistoryStore'

const LONG_NOTES = 'a'.repeat(2_000_000)

const createLinks = (linkCount, getSnapshotOverrides) =>
  Array.from({ length: linkCount }, (_, index) =>
    createLink({ index, fileSnapshot: createSnapshot(getSnapshotOverrides(index)) }),
  )

const createStoreWithLinks = async links => {
  const store = createFakeHistoryStore()
  await store.createRecord(createRecord(), createRecordContent({ links }))
  return store
}

const readLinks = async store => (await store.readRecordContent('record-1')).links

it('reads back more links than one storage call can carry', async () => {
  const links = createLinks(1050, index => ({
    title: `Game ${index}`,
    notes: index % 3 === 0 ? 'Away kit' : null,
  }))

  expect(await readLinks(await createStoreWithLinks(links))).toEqual(links)
})

it('reads back every property of a saved link', async () => {
  const link = createLink({
    fileSnapshot: createSnapshot({ location: 'Pitch 2' }),
    sharedItemIndexes: [1, 2],
    canDiscardOccurrenceEdits: true,
  })
  const store = await createStoreWithLinks([link])
  const before = createSnapshot({ location: null, alarms: [15] })
  const after = createSnapshot({ location: 'Pitch 2', notes: 'Bring oranges' })
  const savedLink = {
    ...link,
    state: 'writing',
    calendarId: 'other-calendar',
    previousSnapshot: before,
    writtenSnapshot: after,
    attempt: { before, after, existingEventIds: ['7'] },
    latestStart: before.start,
  }

  await store.saveRecord(createRecord(), [savedLink])

  expect(await readLinks(store)).toEqual([savedLink])
})

it('stores the notes of consecutive occurrences once', async () => {
  const { storage } = await createStoreWithLinks(createLinks(100, () => ({ notes: LONG_NOTES })))

  const storedLength = [...storage.content.values.values()].join('').length

  expect(storedLength).toBeLessThan(2 * LONG_NOTES.length)
})

it('does not write the notes again when the state of a link changes', async () => {
  const [link] = createLinks(1, () => ({ notes: LONG_NOTES }))
  const store = await createStoreWithLinks([link])
  const setMany = jest.spyOn(store.storage.content, 'setMany')

  await store.saveRecord(createRecord(), [{ ...link, state: 'undone' }])

  expect(JSON.stringify(setMany.mock.calls).length).toBeLessThan(2000)
})
