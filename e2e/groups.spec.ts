import type { Page } from '@playwright/test'

import { createUniqueEmail, TEST_PASSWORD, unwrapResponse, type Backend } from './support/backend'
import { getVisibleText, openTab, pressDialogButton } from './support/device'
import { expect, test } from './support/test'

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name })

async function expectHome(page: Page, groupName: string): Promise<void> {
  await expect(page.getByRole('radio', { name: groupName })).toBeChecked()
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true')
}

async function createAccount(page: Page, displayName: string): Promise<void> {
  await getButton(page, 'Create an account').click()
  await page.getByRole('textbox', { name: 'Your name' }).fill(displayName)
  await page.getByRole('textbox', { name: 'Email' }).fill(createUniqueEmail())
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD)
  await getButton(page, 'Create account').click()
}

async function openMembers(page: Page): Promise<void> {
  await openTab(page, 'Directory')
  await getButton(page, 'Members').click()
}

async function createJoinRequest(backend: Backend) {
  const admin = await backend.createUser()
  const group = await backend.createGroup(admin, { privacy: 'adminApproval' })
  return { admin, group, joiner: await backend.createMember(group, 'Priya Nair') }
}

test('a new account creates its first group and sees an empty Home', { tag: '@acceptance-1' }, async ({ openApp }) => {
  const page = await openApp()
  await createAccount(page, 'Dana Whitfield')
  await expect(page.getByText('Create a group or open an invite link')).toBeVisible()

  await getButton(page, 'Create group').click()
  await page.getByLabel('Group name').fill('U10 Hornets')
  await getButton(page, 'Create group').click()

  await expectHome(page, 'U10 Hornets')
  await expect(page.getByText('Nothing coming up')).toBeVisible()
})

test('an invite link survives sign-up and leads to Home', { tag: '@acceptance-2' }, async ({ backend, openApp }) => {
  const admin = await backend.createUser()
  const group = await backend.createGroup(admin)
  const page = await openApp({ url: group.inviteUrl })

  await createAccount(page, 'Priya Nair')
  await page.getByLabel('Family name').fill('Nair family')
  await page.getByLabel('First name of child 1').fill('Anaya')
  await getButton(page, 'Join group').click()

  await expectHome(page, 'U10 Hornets')
  const { items } = await unwrapResponse(
    admin.api.GET('/groups/{groupId}/households', { params: { path: { groupId: group.id } } })
  )
  expect(items).toContainEqual(
    expect.objectContaining({ name: 'Nair family', children: [expect.objectContaining({ name: 'Anaya' })] })
  )
})

test('an existing member who opens the invite link lands on Home', async ({ backend, openApp }) => {
  const group = await backend.createGroup(await backend.createUser())
  const member = await backend.createMember(group)

  const page = await openApp({ user: member, url: group.inviteUrl })

  await expectHome(page, 'U10 Hornets')
})

test('a second adult joins an existing household with its code', async ({ backend, openApp }) => {
  const group = await backend.createGroup(await backend.createUser())
  const firstAdult = await backend.createMember(group, 'Lucía García')
  const { code } = await unwrapResponse(
    firstAdult.api.POST('/groups/{groupId}/household/invite', { params: { path: { groupId: group.id } } })
  )
  const page = await openApp({ user: await backend.createUser('Andrés García') })

  await getButton(page, 'Join with a code').click()
  await page.getByLabel('Invite code').fill(code.toLowerCase())
  await getButton(page, 'Continue').click()
  await getButton(page, 'Join group').click()

  await openTab(page, 'Directory')
  await expect(page.getByRole('group', { name: 'García family' })).toContainText('Lucía García and Andrés García')
})

test('one tap switches the group', async ({ backend, openApp }) => {
  const user = await backend.createUser()
  const firstGroup = await backend.createGroup(user)
  await backend.createMember(await backend.createGroup(user, { name: 'Room 12' }), 'Marcus Okafor')
  const page = await openApp({ user, groupId: firstGroup.id })
  await openTab(page, 'Directory')

  await page.getByRole('radio', { name: 'Room 12' }).click()

  await expect(page.getByRole('group', { name: 'Okafor family' })).toBeVisible()
})

test('an unshared phone shows no number and no Call button', { tag: '@acceptance-8' }, async ({ backend, openApp }) => {
  const admin = await backend.createUser()
  const group = await backend.createGroup(admin)
  await backend.createMember(group, 'Priya Nair', { phone: '202-555-0132', sharePhone: false })
  await backend.createMember(group, 'Marcus Okafor', { phone: '202-555-0177', sharePhone: true })
  const page = await openApp({ user: admin, groupId: group.id })

  await openTab(page, 'Directory')

  await expect(getButton(page, 'Call Okafor family')).toBeVisible()
  await expect(page.getByRole('group', { name: 'Nair family' })).not.toContainText('0132')
  await expect(getButton(page, 'Call Nair family')).toBeHidden()
})

test('switching a share toggle off removes the Call button live', async ({ backend, openApp }) => {
  const admin = await backend.createUser()
  const group = await backend.createGroup(admin)
  const member = await backend.createMember(group, 'Priya Nair', { phone: '202-555-0132', sharePhone: true })
  const adminPage = await openApp({ user: admin, groupId: group.id })
  await openTab(adminPage, 'Directory')
  await expect(getButton(adminPage, 'Call Nair family')).toBeVisible()
  const memberPage = await openApp({ user: member, groupId: group.id })

  await openTab(memberPage, 'Directory')
  await getButton(memberPage, 'Edit my family').click()
  await memberPage.getByRole('switch', { name: 'Share phone' }).click()
  await getButton(memberPage, 'Save changes').click()

  await expect(getButton(adminPage, 'Call Nair family')).toBeHidden()
})

test('an approval ends the waiting screen live', async ({ backend, openApp }) => {
  const { admin, group, joiner } = await createJoinRequest(backend)
  const joinerPage = await openApp({ user: joiner, url: group.inviteUrl })
  await expect(joinerPage.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible()
  const adminPage = await openApp({ user: admin, groupId: group.id })

  await openMembers(adminPage)
  await getButton(adminPage, 'Approve Priya Nair').click()

  await expectHome(joinerPage, 'U10 Hornets')
})

test('a declined joiner is told so live', async ({ backend, openApp }) => {
  const { admin, group, joiner } = await createJoinRequest(backend)
  const joinerPage = await openApp({ user: joiner, url: group.inviteUrl })
  await expect(joinerPage.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible()
  const adminPage = await openApp({ user: admin, groupId: group.id })

  await openMembers(adminPage)
  await getButton(adminPage, 'Decline Priya Nair').click()
  await pressDialogButton(adminPage, 'Decline')

  await expect(joinerPage.getByText('Your request wasn’t approved')).toBeVisible()
})

test('a removed member returns to the Group Picker live', async ({ backend, openApp }) => {
  const admin = await backend.createUser()
  const group = await backend.createGroup(admin)
  const memberPage = await openApp({ user: await backend.createMember(group, 'Priya Nair'), groupId: group.id })
  await expectHome(memberPage, 'U10 Hornets')
  const adminPage = await openApp({ user: admin, groupId: group.id })

  await openMembers(adminPage)
  await getButton(adminPage, 'Options for Priya Nair').click()
  await pressDialogButton(adminPage, 'Remove from group')
  await pressDialogButton(adminPage, 'Remove from group')

  await expect(getVisibleText(memberPage, 'Create a group or open an invite link')).toBeVisible()
})

test('the last admin promotes a member and leaves', async ({ backend, openApp }) => {
  const admin = await backend.createUser()
  const group = await backend.createGroup(admin)
  const member = await backend.createMember(group, 'Priya Nair')
  const page = await openApp({ user: admin, groupId: group.id })

  await openMembers(page)
  await getButton(page, 'Leave group').click()
  await page.getByRole('radio', { name: 'Priya Nair' }).click()
  await pressDialogButton(page, 'Make organizer and continue')
  await pressDialogButton(page, 'Leave group')

  await expect(page.getByText('Create a group or open an invite link')).toBeVisible()
  const memberView = await unwrapResponse(
    member.api.GET('/groups/{groupId}', { params: { path: { groupId: group.id } } })
  )
  expect(memberView).toMatchObject({ role: 'admin', memberCount: 1 })
})
