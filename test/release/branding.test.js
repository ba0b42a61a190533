import { FONTS } from '@/theme/typography'

import { hasFile, listFiles, readJson, readText } from './projectFiles'

const { name } = readJson('app.json')

it.each([
  [
    'android/app/src/main/java/app/calsift/MainActivity.kt',
    `getMainComponentName(): String = "${name}"`,
  ],
  ['ios/Calsift/SceneDelegate.swift', `withModuleName: "${name}"`],
])('starts the registered component in %s', (filePath, expectedCode) => {
  expect(readText(filePath)).toContain(expectedCode)
})

it('has no placeholder from the project template', () => {
  const filePaths = [
    'android/app/build.gradle',
    'android/settings.gradle',
    'ios/Podfile',
    ...['android/app/src', 'ios/Calsift', 'ios/Calsift.xcodeproj'].flatMap(directory =>
      listFiles(directory),
    ),
  ]
  const placeholderPattern = /hello ?(world|app)|org\.reactjs|powered by/i

  expect(filePaths.filter(filePath => placeholderPattern.test(readText(filePath)))).toEqual([])
})

it.each(Object.values(FONTS))('ships a font file for the family %s', fontFamily => {
  expect(hasFile(`assets/fonts/${fontFamily}.ttf`)).toBe(true)
})
