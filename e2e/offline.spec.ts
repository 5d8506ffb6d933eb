import type { Page } from '@playwright/test'

import { getTimeFromNow, TEST_PASSWORD, unwrapResponse, type Backend, type Schemas } from './support/backend'
import {
  getPushBanner,
  getVisibleText,
  openTab,
  pressDialogButton,
  restartOffline,
  setAirplaneMode,
} from './support/device'
import { expect, test } from './support/test'

async function createEventFixture(backend: Backend, input?: Partial<Schemas['EventInput']>) {
  const admin = await backend.createUser()
  const group = await backend.createGroup(admin)
  const member = await backend.createMember(group)
  const event = await backend.createEvent(admin, group.id, { title: 'vs. Blue Comets', ...input })
  const params = { path: { eventId: event.id } }
  const getGoingCount = async () =>
    (await unwrapResponse(admin.api.GET('/events/{eventId}', { params }))).rsvpCounts?.going
  const takeSpot = () => unwrapResponse(admin.api.PUT('/events/{eventId}/rsvp', { params, body: { answer: 'going' } }))
  return { admin, group, member, getGoingCount, takeSpot }
}

const getGoingButton = (page: Page) => page.getByRole('radio', { name: 'Going' })
const getPendingBadge = (page: Page) => getVisibleText(page, 'Pending', { exact: true })

async function replyGoingOffline(page: Page): Promise<void> {
  await getGoingButton(page).waitFor()
  await setAirplaneMode(page, true)
  await getGoingButton(page).click()
}

test(
  "an offline RSVP is pending, then confirmed, and the admin's count updates",
  { tag: '@acceptance-11' },
  async ({ backend, openApp }) => {
    const { admin, group, member } = await createEventFixture(backend)
    const adminPage = await openApp({ user: admin, groupId: group.id })
    await getVisibleText(adminPage, 'vs. Blue Comets').click()
    const page = await openApp({ user: member, groupId: group.id })

    await replyGoingOffline(page)

    await expect(getPendingBadge(page)).toBeVisible()
    await expect(page.getByText('You’re offline. 1 reply will send when you’re back.')).toBeVisible()
    await expect(adminPage.getByRole('tab', { name: /Going/ })).toContainText('0')

    await setAirplaneMode(page, false)

    await expect(getPendingBadge(page)).toBeHidden()
    await expect(getGoingButton(page)).toBeChecked()
    await expect(adminPage.getByRole('tab', { name: /Going/ })).toContainText('1')
  }
)

test('a cold start with no network shows the feed, schedule, directory and chat that were never opened', async ({
  backend,
  openApp,
}) => {
  // Schedule opens on the current month, which may not contain tomorrow.
  const { admin, group, member } = await createEventFixture(backend, { start: getTimeFromNow(120) })
  const { items: threads } = await unwrapResponse(
    admin.api.GET('/groups/{groupId}/threads', { params: { path: { groupId: group.id } } })
  )
  const path = { threadId: String(threads[0]?.id), messageId: crypto.randomUUID() }
  await unwrapResponse(
    admin.api.PUT('/threads/{threadId}/messages/{messageId}', {
      params: { path },
      body: { text: 'Gold jerseys today' },
    })
  )
  const page = await openApp({ user: member, groupId: group.id })
  const expectedTextByTab = [
    ['Home', 'vs. Blue Comets'],
    ['Schedule', 'vs. Blue Comets'],
    ['Directory', 'Nair family'],
    ['Chat', 'Gold jerseys today'],
  ] as const
  for (const queryName of ['feed', 'schedule', 'households', 'messages']) {
    await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain(`["${queryName}"`)
  }

  await restartOffline(page, backend.url)

  await expect(page.getByText('You’re offline.')).toBeVisible()
  for (const [tab, text] of expectedTextByTab) {
    await openTab(page, tab)
    await expect(getVisibleText(page, text)).toBeVisible()
  }
})

test('a pending RSVP survives a restart', async ({ backend, openApp }) => {
  const { group, member, getGoingCount } = await createEventFixture(backend)
  const page = await openApp({ user: member, groupId: group.id })
  await replyGoingOffline(page)

  await restartOffline(page, backend.url)
  await expect(getPendingBadge(page)).toBeVisible()
  await setAirplaneMode(page, false)

  await expect.poll(getGoingCount).toBe(1)
})

test('an RSVP for the last spot is held, not "Full", when its response is lost', async ({ backend, openApp }) => {
  const { group, member, getGoingCount } = await createEventFixture(backend, { spots: 1 })
  const page = await openApp({ user: member, groupId: group.id })
  await page.route('**/rsvp', (route) => route.fetch().then(() => route.abort('connectionreset')), { times: 1 })

  await Promise.all([page.waitForResponse('**/rsvp'), getGoingButton(page).click()])

  await expect(getPendingBadge(page)).toBeHidden()
  await expect(getGoingButton(page)).toBeChecked()
  await expect(page.getByRole('alert')).toBeHidden()
  expect(await getGoingCount()).toBe(1)
})

test('a queued RSVP that is refused reverts and shows the reason until it is dismissed', async ({
  backend,
  openApp,
}) => {
  const { group, member, takeSpot } = await createEventFixture(backend, { spots: 1 })
  const page = await openApp({ user: member, groupId: group.id })
  await replyGoingOffline(page)
  await takeSpot()

  await setAirplaneMode(page, false)

  await expect(page.getByRole('alert')).toContainText('Full')
  await expect(getGoingButton(page)).not.toBeChecked()
  await page.getByRole('button', { name: 'Dismiss' }).click()
  await expect(page.getByRole('alert')).toBeHidden()
})

test('after an offline sign-out, the next account gets none of the pushes, cache or queued writes', async ({
  backend,
  openApp,
}) => {
  const { admin, group, member, getGoingCount } = await createEventFixture(backend)
  const nextUser = await backend.createUser('Marcus Okafor')
  const nextGroup = await backend.createGroup(nextUser, { name: 'Room 12' })
  const page = await openApp({ user: member, groupId: group.id, push: 'granted' })
  await replyGoingOffline(page)
  await openTab(page, 'Profile')
  await page.getByRole('button', { name: 'Sign out' }).click()
  await pressDialogButton(page, 'Sign out')
  await page.getByRole('textbox', { name: 'Email' }).fill(nextUser.email)
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD)

  await setAirplaneMode(page, false)
  await Promise.all([page.waitForResponse('**/me/device'), page.getByRole('button', { name: 'Sign in' }).click()])
  await backend.createEvent(admin, group.id)
  await backend.createMember(nextGroup)

  await expect(getPushBanner(page)).toHaveAccessibleName(/Room 12/)
  await page.getByRole('button', { name: 'Dismiss push' }).click()
  await expect(getPushBanner(page)).toBeHidden()
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Hornets|Blue Comets/)
  expect(await getGoingCount()).toBe(0)
  expect((await member.api.GET('/me')).response.status).toBe(401)
})
