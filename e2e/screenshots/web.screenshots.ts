import { readFile } from 'node:fs/promises'

import type { Page } from '@playwright/test'

import type { Backend, Schemas, TestUser } from '../support/backend'
import { createShareLink } from '../support/shareLinks'
import { test } from '../support/test'
import { webPages } from '../support/webPages'
import { createSeason } from './season'
import { getScreenshotPath, variants } from './variants'

async function uploadPhoto(backend: Backend, user: TestUser): Promise<Schemas['Upload']> {
  const body = new FormData()
  body.append('file', new Blob([await readFile('mobile/assets/icon.png')]), 'photo.png')
  const headers = { Authorization: `Bearer ${user.token}` }
  const response = await fetch(`${backend.url}/uploads`, { method: 'POST', headers, body })
  if (!response.ok) throw new Error(`uploading a photo returned status ${response.status}`)
  return (await response.json()) as Schemas['Upload']
}

for (const variant of variants) {
  test.describe(variant.name, () => {
    test.use({ viewport: variant.viewport, locale: variant.language, colorScheme: variant.colorScheme })

    /** Writes the whole page. webPages.spec.ts checks its accessibility. */
    async function capturePage(page: Page, name: string, url: string): Promise<void> {
      await page.goto(url)
      await page.evaluate((scale) => (document.documentElement.style.fontSize = `${scale * 100}%`), variant.fontScale)
      await page.screenshot({ path: getScreenshotPath(`web-${name}`, variant), fullPage: true })
    }

    test('web pages', async ({ backend, page }) => {
      for (const { name, createUrl } of webPages) await capturePage(page, name, await createUrl(backend))
    })

    test('invite page with a photo', async ({ backend, page }) => {
      const admin = await backend.createUser()
      const photo = await uploadPhoto(backend, admin)
      const group = await backend.createGroup(admin, { photoUploadId: photo.id })
      await capturePage(page, 'invite-photo', `${backend.url}/join/${group.inviteCode}`)
    })

    test('schedule page of a season', async ({ backend, page }) => {
      const { admin } = await createSeason(backend)
      await capturePage(page, 'schedule', await createShareLink(admin, 'schedule'))
      await page.pdf({ path: `screenshots/web-schedule.${variant.language}.pdf` })
    })
  })
}
