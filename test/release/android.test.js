import path from 'node:path'
import { XMLParser, XMLValidator } from 'fast-xml-parser'

import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors'

import { hasFile, listFiles, readJson, readText } from './projectFiles'

const SOURCE_DIRECTORY = 'android/app/src'
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`
const CALENDAR_MIME_TYPES = ['text/calendar', 'text/x-vcalendar', 'application/ics']
const REPEATED_ELEMENTS = ['uses-permission', 'intent-filter', 'data']

const parser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  isArray: name => REPEATED_ELEMENTS.includes(name),
  removeNSPrefix: true,
})

const readXml = filePath => parser.parse(readText(filePath))

const { application } = readXml(`${SOURCE_DIRECTORY}/main/AndroidManifest.xml`).manifest
const { activity } = application

/** Applies the manifest merger's rule to the app and its npm dependencies, not to Maven ones. */
const listMergedPermissions = buildType => {
  const libraryDirectories = Object.keys(readJson('package.json').dependencies).map(
    packageName => `node_modules/${packageName}/android/src`,
  )
  const declarations = [SOURCE_DIRECTORY, ...libraryDirectories]
    .flatMap(directory =>
      ['main', buildType].map(name => `${directory}/${name}/AndroidManifest.xml`),
    )
    .filter(hasFile)
    .flatMap(filePath => readXml(filePath).manifest['uses-permission'] ?? [])
  const names = new Set(declarations.map(({ name }) => name))
  for (const { name, node } of declarations) if (node === 'remove') names.delete(name)
  return [...names].sort()
}

const findIntentFilter = action =>
  activity['intent-filter'].find(filter => filter.action.name === `android.intent.action.${action}`)

describe('privacy', () => {
  it('requests only calendar access and vibration in a release', () => {
    expect(listMergedPermissions('release')).toEqual([
      'android.permission.READ_CALENDAR',
      'android.permission.VIBRATE',
      'android.permission.WRITE_CALENDAR',
    ])
  })

  it('removes network access that a Maven dependency would add to a release', () => {
    const { manifest } = readXml(`${SOURCE_DIRECTORY}/release/AndroidManifest.xml`)

    expect(manifest['uses-permission']).toEqual([
      { name: 'android.permission.INTERNET', node: 'remove' },
    ])
  })

  it.each(['debug', 'debugOptimized'])('lets a %s build reach Metro', buildType => {
    expect(listMergedPermissions(buildType)).toContain('android.permission.INTERNET')
  })

  it('disables backup', () => {
    expect(application.allowBackup).toBe('false')
  })

  it.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', mode => {
    const rules = readXml(`${RESOURCE_DIRECTORY}/${application.dataExtractionRules.slice(1)}.xml`)

    expect(rules['data-extraction-rules'][mode]).toEqual({
      exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
        domain,
        path: '.',
      })),
    })
  })
})

describe('receiving files', () => {
  const mimeTypeData = CALENDAR_MIME_TYPES.map(mimeType => ({ mimeType }))
  const category = { name: 'android.intent.category.DEFAULT' }

  it('opens calendar content URIs', () => {
    expect(findIntentFilter('VIEW')).toMatchObject({
      category,
      data: [{ scheme: 'content' }, ...mimeTypeData],
    })
  })

  it('is a share target for calendar files, without a scheme', () => {
    expect(findIntentFilter('SEND')).toMatchObject({ category, data: mimeTypeData })
  })

  it('delivers each file to the one running activity', () => {
    expect(activity).toMatchObject({ exported: 'true', launchMode: 'singleTask' })
  })
})

describe('appearance', () => {
  it('has the display name of app.json', () => {
    const { string } = readXml(`${RESOURCE_DIRECTORY}/values/strings.xml`).resources

    expect(string).toEqual({ name: 'app_name', '#text': readJson('app.json').displayName })
  })

  it('rotates without recreating the activity', () => {
    expect(activity.screenOrientation).toBeUndefined()
    expect(activity.configChanges.split('|')).toEqual(
      expect.arrayContaining(['orientation', 'screenSize']),
    )
  })

  it('draws edge to edge', () => {
    expect(readText('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m)
  })

  it.each(['ic_launcher', 'ic_launcher_round'])('gives %s all three adaptive layers', name => {
    const icon = readXml(`${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/${name}.xml`)['adaptive-icon']

    expect(Object.keys(icon)).toEqual(['background', 'foreground', 'monochrome'])
  })

  it.each([
    ['values', LIGHT_COLORS],
    ['values-night', DARK_COLORS],
  ])('uses the colours of the theme in %s', (directory, { accent, background }) => {
    const { color } = readXml(`${RESOURCE_DIRECTORY}/${directory}/colors.xml`).resources

    expect(Object.fromEntries(color.map(entry => [entry.name, entry['#text']]))).toMatchObject({
      accent,
      background,
    })
  })
})

describe('resources', () => {
  const xmlPaths = listFiles(SOURCE_DIRECTORY, '.xml')

  const listDefinedResources = filePath => {
    const { dir: directory, name } = path.parse(filePath)
    const [resourceType] = path.basename(directory).split('-')
    if (resourceType !== 'values') return [`@${resourceType}/${name}`]
    return Object.entries(readXml(filePath).resources).flatMap(([valueType, entries]) =>
      [entries].flat().map(entry => `@${valueType}/${entry.name}`),
    )
  }

  it('are well-formed XML', () => {
    expect(xmlPaths.filter(filePath => XMLValidator.validate(readText(filePath)) !== true)).toEqual(
      [],
    )
  })

  it('exist for every reference', () => {
    const references = xmlPaths.flatMap(filePath => readText(filePath).match(/@\w+\/\w+/g) ?? [])
    // AppCompat defines the resources that start with abc_.
    const appReferences = references.filter(reference => !reference.includes('/abc_'))

    expect(listFiles(RESOURCE_DIRECTORY).flatMap(listDefinedResources)).toEqual(
      expect.arrayContaining(appReferences),
    )
  })
})

describe('signing', () => {
  const buildScript = readText('android/app/build.gradle')

  it.each(['storePassword', 'keyAlias', 'keyPassword'])('takes %s from the environment', name => {
    expect(buildScript).toContain(`${name} System.getenv(`)
  })

  it('assigns no signing configuration but the release one', () => {
    expect(buildScript.match(/signingConfig\b.*/g)).toEqual([
      'signingConfig = signingConfigs.findByName("release")',
    ])
  })
})
