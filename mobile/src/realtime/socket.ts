import type { QueryClient } from '@tanstack/react-query'

import { getBackoffDelayMs } from '@/api/backoff'
import { getApiUrl } from '@/api/client'
import { queryKeys } from '@/api/queryKeys'
import { logEvent } from '@/diagnostics/deviceLog'

import { dispatchRealtimeEvent } from './dispatchEvent'
import type { RealtimeEvent } from './types'

/** A connection that closes sooner counts as a failure, so a server that accepts and drops is retried with backoff. */
const STABLE_CONNECTION_MS = 10_000

/** Keeps a WebSocket open and applies its events to `queryClient`. Returns the function that closes it. */
export function connectRealtime(token: string, queryClient: QueryClient): () => void {
  const url = getApiUrl(`/ws?token=${encodeURIComponent(token)}`).replace(/^http/, 'ws')
  let socket: WebSocket
  let failureCount = 0
  let timer: ReturnType<typeof setTimeout> | undefined

  function openSocket(): void {
    socket = new WebSocket(url)
    socket.onopen = () => {
      logEvent('socket opened')
      timer = setTimeout(() => (failureCount = 0), STABLE_CONNECTION_MS)
      // The server does not replay the events that were published while no socket was open.
      dispatchRealtimeEvent({ type: 'resync' }, queryClient)
    }
    socket.onmessage = (message) => dispatchRealtimeEvent(JSON.parse(message.data) as RealtimeEvent, queryClient)
    socket.onclose = (event) => {
      logEvent(`socket closed ${event.code}`)
      // A refused handshake does not expose its 401, so an HTTP request finds out whether the session was revoked.
      void queryClient.invalidateQueries({ queryKey: queryKeys.me() })
      clearTimeout(timer)
      failureCount += 1
      timer = setTimeout(openSocket, getBackoffDelayMs(failureCount))
    }
  }

  openSocket()

  return () => {
    clearTimeout(timer)
    socket.onopen = socket.onmessage = socket.onclose = null
    socket.close()
  }
}
