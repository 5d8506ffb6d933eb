import { randomUUID } from 'node:crypto'

import type { Locator, Page } from '@playwright/test'

import { unwrapResponse, type Backend, type Schemas, type TestUser } from './backend'
import { openTab } from './device'

const LONG_PRESS_MS = 900

/** Creates a group with an admin, a member and the topic thread "Saturday carpool". */
export async function createChatFixture(backend: Backend) {
  const admin = await backend.createUser()
  const group = await backend.createGroup(admin)
  const member = await backend.createMember(group)
  return { admin, member, group, thread: await createThread(admin, group.id, 'Saturday carpool') }
}

export function createThread(user: TestUser, groupId: string, title: string): Promise<Schemas['Thread']> {
  return unwrapResponse(user.api.POST('/groups/{groupId}/threads', { params: { path: { groupId } }, body: { title } }))
}

export function createMessage(user: TestUser, threadId: string, text: string): Promise<Schemas['Message']> {
  const params = { path: { threadId, messageId: randomUUID() } }
  return unwrapResponse(user.api.PUT('/threads/{threadId}/messages/{messageId}', { params, body: { text } }))
}

/** Returns the texts of the newest page, oldest first. */
export async function listMessageTexts(user: TestUser, threadId: string): Promise<string[]> {
  const page = await unwrapResponse(user.api.GET('/threads/{threadId}/messages', { params: { path: { threadId } } }))
  return page.items.map((message) => message.text).reverse()
}

export function getThreadCard(page: Page, title = 'Saturday carpool'): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title}`) })
}

export async function openThread(page: Page, title?: string): Promise<void> {
  await openTab(page, 'Chat')
  await getThreadCard(page, title).click()
}

export async function sendText(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text)
  await page.getByRole('button', { name: 'Send', exact: true }).click()
}

export function getMessage(page: Page, text: string): Locator {
  return page.getByTestId('message-row').getByText(text, { exact: true })
}

export async function openMessageMenu(page: Page, text: string): Promise<void> {
  await getMessage(page, text).click({ delay: LONG_PRESS_MS })
}

/** Scrolls toward older messages by `distance` pixels. The list is inverted, so its offset grows. */
export async function scrollHistory(page: Page, distance: number): Promise<void> {
  await page.getByTestId('message-list').evaluate((list, offset) => (list.scrollTop += offset), distance)
}
