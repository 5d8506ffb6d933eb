import AxeBuilder from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'

import { scaleText } from './textScale'
import { getScreenshotPath, parseVariant, variants, type Variant } from './variants'

/** The variant in which the scripts find and press elements between captures. */
const NAVIGATION_VARIANT = parseVariant('390x844-en-light')

/** Rules about web documents and keyboards, which do not apply to a native app. */
const BROWSER_ONLY_RULES = [
  'aria-hidden-focus',
  'document-title',
  'html-has-lang',
  'meta-viewport',
  'scrollable-region-focusable',
]

/** Lets a sheet's fade and a list's layout finish. */
const RENDER_DELAY_MS = 250

/**
 * Writes a picture of the screen in each variant, and fails the test at its end for each accessibility violation in
 * either color scheme. Wait for the screen's content first.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const scannedColorSchemes = new Set<string>()
  for (const variant of variants) {
    await applyVariant(page, variant)
    await page.screenshot({ path: getScreenshotPath(name, variant) })
    if (scannedColorSchemes.has(variant.colorScheme)) continue
    scannedColorSchemes.add(variant.colorScheme)
    expect.soft(await listViolations(page), `accessibility of ${name} (${variant.name})`).toEqual([])
  }
  await applyVariant(page, NAVIGATION_VARIANT)
}

async function applyVariant(page: Page, { viewport, language, colorScheme, fontScale }: Variant): Promise<void> {
  // Chromium can drop a color scheme change that coincides with a render, so it is made while the screen is idle.
  await page.emulateMedia({ colorScheme })
  await waitForFrame(page)
  await page.setViewportSize(viewport)
  await page.evaluate(`setLanguage('${language}'); setFontScale(${fontScale})`)
  await waitForFrame(page)
  await page.evaluate(scaleText, fontScale)
  await page.waitForTimeout(RENDER_DELAY_MS)
  // The new layout may have mounted more text.
  await page.evaluate(scaleText, fontScale)
  await waitForFrame(page)
}

async function waitForFrame(page: Page): Promise<void> {
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))))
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
