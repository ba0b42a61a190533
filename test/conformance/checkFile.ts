import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { DAY_MS } from '@/features/timeZone/isoDate'
import { invalidateDeviceZone } from '@/features/timeZone/zoneRules'
import { FileError } from '@/types/FileError'
import { createTestDevice } from '@test/fakes/calendar/createTestDevice'

import { compareOccurrences, type VisibleOccurrence } from './compareOccurrences'
import { importFile } from './importFile'

/** The content of `<name>.expected.json`. */
interface Expectation {
  deviceTimeZone: string
  /** An occurrence counts when its start is in `[window[0], window[1])`. */
  window: [string, string]
  /** May be omitted when only the output is needed. */
  occurrences?: VisibleOccurrence[]
}

export interface Directories {
  inputDirectory: string
  outputDirectory?: string
}

const PLATFORMS = ['android', 'ios'] as const

const importOnPlatform = async (
  bytes: Uint8Array,
  platform: (typeof PLATFORMS)[number],
  window: Expectation['window'],
) => {
  const [from, to] = window.map(Date.parse)
  const device = createTestDevice(platform, { permission: 'granted' })
  const errors: string[] = []
  try {
    const { outcomes } = await importFile(bytes, device.gateway, from)
    const failures = outcomes.filter(({ status }) => status === 'failed' || status === 'pending')
    errors.push(...failures.map(outcome => `not written ${JSON.stringify(outcome)}`))
  } catch (error) {
    // A file without events is a valid input whose result is an empty calendar.
    if (!(error instanceof FileError)) errors.push(error.stack)
    else if (error.code !== 'noEvents') errors.push(`refused (${error.code}): ${error.message}`)
  }

  // The device places an all-day date at local midnight, and the window at UTC midnight.
  const occurrences = device
    .listStoredOccurrences({
      start: new Date(from - DAY_MS).toISOString(),
      end: new Date(to + DAY_MS).toISOString(),
    })
    .filter(({ start }) => Date.parse(start) >= from && Date.parse(start) < to)
    .map(({ title, start, end, allDay, location }) => ({ title, start, end, allDay, location }))
  return { occurrences, errors }
}

const describeDifferences = (expected: VisibleOccurrence[], actual: VisibleOccurrence[]) =>
  Object.entries(compareOccurrences(expected, actual)).flatMap(([kind, occurrences]) =>
    occurrences.map(occurrence => `${kind} ${JSON.stringify(occurrence)}`),
  )

/** Imports `<name>.ics` on each platform. It changes the zone of this process. */
export const checkFile = async (name: string, { inputDirectory, outputDirectory }: Directories) => {
  const bytes = readFileSync(join(inputDirectory, `${name}.ics`))
  const expectationPath = join(inputDirectory, `${name}.expected.json`)
  const expected: Expectation = JSON.parse(readFileSync(expectationPath, 'utf8'))
  if (!expected.deviceTimeZone || !expected.window || !(expected.occurrences || outputDirectory)) {
    throw new Error(`${expectationPath} needs deviceTimeZone, window, and occurrences or --output`)
  }
  process.env.TZ = expected.deviceTimeZone
  invalidateDeviceZone()

  const problems: string[] = []
  for (const platform of PLATFORMS) {
    const { occurrences, errors } = await importOnPlatform(bytes, platform, expected.window)
    if (outputDirectory) {
      const outputPath = join(outputDirectory, `${name}.${platform}.json`)
      writeFileSync(outputPath, `${JSON.stringify(occurrences, null, 2)}\n`)
    }
    const differences = expected.occurrences
      ? describeDifferences(expected.occurrences, occurrences)
      : []
    problems.push(...[...errors, ...differences].map(problem => `${platform}: ${problem}`))
  }
  return { problems, isCompared: expected.occurrences !== undefined }
}
