import type { Page } from '@playwright/test'

import { unwrapResponse } from '../support/backend'
import { createChatFixture } from '../support/chat'
import { openTab, setAirplaneMode } from '../support/device'
import { test } from '../support/test'
import { captureScreen } from './captureScreen'
import { captureText } from './captureText'

const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click()

test('sign-in without a connection', async ({ openApp }) => {
  const page = await openApp()
  await page.getByRole('textbox', { name: 'Email' }).fill('dana@example.com')
  await page.getByLabel('Password', { exact: true }).fill('a long password')
  await setAirplaneMode(page, true)
  await pressButton(page, 'Sign in')
  await page.getByRole('alert').scrollIntoViewIfNeeded()
  await captureScreen(page, 'auth-sign-in-offline')
})

test('invalid family details', async ({ backend, openApp }) => {
  const { member, group } = await createChatFixture(backend)
  const page = await openApp({ user: member, groupId: group.id })
  await openTab(page, 'Directory')
  await setAirplaneMode(page, true)
  await captureText(page, 'You’re offline', 'directory-offline')
  await pressButton(page, 'Edit my family')
  await captureText(page, 'Saving needs a connection', 'directory-edit-family-offline')
  await setAirplaneMode(page, false)

  await page.getByRole('textbox', { name: 'Family name' }).clear()
  await page.getByRole('textbox', { name: /^Email/ }).fill('priya@')
  await pressButton(page, 'Save changes')
  await captureText(page, 'Enter your family’s name', 'directory-edit-family-errors')
})

test('refused settings', async ({ backend, openApp }) => {
  const { member, group } = await createChatFixture(backend)
  const page = await openApp({ user: member, groupId: group.id })
  await openTab(page, 'Profile')
  await pressButton(page, 'Change password')
  await page.getByLabel('Current password').fill('not the password')
  await page.getByLabel('New password').fill('a longer password')
  await pressButton(page, 'Save password')
  await captureText(page, 'That isn’t your current password', 'profile-change-password-refused')

  await page.goto('/')
  await openTab(page, 'Profile')
  await pressButton(page, 'Notifications from U10 Hornets')
  await page.getByRole('switch', { name: 'Chat messages' }).waitFor()
  await page.route('**/notification-preferences', (route) => route.abort())
  await page.getByRole('switch', { name: 'Chat messages' }).click()
  await captureText(page, 'Can’t reach Cubby', 'profile-group-notifications-refused')
})

test('declined join request', async ({ backend, openApp }) => {
  const admin = await backend.createUser()
  const group = await backend.createGroup(admin, { privacy: 'adminApproval' })
  const user = await backend.createMember(group)
  const page = await openApp({ user, url: group.inviteUrl })
  await page.getByRole('button', { name: 'Withdraw request' }).waitFor()

  const params = { path: { groupId: group.id, userId: user.id } }
  await unwrapResponse(admin.api.DELETE('/groups/{groupId}/members/{userId}', { params }))
  await captureText(page, 'Your request wasn’t approved', 'groups-declined')
})
