import { onlineManager } from '@tanstack/react-query'

import { dismissRefusal, enqueueWrite, useOfflineQueueStore } from '@/stores/offlineQueueStore'
import { createErrorResponse, fakeApi } from '@/testing/fakeApi'
import { restartStores } from '@/testing/restartStores'
import { createTestQueryClient } from '@/testing/testQueryClient'

import type { MessageWrite, RsvpWrite } from './queuedWrite'
import { startQueueWorker } from './queueWorker'

const RSVP_PATH = '/events/{eventId}/rsvp'
const MESSAGE_PATH = '/threads/{threadId}/messages/{messageId}'
const MAX_BACKOFF_MS = 30_000

let stopWorker: () => void

function createRsvpWrite(overrides: Partial<RsvpWrite> = {}): RsvpWrite {
  return { kind: 'rsvp', groupId: 'group-1', eventId: 'event-1', eventTitle: 'Practice', answer: 'going', ...overrides }
}

function createMessageWrite(text: string): MessageWrite {
  const createdAt = '2027-03-04T12:00:00Z'
  return { kind: 'message', groupId: 'group-1', threadId: 'thread-1', messageId: `id-${text}`, text, createdAt }
}

const createEventResponse = () => new Response(JSON.stringify({ id: 'event-1', groupId: 'group-1' }))
const acceptRsvps = () => fakeApi.respond('put', RSVP_PATH, createEventResponse)
const listSentAnswers = () => fakeApi.listRequests('put', RSVP_PATH).map(({ body }) => (body as RsvpWrite).answer)
const listMessagePaths = () => fakeApi.listRequests('put', MESSAGE_PATH).map(({ path }) => path)
const getQueue = () => useOfflineQueueStore.getState()
/** Lets requests finish, and stays below the shortest backoff delay. */
const flushRequests = () => jest.advanceTimersByTimeAsync(100)

function acceptMessages(): void {
  fakeApi.respond('put', MESSAGE_PATH, ({ path }) => ({
    id: path,
    threadId: 'thread-1',
    sequence: 1,
    text: '',
    createdAt: '2027-03-04T12:00:00Z',
  }))
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] })
  stopWorker = startQueueWorker(createTestQueryClient())
})

afterEach(() => {
  stopWorker()
  jest.useRealTimers()
})

it('sends a write at once while online', async () => {
  acceptRsvps()

  enqueueWrite(createRsvpWrite())
  await flushRequests()

  expect(listSentAnswers()).toEqual(['going'])
  expect(getQueue().writes).toEqual([])
})

it('holds writes while offline and sends them in order after reconnecting', async () => {
  acceptMessages()
  onlineManager.setOnline(false)
  enqueueWrite(createMessageWrite('first'))
  enqueueWrite(createMessageWrite('second'))
  await flushRequests()
  expect(listMessagePaths()).toEqual([])

  onlineManager.setOnline(true)
  await flushRequests()

  expect(listMessagePaths()).toEqual(['/threads/thread-1/messages/id-first', '/threads/thread-1/messages/id-second'])
})

it('sends only the later of two writes to one target', async () => {
  acceptRsvps()
  onlineManager.setOnline(false)
  enqueueWrite(createRsvpWrite({ answer: 'going' }))
  enqueueWrite(createRsvpWrite({ answer: 'no' }))

  onlineManager.setOnline(true)
  await flushRequests()

  expect(listSentAnswers()).toEqual(['no'])
})

it('sends a write that replaces one in flight, and ignores the refusal of the replaced one', async () => {
  fakeApi.respond('put', RSVP_PATH, () => {
    acceptRsvps()
    enqueueWrite(createRsvpWrite({ answer: 'maybe' }))
    return createErrorResponse(409, 'full')
  })

  enqueueWrite(createRsvpWrite({ answer: 'going' }))
  await flushRequests()

  expect(listSentAnswers()).toEqual(['going', 'maybe'])
  expect(getQueue()).toEqual({ writes: [], refusals: [] })
})

it('repeats a message with the same id when its response is lost', async () => {
  fakeApi.dropConnection('put', MESSAGE_PATH)
  enqueueWrite(createMessageWrite('hello'))
  await flushRequests()

  acceptMessages()
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS)

  expect(listMessagePaths()).toEqual(['/threads/thread-1/messages/id-hello', '/threads/thread-1/messages/id-hello'])
  expect(getQueue().writes).toEqual([])
})

it.each([
  [429, 'rate_limited'],
  [500, 'internal'],
  [503, 'unavailable'],
] as const)('retries after status %d', async (status, code) => {
  fakeApi.fail('put', RSVP_PATH, status, code)
  enqueueWrite(createRsvpWrite())
  await flushRequests()

  acceptRsvps()
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS)

  expect(listSentAnswers()).toEqual(['going', 'going'])
  expect(getQueue()).toEqual({ writes: [], refusals: [] })
})

it('doubles the delay between retries', async () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(1)
  fakeApi.dropConnection('put', RSVP_PATH)

  enqueueWrite(createRsvpWrite())
  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000 + 7000)

  expect(listSentAnswers()).toHaveLength(4)
  random.mockRestore()
})

it('moves a refused write out of the queue and sends the next one', async () => {
  fakeApi.fail('put', RSVP_PATH, 409, 'full')
  acceptMessages()

  enqueueWrite(createRsvpWrite())
  enqueueWrite(createMessageWrite('next'))
  await flushRequests()

  expect(getQueue()).toEqual({ writes: [], refusals: [{ write: createRsvpWrite(), code: 'full' }] })
  expect(listMessagePaths()).toHaveLength(1)
})

it('keeps a refusal across a restart until it is dismissed', async () => {
  fakeApi.fail('put', RSVP_PATH, 409, 'full')
  enqueueWrite(createRsvpWrite())
  await flushRequests()

  await restartStores()
  expect(getQueue().refusals).toHaveLength(1)
  getQueue().refusals.forEach(dismissRefusal)

  expect(getQueue().refusals).toEqual([])
})

it('sends the writes that were queued before a restart', async () => {
  acceptRsvps()
  stopWorker()
  enqueueWrite(createRsvpWrite())

  await restartStores()
  stopWorker = startQueueWorker(createTestQueryClient())
  await flushRequests()

  expect(listSentAnswers()).toEqual(['going'])
})
