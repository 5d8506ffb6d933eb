import type { Page } from '@playwright/test'

import { unwrapResponse } from '../support/backend'
import { createShareLink } from '../support/shareLinks'
import { test } from '../support/test'
import { webPages } from '../support/webPages'
import { createSeason } from './season'

const language = process.env.SCREENSHOT_LANGUAGE ?? 'en'

test.use({ locale: language })

function getPathPrefix(page: Page, name: string): string {
  return `screenshots/${page.viewportSize()?.width}-${language}/web-${name}`
}

/** Writes the whole page in both color schemes. webPages.spec.ts checks its accessibility. */
async function capturePage(page: Page, name: string, url: string): Promise<void> {
  await page.goto(url)
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme })
    await page.screenshot({ path: `${getPathPrefix(page, name)}.${colorScheme}.png`, fullPage: true })
  }
}

test('web pages', async ({ backend, page }) => {
  for (const { name, createUrl } of webPages) await capturePage(page, name, await createUrl(backend))
})

test('invite page with a photo', async ({ backend, page }) => {
  const organizer = await backend.logIn('dana@example.com', 'cubby-dev-password')
  const { items } = await unwrapResponse(organizer.api.GET('/groups'))
  const group = items.find(({ inviteCode }) => inviteCode)
  await capturePage(page, 'invite-photo', `${backend.url}/join/${group?.inviteCode}`)
})

test('schedule page of a season', async ({ backend, page }) => {
  const { admin } = await createSeason(backend)
  await capturePage(page, 'schedule', await createShareLink(admin, 'schedule'))
  await page.pdf({ path: `${getPathPrefix(page, 'schedule')}.pdf` })
})
