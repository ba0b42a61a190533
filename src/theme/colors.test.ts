import { DARK_COLORS, LIGHT_COLORS } from './colors'

const TONES = ['accent', 'success', 'changed', 'warning', 'error', 'neutral']

const TEXT_PAIRS = [
  ...['text', 'secondaryText', ...TONES].flatMap(name => [
    [name, 'background'],
    [name, 'surface'],
  ]),
  ...TONES.flatMap(tone => [
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
  ]),
  ['text', 'controlFill'],
  ['secondaryText', 'controlFill'],
  ['text', 'selectedControl'],
  ['onPrimary', 'primaryButton'],
  ['surface', 'text'],
]

// WCAG 2.2, definition of relative luminance.
const getLuminance = hexColor => {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

const getContrastRatio = (...hexColors) => {
  const luminances = hexColors.map(getLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s colors', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of 4.5:1', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5)
  })
})
