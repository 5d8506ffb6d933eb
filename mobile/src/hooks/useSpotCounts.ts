import type { Schemas } from '@/api/types'
import { applyPendingClaim, sumCapacities, type SpotCounts } from '@/schedule/signUps'
import { usePendingClaims } from '@/stores/offlineQueueStore'
import { useUserId } from '@/stores/sessionStore'

/**
 * Counts the spots of `signUp`, with the user's queued writes applied.
 * A slot over its capacity has no open spot, and takes none from the others.
 */
export function useSpotCounts(signUp: Schemas['SignUp']): SpotCounts {
  const userId = useUserId()
  const pendingClaims = usePendingClaims(signUp.id)

  function countOpenSpots(slot: Schemas['Slot']): number {
    const pendingClaim = pendingClaims.find((write) => write.slotId === slot.id)
    return Math.max(0, slot.capacity - applyPendingClaim(slot, userId, pendingClaim).claimCount)
  }

  return {
    openCount: signUp.slots.reduce((sum, slot) => sum + countOpenSpots(slot), 0),
    totalCount: sumCapacities(signUp.slots),
  }
}
