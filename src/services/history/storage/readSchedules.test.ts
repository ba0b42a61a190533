import { createLink, createRecord, createRecordContent } from '@test/factories/history'
import { createFakeHistoryStore } from '@test/fakes/history/createFakeHistoryStore'

const { uid, fingerprint } = createLink()
const UID_QUERY = { uids: new Set([uid]), fingerprints: new Set() }

/** Each version is one record of the same schedule, with one link of the same device event. */
const createStoreWithVersions = async (...versions) => {
  const store = createFakeHistoryStore()
  for (const [index, { record, link, deselectedEvents = [] }] of versions.entries()) {
    const id = `v${index + 1}`
    const links = [createLink({ recordId: id, eventKey: 'event-key', ...link })]
    await store.createRecord(
      createRecord({ id, scheduleId: 'v1', ...record }),
      createRecordContent({ links, deselectedEvents }),
    )
  }
  return store
}

const findLinks = async store =>
  (await store.findSchedules(UID_QUERY)).flatMap(({ links }) => links)

const listReadLinkKeys = async (store, query) => {
  const getMany = jest.spyOn(store.storage.content, 'getMany')
  await store.findSchedules(query)
  return getMany.mock.calls.flat(2).filter(key => key.includes('/link/'))
}

it('finds a schedule by fingerprint', async () => {
  const store = await createStoreWithVersions({})

  const query = { uids: new Set(), fingerprints: new Set([fingerprint]) }

  expect(await store.findSchedules(query)).toMatchObject([{ id: 'v1' }])
})

it('returns the newest written link of an event', async () => {
  const store = await createStoreWithVersions({}, {})

  expect(await findLinks(store)).toMatchObject([{ recordId: 'v2' }])
})

it('takes the record created last as the newest when the clock was set back', async () => {
  const store = await createStoreWithVersions({}, { record: { createdAt: '2020-01-01T00:00:00Z' } })

  expect(await findLinks(store)).toMatchObject([{ recordId: 'v2' }])
})

it.each(['pending', 'writing', 'failed', 'undone', 'superseded'])(
  'returns the earlier link when the newest is %s',
  async state => {
    const store = await createStoreWithVersions({}, { link: { state } })

    expect(await findLinks(store)).toMatchObject([{ recordId: 'v1' }])
  },
)

it('returns the earlier link when the newest is corrupt', async () => {
  const store = await createStoreWithVersions({}, {})
  store.storage.content.values.set('record/v2/link/0', '{')

  expect(await findLinks(store)).toMatchObject([{ recordId: 'v1' }])
})

it('returns an interrupted create', async () => {
  const attempt = { before: null, after: createLink().writtenSnapshot, existingEventIds: [] }
  const store = await createStoreWithVersions({
    link: { state: 'writing', calendarEventId: null, attempt },
  })

  expect(await findLinks(store)).toMatchObject([{ calendarEventId: null }])
})

it('marks the link of an event whose delete was interrupted', async () => {
  const attempt = { before: createLink().writtenSnapshot, after: null, existingEventIds: [] }
  const link = { action: 'deleted', state: 'writing', attempt }
  const store = await createStoreWithVersions({}, { link })

  expect(await findLinks(store)).toMatchObject([{ recordId: 'v1', attempt }])
})

it('omits a deleted event', async () => {
  const store = await createStoreWithVersions({}, { link: { action: 'deleted' } })

  expect(await findLinks(store)).toEqual([])
})

it('returns the id of an event that an undone record restored', async () => {
  const link = { action: 'deleted', state: 'undone', calendarEventId: 'restored-id' }
  const store = await createStoreWithVersions({}, { record: { status: 'undone' }, link })

  expect(await findLinks(store)).toMatchObject([{ recordId: 'v1', calendarEventId: 'restored-id' }])
})

it('ignores an undone record', async () => {
  const store = await createStoreWithVersions({ record: { status: 'undone' } })

  expect(await store.findSchedules(UID_QUERY)).toEqual([])
})

it('returns the links that an unfinished undo kept', async () => {
  const undoCounts = { removed: 0, restored: 0, missing: 0, kept: 1 }
  const store = await createStoreWithVersions({ record: { undoCounts }, link: { error: 'edited' } })

  expect(await findLinks(store)).toHaveLength(1)
})

it('returns the deselections of each record, newest first', async () => {
  const deselected = {
    uid,
    recurrenceId: null,
    fingerprint,
    title: 'Elective',
    start: '2027-03-01',
  }
  const store = await createStoreWithVersions({ deselectedEvents: [deselected] }, {})

  expect(await store.findSchedules(UID_QUERY)).toMatchObject([
    { deselectedEvents: [[], [deselected]] },
  ])
})

it('reads no link of an unrelated schedule', async () => {
  const store = await createStoreWithVersions({ link: { uid: 'other@club.example' } })

  expect(await listReadLinkKeys(store, UID_QUERY)).toEqual([])
})

it('reads no link that a newer one replaces', async () => {
  const store = await createStoreWithVersions({}, {}, {})

  expect(await listReadLinkKeys(store, UID_QUERY)).toEqual(['record/v3/link/0'])
})

it('reads no index of an unrelated schedule', async () => {
  const store = await createStoreWithVersions({ link: { uid: 'other@club.example' } })
  const getMany = jest.spyOn(store.storage.content, 'getMany')

  await store.findSchedules(UID_QUERY)

  expect(getMany.mock.calls.flat(2)).not.toContain('record/v1/index')
})

describe('a corrupt value', () => {
  it.each(['header', 'index', 'link/0', 'state/0'])('in %s is reported', async name => {
    const store = await createStoreWithVersions({})
    store.storage.content.values.set(`record/v1/${name}`, '{')

    expect(await store.findSchedules(UID_QUERY)).toMatchObject([{ isIncomplete: true }])
  })

  it.each(['index', 'link/0'])('in %s of an unrelated schedule is not reported', async name => {
    const store = await createStoreWithVersions({ link: { uid: 'other@club.example' } })
    store.storage.content.values.set(`record/v1/${name}`, '{')

    expect(await store.findSchedules(UID_QUERY)).toEqual([])
  })

  it('in hashes hides no link', async () => {
    const store = await createStoreWithVersions({})
    store.storage.content.values.set('record/v1/hashes', '{')

    expect(await store.findSchedules(UID_QUERY)).toMatchObject([
      { links: [{ uid }], isIncomplete: false },
    ])
  })
})
