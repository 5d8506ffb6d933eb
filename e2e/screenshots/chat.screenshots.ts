import { unwrapResponse } from '../support/backend'
import {
  createChatFixture,
  createMessage,
  createThread,
  getMessage,
  getThreadCard,
  openMessageMenu,
  openThread,
  scrollHistory,
  sendText,
} from '../support/chat'
import { getVisibleText, goBack, openTab, pressDialogButton, setAirplaneMode } from '../support/device'
import { expect, test } from '../support/test'
import { captureScreen } from './captureScreen'
import { captureText } from './captureText'

const LONG_TITLE = 'End of season party planning, decorations and coach presents'

test('chat of a new group', async ({ backend, openApp }) => {
  const user = await backend.createUser()
  const group = await backend.createGroup(user)
  const page = await openApp({ user, groupId: group.id })
  await openTab(page, 'Chat')
  await captureText(page, 'No topics yet', 'chat-list-empty')

  await page.getByRole('button', { name: 'New topic' }).click()
  await captureText(page, 'Topic name', 'chat-new-topic')

  await page.getByLabel('Topic name').fill('Saturday carpool')
  await page.getByRole('button', { name: 'Start topic' }).click()
  await captureText(page, 'Say hello', 'chat-thread-empty')
})

test('chat conversation', async ({ backend, openApp }) => {
  const { admin, member: priya, group, thread } = await createChatFixture(backend)
  const marcus = await backend.createMember(group, 'Marcus Okafor')
  const lucia = await backend.createMember(group, 'Lucía García')
  const mutedThread = await createThread(admin, group.id, LONG_TITLE)
  const params = { path: { threadId: mutedThread.id } }
  await unwrapResponse(admin.api.PUT('/threads/{threadId}/mute', { params, body: { isMuted: true } }))
  await createMessage(
    lucia,
    mutedThread.id,
    'I can bring the folding tables and about thirty paper plates, if that helps.'
  )
  await createMessage(admin, (await createThread(admin, group.id, 'Team photos')).id, 'Order forms are due Friday.')
  await createMessage(marcus, thread.id, 'I have room for two more on Saturday. Leaving at 8:15.')
  await createMessage(lucia, thread.id, 'Could you take Mateo? We have a recital across town.')
  await createMessage(marcus, thread.id, 'Of course 👍')
  await createMessage(marcus, thread.id, 'Directions: example.com/maple')
  await createMessage(priya, thread.id, 'Is the back lot open, or should we park on Maple?')
  const page = await openApp({ user: admin, groupId: group.id })
  await openTab(page, 'Chat')
  await captureText(page, 'Team photos', 'chat-list')

  await getThreadCard(page).click()
  await Promise.all([
    page.waitForResponse('**/messages/*'),
    sendText(page, 'Back lot is open. The gate is by the gym.'),
  ])
  await captureText(page, 'Back lot is open', 'chat-thread')

  await openMessageMenu(page, 'Of course 👍')
  await captureText(page, 'Copy message', 'chat-message-menu')
  await pressDialogButton(page, 'Close')

  await setAirplaneMode(page, true)
  await sendText(page, 'I’ll bring the extra shin guards.')
  await captureText(page, 'Pending', 'chat-thread-pending')

  await unwrapResponse(admin.api.DELETE('/threads/{threadId}', { params: { path: { threadId: thread.id } } }))
  await setAirplaneMode(page, false)
  await expect(getVisibleText(page, 'Not sent')).toBeVisible()
  await captureText(page, 'This chat is no longer available', 'chat-thread-deleted-refused')
})

test('chat with unusual text', async ({ backend, openApp }) => {
  const { admin, member, group } = await createChatFixture(backend)
  const author = await backend.createMember(group, 'Maximiliana Featherstonehaugh-Okafor de la Fuente y Mendoza')
  const thread = await createThread(admin, group.id, LONG_TITLE)
  for (let index = 1; index <= 12; index++) await createMessage(member, thread.id, `Idea ${index}`)
  await createMessage(author, thread.id, `G${'o'.repeat(70)}al`)
  await createMessage(member, thread.id, 'مرحبا بالجميع! سنحضر الكعك والعصير يوم السبت بعد المباراة.')
  await createMessage(admin, thread.id, 'https://example.com/spring-season/team-party/sign-up-sheet?family=whitfield')
  await createMessage(member, thread.id, '🎉⚽👨‍👩‍👧‍👦')
  const page = await openApp({ user: admin, groupId: group.id })
  await openThread(page, LONG_TITLE)
  await expect(getMessage(page, '🎉⚽👨‍👩‍👧‍👦')).toBeVisible()
  await captureScreen(page, 'chat-thread-unusual-text')

  await scrollHistory(page, 400)
  await page.getByRole('textbox', { name: 'Message' }).fill('Too long. '.repeat(401))
  await captureText(page, 'characters or fewer', 'chat-thread-scrolled-too-long')
})

test('chat loading and error', async ({ backend, openApp }) => {
  const { admin, group } = await createChatFixture(backend)
  const page = await openApp({ user: admin, groupId: group.id })
  await openTab(page, 'Chat')
  await page.route('**/threads/*/messages', () => undefined)
  await createThread(admin, group.id, 'Team photos')
  await getThreadCard(page, 'Team photos').click()
  await expect(page.getByRole('progressbar')).toBeVisible()
  await captureScreen(page, 'chat-thread-loading')

  await goBack(page)
  await page.route('**/threads/*/messages', (route) => route.abort())
  await createThread(admin, group.id, 'Coach gift')
  await getThreadCard(page, 'Coach gift').click()
  await captureText(page, 'Try again', 'chat-thread-error')
})
