const NATIVE_LIBRARIES = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-documents/*',
    'react-native-calendar-events',
    'react-native-fs',
    'react-native-haptic-feedback',
    'react-native-receive-sharing-intent',
  ],
  message: 'Only src/services/ imports native libraries.',
}
const SERVICE_IMPLEMENTATIONS = {
  group: ['@/services/*/native/*'],
  message: 'Only index.js imports service implementations.',
}
const DEVELOPMENT_CODE = {
  group: ['@test/*', '**/dev/*', '**/test/*', 'react-native-web', 'react-dom', 'ical.js'],
  message: 'src/ must not import development or test code.',
}
const DEEP_RELATIVE_PATHS = { group: ['../../*'], message: 'Use the @/ alias.' }
const SCREENS = { group: ['@/screens/*'], message: 'Only src/navigation/ imports screens.' }
const COMPONENTS = {
  group: ['@/components/*', '@/navigation/*', '@/theme/*', '**/components/*', '**/hooks/*'],
  message: 'This layer must not import components or hooks.',
}
const STORE = { group: ['@/store/*'], message: 'This layer must not import the store.' }
const FEATURES = { group: ['@/features/*'], message: 'This layer must not import features.' }

const REACT_PATHS = ['react', 'react-native'].map(name => ({
  name,
  message: 'Feature logic is plain TypeScript.',
}))
const WHOLE_PACKAGE_PATHS = ['date-fns', 'date-fns/locale', 'date-fns-tz'].map(name => ({
  name,
  message: 'Metro does not tree-shake: import the function from its own subpath.',
}))

const restrictImports = (patterns, paths = []) => ({
  'no-restricted-imports': [
    'error',
    {
      paths: [...WHOLE_PACKAGE_PATHS, ...paths],
      patterns: [DEVELOPMENT_CODE, DEEP_RELATIVE_PATHS, ...patterns],
    },
  ],
})

const NATIVE_CODE = [NATIVE_LIBRARIES, SERVICE_IMPLEMENTATIONS]
const TEST_FILES = ['**/*.test.*']

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/android/', '/ios/', 'coverage/', '!.*.js'],
  rules: { curly: ['error', 'multi-line'], 'react/react-in-jsx-scope': 'off' },
  // For a file that several entries match, the last `no-restricted-imports` applies.
  overrides: [
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        'no-console': 'error',
        'no-restricted-syntax': [
          'error',
          {
            selector: "Literal[value='web'], Property[key.name='web']",
            message: 'src/ has no browser branch.',
          },
        ],
        ...restrictImports([...NATIVE_CODE, SCREENS]),
      },
    },
    {
      files: ['src/**/*.web.*'],
      rules: {
        'no-restricted-syntax': [
          'error',
          { selector: 'Program', message: 'src/ has no .web file.' },
        ],
      },
    },
    {
      files: ['src/navigation/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(NATIVE_CODE),
    },
    {
      files: ['src/components/**', 'src/theme/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports([...NATIVE_CODE, SCREENS, STORE]),
    },
    {
      files: ['src/store/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports([...NATIVE_CODE, SCREENS, COMPONENTS]),
    },
    {
      files: ['src/features/**'],
      excludedFiles: [...TEST_FILES, '**/components/**', '**/hooks/**'],
      rules: restrictImports([...NATIVE_CODE, SCREENS, COMPONENTS, STORE], REACT_PATHS),
    },
    {
      files: ['src/services/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports([SCREENS, COMPONENTS, STORE]),
    },
    {
      files: ['src/types/**', 'src/services/*.ts', 'src/services/*/*.ts'],
      excludedFiles: TEST_FILES,
      rules: restrictImports([...NATIVE_CODE, SCREENS, COMPONENTS, STORE, FEATURES], REACT_PATHS),
    },
    {
      files: ['*.config.js', '.*.js', 'benchmarks/**', 'dev/**', 'test/**', ...TEST_FILES],
      env: { browser: true, es2022: true, jest: true, node: true },
    },
  ],
}
