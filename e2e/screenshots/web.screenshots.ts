import { readFile } from 'node:fs/promises'

import type { Page } from '@playwright/test'

import type { Backend, Schemas, TestUser } from '../support/backend'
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

async function uploadPhoto(backend: Backend, user: TestUser): Promise<Schemas['Upload']> {
  const body = new FormData()
  body.append('file', new Blob([await readFile('mobile/assets/icon.png')]), 'photo.png')
  const headers = { Authorization: `Bearer ${user.token}` }
  const response = await fetch(`${backend.url}/uploads`, { method: 'POST', headers, body })
  if (!response.ok) throw new Error(`uploading a photo returned status ${response.status}`)
  return (await response.json()) as Schemas['Upload']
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
  await page.pdf({ path: `${getPathPrefix(page, 'schedule')}.pdf` })
})
