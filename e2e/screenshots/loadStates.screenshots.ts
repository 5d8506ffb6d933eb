import type { Page } from '@playwright/test'

import { createChatFixture } from '../support/chat'
import { getVisibleText, goBack, openTab } from '../support/device'
import { createPost } from '../support/posts'
import { expect, test } from '../support/test'
import { captureScreen } from './captureScreen'

const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click()

interface LoadingScreen {
  name: string
  /** Matches the request of the screen's content. */
  urlPattern: string | RegExp
  openScreen: () => Promise<unknown>
}

/** Captures NAME-loading while the screen's request is held, and NAME-error after the request has failed. */
async function captureLoadStates(page: Page, { name, urlPattern, openScreen }: LoadingScreen): Promise<void> {
  let failRequests = () => {}
  const failureSignal = new Promise<void>((resolve) => (failRequests = resolve))
  await page.route(urlPattern, (route) => failureSignal.then(() => route.abort()))

  await openScreen()
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible()
  await captureScreen(page, `${name}-loading`)

  failRequests()
  await expect(page.getByRole('button', { name: 'Try again', exact: true })).toBeVisible()
  await captureScreen(page, `${name}-error`)
  await page.unroute(urlPattern)
}

/** Restarts the app without its cache, which the prefetch has filled. */
async function restartWithoutCache(page: Page): Promise<void> {
  await page.addInitScript(() =>
    Object.keys(localStorage).forEach((key) => key.startsWith('cubby.cache.') && localStorage.removeItem(key))
  )
  await page.goto('/')
}

test('load states of the tabs', async ({ backend, openApp }) => {
  const { admin, group } = await createChatFixture(backend)
  const page = await openApp({ user: admin, groupId: group.id })

  for (const [tab, name, urlPattern] of [
    ['Chat', 'chat-list', '**/groups/*/threads'],
    ['Directory', 'directory', '**/groups/*/households'],
    ['Profile', 'profile', '**/me'],
  ] as const) {
    const openScreen = () => restartWithoutCache(page).then(() => openTab(page, tab))
    await captureLoadStates(page, { name, urlPattern, openScreen })
  }
})

test('load states of the group’s screens', async ({ backend, openApp }) => {
  const { admin, member, group } = await createChatFixture(backend)
  await createPost(member, group.id, { text: 'Who has the team banner?' })
  const page = await openApp({ user: admin, groupId: group.id })

  await captureLoadStates(page, {
    name: 'post-comments',
    urlPattern: '**/posts/*/comments',
    openScreen: () => getVisibleText(page, 'Who has the team banner?').click(),
  })
  await goBack(page)

  await openTab(page, 'Directory')
  await captureLoadStates(page, {
    name: 'members',
    urlPattern: '**/groups/*/members',
    openScreen: () => pressButton(page, /^Members/),
  })
  await goBack(page)

  await pressButton(page, 'Edit my family')
  await captureLoadStates(page, {
    name: 'directory-add-adult',
    urlPattern: '**/household/invite',
    openScreen: () => pressButton(page, 'Add another adult'),
  })
})

test('load states of the account’s screens', async ({ backend, openApp }) => {
  const { admin, member, group } = await createChatFixture(backend)
  const page = await openApp({ user: member, groupId: group.id })

  await openTab(page, 'Profile')
  await captureLoadStates(page, {
    name: 'profile-group-notifications',
    urlPattern: '**/notification-preferences',
    openScreen: () => pressButton(page, 'Notifications from U10 Hornets'),
  })
  await captureLoadStates(page, {
    name: 'notifications',
    urlPattern: '**/me/notifications',
    openScreen: () => restartWithoutCache(page).then(() => pressButton(page, /^Notifications/)),
  })

  const otherGroup = await backend.createGroup(admin, { name: 'Room 12' })
  await captureLoadStates(page, {
    name: 'groups-join',
    urlPattern: '**/invites/*',
    openScreen: () => page.goto(otherGroup.inviteUrl ?? ''),
  })
})
