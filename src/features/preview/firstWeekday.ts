// Hermes has no Intl.Locale, so this lists the larger regions whose week starts on Sunday.
const SUNDAY_FIRST_REGIONS = new Set(
  'BR CA CO HK ID IL IN JP KR MX PE PH PK SA SG TH TW US VE ZA'.split(' '),
)

/** Returns 0 for Sunday or 1 for Monday, for a BCP 47 `locale` such as `en-US`. */
export const getFirstWeekday = (locale: string): number =>
  locale.split('-').some(subtag => SUNDAY_FIRST_REGIONS.has(subtag)) ? 0 : 1
