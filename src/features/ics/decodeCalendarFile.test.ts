import { createTimeSlicer } from '@/features/scheduling/timeSlicer'
import { MAX_FILE_BYTES } from '@/types/FileError'

import { decodeCalendarFile } from './decodeCalendarFile'

const decodeBytes = bytes => decodeCalendarFile(new Uint8Array(bytes), createTimeSlicer())

it.each([
  ['UTF-8', Buffer.from('Größe 数学')],
  ['UTF-8 with a byte order mark', Buffer.from('\uFEFFGröße 数学')],
  ['UTF-16LE', Buffer.from('\uFEFFGröße 数学', 'utf16le')],
  ['UTF-16BE', Buffer.from('\uFEFFGröße 数学', 'utf16le').swap16()],
])('decodes %s', async (_, bytes) => {
  expect(await decodeBytes(bytes)).toBe('Größe 数学')
})

it.each(['\r\n ', '\n\t', '\r '])('removes the fold %j inside a UTF-8 sequence', async fold => {
  const bytes = Buffer.from(`a\xE6${fold}\x95${fold}\xB0b`, 'latin1')

  expect(await decodeBytes(bytes)).toBe('a数b')
})

it('keeps UTF-16 characters whose bytes resemble a fold', async () => {
  expect(await decodeBytes(Buffer.from('\uFEFF\u200A°', 'utf16le'))).toBe('\u200A°')
})

it('replaces bytes that are not UTF-8', async () => {
  expect(await decodeBytes(Buffer.from('Café', 'latin1'))).toBe('Caf\uFFFD')
})

it('rejects more than MAX_FILE_BYTES', async () => {
  await expect(decodeBytes(Buffer.alloc(MAX_FILE_BYTES + 1))).rejects.toMatchObject({
    code: 'tooLarge',
  })
})
