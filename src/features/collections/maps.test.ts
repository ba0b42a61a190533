import { getOrCreate, groupByKey } from './maps'

it('creates the value of a key once, also when it is null', () => {
  const map = new Map()
  const createValue = jest.fn(() => null)

  getOrCreate(map, 'key', createValue)
  getOrCreate(map, 'key', createValue)

  expect(createValue).toHaveBeenCalledTimes(1)
})

it('groups items in their original order', () => {
  expect([...groupByKey([3, 2, 1], number => number % 2).values()]).toEqual([[3, 1], [2]])
})
