// Workers inherit TZ from this process. Set TEST_TIME_ZONE to run the suite in another device zone.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'Europe/Berlin'

const TRANSFORMED_PACKAGES = [
  '@exodus/bytes',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'expo-checkbox',
  'react-error-boundary',
  'react-native[^/]*',
  'standard-navigation',
]

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    './test/support/setupJest.js',
  ],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/e2e/'],
  testTimeout: 60_000,
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
}
