import { TEST_PASSWORD, unwrapResponse, type Schemas, type TestUser } from './support/backend'
import { openTab, pickFiles, pressDialogButton } from './support/device'
import { testTimeZone } from './support/environment'
import { expect, test as base } from './support/test'

/** `page` starts on the Profile tab of `user`, the admin of `group`. */
const test = base.extend<{ user: TestUser; group: Schemas['Group'] }>({
  user: async ({ backend }, use) => use(await backend.createUser()),
  group: async ({ backend, user }, use) => use(await backend.createGroup(user)),
  page: async ({ openApp, user, group }, use) => {
    const page = await openApp({ user, groupId: group.id })
    await openTab(page, 'Profile')
    await use(page)
  },
})

const getMe = (user: TestUser) => unwrapResponse(user.api.GET('/me'))

test('the name and photo can be changed', async ({ page, user }) => {
  await page.getByRole('button', { name: 'Edit profile' }).click()
  await page.getByRole('button', { name: 'Add photo' }).click()
  await pickFiles(page.getByRole('button', { name: 'Choose from library' }), 'mobile/assets/icon.png')
  await page.getByRole('textbox', { name: 'Your name' }).fill('Coach Dana')

  const [photoResponse] = await Promise.all([
    page.waitForResponse('**/uploads/**'),
    page.getByRole('button', { name: 'Save' }).click(),
  ])

  await expect(page.getByRole('heading', { name: 'Coach Dana' })).toBeVisible()
  expect(photoResponse.url()).toContain((await getMe(user)).photoUrl)
  expect(photoResponse.status()).toBe(200)
})

test("a launch sends the device's time zone", async ({ page, user }) => {
  await unwrapResponse(user.api.PATCH('/me', { body: { timeZone: 'Europe/Berlin' } }))

  await page.reload()

  await expect.poll(async () => (await getMe(user)).timeZone).toBe(testTimeZone)
})

test('choosing Spanish translates the app, lasts across a restart and reaches the server', async ({ page, user }) => {
  await page.getByRole('button', { name: /^Language/ }).click()
  await page.getByRole('radio', { name: 'Español' }).click()
  await expect(page.getByRole('tab', { name: 'Perfil' })).toBeVisible()
  await expect.poll(async () => (await getMe(user)).language).toBe('es')

  await page.reload()

  await expect(page.getByRole('tab', { name: 'Inicio' })).toBeVisible()
})

test("a group's notification toggles are saved", async ({ page, user, group }) => {
  await page.getByRole('button', { name: 'Notifications from U10 Hornets' }).click()

  await page.getByRole('switch', { name: 'Chat messages' }).uncheck()
  await page.getByRole('switch', { name: 'Reminders' }).uncheck()

  const params = { path: { groupId: group.id } }
  await expect
    .poll(() => unwrapResponse(user.api.GET('/groups/{groupId}/notification-preferences', { params })))
    .toEqual({ chat: false, posts: true, events: true, reminders: false, members: true })
})

test('changing the password needs the current one', async ({ page, user, backend }) => {
  await page.getByRole('button', { name: 'Change password' }).click()
  await page.getByRole('textbox', { name: 'New password' }).fill('a brand new password')
  await page.getByRole('textbox', { name: 'Current password' }).fill('not the password')
  await page.getByRole('button', { name: 'Save password' }).click()
  await expect(page.getByText('That isn’t your current password')).toBeVisible()

  await page.getByRole('textbox', { name: 'Current password' }).fill(TEST_PASSWORD)
  await page.getByRole('button', { name: 'Save password' }).click()

  await expect(page.getByText('Password changed')).toBeVisible()
  expect((await backend.logIn(user.email, 'a brand new password')).id).toBe(user.id)
})

test('the last admin promotes a member and then deletes the account', async ({ page, user, group, backend }) => {
  const member = await backend.createMember(group)
  await page.getByRole('button', { name: 'Delete account' }).click()
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled()

  await page.getByRole('button', { name: /Choose a new organizer/ }).click()
  await page.getByRole('radio', { name: member.displayName }).click()
  await pressDialogButton(page, 'Make organizer and continue')
  await page.getByRole('button', { name: 'Delete my account' }).click()
  await pressDialogButton(page, 'Delete')

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible()
  await expect(backend.logIn(user.email, TEST_PASSWORD)).rejects.toThrow('invalid_credentials')
  expect((await unwrapResponse(member.api.GET('/groups'))).items).toMatchObject([{ role: 'admin', memberCount: 1 }])
})

test('the diagnostic email is addressed to support, with the version and a log free of user data', async ({
  page,
  user,
  group,
}) => {
  await page.getByRole('button', { name: 'Help & FAQ' }).click()

  await page.getByRole('button', { name: 'Send diagnostic report' }).click()

  const draft = await page.getByRole('dialog', { name: 'Mail' }).innerText()
  expect(draft).toMatch(/To: support@cubby\.example.*App version: \d+\.\d+\.\d+.*GET \/groups 200/s)
  for (const value of [user.token, user.email, user.displayName, group.id, group.name])
    expect(draft).not.toContain(value)
})
