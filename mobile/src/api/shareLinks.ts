import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import { api, unwrapResponse } from './client'
import { invalidateQueryKeys } from './queryClient'
import { queryKeys } from './queryKeys'
import type { Schemas } from './types'

export function useShareLinks() {
  return useQuery({
    queryKey: queryKeys.shareLinks(),
    queryFn: async () => (await unwrapResponse(api.GET('/me/share-links'))).items,
  })
}

/** Returns the active link of `kind`, which the server creates if there is none. */
export function useCreateShareLink(kind: Schemas['ShareLinkKind']) {
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: () => unwrapResponse(api.PUT('/me/share-links/{kind}', { params: { path: { kind } } })),
    onSuccess: () => invalidateQueryKeys(queryClient, queryKeys.shareLinks()),
  })
}

export function useRevokeShareLink(kind: Schemas['ShareLinkKind']) {
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/me/share-links/{kind}', { params: { path: { kind } } })),
    onSuccess: () => invalidateQueryKeys(queryClient, queryKeys.shareLinks()),
  })
}
