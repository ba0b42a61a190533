import { classifyUid, isShortUid } from './classifyUid'

describe('classifyUid', () => {
  it.each([
    ['0', 'counter'],
    ['1@generator.example', 'counter'],
    ['event-12', 'counter'],
    ['event', 'counter'],
    ['000000000042', 'counter'],
    ['00000000-0000-0000-0000-000000000001', 'counter'],
    ['20270306T090000Z-1@generator.example', 'counter'],
    ['term-2027-week-3-slot-1', 'counter'],
    ['7@a1b2c3d4e5f6.example', 'counter'],
    ['dentist@clinic.example', 'named'],
    ['booking-48213@hotel.example', 'named'],
    ['3F2504E0-4F89-11D3-9A0C-0305E82C3301', 'unique'],
    ['4k2v9qj1m8p0r7t5u3s6h1n2lo@google.com', 'unique'],
    ['booking-4821937@hotel.example', 'unique'],
  ])('classifies %s as %s', (uid, expectedClass) => {
    expect(classifyUid({ uid, fingerprint: '' })).toBe(expectedClass)
  })

  it('does not take the fallback for a missing UID as unique', () => {
    const fingerprint = '7f3a9c1e52bd7f3a9c1e52bd'

    expect(classifyUid({ uid: fingerprint, fingerprint })).toBe('counter')
  })
})

describe('isShortUid', () => {
  it.each([
    ['7', true],
    ['7@generator.example', true],
    ['20270306T090000Z-1@generator.example', true],
    ['match-7', false],
  ])('classifies %s as %s', (uid, isShort) => {
    expect(isShortUid(uid)).toBe(isShort)
  })
})
