/**
 * Sets the default locale of date formatters, and `Date.now`, for the rest of the test file. Call it
 * before the first date is formatted, because formatters are cached.
 */
export const mockLocaleAndClock = (defaultLocale: string, now: Date) => {
  const { DateTimeFormat } = Intl
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale ?? defaultLocale, options))
  jest.spyOn(Date, 'now').mockReturnValue(now.getTime())
}
