import { buildDescription, splitDescription } from './androidDescription'

const url = 'https://club.example/7'

describe('buildDescription', () => {
  it.each([
    ['Bring boots', `Bring boots\n\n${url}`],
    [null, url],
    [`See ${url} for teams`, `See ${url} for teams`],
  ])('contains the URL once with the notes %j', (notes, expected) => {
    expect(buildDescription({ notes, url })).toBe(expected)
  })
})

describe('splitDescription', () => {
  it.each([
    ['before the URL', `Bring boots\nCar share\n\n${url}`, 'Bring boots\nCar share'],
    ['after the URL', `Bring boots\n\n${url}\nCar share`, 'Bring boots\nCar share'],
    ["on the URL's line", `Bring boots\n\n${url} (teams)`, `Bring boots\n\n${url} (teams)`],
  ])('keeps text that the user added %s', (_name, description, notes) => {
    expect(splitDescription(description, { notes: 'Bring boots', url })).toEqual({ notes, url })
  })

  it('reports a URL that the user removed', () => {
    expect(splitDescription('Bring boots', { notes: 'Bring boots', url }).url).toBeNull()
  })

  it("leaves a URL line that belongs to the file's notes", () => {
    const notes = `Teams:\n${url}`

    expect(splitDescription(`${notes}\nCar share`, { notes, url }).notes).toBe(
      `${notes}\nCar share`,
    )
  })
})
