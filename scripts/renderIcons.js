// Writes every app icon and launch image in android/ and ios/ from the SVG files in assets/icon/.
const fs = require('node:fs')
const path = require('node:path')
const { XMLParser } = require('fast-xml-parser')

const { launchBrowser } = require('../dev/browser/launchBrowser')

const ROOT_DIRECTORY = path.resolve(__dirname, '..')
const ANDROID_RESOURCES = path.join(ROOT_DIRECTORY, 'android/app/src/main/res')
const IOS_ASSETS = path.join(ROOT_DIRECTORY, 'ios/Calsift/Images.xcassets')

const BACKGROUND_COLOR = '#0070EB'
const ROUNDED_SQUARE_RADIUS = '22.5%'
const LAUNCHER_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 }
const VECTOR_ATTRIBUTES = {
  d: 'pathData',
  fill: 'fillColor',
  stroke: 'strokeColor',
  'stroke-linecap': 'strokeLineCap',
  'stroke-linejoin': 'strokeLineJoin',
  'stroke-width': 'strokeWidth',
}

const BITMAPS = [
  { outputPath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, size: 1024 },
  {
    outputPath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon-dark.png`,
    size: 1024,
    style: 'background: none',
  },
  {
    outputPath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon-tinted.png`,
    size: 1024,
    style: 'background: black; filter: grayscale(1)',
  },
  ...[2, 3].map(scale => ({
    outputPath: `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    size: 120 * scale,
    style: `border-radius: ${ROUNDED_SQUARE_RADIUS}`,
  })),
  ...Object.entries(LAUNCHER_SIZES).flatMap(([density, size]) => [
    {
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      size,
      style: `border-radius: ${ROUNDED_SQUARE_RADIUS}; scale: 0.84`,
    },
    {
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_round.png`,
      size,
      style: 'border-radius: 50%; scale: 0.92',
    },
  ]),
]

const readSvg = layerName =>
  fs.readFileSync(path.join(ROOT_DIRECTORY, `assets/icon/${layerName}.svg`), 'utf8')

const formatVectorPath = svgPath => {
  const attributes = Object.entries(VECTOR_ATTRIBUTES)
    .filter(([svgName]) => (svgPath[svgName] ?? 'none') !== 'none')
    .map(([svgName, vectorName]) => `        android:${vectorName}="${svgPath[svgName]}"`)
  return `    <path\n${attributes.join('\n')} />`
}

const writeVectorDrawable = layerName => {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' })
  const lines = [
    `<!-- Generated from assets/icon/${layerName}.svg by "npm run icons". -->`,
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    '    android:width="108dp"',
    '    android:height="108dp"',
    '    android:viewportWidth="108"',
    '    android:viewportHeight="108">',
    ...parser.parse(readSvg(layerName)).svg.path.map(formatVectorPath),
    '</vector>\n',
  ]
  fs.writeFileSync(`${ANDROID_RESOURCES}/drawable/ic_launcher_${layerName}.xml`, lines.join('\n'))
}

const writeBitmap = async (page, { outputPath, size, style = '' }) => {
  await page.setViewportSize({ width: size, height: size })
  // A launcher shows the central 72 of the grid's 108 units, hence the scale of 1.5.
  await page.setContent(`
    <style>
      div { position: fixed; inset: 0; overflow: hidden; background: ${BACKGROUND_COLOR} }
      svg { display: block; scale: 1.5 }
    </style>
    <div style="${style}">${readSvg('foreground')}</div>`)
  await page.screenshot({ path: outputPath, omitBackground: true })
}

const renderIcons = async () => {
  writeVectorDrawable('foreground')
  writeVectorDrawable('monochrome')

  const browser = await launchBrowser()
  try {
    const page = await browser.newPage()
    for (const bitmap of BITMAPS) await writeBitmap(page, bitmap)
  } finally {
    await browser.close()
  }
}

renderIcons()
