import { getTimeFromNow, unwrapResponse } from '../support/backend'
import { goBack, openTab, pressDialogButton, setAirplaneMode } from '../support/device'
import { test } from '../support/test'
import { captureScreen } from './captureScreen'

test('profile', async ({ backend, openApp }) => {
  const user = await backend.createUser()
  const group = await backend.createGroup(user)
  await backend.createGroup(user, { name: 'Room 12' })
  await backend.createMember(group)
  const page = await openApp({ user, groupId: group.id, push: 'firstRun' })
  await page.getByRole('dialog').waitFor()
  await captureScreen(page, 'profile-push-offer')
  await pressDialogButton(page, 'Not now')

  await openTab(page, 'Profile')
  await page.getByRole('heading', { name: user.displayName }).waitFor()
  await captureScreen(page, 'profile')
  await page.getByRole('button', { name: /^Reminders/ }).click()
  await captureScreen(page, 'profile-lead-time')
  await pressDialogButton(page, 'Close')

  await page.getByRole('button', { name: 'Edit profile' }).click()
  await captureScreen(page, 'profile-edit')
  await page.getByRole('button', { name: 'Cancel' }).click()

  await page.getByRole('button', { name: 'Notifications from U10 Hornets' }).click()
  await page.getByRole('switch', { name: 'Chat messages' }).click()
  await captureScreen(page, 'profile-group-notifications')
  await goBack(page)

  await page.getByRole('button', { name: 'Change password' }).click()
  await captureScreen(page, 'profile-change-password')
  await page.getByRole('button', { name: 'Cancel' }).click()

  await page.getByRole('button', { name: 'Help & FAQ' }).click()
  await page.getByRole('button', { name: 'Can another adult join my family?' }).click()
  await captureScreen(page, 'profile-help')
  await goBack(page)

  await page.getByRole('button', { name: 'Delete account' }).click()
  await captureScreen(page, 'profile-delete-account')
  await goBack(page)

  await setAirplaneMode(page, true)
  await captureScreen(page, 'profile-offline')
})

test('notifications', async ({ backend, openApp }) => {
  const user = await backend.createUser()
  const group = await backend.createGroup(user)
  const page = await openApp({ user, groupId: group.id, push: 'denied' })
  await page.getByRole('button', { name: /^Notifications/ }).click()
  await page.getByRole('heading', { name: 'You’re all caught up' }).waitFor()
  await captureScreen(page, 'notifications-empty')

  const member = await backend.createMember(group)
  await backend.createMember(group, 'Marcus Okafor')
  const event = await backend.createEvent(member, group.id, { title: 'vs. Blue Comets', type: 'game' })
  const change = { version: event.version, start: getTimeFromNow(25 * 60), end: getTimeFromNow(26 * 60) }
  await unwrapResponse(member.api.PATCH('/events/{eventId}', { params: { path: { eventId: event.id } }, body: change }))
  await page
    .getByRole('button', { name: /Blue Comets/ })
    .nth(1)
    .waitFor()
  await captureScreen(page, 'notifications')
})

test('offline', async ({ backend, openApp }) => {
  const user = await backend.createUser()
  const group = await backend.createGroup(user)
  const member = await backend.createMember(group)
  const event = await backend.createEvent(user, group.id, { location: 'Riverside Park, Field 2', spots: 1 })
  const page = await openApp({ user: member, groupId: group.id })
  await page.getByRole('radio', { name: 'Going' }).waitFor()
  await setAirplaneMode(page, true)
  await page.getByRole('radio', { name: 'Going' }).click()
  await captureScreen(page, 'offline-pending')

  const params = { path: { eventId: event.id } }
  await unwrapResponse(user.api.PUT('/events/{eventId}/rsvp', { params, body: { answer: 'going' } }))
  await setAirplaneMode(page, false)
  await page.getByRole('alert').waitFor()
  await captureScreen(page, 'offline-refused')
})
