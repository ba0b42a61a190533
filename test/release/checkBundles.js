// Builds the release bundle of each platform, compiles it with hermesc and checks its sources.
const { execFileSync } = require('node:child_process')
const fs = require('node:fs')
const os = require('node:os')
const path = require('node:path')
const { decodedMappings, TraceMap } = require('@jridgewell/trace-mapping')

const { getPackageName, isReleaseSource } = require('./bundleSources')
const { ROOT_DIRECTORY, readJson, readText, resolvePath } = require('./projectFiles')

const PLATFORMS = ['android', 'ios']
const LISTED_PACKAGE_COUNT = 12
// hermes-compiler has no binary for other hosts, such as Linux on Arm.
const HERMESC_PATH = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
}[`${process.platform}-${process.arch}`]

const runCommand = (executablePath, args) =>
  execFileSync(executablePath, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  })

const buildBundle = (platform, bundlePath) =>
  runCommand(process.execPath, [
    resolvePath('node_modules/react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in the Gradle and Xcode builds, which leave minification to hermesc.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${bundlePath}.assets`,
  ])

const compileBundle = bundlePath => {
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATH}`
  runCommand(resolvePath(hermescPath), [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ])
}

/** Returns null for a source that Metro generates, such as `__prelude__`. */
const getSourcePath = source =>
  path.isAbsolute(source) ? path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/') : null

/** Returns [package name, byte count] pairs, largest first. No line holds code of two modules. */
const measurePackages = (bundlePath, sourceMap) => {
  const packageNames = sourceMap.sources.map(
    source => getPackageName(getSourcePath(source) ?? '') ?? 'Calsift',
  )
  const lineSegments = decodedMappings(new TraceMap(sourceMap))
  const byteCounts = new Map()
  let sourceIndex = 0
  for (const [lineIndex, line] of readText(bundlePath).split('\n').entries()) {
    // A line without a mapping belongs to the module of the previous line.
    sourceIndex = lineSegments[lineIndex]?.[0]?.[1] ?? sourceIndex
    const packageName = packageNames[sourceIndex]
    byteCounts.set(packageName, (byteCounts.get(packageName) ?? 0) + Buffer.byteLength(line) + 1)
  }
  return [...byteCounts].sort(([, left], [, right]) => right - left)
}

const formatKilobytes = byteCount => `${Math.round(byteCount / 1024)} KB`

const printSizes = (platform, bundlePath, sourceMap) => {
  const formatFileSize = filePath => formatKilobytes(fs.statSync(filePath).size)
  const bytecodeText = HERMESC_PATH
    ? `${formatFileSize(`${bundlePath}.hbc`)} of Hermes bytecode`
    : 'not compiled: no hermesc for this host'
  console.log(`${platform}: ${formatFileSize(bundlePath)} of JavaScript, ${bytecodeText}`)
  const largestPackages = measurePackages(bundlePath, sourceMap).slice(0, LISTED_PACKAGE_COUNT)
  for (const [packageName, byteCount] of largestPackages) {
    console.log(`${formatKilobytes(byteCount).padStart(10)}  ${packageName}`)
  }
}

const checkBundle = (platform, outputDirectory) => {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`)
  buildBundle(platform, bundlePath)
  if (HERMESC_PATH) compileBundle(bundlePath)

  const sourceMap = readJson(`${bundlePath}.map`)
  printSizes(platform, bundlePath, sourceMap)

  for (const sourcePath of sourceMap.sources.map(getSourcePath)) {
    if (sourcePath === null || isReleaseSource(sourcePath)) continue
    console.error(`The ${platform} release bundle contains the development file ${sourcePath}`)
    process.exitCode = 1
  }
}

const checkBundles = () => {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'calsift-bundles-'))
  try {
    for (const platform of PLATFORMS) checkBundle(platform, outputDirectory)
  } finally {
    fs.rmSync(outputDirectory, { recursive: true })
  }
}

checkBundles()
