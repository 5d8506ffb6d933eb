import { unwrapResponse, type Schemas } from '../support/backend'
import { createChatFixture, createMessage } from '../support/chat'
import { goBack, openTab, pressDialogButton } from '../support/device'
import { test } from '../support/test'
import { captureText } from './captureText'

test('safety reports', async ({ backend, openApp }) => {
  const { admin, member, group, thread } = await createChatFixture(backend)
  const author = await backend.createMember(group, 'Rex Barlow')
  const params = { path: { groupId: group.id } }
  const createReport = (body: Schemas['ReportInput']) =>
    unwrapResponse(member.api.POST('/groups/{groupId}/reports', { params, body }))
  const page = await openApp({ user: admin, groupId: group.id })
  await openTab(page, 'Directory')
  await page.getByRole('button', { name: /^Members/ }).click()
  await page.getByRole('button', { name: 'Reports' }).click()
  await captureText(page, 'Nothing to review', 'safety-reports-empty')

  const message = await createMessage(author, thread.id, 'Designer watches, 90% off, today only. Message me.')
  await createReport({ targetType: 'member', targetId: author.id, reason: 'childSafety' })
  await createReport({ targetType: 'message', targetId: message.id, reason: 'spam', note: 'Third time this week.' })
  await captureText(page, 'Third time this week.', 'safety-reports')

  await goBack(page)
  await page.getByRole('button', { name: 'Options for Rex Barlow' }).click()
  await captureText(page, 'Report member', 'safety-member-menu')

  await pressDialogButton(page, 'Report member')
  await page.getByRole('button', { name: 'Send report' }).click()
  await captureText(page, 'Choose a reason', 'safety-report-form-error')

  await page.getByRole('radio', { name: 'A child’s safety' }).click()
  await captureText(page, 'emergency', 'safety-report-form')
})

test('safety blocked members', async ({ backend, openApp }) => {
  const { admin, member, group } = await createChatFixture(backend)
  await unwrapResponse(admin.api.PUT('/me/blocks/{userId}', { params: { path: { userId: member.id } } }))
  const page = await openApp({ user: admin, groupId: group.id })
  await openTab(page, 'Profile')
  await page.getByRole('button', { name: 'Blocked members' }).click()
  await captureText(page, 'Priya Nair', 'safety-blocked')

  await page.getByRole('button', { name: 'Unblock Priya Nair' }).click()
  await pressDialogButton(page, 'Unblock')
  await captureText(page, 'You haven’t blocked anyone', 'safety-blocked-empty')
})
