import { compareOccurrences } from './compareOccurrences'

const createOccurrence = (overrides = {}) => ({
  title: 'Lecture',
  start: '2027-03-01T09:00:00Z',
  end: '2027-03-01T10:00:00Z',
  allDay: false,
  ...overrides,
})
const NO_DIFFERENCES = { missing: [], unexpected: [] }

describe('compareOccurrences', () => {
  it('ignores order', () => {
    const [lecture, seminar] = [createOccurrence(), createOccurrence({ title: 'Seminar' })]

    expect(compareOccurrences([lecture, seminar], [seminar, lecture])).toEqual(NO_DIFFERENCES)
  })

  it.each([
    { title: 'Seminar' },
    { start: '2027-03-01T08:00:00Z' },
    { end: '2027-03-01T11:00:00Z' },
    { allDay: true },
    { location: 'Room 101' },
  ])('reports a difference in %j', overrides => {
    const expected = createOccurrence({ location: null })
    const actual = { ...expected, ...overrides }

    expect(compareOccurrences([expected], [actual])).toEqual({
      missing: [expected],
      unexpected: [actual],
    })
  })

  it('reports an occurrence that is stored twice', () => {
    const lecture = createOccurrence()

    expect(compareOccurrences([lecture], [lecture, lecture]).unexpected).toEqual([lecture])
  })

  it('matches an expectation without a location to the occurrence that remains', () => {
    const inRoom = createOccurrence({ location: 'Room 101' })
    const inHall = createOccurrence({ location: 'Hall' })

    expect(compareOccurrences([createOccurrence(), inRoom], [inRoom, inHall])).toEqual(
      NO_DIFFERENCES,
    )
  })
})
