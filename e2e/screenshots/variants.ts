export interface Variant {
  name: string
  viewport: { width: number; height: number }
  language: string
  colorScheme: 'light' | 'dark'
  fontScale: number
}

/** The last one is taller than any phone, so that one picture shows most of a screen in 200% text. */
const DEFAULT_VARIANT_NAMES = '390x844-en-light,390x844-en-dark,320x640-es-light,430x932-es-dark,320x1280-es-light-200'

const VARIANT_NAME_PATTERN = /^(\d+)x(\d+)-(en|es)-(light|dark)(?:-(\d+))?$/

export function parseVariant(name: string): Variant {
  const [, width, height, language, colorScheme, textPercent = 100] = VARIANT_NAME_PATTERN.exec(name) ?? []
  if (!language) throw new Error(`variant "${name}" does not match ${VARIANT_NAME_PATTERN}`)
  return {
    name,
    viewport: { width: Number(width), height: Number(height) },
    language,
    colorScheme: colorScheme === 'dark' ? 'dark' : 'light',
    fontScale: Number(textPercent) / 100,
  }
}

export const variants = (process.env.SCREENSHOT_VARIANTS ?? DEFAULT_VARIANT_NAMES).split(',').map(parseVariant)

export function getScreenshotPath(screenName: string, variant: Variant): string {
  return `screenshots/${screenName}.${variant.name}.png`
}
