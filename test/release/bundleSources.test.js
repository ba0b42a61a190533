import { getPackageName, isReleaseSource } from './bundleSources'

it.each([
  'index.js',
  'App.tsx',
  'src/store/createAppStore.ts',
  'node_modules/rrule/dist/es5/rrule.js',
  'node_modules/@react-navigation/core/lib/module/index.js',
])('accepts %s in a release bundle', sourcePath => {
  expect(isReleaseSource(sourcePath)).toBe(true)
})

it.each([
  'dev/samples/trip.ts',
  'test/factories/events.ts',
  'benchmarks/main.ts',
  'src/store/createAppStore.test.ts',
  'src/services/__mocks__/gateway.ts',
  'node_modules/ical.js/dist/ical.js',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/jest-each/build/index.js',
  'node_modules/unlisted-package/index.js',
])('rejects %s in a release bundle', sourcePath => {
  expect(isReleaseSource(sourcePath)).toBe(false)
})

it('attributes a file to its innermost package', () => {
  expect(getPackageName('node_modules/outer/node_modules/@scope/inner/index.js')).toBe(
    '@scope/inner',
  )
})
