import { formatRecurrenceRule, parseRecurrenceRule } from './recurrenceRule'

const normalizeRule = text => formatRecurrenceRule(parseRecurrenceRule(text))

describe('parseRecurrenceRule', () => {
  it('reads every rule part', () => {
    const parts = parseRecurrenceRule(
      'FREQ=YEARLY;INTERVAL=2;COUNT=5;UNTIL=20270630T090000Z;BYDAY=MO,-1FR;BYMONTHDAY=-1,15;' +
        'BYMONTH=3;BYYEARDAY=100;BYWEEKNO=20;BYSETPOS=1;BYHOUR=0;BYMINUTE=30;BYSECOND=5;WKST=SU;' +
        'RSCALE=GREGORIAN;SKIP=FORWARD',
    )

    expect(parts).toEqual({
      frequency: 'YEARLY',
      interval: 2,
      count: 5,
      until: '20270630T090000Z',
      byDay: [
        { weekday: 'MO', ordinal: null },
        { weekday: 'FR', ordinal: -1 },
      ],
      byMonthDay: [-1, 15],
      byMonth: [3],
      byYearDay: [100],
      byWeekNo: [20],
      bySetPos: [1],
      byHour: [0],
      byMinute: [30],
      bySecond: [5],
      weekStart: 'SU',
      skip: 'FORWARD',
    })
  })

  it.each([
    ['lower case', 'freq=weekly;byday=mo,we'],
    ['a trailing semicolon', 'FREQ=WEEKLY;BYDAY=MO,WE;'],
    ['a trailing comma', 'FREQ=WEEKLY;BYDAY=MO,WE,'],
    ['spaces', ' FREQ = WEEKLY; BYDAY=MO, WE '],
    ['an X- part', 'FREQ=WEEKLY;X-EVOLUTION-ENDDATE=20270630T090000Z;BYDAY=MO,WE'],
    ['an empty part', 'FREQ=WEEKLY;UNTIL=;BYDAY=MO,WE'],
    ['a repeated property name', 'RRULE:FREQ=WEEKLY;BYDAY=MO,WE'],
    ['an unset COUNT and INTERVAL', 'FREQ=WEEKLY;COUNT=-1;INTERVAL=0;BYDAY=MO,WE'],
    ['the Gregorian RSCALE', 'RSCALE=GREGORIAN;SKIP=OMIT;FREQ=WEEKLY;BYDAY=MO,WE'],
  ])('tolerates %s', (_, text) => {
    expect(normalizeRule(text)).toBe('FREQ=WEEKLY;BYDAY=MO,WE')
  })

  it.each([
    ['2027-06-30T09:00:00.000Z', '20270630T090000Z'],
    ['20270630Z', '20270630'],
  ])('reads UNTIL=%s as %s', (until, expected) => {
    expect(parseRecurrenceRule(`FREQ=DAILY;UNTIL=${until}`).until).toBe(expected)
  })

  it.each([
    '',
    'COUNT=3',
    'FREQ=FORTNIGHTLY',
    'FREQ=DAILY;COUNT=many',
    'FREQ=DAILY;UNTIL=20271340',
    'FREQ=DAILY;UNTL=20270630',
    'FREQ=WEEKLY;BYDAY=XX',
    'FREQ=MONTHLY;BYMONTHDAY=0',
    'FREQ=MONTHLY;BYDAY=MO;BYSETPOS=400',
    'FREQ=YEARLY;BYMONTH=13',
    'FREQ=YEARLY;RSCALE=HEBREW',
    'FREQ=YEARLY;RSCALE=GREGORIAN;SKIP=SIDEWAYS',
  ])('rejects "%s"', text => {
    expect(parseRecurrenceRule(text)).toBeNull()
  })
})

describe('formatRecurrenceRule', () => {
  it('orders the parts and their values, without repeats', () => {
    expect(normalizeRule('BYMONTH=10,3,03;BYDAY=FR,+1MO,FR;COUNT=4;FREQ=YEARLY')).toBe(
      'FREQ=YEARLY;COUNT=4;BYDAY=1MO,FR;BYMONTH=3,10',
    )
  })

  it('omits parts that have no effect', () => {
    expect(normalizeRule('FREQ=WEEKLY;INTERVAL=1;BYDAY=TU;WKST=SU')).toBe('FREQ=WEEKLY;BYDAY=TU')
  })

  it.each(['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=SU', 'FREQ=YEARLY;BYWEEKNO=1;WKST=SU'])(
    'keeps WKST in %s',
    text => {
      expect(normalizeRule(text)).toBe(text)
    },
  )
})
