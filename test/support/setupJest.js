jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)

// Every test file starts on the same day and in the same locale, whatever the machine's are.
const START_TIME = Date.parse('2027-01-10T12:00:00Z')
const DEFAULT_LOCALE = 'en-US'

/** Returns `Constructor` with `mapArguments` applied to the arguments of each call. */
const wrapConstructor = (Constructor, mapArguments) =>
  new Proxy(Constructor, {
    apply: (target, _receiver, values) => target(...mapArguments(values)),
    construct: (target, values, newTarget) =>
      Reflect.construct(target, mapArguments(values), newTarget),
  })

// The clock keeps running, because time slicing and throttling measure elapsed time.
const getSystemTime = Date.now
const clockOffset = START_TIME - getSystemTime()
Date.now = () => getSystemTime() + clockOffset
global.Date = wrapConstructor(Date, values => (values.length > 0 ? values : [Date.now()]))

for (const name of ['Collator', 'DateTimeFormat', 'NumberFormat']) {
  Intl[name] = wrapConstructor(Intl[name], ([locale = DEFAULT_LOCALE, options]) => [
    locale,
    options,
  ])
}
