import type { MessageWrite } from '@/offline/queuedWrite'
import { TEST_GROUP_ID, TEST_USER_ID } from '@/testing/accountFixtures'
import { createMessageFixture, TEST_THREAD_ID } from '@/testing/chatFixtures'

import { listMessageItems } from './messageItems'

function createWrite(messageId: string): MessageWrite {
  const createdAt = '2027-03-01T15:00:00Z'
  return { kind: 'message', groupId: TEST_GROUP_ID, threadId: TEST_THREAD_ID, messageId, text: 'Hi', createdAt }
}

function createMessageAt(sequence: number, localTime: string) {
  return createMessageFixture(sequence, { createdAt: new Date(localTime).toISOString() })
}

it('joins consecutive messages of one author into a run', () => {
  const messages = [3, 2, 1].map((sequence) => createMessageFixture(sequence))

  expect(listMessageItems(messages, [], TEST_USER_ID)).toMatchObject([
    { isFirstOfRun: false, isLastOfRun: true },
    { isFirstOfRun: false, isLastOfRun: false },
    { isFirstOfRun: true, isLastOfRun: false },
  ])
})

it('starts a run when the author changes', () => {
  const author = { id: 'user-3', displayName: 'Priya Nair' }

  const items = listMessageItems([createMessageFixture(2, { author }), createMessageFixture(1)], [], TEST_USER_ID)

  expect(items).toMatchObject([{ isFirstOfRun: true }, { isLastOfRun: true }])
})

it('starts a run after more than 10 minutes', () => {
  const messages = [createMessageAt(2, '2027-03-01T10:11'), createMessageAt(1, '2027-03-01T10:00')]

  expect(listMessageItems(messages, [], TEST_USER_ID)[0]).toMatchObject({ isFirstOfRun: true, isFirstOfDay: false })
})

it('starts a day at local midnight', () => {
  const messages = [createMessageAt(2, '2027-03-02T00:01'), createMessageAt(1, '2027-03-01T23:59')]

  expect(listMessageItems(messages, [], TEST_USER_ID)[0]).toMatchObject({ isFirstOfRun: true, isFirstOfDay: true })
})

it('does not join a queued message to the run of a deleted account', () => {
  const messages = [createMessageFixture(1, { author: undefined })]

  const items = listMessageItems(messages, [createWrite('queued')], TEST_USER_ID)

  expect(items).toMatchObject([{ isOwn: true, isFirstOfRun: true }, { isOwn: false }])
})

it('lists queued messages as the newest, in queue order', () => {
  const items = listMessageItems([createMessageFixture(1)], [createWrite('first'), createWrite('second')], TEST_USER_ID)

  expect(items.map((item) => item.message.id)).toEqual(['second', 'first', 'message-1'])
})

it('lists a message once while it is both queued and confirmed', () => {
  const items = listMessageItems([createMessageFixture(1)], [createWrite('message-1')], TEST_USER_ID)

  expect(items).toMatchObject([{ isQueued: false }])
})
