import { randomUUID } from 'node:crypto'

import {
  createChatFixture,
  createMessage,
  getMessage,
  getThreadCard,
  listMessageTexts,
  openMessageMenu,
  openThread,
  scrollHistory,
  sendText,
} from './support/chat'
import {
  getPushBanner,
  getVisibleText,
  goBack,
  openTab,
  pressDialogButton,
  restartOffline,
  setAirplaneMode,
} from './support/device'
import { expect, test } from './support/test'

const MAX_MOUNTED_ROW_COUNT = 120

test('two members exchange messages live', async ({ backend, openApp }) => {
  const { admin, member, group } = await createChatFixture(backend)
  const adminPage = await openApp({ user: admin, groupId: group.id })
  const memberPage = await openApp({ user: member, groupId: group.id })
  await openThread(adminPage, 'Everyone')
  await openThread(memberPage, 'Everyone')

  await sendText(memberPage, 'Is the back lot open?')
  await expect(getMessage(adminPage, 'Is the back lot open?')).toBeVisible()
  await sendText(adminPage, 'Yes 👍')

  await expect(getMessage(memberPage, 'Yes 👍')).toBeVisible()
})

test('a new topic opens for its creator and appears for another member', async ({ backend, openApp }) => {
  const { admin, member, group } = await createChatFixture(backend)
  const adminPage = await openApp({ user: admin, groupId: group.id })
  const memberPage = await openApp({ user: member, groupId: group.id })
  await openTab(adminPage, 'Chat')
  await openTab(memberPage, 'Chat')

  await memberPage.getByRole('button', { name: 'New topic' }).click()
  await memberPage.getByLabel('Topic name').fill('Coach gift')
  await memberPage.getByRole('button', { name: 'Start topic' }).click()

  await expect(memberPage.getByRole('heading', { name: 'Coach gift' })).toBeVisible()
  await expect(getThreadCard(adminPage, 'Coach gift')).toBeVisible()
})

test('unread counts rise with live messages and clear when the thread is read', async ({ backend, openApp }) => {
  const { admin, member, group, thread } = await createChatFixture(backend)
  const page = await openApp({ user: admin, groupId: group.id })
  await openTab(page, 'Chat')
  await expect(getThreadCard(page)).toBeVisible()

  await createMessage(member, thread.id, 'Room for two more')
  await createMessage(member, thread.id, 'Leaving at 8:15')
  await expect(getThreadCard(page)).toHaveAccessibleName(/2 unread/)
  await expect(page.getByRole('tab', { name: 'Chat' })).toHaveAccessibleName(/2 unread/)
  await getThreadCard(page).click()
  await expect(getMessage(page, 'Leaving at 8:15')).toBeVisible()
  await goBack(page)

  await expect(getThreadCard(page)).not.toHaveAccessibleName(/unread/)
  await expect(page.getByRole('tab', { name: 'Chat' })).toHaveAccessibleName('Chat')
})

test("a message in another group marks that group's chip as unread", async ({ backend, openApp }) => {
  const { admin, member, thread } = await createChatFixture(backend)
  const activeGroup = await backend.createGroup(admin, { name: 'Room 12' })
  const page = await openApp({ user: admin, groupId: activeGroup.id })
  await expect(page.getByLabel(/^U10 Hornets/)).toBeVisible()

  await createMessage(member, thread.id, 'Room for two more')

  await expect(page.getByLabel(/^U10 Hornets/)).toHaveAccessibleName(/unread/)
})

test("a muted thread does not count toward the tab's badge", async ({ backend, openApp }) => {
  const { admin, member, group, thread } = await createChatFixture(backend)
  const page = await openApp({ user: admin, groupId: group.id })
  await openThread(page)
  await page.getByRole('button', { name: 'Chat options' }).click()
  await pressDialogButton(page, 'Mute notifications')
  await expect(page.getByText('Muted · U10 Hornets')).toBeVisible()
  await goBack(page)

  await createMessage(member, thread.id, 'Room for two more')

  await expect(getThreadCard(page)).toHaveAccessibleName(/1 unread message. Muted/)
  await expect(page.getByRole('tab', { name: 'Chat' })).toHaveAccessibleName('Chat')
})

test('a deleted message disappears for another member', async ({ backend, openApp }) => {
  const { admin, member, group, thread } = await createChatFixture(backend)
  await createMessage(member, thread.id, 'Wrong chat')
  const adminPage = await openApp({ user: admin, groupId: group.id })
  const memberPage = await openApp({ user: member, groupId: group.id })
  await openThread(adminPage)
  await openThread(memberPage)
  await expect(getMessage(adminPage, 'Wrong chat')).toBeVisible()

  await openMessageMenu(memberPage, 'Wrong chat')
  await pressDialogButton(memberPage, 'Delete message')
  await pressDialogButton(memberPage, 'Delete')

  await expect(getMessage(adminPage, 'Wrong chat')).toBeHidden()
})

test('a deleted topic closes for a member who is reading it', async ({ backend, openApp }) => {
  const { admin, member, group } = await createChatFixture(backend)
  const adminPage = await openApp({ user: admin, groupId: group.id })
  const memberPage = await openApp({ user: member, groupId: group.id })
  await openThread(adminPage)
  await openThread(memberPage)

  await adminPage.getByRole('button', { name: 'Chat options' }).click()
  await pressDialogButton(adminPage, 'Delete topic')
  await pressDialogButton(adminPage, 'Delete')

  await expect(getVisibleText(adminPage, 'No topics yet')).toBeVisible()
  await expect(getVisibleText(memberPage, 'This chat is no longer available')).toBeVisible()
})

test('offline messages survive a restart and send in order', async ({ backend, openApp }) => {
  const { admin, group, thread } = await createChatFixture(backend)
  const page = await openApp({ user: admin, groupId: group.id })
  await openThread(page)
  await setAirplaneMode(page, true)
  await sendText(page, 'First')
  await sendText(page, 'Second')

  await restartOffline(page, backend.url)
  await openThread(page)
  await expect(getMessage(page, 'Second')).toBeVisible()
  await expect(getVisibleText(page, 'Pending')).toBeVisible()
  await setAirplaneMode(page, false)

  await expect.poll(() => listMessageTexts(admin, thread.id)).toEqual(['First', 'Second'])
  await expect(getVisibleText(page, 'Pending')).toBeHidden()
})

test('a thread that was never opened is readable after an offline restart', async ({ backend, openApp }) => {
  const { admin, member, group, thread } = await createChatFixture(backend)
  await createMessage(member, thread.id, 'Leaving at 8:15')
  const page = await openApp({ user: admin, groupId: group.id })
  await page.waitForFunction(
    (threadId) => Object.keys(localStorage).some((key) => key.includes(`"messages","${threadId}"`)),
    thread.id
  )

  await restartOffline(page, backend.url)
  await openThread(page)

  await expect(getMessage(page, 'Leaving at 8:15')).toBeVisible()
})

test('a retry after a lost response yields one message', async ({ backend, openApp }) => {
  const { admin, group, thread } = await createChatFixture(backend)
  const page = await openApp({ user: admin, groupId: group.id })
  const messageUrl = `**/threads/${thread.id}/messages/*`
  await openThread(page)
  await page.route(
    messageUrl,
    async (route) => {
      await route.fetch()
      await route.abort('connectionreset')
    },
    { times: 1 }
  )

  await Promise.all([page.waitForResponse(messageUrl), sendText(page, 'On our way')])

  await expect(getMessage(page, 'On our way')).toHaveCount(1)
  expect(await listMessageTexts(admin, thread.id)).toEqual(['On our way'])
})

test('a message push opens its thread in another group', async ({ backend, openApp }) => {
  const { admin, member, thread } = await createChatFixture(backend)
  const activeGroup = await backend.createGroup(admin, { name: 'Room 12' })
  const page = await openApp({ user: admin, groupId: activeGroup.id, push: 'granted' })
  await createMessage(member, thread.id, 'Leaving at 8:15')

  await getPushBanner(page).filter({ hasText: 'Leaving at 8:15' }).click()

  await expect(page.getByRole('heading', { name: 'Saturday carpool' })).toBeVisible()
  await expect(getMessage(page, 'Leaving at 8:15')).toBeVisible()
})

test('scrolling back loads older pages', async ({ backend, openApp }) => {
  const { admin, member, group, thread } = await createChatFixture(backend)
  for (let index = 1; index <= 70; index++) await createMessage(member, thread.id, `Message ${index}`)
  const page = await openApp({ user: admin, groupId: group.id })
  await openThread(page)

  await expect(async () => {
    await scrollHistory(page, 1000)
    await expect(getMessage(page, 'Message 1')).toBeInViewport({ timeout: 300 })
  }).toPass()
})

test('a history of 5,000 loaded messages mounts only the rows near the viewport', async ({ backend, openApp }) => {
  const { admin, member, group, thread } = await createChatFixture(backend)
  const message = await createMessage(member, thread.id, 'Template')
  const items = Array.from({ length: 5000 }, (_, index) => {
    const sequence = 5000 - index
    return { ...message, id: randomUUID(), sequence, text: `Message ${sequence}` }
  })
  const page = await openApp({ user: admin, groupId: group.id })
  // One response carries the whole history, so that the list holds all of it without 167 page requests.
  await page.route(`**/threads/${thread.id}/messages`, (route) => route.fulfill({ json: { items } }))
  await page.goto('/')
  await openThread(page)
  await expect(getMessage(page, 'Message 5000')).toBeInViewport()

  await expect(async () => {
    await scrollHistory(page, 1000)
    expect(await getMessage(page, 'Message 4700').count()).toBe(1)
  }).toPass({ intervals: [200] })

  const rowCount = await page.getByTestId('message-row').count()
  expect(rowCount).toBeLessThan(MAX_MOUNTED_ROW_COUNT)
})
