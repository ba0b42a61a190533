// Imports each <name>.ics of a directory into the Android and iOS fakes, and compares the stored
// occurrences with <name>.expected.json.

import { mkdirSync, readdirSync } from 'node:fs'
import { basename, resolve } from 'node:path'
import { parseArgs } from 'node:util'

import { checkFile, type Directories } from './checkFile'

const USAGE = 'Usage: npm run conformance -- <input_directory> [--output <output_directory>]'

// npm runs scripts in the package root and stores the caller's directory in INIT_CWD.
const resolveArgument = (path: string) => resolve(process.env.INIT_CWD ?? '', path)

const parseDirectories = (): Directories => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string' } },
  })
  if (positionals.length !== 1) {
    throw new Error(`Expected 1 input_directory, received ${positionals.length}`)
  }
  return {
    inputDirectory: resolveArgument(positionals[0]),
    outputDirectory: values.output && resolveArgument(values.output),
  }
}

const listCalendarNames = (inputDirectory: string) => {
  const fileNames = readdirSync(inputDirectory).filter(fileName => fileName.endsWith('.ics'))
  if (fileNames.length === 0) throw new Error(`input_directory ${inputDirectory} has no .ics file`)
  return fileNames.map(fileName => basename(fileName, '.ics')).sort()
}

const runConformance = async () => {
  const directories = parseDirectories()
  const names = listCalendarNames(directories.inputDirectory)
  if (directories.outputDirectory) mkdirSync(directories.outputDirectory, { recursive: true })

  let passedCount = 0
  let failedCount = 0
  for (const name of names) {
    const { problems, isCompared } = await checkFile(name, directories).catch(error => ({
      problems: [String(error)],
      isCompared: false,
    }))
    if (problems.length > 0) {
      failedCount++
      console.log([`FAIL ${name}`, ...problems].join('\n  '))
    } else if (isCompared) {
      passedCount++
    } else {
      console.log(`NOT COMPARED ${name}: no expected occurrences`)
    }
  }

  console.log(`${passedCount} passed, ${failedCount} failed`)
  process.exitCode = failedCount > 0 ? 1 : 0
}

runConformance().catch(error => {
  console.error(`${error.message}\n${USAGE}`)
  process.exitCode = 2
})
