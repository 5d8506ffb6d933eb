import { z } from 'zod'
import { useShallow } from 'zustand/react/shallow'

import type { Schemas } from '@/api/types'
import {
  getTargetId,
  queuedWriteSchema,
  type ClaimWrite,
  type MessageWrite,
  type QueuedWrite,
  type RsvpWrite,
} from '@/offline/queuedWrite'

import { createPersistedStore } from './createPersistedStore'

const refusalSchema = z.object({
  write: queuedWriteSchema,
  code: z.custom<Schemas['ErrorCode']>((value) => typeof value === 'string'),
})

export type Refusal = z.infer<typeof refusalSchema>

/** `writes` are unconfirmed, oldest first. `refusals` stay until the user dismisses them. */
export const useOfflineQueueStore = createPersistedStore(
  'offlineQueue',
  z.object({ writes: z.array(queuedWriteSchema), refusals: z.array(refusalSchema) }),
  { writes: [], refusals: [] }
)

/** Appends `write`, and drops the earlier write and refusal of the same target. */
export function enqueueWrite(write: QueuedWrite): void {
  const hasOtherTarget = (other: QueuedWrite) => getTargetId(other) !== getTargetId(write)
  useOfflineQueueStore.setState(({ writes, refusals }) => ({
    // The copy gives each entry its own identity, which completeWrite and refuseWrite compare.
    writes: [...writes.filter(hasOtherTarget), { ...write }],
    refusals: refusals.filter((refusal) => hasOtherTarget(refusal.write)),
  }))
}

export function completeWrite(write: QueuedWrite): void {
  useOfflineQueueStore.setState(({ writes }) => ({ writes: writes.filter((other) => other !== write) }))
}

/** Moves `write` to the refusals, unless a later write has replaced it. */
export function refuseWrite(write: QueuedWrite, code: Schemas['ErrorCode']): void {
  const { writes, refusals } = useOfflineQueueStore.getState()
  if (!writes.includes(write)) return
  useOfflineQueueStore.setState({
    writes: writes.filter((other) => other !== write),
    refusals: [...refusals, { write, code }],
  })
}

export function dismissRefusal(refusal: Refusal): void {
  useOfflineQueueStore.setState(({ refusals }) => ({ refusals: refusals.filter((other) => other !== refusal) }))
}

// A row shows its pending write over the cached value, so a refusal reverts it with no cache rollback.

export function usePendingRsvp(eventId: string): RsvpWrite | undefined {
  return useOfflineQueueStore(({ writes }) =>
    writes.find((write): write is RsvpWrite => write.kind === 'rsvp' && write.eventId === eventId)
  )
}

export function usePendingClaim(slotId: string): ClaimWrite | undefined {
  return useOfflineQueueStore(({ writes }) =>
    writes.find((write): write is ClaimWrite => write.kind === 'claim' && write.slotId === slotId)
  )
}

export function usePendingClaims(signUpId: string): ClaimWrite[] {
  return useOfflineQueueStore(
    useShallow(({ writes }) =>
      writes.filter((write): write is ClaimWrite => write.kind === 'claim' && write.signUpId === signUpId)
    )
  )
}

/** Returns the unconfirmed messages of `threadId`, oldest first. */
export function usePendingMessages(threadId: string): MessageWrite[] {
  return useOfflineQueueStore(
    useShallow(({ writes }) =>
      writes.filter((write): write is MessageWrite => write.kind === 'message' && write.threadId === threadId)
    )
  )
}
