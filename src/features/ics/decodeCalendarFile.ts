import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding-lite.js'

import type { TimeSlicer } from '@/features/scheduling/timeSlicer'
import { FileError, MAX_FILE_BYTES } from '@/types/FileError'

const TAB = 0x09
const LINE_FEED = 0x0a
const CARRIAGE_RETURN = 0x0d
const SPACE = 0x20

const isContinuationByte = (byte = 0): boolean => byte >= 0x80 && byte < 0xc0

const isFoldInsideCharacter = (bytes: Uint8Array, lineBreakIndex: number): boolean => {
  const nextByte = bytes[lineBreakIndex + 1]
  return (nextByte === SPACE || nextByte === TAB) && isContinuationByte(bytes[lineBreakIndex + 2])
}

/** RFC 5545 §3.1: a fold can split a UTF-8 sequence, which must be rejoined before decoding. */
const removeFoldsInsideCharacters = async (
  bytes: Uint8Array,
  slicer: TimeSlicer,
): Promise<Uint8Array> => {
  if (getBOMEncoding(bytes)?.startsWith('utf-16')) return bytes

  const lineBreak = bytes.includes(LINE_FEED) ? LINE_FEED : CARRIAGE_RETURN
  let output: Uint8Array | null = null
  let outputLength = 0
  let segmentStart = 0
  for (
    let index = bytes.indexOf(lineBreak);
    index >= 0;
    index = bytes.indexOf(lineBreak, index + 1)
  ) {
    if (isFoldInsideCharacter(bytes, index)) {
      let segmentEnd = index
      while (bytes[segmentEnd - 1] === CARRIAGE_RETURN) segmentEnd -= 1
      output ??= new Uint8Array(bytes.length)
      output.set(bytes.subarray(segmentStart, segmentEnd), outputLength)
      outputLength += segmentEnd - segmentStart
      segmentStart = index + 2
    }
    if (slicer.isExpired()) await slicer.yieldControl()
  }
  if (!output) return bytes

  output.set(bytes.subarray(segmentStart), outputLength)
  return output.subarray(0, outputLength + bytes.length - segmentStart)
}

/** Decodes UTF-8, or UTF-16 with a byte order mark. Undecodable bytes become U+FFFD. */
export const decodeCalendarFile = async (
  bytes: Uint8Array,
  slicer: TimeSlicer,
): Promise<string> => {
  if (bytes.length > MAX_FILE_BYTES) {
    throw new FileError(
      'tooLarge',
      `bytes.length ${bytes.length} exceeds MAX_FILE_BYTES ${MAX_FILE_BYTES}`,
    )
  }
  return legacyHookDecode(await removeFoldsInsideCharacters(bytes, slicer))
}
