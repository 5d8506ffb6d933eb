import type { Page } from '@playwright/test'

import { openTab, pressDialogButton } from './support/device'
import { createOrganizedGroup } from './support/schedule'
import { createShareLink } from './support/shareLinks'
import { expect, test } from './support/test'

async function openCalendarLinks(page: Page): Promise<void> {
  await openTab(page, 'Profile')
  await page.getByRole('button', { name: 'Calendar links' }).click()
}

/** Returns the URL in the message of the open dialog `name`. */
async function readDialogUrl(page: Page, name: string): Promise<string> {
  const message = await page.getByRole('dialog', { name }).getByText('://').innerText()
  return message.split(' ').at(-1) ?? ''
}

test('one tap opens a subscription that has the user’s events', async ({ backend, openApp, request }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  await backend.createEvent(admin, groupId)
  const app = await openApp({ user: admin, groupId })
  await openCalendarLinks(app)

  await app.getByRole('button', { name: 'Add to my calendar' }).click()

  const url = await readDialogUrl(app, 'Open link')
  expect(url).toMatch(/^webcal:/)
  const feed = await request.get(url.replace('webcal:', 'http:'))
  expect(await feed.text()).toContain('SUMMARY:Practice (U10 Hornets)')
})

test('the shared schedule link opens without an account', async ({ backend, openApp, page }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  await backend.createEvent(admin, groupId)
  const app = await openApp({ user: admin, groupId })
  await openCalendarLinks(app)

  await app.getByRole('button', { name: 'Share my schedule' }).click()
  await page.goto(await readDialogUrl(app, 'Share'))

  await expect(page.getByRole('heading', { name: 'Practice' })).toBeVisible()
})

test('turning a link off ends it for a visitor who has it open', async ({ backend, openApp, page }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  await page.goto(await createShareLink(admin, 'schedule'))
  const app = await openApp({ user: admin, groupId })
  await openCalendarLinks(app)

  await app.getByRole('button', { name: 'Turn off' }).click()
  await pressDialogButton(app, 'Turn off')
  await app.getByText('Link turned off').waitFor()
  await page.reload()

  await expect(page.getByRole('heading', { name: 'This link doesn’t work' })).toBeVisible()
})
