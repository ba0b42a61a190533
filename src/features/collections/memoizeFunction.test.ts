import { memoizeFunction } from './memoizeFunction'

it('returns the cached result for a repeated key', () => {
  const wrapKey = memoizeFunction(key => ({ key }))

  expect(wrapKey(1)).toBe(wrapKey(1))
})

it('does not keep results without bound', () => {
  const wrapKey = memoizeFunction(key => ({ key }))
  const firstResult = wrapKey(0)

  for (let key = 1; key <= 5000; key++) wrapKey(key)

  expect(wrapKey(0)).not.toBe(firstResult)
})
