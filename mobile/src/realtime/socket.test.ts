import type { QueryClient } from '@tanstack/react-query'

import { queryKeys } from '@/api/queryKeys'
import { createTestQueryClient } from '@/testing/testQueryClient'

import { openRealtimeSocket } from './socket'

let sockets: FakeWebSocket[]
let queryClient: QueryClient
let disconnect: () => void

class FakeWebSocket {
  onopen?: () => void
  onmessage?: (message: { data: string }) => void
  onclose?: (event: { code: number }) => void
  close = jest.fn()

  constructor(readonly url: string) {
    sockets.push(this)
  }
}

const isInvalidated = () => queryClient.getQueryState(queryKeys.notifications())?.isInvalidated
const dropSocket = () => sockets.at(-1)?.onclose?.({ code: 1006 })

beforeEach(() => {
  jest.useFakeTimers()
  jest.spyOn(Math, 'random').mockReturnValue(1)
  Object.assign(globalThis, { WebSocket: FakeWebSocket })
  sockets = []
  queryClient = createTestQueryClient()
  queryClient.setQueryData(queryKeys.notifications(), { pages: [], pageParams: [] })
  disconnect = openRealtimeSocket('token-a', queryClient)
})

afterEach(() => {
  disconnect()
  jest.useRealTimers()
})

it("connects to the server's socket with the token", () => {
  expect(sockets.map(({ url }) => url)).toEqual(['ws://api.test/ws?token=token-a'])
})

it("passes an event to its feature's handler", () => {
  sockets[0]?.onmessage?.({ data: '{"type":"notification.created"}' })

  expect(isInvalidated()).toBe(true)
})

it('doubles the delay between reconnects', () => {
  dropSocket()
  jest.advanceTimersByTime(1000)
  dropSocket()

  jest.advanceTimersByTime(1999)
  expect(sockets).toHaveLength(2)
  jest.advanceTimersByTime(1)
  expect(sockets).toHaveLength(3)
})

it('refetches after a reconnect', () => {
  dropSocket()
  jest.advanceTimersByTime(1000)

  sockets[1]?.onopen?.()

  expect(isInvalidated()).toBe(true)
})

it('replaces a socket that has been silent for 45 seconds', () => {
  sockets[0]?.onopen?.()

  jest.advanceTimersByTime(45_000 + 1000)

  expect(sockets[0]?.close).toHaveBeenCalled()
  expect(sockets).toHaveLength(2)
})

it('replaces a socket whose handshake never completes', () => {
  jest.advanceTimersByTime(45_000 + 1000)

  expect(sockets).toHaveLength(2)
})

it('keeps a socket that receives a heartbeat', () => {
  sockets[0]?.onopen?.()
  jest.advanceTimersByTime(30_000)

  sockets[0]?.onmessage?.({ data: '{"type":"heartbeat"}' })
  jest.advanceTimersByTime(30_000)

  expect(sockets).toHaveLength(1)
})

it('does not reconnect after it is disconnected', () => {
  dropSocket()

  disconnect()
  jest.advanceTimersByTime(60_000)

  expect(sockets).toHaveLength(1)
})
