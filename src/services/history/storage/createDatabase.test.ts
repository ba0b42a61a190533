import * as v from 'valibot'
import { createFakeAsyncStorage } from '@test/fakes/history/createFakeAsyncStorage'
import { createDatabase } from './createDatabase'

const createTestDatabase = () => {
  const storage = createFakeAsyncStorage()
  return { storage, database: createDatabase(storage) }
}

describe.each([
  ['three-byte characters', '予'.repeat(600_000)],
  ['surrogate pairs at even offsets', '🏆'.repeat(300_000)],
  ['surrogate pairs at odd offsets', `a${'🏆'.repeat(300_000)}`],
])('a long value of %s', (_name, text) => {
  it('is stored in parts of at most 500 KB', async () => {
    const { storage, database } = createTestDatabase()

    await database.writeValues([['key', text]])

    const byteCounts = [...storage.values.values()].map(value => Buffer.byteLength(value))
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(500_000)
  })

  it('reads back after each part was converted to UTF-8', async () => {
    const { storage, database } = createTestDatabase()
    await database.writeValues([['key', text]])
    storage.values.forEach((value, key) => storage.values.set(key, Buffer.from(value).toString()))

    expect((await database.readValue('key', v.string())) === text).toBe(true)
  })
})

it('reports a long value with a lost part as unreadable', async () => {
  const { storage, database } = createTestDatabase()
  await database.writeValues([['key', 'a'.repeat(600_000)]])
  storage.values.delete('key#1')

  expect(await database.readValues(['key'], v.string())).toEqual([{ status: 'unreadable' }])
})

it.each([
  ['invalid JSON', '{"version":1,"da'],
  ['a newer format version', '{"version":2,"data":"text"}'],
  ['data of another type', '{"version":1,"data":7}'],
])('reports %s as unreadable', async (_name, text) => {
  const { storage, database } = createTestDatabase()
  storage.values.set('key', text)

  expect(await database.readValues(['key'], v.string())).toEqual([{ status: 'unreadable' }])
})

it('reports an unknown key as absent', async () => {
  const { database } = createTestDatabase()

  expect(await database.readValues(['key'], v.string())).toEqual([{ status: 'absent' }])
})
