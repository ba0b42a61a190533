import fc from 'fast-check'
import { createParsedEvent } from '@test/factories/events'
import { createTimeSlicer } from '@/features/scheduling/timeSlicer'
import { buildSearchIndex, searchEvents } from './searchEvents'

const findMatchingTitles = async (eventFields, query) => {
  const events = eventFields.map(fields => createParsedEvent({ id: fields.title, ...fields }))
  return [...searchEvents(await buildSearchIndex(events, createTimeSlicer()), query)]
}

const searchTitles = (titles, query) =>
  findMatchingTitles(
    titles.map(title => ({ title })),
    query,
  )

it('requires every word, in any of title, location and description', async () => {
  const events = [
    { title: 'Algebra', location: 'Main hall', description: 'Bring a calculator' },
    { title: 'Algebra exam', location: 'Main hall' },
  ]

  expect(await findMatchingTitles(events, 'calculator hall algebra')).toEqual(['Algebra'])
})

it('does not match a similar number', async () => {
  expect(await searchTitles(['Room 101', 'Room 102'], 'Room 101')).toEqual(['Room 101'])
})

it.each([
  ['Café Zürich', 'CAFE zurich'],
  ['Cafe', 'café'],
  ['Straße in Łódź', 'strasse lodz'],
  ['İstanbul', 'istanbul'],
  ["Parents' meeting", 'parents’'],
  ['線形代数の講義', '代数'],
  ['Ｒｏｏｍ１０１', 'room101'],
  ['اِجْتِمَاع', 'اجتماع'],
])('finds %j with %j', async (title, query) => {
  expect(await searchTitles([title, 'Other'], query)).toEqual([title])
})

it('does not match an event without text', async () => {
  expect(await searchTitles(['', 'Training'], 'training')).toEqual(['Training'])
})

it('treats every character of the query as text', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'ab !^$=\'"|\\.*'), maxLength: 8 })
  const query = text.filter(value => value.trim() !== '')

  await fc.assert(
    fc.asyncProperty(fc.uniqueArray(text), query, async (otherTitles, typedText) => {
      const titles = [...new Set([...otherTitles, `a${typedText}b`])]
      const words = typedText.split(' ')
      const expectedTitles = titles.filter(title => words.every(word => title.includes(word)))

      expect(await searchTitles(titles, typedText)).toEqual(expectedTitles)
    }),
    { seed: 1, numRuns: 500 },
  )
})

it('yields to the UI while it builds the index', async () => {
  const slicer = { isExpired: () => true, yieldControl: jest.fn() }

  await buildSearchIndex([createParsedEvent(), createParsedEvent()], slicer)

  expect(slicer.yieldControl).toHaveBeenCalledTimes(2)
})
