import fs from 'node:fs'
import path from 'node:path'
import plist from 'plist'
import xcode from 'xcode'

import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors'

import { hasFile, listFiles, readJson, readText, resolvePath } from './projectFiles'

const ASSET_CATALOG = 'ios/Calsift/Images.xcassets'
const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts'
const PNG_COLOR_TYPE_RGB = 2

const info = plist.parse(readText('ios/Calsift/Info.plist'))
const privacyManifest = plist.parse(readText('ios/Calsift/PrivacyInfo.xcprivacy'))
const project = xcode.project(resolvePath('ios/Calsift.xcodeproj/project.pbxproj')).parseSync()
const targetId = project.getFirstTarget().uuid

/** No group of the target has a path of its own, so each reference is relative to ios/. */
const listPhasePaths = buildPhase =>
  buildPhase.files.map(({ value }) => {
    const { fileRef } = project.pbxBuildFileSection()[value]
    return path.join('ios', project.pbxFileReferenceSection()[fileRef].path.replaceAll('"', ''))
  })

const resourcePaths = listPhasePaths(project.pbxResourcesBuildPhaseObj(targetId))
const sourcePaths = listPhasePaths(project.pbxSourcesBuildPhaseObj(targetId))

describe('privacy', () => {
  it('declares no collection and no tracking', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    })
  })

  it.each(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'])(
    'gives a reason for the linked %s API',
    category => {
      expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [expect.any(String)],
      })
    },
  )

  it('bundles the privacy manifest', () => {
    expect(resourcePaths).toContain(path.normalize('ios/Calsift/PrivacyInfo.xcprivacy'))
  })

  it('has a usage description for the calendar and the linked Photos API only', () => {
    const descriptions = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'))

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCalendarsFullAccessUsageDescription: expect.stringContaining('events'),
      NSCalendarsUsageDescription: expect.stringContaining('events'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('photos'),
    })
  })
})

describe('receiving files', () => {
  it('opens .ics documents', () => {
    expect(info.CFBundleDocumentTypes).toMatchObject([
      { LSItemContentTypes: ['com.apple.ical.ics'] },
    ])
  })

  it('receives copies instead of originals', () => {
    expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false)
  })

  it('gives its only scene to SceneDelegate', () => {
    expect(info.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
        ],
      },
    })
  })
})

describe('target', () => {
  it('compiles every Swift file', () => {
    expect([...sourcePaths].sort()).toEqual(listFiles('ios/Calsift', '.swift').sort())
  })

  it('bundles only files that exist', () => {
    expect(resourcePaths.filter(filePath => !hasFile(filePath))).toEqual([])
  })

  it('bundles the fonts and their licence', () => {
    const expectedPaths = ['.ttf', 'OFL.txt'].flatMap(suffix => listFiles('assets/fonts', suffix))

    expect(resourcePaths).toEqual(expect.arrayContaining(expectedPaths))
  })

  it.each(['Debug', 'Release'])('has the bundle identifier app.calsift in %s', configuration => {
    expect(project.getBuildProperty('PRODUCT_BUNDLE_IDENTIFIER', configuration)).toBe('app.calsift')
  })

  it('runs on iPhone and iPad', () => {
    expect(project.getBuildProperty('TARGETED_DEVICE_FAMILY', 'Release')).toBe('"1,2"')
  })
})

describe('appearance', () => {
  it('has the display name of app.json', () => {
    expect(info.CFBundleDisplayName).toBe(readJson('app.json').displayName)
  })

  it('registers the text fonts and the icon font', () => {
    const fontPaths = ['assets/fonts', ICON_FONT_DIRECTORY].flatMap(directory =>
      listFiles(directory, '.ttf'),
    )

    expect(info.UIAppFonts).toEqual(fontPaths.map(fontPath => path.basename(fontPath)).sort())
  })

  it.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
    'allows landscape in %s',
    key => {
      expect(info[key]).toEqual(
        expect.arrayContaining([
          'UIInterfaceOrientationLandscapeLeft',
          'UIInterfaceOrientationLandscapeRight',
        ]),
      )
    },
  )

  it('launches on the background colour of each theme', () => {
    const { colors } = readJson(`${ASSET_CATALOG}/LaunchBackground.colorset/Contents.json`)
    const backgrounds = colors.map(({ appearances, color: { components } }) => [
      appearances?.[0].value ?? 'light',
      `#${components.red}${components.green}${components.blue}`.replaceAll('0x', ''),
    ])

    expect(Object.fromEntries(backgrounds)).toEqual({
      light: LIGHT_COLORS.background,
      dark: DARK_COLORS.background,
    })
  })

  it.each(['AppIcon.appiconset', 'LaunchIcon.imageset'])('lists every image of %s', name => {
    const directory = `${ASSET_CATALOG}/${name}`
    const { images } = readJson(`${directory}/Contents.json`)

    expect(images.map(({ filename }) => path.join(directory, filename)).sort()).toEqual(
      listFiles(directory, '.png').sort(),
    )
  })

  it('has a store icon of 1024 pixels without an alpha channel', () => {
    const png = fs.readFileSync(resolvePath(`${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`))
    const header = { width: png.readUInt32BE(16), height: png.readUInt32BE(20), colorType: png[25] }

    expect(header).toEqual({ width: 1024, height: 1024, colorType: PNG_COLOR_TYPE_RGB })
  })
})

it('links a calendar module that logs no event property', () => {
  const source = readText('node_modules/react-native-calendar-events/ios/RNCalendarEvents.m')
  const logStatements = source.split('\n').filter(line => line.includes('NSLog('))

  expect(logStatements.filter(statement => /\bevent\./.test(statement))).toEqual([])
})
