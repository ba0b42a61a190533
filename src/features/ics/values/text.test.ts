import { parseEvent } from '@test/support/parseCalendarText'

import { unescapeText } from './text'

it.each([
  ['a\\, b\\; c', 'a, b; c'],
  ['a\\nb\\Nc', 'a\nb\nc'],
  ['annex\\\\north', 'annex\\north'],
  ['C:\\temp\\', 'C:\\temp\\'],
])('unescapes %j', (text, expected) => {
  expect(unescapeText(text)).toBe(expected)
})

it.each([
  ['UTF-8', 'ENCODING=QUOTED-PRINTABLE:Gr=C3=BCn', 'Grün'],
  ['its CHARSET', 'CHARSET=ISO-8859-1;encoding=quoted-printable:Gr=FCn', 'Grün'],
  ['an unknown CHARSET', 'CHARSET=none;ENCODING=QUOTED-PRINTABLE:Gr=FCn', 'Gr\uFFFDn'],
  ['no parameter name', 'QUOTED-PRINTABLE:a=0D=0Ab', 'a\nb'],
  ['soft line breaks', 'ENCODING=QUOTED-PRINTABLE:Gr=C3=\r\n=BC=\r\nn', 'Grün'],
  ['a soft line break before a space', 'ENCODING=QUOTED-PRINTABLE:Green=\r\n bin', 'Green bin'],
  ['a fold inside an escape', 'ENCODING=QUOTED-PRINTABLE:Gr=\r\n C3=BCn', 'Grün'],
  ['a final soft line break', 'ENCODING=QUOTED-PRINTABLE:Green=\r\n', 'Green'],
])('decodes quoted-printable text with %s', async (_, line, expected) => {
  expect((await parseEvent(`SUMMARY;${line}`, 'DTSTART:20270306')).title).toBe(expected)
})

it('keeps equals signs in text that is not quoted-printable', async () => {
  expect((await parseEvent('SUMMARY:x=41=', 'DTSTART:20270306')).title).toBe('x=41=')
})
