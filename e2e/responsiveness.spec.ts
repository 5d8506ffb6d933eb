import type { Page } from '@playwright/test'

import type { Backend } from './support/backend'
import { getVisibleText, openTab } from './support/device'
import { expect, test } from './support/test'

const HOUSEHOLD_COUNT = 500
const MAX_MOUNTED_ROW_COUNT = 40

/** Creates a user in "U10 Hornets" and "Room 12", each with one event. */
async function createTwoGroupFixture(backend: Backend) {
  const user = await backend.createUser()
  const team = await backend.createGroup(user)
  const classroom = await backend.createGroup(user, { name: 'Room 12' })
  await backend.createEvent(user, team.id, { title: 'Scrimmage' })
  await backend.createEvent(user, classroom.id, { title: 'Field trip' })
  return { user, team, classroom }
}

async function waitForStoredFeed(page: Page, groupId: string): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('["feed"'))))
    .toContainEqual(expect.stringContaining(groupId))
}

/** Leaves every later API request unanswered, while the device stays online. */
async function suspendRequests(page: Page, apiUrl: string): Promise<void> {
  await page.route(`${apiUrl}/**`, () => undefined)
}

test('a warm start shows the cached Home before any response', async ({ backend, openApp }) => {
  const { user, team } = await createTwoGroupFixture(backend)
  const page = await openApp({ user, groupId: team.id })
  await waitForStoredFeed(page, team.id)
  await suspendRequests(page, backend.url)

  await page.reload()

  await expect(getVisibleText(page, 'Scrimmage')).toBeVisible()
})

test('a group switch shows its Home before any response', async ({ backend, openApp }) => {
  const { user, team, classroom } = await createTwoGroupFixture(backend)
  const page = await openApp({ user, groupId: team.id })
  await waitForStoredFeed(page, classroom.id)
  await suspendRequests(page, backend.url)

  await page.getByRole('radio', { name: 'Room 12' }).click()

  await expect(getVisibleText(page, 'Field trip')).toBeVisible()
})

test('a directory of 500 households mounts only the rows near the viewport', async ({ backend, openApp }) => {
  const user = await backend.createUser()
  const group = await backend.createGroup(user)
  for (let index = 1; index < HOUSEHOLD_COUNT; index++) await backend.createMember(group, `Parent Number${index}`)
  const page = await openApp({ user, groupId: group.id })

  await openTab(page, 'Directory')

  const rows = page.getByRole('group', { name: /Number\d+ family/ })
  await expect(getVisibleText(page, `${HOUSEHOLD_COUNT} families`, { exact: true })).toBeVisible()
  await expect(rows.first()).toBeVisible()
  expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT)
})
