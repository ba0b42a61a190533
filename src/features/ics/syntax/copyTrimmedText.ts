/**
 * Trims `text` into a new string. An engine may store a substring as a view of its source, and one
 * title would then keep a whole chunk of the file in memory.
 */
export const copyTrimmedText = (text: string): string => ` ${text}`.trim()
