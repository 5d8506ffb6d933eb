import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import { endSession } from '@/stores/sessionStore'

import { api, unwrapResponse } from './client'
import { queryKeys } from './queryKeys'
import type { Schemas } from './types'

export function useMe() {
  return useQuery({ queryKey: queryKeys.me(), queryFn: () => unwrapResponse(api.GET('/me')) })
}

export function useUpdateMe() {
  const queryClient = useQueryClient()

  return useMutation({
    // Serializes updates, so that an earlier response cannot overwrite a later one in the cache.
    scope: { id: 'me' },
    mutationFn: (body: Schemas['UserPatch']) => unwrapResponse(api.PATCH('/me', { body })),
    onSuccess: (user) => queryClient.setQueryData(queryKeys.me(), user),
  })
}

export function useChangePassword() {
  return useMutation({
    mutationFn: (body: Schemas['PasswordChangeInput']) => unwrapResponse(api.PUT('/me/password', { body })),
  })
}

export function useDeleteAccount() {
  return useMutation({
    mutationFn: (query: { deleteContent: boolean }) => unwrapResponse(api.DELETE('/me', { params: { query } })),
    onSuccess: () => endSession(),
  })
}
