import { encodeIosUrl } from './iosUrl'

describe('encodeIosUrl', () => {
  it.each(['https://club.example/a%20b?team=1&kit=2#top', 'http://[2001:db8::1]/', 'tel:+44123'])(
    'keeps %s',
    url => {
      expect(encodeIosUrl(url)).toBe(url)
    },
  )

  it.each([
    ['März 1', 'M%C3%A4rz%201'],
    ['100%?a=%41', '100%25?a=%41'],
    ['?ids[]=1', '?ids%5B%5D=1'],
    ['#a#b', '#a%23b'],
    ['🏆', '%F0%9F%8F%86'],
  ])('encodes %s', (suffix, expectedSuffix) => {
    expect(encodeIosUrl(`https://club.example/${suffix}`)).toBe(
      `https://club.example/${expectedSuffix}`,
    )
  })
})
