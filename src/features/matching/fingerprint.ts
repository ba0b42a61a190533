import { sha256 } from 'js-sha256'

import type { FileEvent } from '@/types/event'

type TitleAndTime = Pick<FileEvent, 'title' | 'start' | 'end'>

export const normalizeTitle = (title: string): string => title.trim().toLowerCase()

/** Returns the text that a fingerprint hashes. An event without an end ends at its start. */
export const getTitleAndTimeKey = ({ title, start, end }: TitleAndTime): string =>
  `${normalizeTitle(title)}|${start}|${end ?? start}`

export const computeFingerprint = (event: TitleAndTime): string => sha256(getTitleAndTimeKey(event))
