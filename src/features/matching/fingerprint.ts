import { sha256 } from 'js-sha256'

import { parseIsoDate, SECOND_MS } from '@/features/timeZone/isoDate'
import type { FileEvent, IsoDate } from '@/types/event'

type TitleAndTime = Pick<FileEvent, 'title' | 'start' | 'end'>

export const normalizeTitle = (title: string): string => title.trim().toLowerCase()

/** Compares like a fingerprint, without hashing. An event without an end ends at its start. */
export const getTitleAndTimeKey = ({ title, start, end }: TitleAndTime): string =>
  `${normalizeTitle(title)}|${start}|${end ?? start}`

const HEX_BY_BYTE = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'))

/** js-sha256 concatenates single digits, which allocates 63 intermediate strings for each hash. */
const encodeHex = (bytes: number[]) => bytes.map(byte => HEX_BY_BYTE[byte]).join('')

const encodeDate = (value: IsoDate) => (parseIsoDate(value) / SECOND_MS).toString(36)

/**
 * Hermes runs js-sha256 as plain JavaScript. Compact dates let a title of up to 41 bytes fit in one
 * 64-byte block instead of two. History stores the result, so the input format must not change.
 */
export const computeFingerprint = ({ title, start, end }: TitleAndTime): string =>
  encodeHex(
    sha256.array(`${normalizeTitle(title)}|${encodeDate(start)}|${encodeDate(end ?? start)}`),
  )
