import { darkColors, fixedColors, lightColors, tones, type ColorName } from './colors'
import { identityPalette } from './identityColors'

const MIN_CONTRAST_RATIO = 4.5

function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

/** The WCAG 2 contrast ratio. */
function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

const textColors: ColorName[] = ['headingText', 'bodyText', 'secondaryText', 'primary', 'error', 'warning']

const colorPairs: { foreground: ColorName; background: ColorName }[] = [
  ...Object.values(tones),
  ...textColors.map((foreground) => ({ foreground, background: 'surface' as const })),
  ...textColors.map((foreground) => ({ foreground, background: 'background' as const })),
  ...identityPalette.map(({ text }) => ({ foreground: text, background: 'surface' as const })),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onHighlight', background: 'highlight' },
  { foreground: 'bodyText', background: 'muted' },
  { foreground: 'inverseText', background: 'inverseSurface' },
  { foreground: 'inversePrimary', background: 'inverseSurface' },
]

describe.each([
  { theme: 'light', colors: lightColors },
  { theme: 'dark', colors: darkColors },
])('$theme theme', ({ colors }) => {
  it.each(colorPairs)('has sufficient contrast for $foreground on $background', ({ foreground, background }) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO)
  })
})

it.each(identityPalette.flatMap(({ fill, gradient }) => [fill, ...gradient]))(
  'has sufficient contrast for white on the identity color %s',
  (color) => {
    expect(getContrastRatio(fixedColors.white, color)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO)
  }
)
