import { createLink, createRecord, createRecordContent } from '@test/factories/history'
import { createFakeHistoryStore } from '@test/fakes/history/createFakeHistoryStore'
import { createHistoryStore } from './createHistoryStore'

const createStoreWithRecords = async (...records) => {
  const store = createFakeHistoryStore()
  for (const record of records) {
    const links = [createLink({ recordId: record.id })]
    await store.createRecord(record, createRecordContent({ links }))
  }
  return store
}

const listRecordIds = async store => (await store.listRecords()).records.map(record => record.id)
const listKeys = ({ storage }) => [
  ...storage.catalog.values.keys(),
  ...storage.content.values.keys(),
]

describe('listRecords', () => {
  it('lists the newest record first', async () => {
    const store = await createStoreWithRecords(
      createRecord({ id: 'old', createdAt: '2027-01-01T00:00:00.000Z' }),
      createRecord({ id: 'new', createdAt: '2027-01-02T00:00:00.000Z' }),
    )

    expect(await listRecordIds(store)).toEqual(['new', 'old'])
  })

  it('orders records with equal createdAt by creation', async () => {
    const store = await createStoreWithRecords(...['b', 'c', 'a'].map(id => createRecord({ id })))

    expect(await listRecordIds(store)).toEqual(['a', 'c', 'b'])
  })

  it('reads only headers from the content database', async () => {
    const store = await createStoreWithRecords(createRecord())
    const getAllKeys = jest.spyOn(store.storage.content, 'getAllKeys')
    const getMany = jest.spyOn(store.storage.content, 'getMany')

    await store.listRecords()

    expect(getAllKeys).not.toHaveBeenCalled()
    expect(getMany.mock.calls).toEqual([[['record/record-1/header']]])
  })

  it('rejects when storage cannot be read', async () => {
    const store = createFakeHistoryStore()
    store.setReadFailure(true)

    await expect(store.listRecords()).rejects.toThrow()
  })

  it('does not purge a record that is being created', async () => {
    const store = createFakeHistoryStore()
    const { setMany } = store.storage.content
    store.storage.content.setMany = async entries => {
      await store.listRecords()
      await setMany(entries)
    }

    await store.createRecord(createRecord(), createRecordContent())

    expect(await store.readRecordContent('record-1')).toEqual(createRecordContent())
  })

  it('purges the values of an interrupted create', async () => {
    const store = createFakeHistoryStore()
    const { setMany } = store.storage.content
    jest
      .spyOn(store.storage.content, 'setMany')
      .mockImplementationOnce(setMany)
      .mockRejectedValueOnce(new Error('disk full'))
    await expect(store.createRecord(createRecord(), createRecordContent())).rejects.toThrow()

    await createHistoryStore(store.storage).listRecords()

    expect(listKeys(store)).toEqual([])
  })

  it('purges the values of an interrupted delete', async () => {
    const store = await createStoreWithRecords(createRecord())
    jest.spyOn(store.storage.content, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'))
    await store.deleteRecord('record-1')

    await createHistoryStore(store.storage).listRecords()

    expect(listKeys(store)).toEqual([])
  })
})

describe.each([
  ['corrupt', '{"version":1,"data":{"id":'],
  ['newer-format', '{"version":2,"data":{}}'],
])('a %s header', (_name, text) => {
  const createDamagedStore = async () => {
    const { storage } = await createStoreWithRecords(
      createRecord({ id: 'damaged' }),
      createRecord({ id: 'intact' }),
    )
    storage.content.values.set('record/damaged/header', text)
    return { storage, store: createHistoryStore(storage) }
  }

  it('is counted and hides no other record', async () => {
    const { store } = await createDamagedStore()

    expect(await store.listRecords()).toEqual({
      records: [createRecord({ id: 'intact' })],
      unreadableCount: 1,
    })
  })

  it('is not overwritten by saveRecord', async () => {
    const { storage, store } = await createDamagedStore()

    await expect(store.saveRecord(createRecord({ id: 'damaged' }))).rejects.toThrow('unreadable')

    expect(storage.content.values.get('record/damaged/header')).toBe(text)
  })

  it('keeps its links when records are listed and deleted', async () => {
    const { store } = await createDamagedStore()

    await store.listRecords()
    await store.deleteRecord('intact')

    expect((await store.readRecordContent('damaged')).links).toHaveLength(1)
  })
})

describe('saveRecord', () => {
  it('writes the record and its changed links in one transaction', async () => {
    const store = await createStoreWithRecords(createRecord())
    const setMany = jest.spyOn(store.storage.content, 'setMany')

    await store.saveRecord(createRecord(), [createLink({ state: 'failed', error: 'rejected' })])

    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
      ['record/record-1/header', 'record/record-1/state/0'],
    ])
  })

  it('rejects a deleted record', async () => {
    const store = await createStoreWithRecords(createRecord())
    await store.deleteRecord('record-1')

    await expect(store.saveRecord(createRecord())).rejects.toThrow('absent')
  })
})

describe('readRecordContent', () => {
  it.each(['link/0', 'state/0', 'items', 'index'])('rejects when %s is invalid', async name => {
    const store = await createStoreWithRecords(createRecord())
    store.storage.content.values.set(`record/record-1/${name}`, '{"version":1,"data":[{}]}')

    await expect(store.readRecordContent('record-1')).rejects.toThrow('unreadable')
  })
})

describe('deleteRecord', () => {
  it('leaves no value of the record', async () => {
    const store = await createStoreWithRecords(createRecord())

    await store.deleteRecord('record-1')

    expect(listKeys(store)).toEqual([])
  })

  it.each([
    ['changed', 'replacement-id'],
    ['cleared', null],
  ])('keeps for other records the event id that the record %s', async (_name, calendarEventId) => {
    const store = await createStoreWithRecords(createRecord(), createRecord({ id: 'later' }))
    const { eventKey } = createLink()
    const laterLink = createLink({ recordId: 'later', eventKey, calendarEventId })
    await store.saveRecord(createRecord({ id: 'later' }), [laterLink])

    await store.deleteRecord('later')

    expect((await store.readRecordContent('record-1')).links).toMatchObject([{ calendarEventId }])
  })
})

it('leaves no value of a create whose last write took effect and rejected', async () => {
  const store = createFakeHistoryStore()
  const { setMany } = store.storage.content
  jest.spyOn(store.storage.content, 'setMany').mockImplementation(async entries => {
    await setMany(entries)
    if ('record/first/header' in entries) throw new Error('injected')
  })

  const creation = store.createRecord(
    createRecord({ id: 'first' }),
    createRecordContent({ links: [] }),
  )

  await expect(creation).rejects.toThrow('injected')
  expect(listKeys(store)).toEqual([])
})
