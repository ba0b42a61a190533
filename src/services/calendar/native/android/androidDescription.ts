import type { EventSnapshot } from '@/types/snapshot'

import { normalizeStoredText } from '../nativeValues'

type NotesAndUrl = Pick<EventSnapshot, 'notes' | 'url'>

/** Android has no URL column, so the URL follows the notes unless they contain it. */
export const buildDescription = ({ notes, url }: NotesAndUrl): string => {
  if (notes === null || url === null) return notes ?? url ?? ''
  return notes.includes(url) ? notes : `${notes}\n\n${url}`
}

const removeUrlLine = (text: string, url: string) => {
  const lines = text.split('\n')
  const urlIndex = lines.lastIndexOf(url)
  const isSeparator = (line: string, index: number) => index === urlIndex - 1 && line === ''
  return lines.filter((line, index) => index !== urlIndex && !isSeparator(line, index)).join('\n')
}

/** Reverses `buildDescription`, also when the user has added text before or after the URL. */
export const splitDescription = (
  description: string | null | undefined,
  known: NotesAndUrl,
): NotesAndUrl => {
  const text = normalizeStoredText(description)
  const { notes, url } = known
  if (text === normalizeStoredText(buildDescription(known))) return { notes, url }
  if (url === null || !text?.includes(url)) return { notes: text, url: null }
  return { notes: notes?.includes(url) ? text : normalizeStoredText(removeUrlLine(text, url)), url }
}
