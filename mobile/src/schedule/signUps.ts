import type { Schemas } from '@/api/types'
import { i18n } from '@/i18n'

export function sumCapacities(slots: { capacity: number }[]): number {
  return slots.reduce((sum, slot) => sum + slot.capacity, 0)
}

export interface SpotCounts {
  openCount: number
  totalCount: number
}

/** Returns the claims of `slot`, with the queued write of `userId` applied over the confirmed ones. */
export function applyPendingClaim(
  slot: Schemas['Slot'],
  userId: string | undefined,
  pendingClaim?: { isClaimed: boolean }
) {
  const confirmedClaim = slot.claims.find((claim) => claim.user.id === userId)
  const otherClaims = slot.claims.filter((claim) => claim !== confirmedClaim)
  // The server decides about a full slot, and until it has, the user does not appear to hold a spot in it.
  const hasRoom = confirmedClaim !== undefined || otherClaims.length < slot.capacity
  const isClaimed = pendingClaim ? pendingClaim.isClaimed && hasRoom : confirmedClaim !== undefined
  return { confirmedClaim, otherClaims, isClaimed, claimCount: otherClaims.length + (isClaimed ? 1 : 0) }
}

/** "2 of 5 spots open" or "All spots taken". */
export function formatOpenSpots({ openCount, totalCount }: SpotCounts): string {
  if (openCount === 0) return i18n.t('signUps:allTaken')
  return i18n.t('signUps:openSpots', { open: openCount, count: totalCount })
}

export function listClaimedSlots(signUp: Schemas['SignUp'], userId: string | undefined): Schemas['Slot'][] {
  return signUp.slots.filter((slot) => slot.claims.some((claim) => claim.user.id === userId))
}
