import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query'
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'
import { tokenize } from 'linkifyjs'

import type { Schemas } from '@/api/types'
import { navigationRef } from '@/navigation/navigationRef'
import { dispatchRealtimeEvent } from '@/realtime/dispatchEvent'
import { useOfflineQueueStore } from '@/stores/offlineQueueStore'
import { TEST_GROUP_ID, TEST_USER_ID } from '@/testing/accountFixtures'
import { createMessageFixture, createThreadFixture, TEST_THREAD_ID } from '@/testing/chatFixtures'
import { fakeApi } from '@/testing/fakeApi'
import { chooseSheetAction, type FakeDeviceServices } from '@/testing/fakeDeviceServices'
import { respondWithGroup } from '@/testing/groupFixtures'
import { getCurrentRoute, renderScreen } from '@/testing/renderScreen'

import { ThreadScreen } from './ThreadScreen'

// Each render of a row tokenizes its text once, so the calls identify the rendered rows.
jest.mock('linkifyjs', () => ({ tokenize: jest.fn((text) => jest.requireActual('linkifyjs').tokenize(text)) }))

const MESSAGES_PATH = '/threads/{threadId}/messages'
const MESSAGE_PATH = '/threads/{threadId}/messages/{messageId}'
const READ_MARKER_PATH = '/threads/{threadId}/read-marker'
const self = { id: TEST_USER_ID, displayName: 'Dana Whitfield' }

function renderThread() {
  return renderScreen('Thread', ThreadScreen, { threadId: TEST_THREAD_ID }, { otherRoutes: ['CreateReport'] })
}

async function renderLoadedThread() {
  const result = renderThread()
  await screen.findByText('Message 1')
  return result
}

async function sendText(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text)
  await userEvent.press(screen.getByRole('button', { name: 'Send' }))
}

const waitForEmptyQueue = () => waitFor(() => expect(useOfflineQueueStore.getState().writes).toEqual([]))

async function receiveMessage(queryClient: QueryClient, message: Schemas['Message']) {
  act(() => dispatchRealtimeEvent({ type: 'chat.message', groupId: TEST_GROUP_ID, message }, queryClient))
  await screen.findByText(message.text)
}

function openMessageMenu(device: FakeDeviceServices, text: string): string[] | undefined {
  fireEvent(screen.getByText(text), 'longPress')
  return device.showActionSheet.mock.lastCall?.[0].actions.map((action) => action.label)
}

function respondWithSentMessage() {
  fakeApi.respond('put', MESSAGE_PATH, ({ path, body }) =>
    createMessageFixture(3, { id: path.split('/').at(-1), author: self, ...(body as Schemas['MessageInput']) })
  )
}

// FlatList updates itself in a timer. A fake one fires only while the test waits, which is inside an `act` scope.
jest.useFakeTimers()

beforeEach(() => {
  respondWithGroup()
  fakeApi.respond('get', '/threads/{threadId}', createThreadFixture())
  fakeApi.respond('get', MESSAGES_PATH, { items: [createMessageFixture(2, { author: self }), createMessageFixture(1)] })
  fakeApi.respond('put', READ_MARKER_PATH, undefined)
  respondWithSentMessage()
})

afterEach(() => act(() => focusManager.setFocused(undefined)))

describe('sending', () => {
  it('sends the trimmed text and clears the composer', async () => {
    await renderLoadedThread()

    await sendText('  On our way ')

    await waitForEmptyQueue()
    expect(fakeApi.listRequests('put', MESSAGE_PATH)).toMatchObject([{ body: { text: 'On our way' } }])
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('')
  })

  it('shows a message as pending until the connection returns', async () => {
    await renderLoadedThread()
    act(() => onlineManager.setOnline(false))
    await sendText('On our way')
    expect(screen.getByText('Pending')).toBeOnTheScreen()

    act(() => onlineManager.setOnline(true))

    await waitForEmptyQueue()
    expect(screen.queryByText('Pending')).toBeNull()
  })

  it('shows a queued message when the history cannot be loaded', async () => {
    fakeApi.dropConnection('get', MESSAGES_PATH)
    renderThread()
    await screen.findByRole('button', { name: 'Try again' })
    act(() => onlineManager.setOnline(false))

    await sendText('On our way')

    expect(screen.getByText('On our way')).toBeOnTheScreen()
  })

  it('keeps a draft after the screen closes', async () => {
    await renderLoadedThread()
    fireEvent.changeText(screen.getByLabelText('Message'), 'Can anyone')

    act(() => navigationRef.goBack())
    act(() => navigationRef.navigate('Thread', { threadId: TEST_THREAD_ID }))

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Can anyone')
  })
})

describe('a refused message', () => {
  async function renderRefusedMessage() {
    fakeApi.fail('put', MESSAGE_PATH, 404, 'not_found')
    const result = await renderLoadedThread()
    await sendText('On our way')
    await screen.findByText('Not sent: “On our way”')
    return result
  }

  it('is sent again with one tap', async () => {
    await renderRefusedMessage()
    respondWithSentMessage()

    await userEvent.press(screen.getByRole('button', { name: 'Send again' }))

    await waitForEmptyQueue()
    expect(screen.getByText('On our way')).toBeOnTheScreen()
    expect(screen.queryByText(/Not sent/)).toBeNull()
  })

  it('can be copied', async () => {
    const { device } = await renderRefusedMessage()

    await userEvent.press(screen.getByRole('button', { name: 'Copy message' }))

    expect(device.copyText).toHaveBeenCalledWith('On our way')
  })

  it('returns to the composer, below the draft, when it is dismissed', async () => {
    await renderRefusedMessage()
    fireEvent.changeText(screen.getByLabelText('Message'), 'Hello?')

    await userEvent.press(screen.getByRole('button', { name: 'Dismiss' }))

    expect(screen.getByLabelText('Message').props.value).toBe('Hello?\nOn our way')
  })
})

describe('a live message', () => {
  it('appears without a refetch', async () => {
    const { queryClient } = await renderLoadedThread()

    await receiveMessage(queryClient, createMessageFixture(3))

    expect(fakeApi.listRequests('get', MESSAGES_PATH)).toHaveLength(1)
  })

  it('renders no other row', async () => {
    const { queryClient } = await renderLoadedThread()
    jest.mocked(tokenize).mockClear()

    await receiveMessage(queryClient, createMessageFixture(3))

    expect(jest.mocked(tokenize).mock.calls).toEqual([['Message 3']])
  })

  it('is marked as read', async () => {
    const { queryClient } = await renderLoadedThread()

    await receiveMessage(queryClient, createMessageFixture(3))

    await waitFor(() => expect(fakeApi.listRequests('put', READ_MARKER_PATH).at(-1)?.body).toEqual({ sequence: 3 }))
  })

  it('stays unread while the app is in the background', async () => {
    const { queryClient } = await renderLoadedThread()
    act(() => focusManager.setFocused(false))

    await receiveMessage(queryClient, createMessageFixture(3))

    expect(fakeApi.listRequests('put', READ_MARKER_PATH)).toEqual([])
  })
})

describe('the message menu', () => {
  it("offers a member to report and block, but not to delete, another member's message", async () => {
    const { device } = await renderLoadedThread()

    expect(openMessageMenu(device, 'Message 1')).toEqual(['Copy message', 'Report message', 'Block Lucía García'])
  })

  it('offers the author to delete, but not to report', async () => {
    const { device } = await renderLoadedThread()

    expect(openMessageMenu(device, 'Message 2')).toEqual(['Copy message', 'Delete message'])
  })

  it("offers an admin to delete another member's message", async () => {
    respondWithGroup({ role: 'admin' })
    const { device } = await renderLoadedThread()

    expect(openMessageMenu(device, 'Message 1')).toContain('Delete message')
  })

  it('copies the text', async () => {
    const { device } = await renderLoadedThread()
    openMessageMenu(device, 'Message 1')

    await act(async () => chooseSheetAction(device, 'Copy message'))

    expect(device.copyText).toHaveBeenCalledWith('Message 1')
  })

  it('opens the report form for the message', async () => {
    const { device } = await renderLoadedThread()
    openMessageMenu(device, 'Message 1')

    await act(async () => chooseSheetAction(device, 'Report message'))

    expect(getCurrentRoute()).toMatchObject({ name: 'CreateReport', params: { targetId: 'message-1' } })
  })
})

it('says that a deleted thread is no longer available', async () => {
  fakeApi.fail('get', '/threads/{threadId}', 404, 'not_found')

  renderThread()

  expect(await screen.findByText('This chat is no longer available')).toBeOnTheScreen()
})
