import AxeBuilder from '@axe-core/playwright'
import type { Page } from '@playwright/test'

import { createOrganizedGroup } from './support/schedule'
import { createShareLink } from './support/shareLinks'
import { expect, test } from './support/test'
import { webPages } from './support/webPages'

const browserSettings = [
  { width: 320, language: 'es', colorScheme: 'light' },
  { width: 1280, language: 'en', colorScheme: 'dark' },
] as const

async function listViolationIds(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ preload: false }).analyze()
  return violations.map(({ id }) => id)
}

/** Lists the text of each element that is wider than its own box or extends past the viewport. */
function listClippedTexts(page: Page): Promise<(string | null)[]> {
  return page
    .locator('h1, h2, h3, p, li, a, time')
    .evaluateAll((elements) =>
      elements
        .filter(
          (element) => element.scrollWidth > element.clientWidth || element.getBoundingClientRect().right > innerWidth
        )
        .map((element) => element.textContent)
    )
}

for (const { width, language, colorScheme } of browserSettings) {
  test.describe(`${width} px, ${language}, ${colorScheme}`, () => {
    test.use({ viewport: { width, height: 800 }, locale: language, colorScheme })

    for (const { name, status, createUrl } of webPages) {
      test(`the ${name} page is accessible and clips no text`, async ({ backend, page }) => {
        const response = await page.goto(await createUrl(backend))

        expect(response?.status()).toBe(status)
        await expect(page.locator('html')).toHaveAttribute('lang', language)
        expect(await listClippedTexts(page)).toEqual([])
        expect(await listViolationIds(page)).toEqual([])
      })
    }
  })
}

test('the invite page loads its font and styles from its own origin, within its policy', async ({ backend, page }) => {
  const { group } = await createOrganizedGroup(backend)
  const origins = new Set<string>()
  const consoleMessages: string[] = []
  page.on('request', (request) => origins.add(new URL(request.url()).origin))
  page.on('console', (message) => consoleMessages.push(message.text()))

  await page.goto(`${backend.url}/join/${group.inviteCode}`)

  expect(await page.evaluate(async () => (await document.fonts.load('1rem Nunito')).length)).toBe(1)
  expect([...origins]).toEqual([new URL(backend.url).origin])
  expect(consoleMessages).toEqual([])
})

test('the schedule page prints dark text and no navigation, also in dark mode', async ({ backend, page }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  await backend.createEvent(admin, groupId)
  await page.goto(await createShareLink(admin, 'schedule'))

  await page.emulateMedia({ media: 'print', colorScheme: 'dark' })

  await expect(page.getByRole('heading', { name: 'Practice' })).toHaveCSS('color', 'rgb(16, 35, 31)')
  await expect(page.getByRole('link')).toHaveCount(0)
})

test('the schedule page moves an event below its date in large text', async ({ backend, page }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  await backend.createEvent(admin, groupId)
  await page.goto(await createShareLink(admin, 'schedule'))

  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'))

  const dateBottom = await page.locator('time').evaluate((element) => element.getBoundingClientRect().bottom)
  const titleBox = await page.getByRole('heading', { name: 'Practice' }).boundingBox()
  expect(titleBox?.y).toBeGreaterThan(dateBottom)
})
