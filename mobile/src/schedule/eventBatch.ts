import type { Schemas } from '@/api/types'

/** Returns the request that saves `inputs`. It holds each distinct list of invitees once, however many dates share it. */
export function buildEventBatch(inputs: Schemas['EventInput'][]): Schemas['EventBatchInput'] {
  const sharedInviteesByKey = new Map<string, Schemas['SharedInvitees']>()
  const items = inputs.map(({ invitedHouseholdIds, ...item }, index) => {
    if (invitedHouseholdIds) {
      const key = invitedHouseholdIds.join()
      const shared = sharedInviteesByKey.get(key) ?? { invitedHouseholdIds, itemIndexes: [] }
      shared.itemIndexes.push(index)
      sharedInviteesByKey.set(key, shared)
    }
    return item
  })
  return { items, sharedInvitees: [...sharedInviteesByKey.values()] }
}
