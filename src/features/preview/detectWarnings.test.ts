import { createFileEvent } from '@test/factories/events'
import { detectWarnings } from './detectWarnings'

const listWarnings = overrides => detectWarnings(createFileEvent(overrides))
const createLinks = count =>
  Array.from({ length: count }, (_, index) => `https://club.example/${index}`)

describe('title phrases', () => {
  it('names each phrase in the order of the title', () => {
    expect(listWarnings({ title: 'Click to claim your prize' })).toEqual([
      'The title contains “click” and “prize”.',
    ])
  })

  it.each(['You WON!', 'Verify account now', 'Please verify your account'])('flags %j', title => {
    expect(listWarnings({ title })).toHaveLength(1)
  })

  it.each(['A wonderful day', "I won't be there", 'I won’t be there', 'Clicker training', 'Wonä'])(
    'matches whole words only in %j',
    title => {
      expect(listWarnings({ title })).toEqual([])
    },
  )
})

describe('title links', () => {
  it.each([
    'Offer at https://deals.example/now',
    'Visit www.deals.com',
    'Visit CASINO.COM today',
    'Visit CASINO.NET today',
    'Visit www.Casino.Com',
    'Open https://invoice.zip',
    'Подарок на пример.рф',
    '詳細はdeals.comまで',
  ])('flags %j', title => {
    expect(listWarnings({ title })).toEqual(['The title contains a link.'])
  })

  it.each([
    'Node.js meetup',
    'Introduction to ASP.NET',
    'Socket.IO workshop',
    'Hand in main.py and README.md',
    'M.Sc seminar',
    'Lecture in room 2.14',
    'Review report.pdf',
    'Call first.name@club.com',
  ])('does not flag %j', title => {
    expect(listWarnings({ title })).toEqual([])
  })
})

describe('title characters', () => {
  it.each(['$$$ 100% !!!', '❤️❤️❤️ hi'])('flags %j as mostly non-letters', title => {
    expect(listWarnings({ title })).toEqual(['The title is mostly symbols or numbers.'])
  })

  it.each(['', 'ab 12', 'a  b  1', '🎉🎉 Yo', '線形代数', 'اجتماع الفريق', 'हिंदी की कक्षा'])(
    'does not flag %j',
    title => {
      expect(listWarnings({ title })).toEqual([])
    },
  )

  it('accepts a title of 200 characters', () => {
    expect(listWarnings({ title: '𠮷'.repeat(200) })).toEqual([])
  })

  it('flags a title of 201 characters', () => {
    expect(listWarnings({ title: 'a'.repeat(201) })).toEqual([
      'The title is longer than 200 characters.',
    ])
  })
})

describe('link count', () => {
  const LINK_COUNT_WARNING = 'The event has more than 3 links.'

  it('accepts three links', () => {
    expect(listWarnings({ description: createLinks(3).join('\n') })).toEqual([])
  })

  it('adds up the links of all fields', () => {
    const [location, url, ...otherLinks] = createLinks(4)

    expect(listWarnings({ location, url, description: otherLinks.join(' ') })).toEqual([
      LINK_COUNT_WARNING,
    ])
  })

  it('counts each distinct URL once', () => {
    const description = createLinks(3)
      .map(link => `${link}<${link}> (${link}).`)
      .join(' ')

    expect(listWarnings({ description })).toEqual([])
  })

  it('counts links without a scheme', () => {
    expect(listWarnings({ description: 'a.com, b.org, www.c.net and d.io/x' })).toEqual([
      LINK_COUNT_WARNING,
    ])
  })

  it('does not count times, file names or email addresses', () => {
    const description = 'At 9.30, 10.30, e.g. a.pdf, b.pdf; a@a.com b@b.com c@c.com d@d.com.'

    expect(listWarnings({ description })).toEqual([])
  })
})

describe('shortened links', () => {
  it.each(['https://bit.ly/x', 'See:BIT.LY/x', 'https://bank.com@bit.ly/x', '(www.bit.ly/x)'])(
    'flags %j',
    description => {
      expect(listWarnings({ description })).toEqual([
        'A shortened link (bit.ly) hides where it leads.',
      ])
    },
  )

  it.each(['https://microsoft.com/t.co', 'https://rabbit.ly/x'])('does not flag %j', url => {
    expect(listWarnings({ url })).toEqual([])
  })
})
