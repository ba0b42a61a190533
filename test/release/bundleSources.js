const { readJson } = require('./projectFiles')

const { devDependencies } = readJson('package.json')
const { packages } = readJson('package-lock.json')

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/
const APP_SOURCE_PATTERN = /^(index\.js|App\.tsx|app\.json|(src|assets)\/.+)$/
const TEST_FILE_PATTERN = /\.(test|spec)\.[jt]sx?$|\/__(tests|mocks)__\//

/** `sourcePath` is relative to the project root. Returns null for a file outside node_modules. */
const getPackageName = sourcePath => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[1] ?? null

/** Whether a release bundle may contain `sourcePath`, which is relative to the project root. */
const isReleaseSource = sourcePath => {
  if (TEST_FILE_PATTERN.test(sourcePath)) return false

  const match = PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)
  if (!match) return APP_SOURCE_PATTERN.test(sourcePath)

  // The lock file omits `dev` for a development dependency that is also a peer of another package.
  const [packageDirectory, packageName] = match
  const lockEntry = packages[packageDirectory]
  return lockEntry !== undefined && !lockEntry.dev && !Object.hasOwn(devDependencies, packageName)
}

module.exports = { getPackageName, isReleaseSource }
