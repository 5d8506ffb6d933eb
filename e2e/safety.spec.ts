import { unwrapResponse } from './support/backend'
import { createChatFixture, createMessage, getMessage, openMessageMenu, openThread } from './support/chat'
import { getVisibleText, goBack, openTab, pressDialogButton } from './support/device'
import { expect, test } from './support/test'

test('an admin removes a message that a member reported', async ({ backend, openApp }) => {
  const { admin, member, group, thread } = await createChatFixture(backend)
  await createMessage(await backend.createMember(group, 'Rex Barlow'), thread.id, 'Cheap watches')
  const adminPage = await openApp({ user: admin, groupId: group.id })
  const memberPage = await openApp({ user: member, groupId: group.id })
  await openThread(memberPage)
  await openMessageMenu(memberPage, 'Cheap watches')
  await pressDialogButton(memberPage, 'Report message')
  await memberPage.getByRole('radio', { name: 'Spam or a scam' }).click()
  await memberPage.getByRole('button', { name: 'Send report' }).click()

  await openTab(adminPage, 'Directory')
  await adminPage.getByRole('button', { name: '1 report needs your review' }).click()
  await expect(getVisibleText(adminPage, 'Cheap watches')).toBeVisible()
  await adminPage.getByRole('button', { name: 'Remove content' }).click()
  await pressDialogButton(adminPage, 'Remove content')

  await expect(getVisibleText(adminPage, 'Nothing to review')).toBeVisible()
  await expect(getVisibleText(memberPage, 'No messages yet')).toBeVisible()
})

test("blocking hides a member's messages", async ({ backend, openApp }) => {
  const { admin, member, group, thread } = await createChatFixture(backend)
  await createMessage(member, thread.id, 'Cheap watches')
  const page = await openApp({ user: admin, groupId: group.id })
  await openThread(page)

  await openMessageMenu(page, 'Cheap watches')
  await pressDialogButton(page, 'Block Priya Nair')
  await pressDialogButton(page, 'Block')

  await expect(getVisibleText(page, 'No messages yet')).toBeVisible()
})

test("unblocking shows a member's messages again", async ({ backend, openApp }) => {
  const { admin, member, group, thread } = await createChatFixture(backend)
  await createMessage(member, thread.id, 'Sorry about that')
  await unwrapResponse(admin.api.PUT('/me/blocks/{userId}', { params: { path: { userId: member.id } } }))
  const page = await openApp({ user: admin, groupId: group.id })
  await openTab(page, 'Profile')
  await page.getByRole('button', { name: 'Blocked members' }).click()

  await page.getByRole('button', { name: 'Unblock Priya Nair' }).click()
  await pressDialogButton(page, 'Unblock')

  await expect(getVisibleText(page, 'You haven’t blocked anyone')).toBeVisible()
  await goBack(page)
  await openThread(page)
  await expect(getMessage(page, 'Sorry about that')).toBeVisible()
})
