import type { QueryClient } from '@tanstack/react-query'

import { getBackoffDelayMs } from '@/api/backoff'
import { getApiUrl } from '@/api/client'
import { invalidateQueryKeys } from '@/api/queryClient'
import { queryKeys } from '@/api/queryKeys'
import { logEvent } from '@/diagnostics/deviceLog'

import { dispatchRealtimeEvent } from './dispatchEvent'
import type { RealtimeEvent } from './types'

/** A connection that closes sooner counts as a failure, so a server that accepts and drops is retried with backoff. */
const STABLE_CONNECTION_MS = 10_000
/** The server sends a heartbeat every 30 s. A half-open connection delivers neither a frame nor a close event. */
const IDLE_TIMEOUT_MS = 45_000

/** Keeps a WebSocket open and applies its events to `queryClient`. Returns the function that closes it. */
export function openRealtimeSocket(token: string, queryClient: QueryClient): () => void {
  const url = getApiUrl(`/ws?token=${encodeURIComponent(token)}`).replace(/^http/, 'ws')
  let socket: WebSocket
  let failureCount = 0
  let backoffTimer: ReturnType<typeof setTimeout> | undefined
  let idleTimer: ReturnType<typeof setTimeout> | undefined

  function openSocket(): void {
    socket = new WebSocket(url)
    restartIdleTimer()
    socket.onopen = () => {
      logEvent('socket opened')
      restartIdleTimer()
      backoffTimer = setTimeout(() => (failureCount = 0), STABLE_CONNECTION_MS)
      // The server does not replay the events that were published while no socket was open.
      dispatchRealtimeEvent({ type: 'resync' }, queryClient)
    }
    socket.onmessage = (message) => {
      restartIdleTimer()
      dispatchRealtimeEvent(JSON.parse(message.data) as RealtimeEvent, queryClient)
    }
    socket.onclose = (event) => scheduleReconnect(`closed ${event.code}`)
  }

  function restartIdleTimer(): void {
    clearTimeout(idleTimer)
    idleTimer = setTimeout(() => scheduleReconnect('timed out'), IDLE_TIMEOUT_MS)
  }

  function scheduleReconnect(reason: string): void {
    logEvent(`socket ${reason}`)
    closeSocket()
    // A refused handshake does not expose its 401, so an HTTP request finds out whether the session was revoked.
    void invalidateQueryKeys(queryClient, queryKeys.me())
    failureCount += 1
    backoffTimer = setTimeout(openSocket, getBackoffDelayMs(failureCount))
  }

  function closeSocket(): void {
    clearTimeout(backoffTimer)
    clearTimeout(idleTimer)
    socket.onopen = socket.onmessage = socket.onclose = null
    socket.close()
  }

  openSocket()
  return closeSocket
}
