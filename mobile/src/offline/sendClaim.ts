import type { QueryClient } from '@tanstack/react-query'

import { api, unwrapResponse } from '@/api/client'
import { invalidateQueryKeys } from '@/api/queryClient'
import { queryKeys } from '@/api/queryKeys'

import type { ClaimWrite } from './queuedWrite'

export async function sendClaim({ groupId, slotId, isClaimed, note }: ClaimWrite, queryClient: QueryClient): Promise<void> {
  const params = { path: { slotId } }
  const signUp = await unwrapResponse(
    isClaimed ? api.PUT('/slots/{slotId}/claim', { params, body: { note } }) : api.DELETE('/slots/{slotId}/claim', { params })
  )
  queryClient.setQueryData(queryKeys.signUp(signUp.id), signUp)
  await invalidateQueryKeys(queryClient, queryKeys.feed(groupId), queryKeys.schedule(), queryKeys.eventSignUps())
}
