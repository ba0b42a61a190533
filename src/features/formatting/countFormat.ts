let numberFormat: Intl.NumberFormat | undefined

/** Formats `value` with the digit grouping of the device locale. */
export const formatNumber = (value: number): string => {
  numberFormat ??= new Intl.NumberFormat()
  return numberFormat.format(value)
}

/** "1 event", "1,200 events". */
export const formatCount = (count: number, singular: string, plural = `${singular}s`): string =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`

/** "Monday, Tuesday and Friday". Hermes has no `Intl.ListFormat`. */
export const formatList = (items: readonly string[], conjunction: 'and' | 'or' = 'and'): string =>
  items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} ${conjunction} ${items[items.length - 1]}`
