import type { Page } from '@playwright/test'

import { unwrapResponse, type Backend } from '../support/backend'
import { createMessage, createThread } from '../support/chat'
import { getVisibleText, goBack, openTab } from '../support/device'
import { createComment, createPost } from '../support/posts'
import { test } from '../support/test'
import { captureScreen } from './captureScreen'
import { captureText } from './captureText'

const GROUP_NAME = 'Maple Elementary Fourth Grade Parent Volunteers and Sponsors'
const ADMIN_NAME = 'Alexandria Featherstonehaugh-Montgomery de la Fuente y Ortiz'
const MEMBER_NAME = 'Bartholomew Wolfeschlegelsteinhausen-Bergerdorff de la Torre'
const HOUSEHOLD_NAME = 'Abernathy-Wolfeschlegelsteinhausen and Bergerdorff de la Paz'
const THREAD_TITLE = 'End of season party planning, decorations and coach presents'
const OTHER_MEMBER_NAMES = ['Priya Nair', 'Marcus Okafor', 'Lucía García', 'Wei Chen', 'Sam Ortiz', 'Jo Kim', 'Ana Roy']

const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click()

/** Creates a group of nine households in which the group, the admin and one member have 60-character names. */
async function createLongNameGroup(backend: Backend) {
  const admin = await backend.createUser(ADMIN_NAME)
  const group = await backend.createGroup(admin, { name: GROUP_NAME })
  const member = await backend.createMember(group, MEMBER_NAME, {
    name: HOUSEHOLD_NAME,
    children: ['Maximiliana', 'Christopher', 'Evangeline', 'Bo'].map((name) => ({ name })),
    phone: '202-555-0177',
    email: 'bartholomew.wolfeschlegelsteinhausen@maple-elementary.example.com',
    sharePhone: true,
    shareEmail: true,
  })
  for (const name of OTHER_MEMBER_NAMES) await backend.createMember(group, name)
  return { admin, member, group, params: { path: { groupId: group.id } } }
}

test('long names of members', async ({ backend, openApp }) => {
  const { admin, member, group, params } = await createLongNameGroup(backend)
  await unwrapResponse(admin.api.PATCH('/groups/{groupId}', { params, body: { privacy: 'adminApproval' } }))
  await backend.createMember(group, 'Maximiliana Featherstonehaugh-Okafor de la Fuente y Mendozas')
  const page = await openApp({ user: admin, groupId: group.id })

  await openTab(page, 'Directory')
  await page.getByRole('searchbox').fill('Evangeline')
  await captureText(page, HOUSEHOLD_NAME, 'long-directory')
  await pressButton(page, /^Invite/)
  await captureText(page, 'Share invite link', 'long-invite')
  await goBack(page)
  await pressButton(page, /^Members/)
  await captureText(page, 'Approve', 'long-members-request')
  await pressButton(page, 'Leave group')
  await captureText(page, 'Choose a new organizer', 'long-members-last-admin')

  const memberPage = await openApp({ user: member, groupId: group.id })
  await openTab(memberPage, 'Directory')
  await pressButton(memberPage, /^Members/)
  await captureText(memberPage, '9 members', 'long-members')
})

test('long names in conversations', async ({ backend, openApp }) => {
  const { admin, member, group } = await createLongNameGroup(backend)
  const thread = await createThread(admin, group.id, THREAD_TITLE)
  for (let index = 0; index < 12; index++) await createMessage(member, thread.id, 'I can bring the folding tables.')
  const options = ['The picnic shelter beside the north parking lot at Riverside', 'School gym']
  const post = await createPost(member, group.id, { text: 'Where should we meet?', poll: { options, multi: false } })
  await createComment(admin, post.id, 'Either works for us.')
  await createComment(member, post.id, 'I’ll book it on Friday.')
  const page = await openApp({ user: admin, groupId: group.id })

  await getVisibleText(page, 'Where should we meet?').click()
  await captureText(page, 'Where should we meet?', 'long-post')
  await page.getByText('I’ll book it on Friday.').scrollIntoViewIfNeeded()
  await captureScreen(page, 'long-post-comments')
  await goBack(page)
  await openTab(page, 'Chat')
  await captureText(page, THREAD_TITLE, 'long-chat-list')
  await pressButton(page, /^Notifications/)
  await captureText(page, 'Where should we meet?', 'long-notifications')
})

test('long names in the profile', async ({ backend, openApp }) => {
  const { admin, member, group, params } = await createLongNameGroup(backend)
  const body = { targetType: 'member', targetId: member.id, reason: 'childSafety' } as const
  await unwrapResponse(admin.api.POST('/groups/{groupId}/reports', { params, body }))
  await unwrapResponse(admin.api.PUT('/me/blocks/{userId}', { params: { path: { userId: member.id } } }))
  const page = await openApp({ user: admin, groupId: group.id })

  await openTab(page, 'Profile')
  await captureText(page, ADMIN_NAME, 'long-profile')
  await pressButton(page, 'Blocked members')
  await captureText(page, MEMBER_NAME, 'long-blocked')
  await goBack(page)
  await openTab(page, 'Directory')
  await pressButton(page, /report/)
  await captureText(page, MEMBER_NAME, 'long-reports')
})
