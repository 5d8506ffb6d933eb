import { focusManager, notifyManager, onlineManager, type QueryClient } from '@tanstack/react-query'

import { getBackoffDelayMs } from '@/api/backoff'
import { ApiError, isRetryableError } from '@/api/errors'
import { logError } from '@/diagnostics/deviceLog'
import { completeWrite, refuseWrite, useOfflineQueueStore } from '@/stores/offlineQueueStore'

import type { QueuedWrite } from './queuedWrite'
import { sendClaim } from './sendClaim'
import { sendMessage } from './sendMessage'
import { sendRsvp } from './sendRsvp'

/**
 * Sends the queued writes one at a time, in order, while the device is online. A retryable failure holds the queue for
 * a backoff delay, which a new write, a reconnect or a return to the foreground cuts short. Returns the function that
 * stops the worker.
 */
export function startQueueWorker(queryClient: QueryClient): () => void {
  let isSending = false
  let isStopped = false
  let failureCount = 0
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  async function sendNextWrite(): Promise<void> {
    const [write] = useOfflineQueueStore.getState().writes
    if (!write || isSending || isStopped || !onlineManager.isOnline()) return
    clearTimeout(retryTimer)
    isSending = true
    const hasLeftQueue = await attemptWrite(write, queryClient)
    isSending = false
    failureCount = hasLeftQueue ? 0 : failureCount + 1
    if (hasLeftQueue) await sendNextWrite()
    else if (!isStopped) retryTimer = setTimeout(sendNextWrite, getBackoffDelayMs(failureCount))
  }

  const unsubscribers = [useOfflineQueueStore, onlineManager, focusManager].map((source) =>
    source.subscribe(sendNextWrite)
  )
  void sendNextWrite()

  return () => {
    isStopped = true
    clearTimeout(retryTimer)
    unsubscribers.forEach((unsubscribe) => unsubscribe())
  }
}

/** Returns false when `write` stays in the queue for a retry. */
async function attemptWrite(write: QueuedWrite, queryClient: QueryClient): Promise<boolean> {
  try {
    await sendWrite(write, queryClient)
  } catch (error) {
    if (isRetryableError(error)) return false
    logError(`send queued ${write.kind}`, error)
    refuseWrite(write, error instanceof ApiError ? error.code : 'internal')
    // A refusal means that the screen the user acted on was out of date.
    void queryClient.invalidateQueries()
    return true
  }
  // A read that started before the write would overwrite its result with older data, so it is restarted.
  void queryClient.refetchQueries({ fetchStatus: 'fetching' })
  // Components receive the updated cache before the pending value disappears, so the old value does not flash.
  await new Promise<void>((resolve) => notifyManager.schedule(resolve))
  completeWrite(write)
  return true
}

/** Each sender is safe to repeat, and resolves once the cache holds its result. */
function sendWrite(write: QueuedWrite, queryClient: QueryClient): Promise<void> {
  switch (write.kind) {
    case 'rsvp':
      return sendRsvp(write, queryClient)
    case 'claim':
      return sendClaim(write, queryClient)
    case 'message':
      return sendMessage(write, queryClient)
  }
}
