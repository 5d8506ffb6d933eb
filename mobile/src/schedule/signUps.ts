import type { Schemas } from '@/api/types'
import { i18n } from '@/i18n'

export function sumCapacities(slots: { capacity: number }[]): number {
  return slots.reduce((sum, slot) => sum + slot.capacity, 0)
}

/** Counts the spots of `slots`. A slot over its capacity has no open spot, and takes none from the others. */
export function countSpots(slots: Schemas['Slot'][]): { openCount: number; totalCount: number } {
  return {
    openCount: slots.reduce((sum, slot) => sum + Math.max(0, slot.capacity - slot.claims.length), 0),
    totalCount: sumCapacities(slots),
  }
}

/** "2 of 5 spots open" or "All spots taken". */
export function formatOpenSpots(slots: Schemas['Slot'][]): string {
  const { openCount, totalCount } = countSpots(slots)
  if (openCount === 0) return i18n.t('signUps:allTaken')
  return i18n.t('signUps:openSpots', { open: openCount, count: totalCount })
}

export function listClaimedSlots(signUp: Schemas['SignUp'], userId: string | undefined): Schemas['Slot'][] {
  return signUp.slots.filter((slot) => slot.claims.some((claim) => claim.user.id === userId))
}
