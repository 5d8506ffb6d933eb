import type { Page } from '@playwright/test'

import { unwrapResponse, type Backend } from '../support/backend'
import { goBack, openTab, pickFiles, pressDialogButton } from '../support/device'
import { expect, test } from '../support/test'
import { captureScreen } from './captureScreen'
import { captureText } from './captureText'

const LONG_GROUP_NAME = 'Maple Elementary Fourth Grade Parent Volunteers and Helpers'

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name })

async function createTeam(backend: Backend) {
  const admin = await backend.createUser()
  const group = await backend.createGroup(admin, { description: 'Spring soccer' })
  const member = await backend.createMember(group, 'Lucía García', {
    children: [{ name: 'Mateo' }],
    phone: '202-555-0132',
    email: 'lucia@example.com',
    sharePhone: true,
    shareEmail: true,
  })
  await backend.createMember(group, 'Priya Nair', {
    children: [{ name: 'Anaya' }],
    email: 'priya@example.com',
    shareEmail: true,
  })
  await backend.createMember(group, 'Maximiliana Featherstonehaugh-Okafor', {
    children: [{ name: 'Theo' }, { name: 'Zuri' }],
    phone: '202-555-0177',
    sharePhone: true,
  })
  return { admin, member, group }
}

test('first group', async ({ backend, openApp }) => {
  const page = await openApp({ user: await backend.createUser() })
  await captureText(page, 'Create a group or open an invite link', 'groups-picker-empty')

  await getButton(page, 'Join with a code').click()
  await page.getByLabel('Invite code').fill('ABCDE 23456')
  await getButton(page, 'Continue').click()
  await captureText(page, 'No group has this code', 'groups-code-invalid')
  await goBack(page)

  await getButton(page, 'Create group').click()
  await captureText(page, 'Who can join', 'groups-create')
  await getButton(page, 'Create group').click()
  await captureText(page, 'Give your group a name', 'groups-create-invalid')
  await page.getByLabel('Group name').fill('U10 Hornets')
  await getButton(page, 'Create group').click()

  await captureText(page, 'Nothing coming up', 'groups-new-home')
  await openTab(page, 'Directory')
  await captureText(page, 'It’s just your family so far', 'directory-empty')
  await getButton(page, 'Invite families').click()
  await captureText(page, 'Share invite link', 'groups-invite')
})

test('group picker', async ({ backend, openApp }) => {
  const { admin, member, group } = await createTeam(backend)
  await backend.createGroup(member, { name: LONG_GROUP_NAME })
  await backend.joinGroup(member, await backend.createGroup(admin, { name: 'Pack 41', privacy: 'adminApproval' }))
  const page = await openApp({ user: member, groupId: group.id })

  await getButton(page, 'All groups').click()
  await captureText(page, 'Waiting for approval', 'groups-picker')
  await getButton(page, /^Pack 41/).click()
  await captureText(page, 'Withdraw request', 'groups-waiting')
})

test('group picker before its list arrives', async ({ backend, openApp }) => {
  const page = await openApp({ user: await backend.createUser() })
  await page.route('**/groups', () => {})
  await page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => key.startsWith('cubby.cache.') && localStorage.removeItem(key))
  )
  await page.reload()
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible()
  await captureScreen(page, 'groups-picker-loading')

  await page.route('**/groups', (route) => route.abort())
  await page.reload()
  await captureText(page, 'We couldn’t load this', 'groups-picker-error')
})

test('edit group', async ({ backend, openApp }) => {
  const admin = await backend.createUser()
  const group = await backend.createGroup(admin, {
    name: LONG_GROUP_NAME,
    description: 'Field trips and class parties',
  })
  const page = await openApp({ user: admin, groupId: group.id })

  await getButton(page, 'Edit group').click()
  await getButton(page, 'Add photo').click()
  await pickFiles(getButton(page, 'Choose from library'), 'mobile/assets/icon.png')
  await captureText(page, 'Change photo', 'groups-edit')
  await getButton(page, 'Save changes').click()
  await captureText(page, 'Nothing coming up', 'groups-photo-banner')
})

test('join', async ({ backend, openApp }) => {
  const { admin, member, group } = await createTeam(backend)
  const classGroup = await backend.createGroup(admin, {
    name: 'Room 12',
    description: 'Ms. Alvarez’s class',
    privacy: 'adminApproval',
  })
  const page = await openApp({ user: member, url: classGroup.inviteUrl })
  await captureText(page, 'Ask to join', 'groups-join')
  await page.getByRole('switch', { name: 'Share email' }).scrollIntoViewIfNeeded()
  await captureScreen(page, 'groups-join-contact')

  const householdInvite = await unwrapResponse(
    member.api.POST('/groups/{groupId}/household/invite', { params: { path: { groupId: group.id } } })
  )
  const adultPage = await openApp({ user: await backend.createUser('Andrés García'), url: householdInvite.url })
  await captureText(adultPage, 'You’re joining as part of', 'groups-join-adult')
  await adultPage.goto('/join/ABCDE23456')
  await captureText(adultPage, 'This invite no longer works', 'groups-join-invalid')
})

test('directory', async ({ backend, openApp }) => {
  const { admin, member, group } = await createTeam(backend)
  await backend.joinGroup(member, await backend.createGroup(admin, { name: 'Room 12' }))
  await backend.createGroup(member, { name: LONG_GROUP_NAME })
  const page = await openApp({ user: await backend.createMember(group, 'Marcus Reed'), groupId: group.id })
  await openTab(page, 'Directory')
  await captureText(page, 'García family', 'directory')
  await page.getByRole('searchbox').fill('Smith')
  await captureText(page, 'No families match', 'directory-no-results')

  const memberPage = await openApp({ user: member, groupId: group.id })
  await openTab(memberPage, 'Directory')
  await captureText(memberPage, 'Nair family', 'directory-several-groups')
  await getButton(memberPage, 'Edit my family').click()
  await captureText(memberPage, 'Add a child', 'directory-edit-family')
  await getButton(memberPage, 'Add another adult').click()
  await captureText(memberPage, 'Join our family', 'directory-add-adult')
})

test('members', async ({ backend, openApp }) => {
  const { admin, group } = await createTeam(backend)
  await unwrapResponse(
    admin.api.PATCH('/groups/{groupId}', {
      params: { path: { groupId: group.id } },
      body: { privacy: 'adminApproval' },
    })
  )
  await backend.createMember(group, 'Jordan Kim')
  const page = await openApp({ user: admin, groupId: group.id })

  await openTab(page, 'Directory')
  await captureText(page, '1 person wants to join', 'directory-join-request')
  await getButton(page, 'Members').click()
  await captureText(page, 'Jordan Kim', 'members')
  await getButton(page, 'Leave group').click()
  await page.getByRole('radio', { name: 'Priya Nair' }).click()
  await captureScreen(page, 'members-last-admin')
  await pressDialogButton(page, 'Close')
  await getButton(page, 'Approve Jordan Kim').click()
  await captureText(page, 'Jordan Kim is in', 'members-approved')
})
