import type { Page } from '@playwright/test'

import { devStorageKeys } from '../mobile/dev/devStorageKeys'
import { unwrapResponse } from './support/backend'
import { getPushBanner, getVisibleText, goBack, pressDialogButton } from './support/device'
import { expect, test } from './support/test'

function getGroupChip(page: Page, name: string) {
  return page.getByRole('radio', { name })
}

test(
  'an invited parent lands on Home, and the "joined" alert opens that Home for the admin',
  { tag: '@acceptance-2' },
  async ({ backend, openApp }) => {
    const admin = await backend.createUser()
    const group = await backend.createGroup(admin)
    const otherGroup = await backend.createGroup(admin, { name: 'Room 12' })
    const adminPage = await openApp({ user: admin, groupId: otherGroup.id, push: 'granted' })

    const page = await openApp({ user: await backend.createUser('Priya Nair'), url: group.inviteUrl })
    await page.getByRole('textbox', { name: 'Family name' }).fill('Nair family')
    await page.getByRole('button', { name: 'Join group' }).click()
    await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible()
    await expect(getGroupChip(page, 'U10 Hornets')).toBeChecked()

    await expect(getPushBanner(adminPage)).toHaveAccessibleName(/U10 Hornets.*Priya Nair joined/)
    await getPushBanner(adminPage).click()

    await expect(adminPage.getByRole('tab', { name: 'Home', selected: true })).toBeVisible()
    await expect(getGroupChip(adminPage, 'U10 Hornets')).toBeChecked()
  }
)

test('accepting the offer on the first Home registers the device for pushes', async ({ backend, openApp }) => {
  const admin = await backend.createUser()
  const group = await backend.createGroup(admin)
  const page = await openApp({ user: admin, groupId: group.id, push: 'firstRun' })

  await Promise.all([page.waitForResponse('**/me/device'), pressDialogButton(page, 'Turn on notifications')])
  await backend.createMember(group)

  await expect(getPushBanner(page)).toBeVisible()
})

test('a cold start from a push opens its target in its group, and the next launch does not', async ({
  backend,
  openApp,
}) => {
  const user = await backend.createUser()
  const groupA = await backend.createGroup(user)
  const groupB = await backend.createGroup(user, { name: 'Room 12' })
  const event = await backend.createEvent(user, groupB.id, { title: 'Field trip' })
  const page = await openApp({ user, groupId: groupA.id })
  await expect(getGroupChip(page, 'U10 Hornets')).toBeChecked()
  const pushData = {
    notificationId: event.id,
    groupId: groupB.id,
    kind: 'event',
    targetType: 'event',
    targetId: event.id,
  }

  await page.evaluate(({ key, json }) => localStorage.setItem(key, json), {
    key: devStorageKeys.launchPush,
    json: JSON.stringify(pushData),
  })
  await page.reload()

  await expect(page.getByRole('heading', { name: 'Event', exact: true })).toBeVisible()
  await expect(page.getByRole('heading', { name: 'Field trip' })).toBeVisible()
  await goBack(page)
  await expect(getGroupChip(page, 'Room 12')).toBeChecked()

  await page.reload()

  await expect(getGroupChip(page, 'Room 12')).toBeChecked()
  await expect(page.getByRole('heading', { name: 'Event', exact: true })).toBeHidden()
})

test('tapping a change notice shows the new value although the socket missed it', async ({ backend, openApp }) => {
  const admin = await backend.createUser()
  const group = await backend.createGroup(admin)
  const member = await backend.createMember(group)
  const page = await openApp({ user: member, groupId: group.id, push: 'granted' })
  await page.routeWebSocket(/\/ws\?/, () => {})
  await page.reload()
  const event = await backend.createEvent(admin, group.id, { location: 'Riverside Park' })
  await getPushBanner(page).click()
  await expect(getVisibleText(page, 'Riverside Park')).toBeVisible()

  const body = { version: event.version, location: 'Maple Middle School' }
  await unwrapResponse(admin.api.PATCH('/events/{eventId}', { params: { path: { eventId: event.id } }, body }))
  await getPushBanner(page).click()

  await expect(getVisibleText(page, 'Maple Middle School')).toBeVisible()
})

test("the bell's list opens a notification's target and clears the unread count", async ({ backend, openApp }) => {
  const admin = await backend.createUser()
  const group = await backend.createGroup(admin)
  const member = await backend.createMember(group)
  await backend.createEvent(admin, group.id, { title: 'vs. Blue Comets' })
  const page = await openApp({ user: member, groupId: group.id, push: 'denied' })

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click()
  await page.getByRole('button', { name: /U10 Hornets.*Blue Comets/ }).click()

  await expect(page.getByRole('heading', { name: 'vs. Blue Comets' })).toBeVisible()
  await goBack(page)
  await goBack(page)
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible()
})
