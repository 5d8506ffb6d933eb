import type { QueryClient } from '@tanstack/react-query'

import { api, unwrapResponse } from '@/api/client'
import { cacheSignUp } from '@/api/signUps'

import type { ClaimWrite } from './queuedWrite'

export async function sendClaim({ slotId, isClaimed, note }: ClaimWrite, queryClient: QueryClient): Promise<void> {
  const params = { path: { slotId } }
  const request = isClaimed
    ? api.PUT('/slots/{slotId}/claim', { params, body: { note } })
    : api.DELETE('/slots/{slotId}/claim', { params })
  cacheSignUp(queryClient, await unwrapResponse(request))
}
