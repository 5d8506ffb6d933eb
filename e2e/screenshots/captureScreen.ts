import AxeBuilder from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'

import { createTextScaleStyle } from './textScale'

const textScale = Number(process.env.SCREENSHOT_TEXT_SCALE ?? 1)
const language = process.env.SCREENSHOT_LANGUAGE ?? 'en'
const colorSchemes = (['light', 'dark'] as const).filter(
  (scheme) => (process.env.SCREENSHOT_THEME ?? scheme) === scheme
)

/** Rules about web documents and keyboards, which do not apply to a native app. */
const BROWSER_ONLY_RULES = [
  'aria-hidden-focus',
  'document-title',
  'html-has-lang',
  'meta-viewport',
  'scrollable-region-focusable',
]

/** Lets a sheet's fade and a theme change finish. */
const RENDER_DELAY_MS = 350

/**
 * Writes screenshots/WIDTH-LANGUAGE[-SCALEx]/NAME.{light,dark}.png, and fails the test at its end for each
 * accessibility violation. Wait for the screen's content first.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const directory = `screenshots/${page.viewportSize()?.width}-${language}${textScale === 1 ? '' : `-${textScale}x`}`
  await setLanguage(page, language)
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme })
    await waitForRender(page)
    const style = textScale === 1 ? undefined : await page.evaluate(createTextScaleStyle, textScale)
    await page.screenshot({ path: `${directory}/${name}.${colorScheme}.png`, style })
    expect.soft(await listViolations(page), `accessibility of ${name} (${colorScheme})`).toEqual([])
  }
  // Chromium can drop a color scheme change that coincides with a render, so it is reset while the screen is idle.
  await page.emulateMedia({ colorScheme: 'light' })
  await waitForRender(page)
  await setLanguage(page, 'en')
}

async function waitForRender(page: Page): Promise<void> {
  // The page learns of a color scheme change in its next frame.
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))))
  await page.waitForTimeout(RENDER_DELAY_MS)
}

async function setLanguage(page: Page, code: string): Promise<void> {
  if (language !== 'en') await page.evaluate(`setLanguage(${JSON.stringify(code)})`)
}

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    .disableRules(BROWSER_ONLY_RULES)
    .analyze()
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`)
  )
}
