import {
  keepPreviousData,
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query'

import { api, unwrapResponse } from './client'
import { queryKeys } from './queryKeys'
import { findCachedSignUp, replaceListedSignUp } from './scheduleCache'
import type { Schemas } from './types'
import { useScheduleMutation } from './useScheduleMutation'

export function fetchSignUp(signUpId: string): Promise<Schemas['SignUp']> {
  return unwrapResponse(api.GET('/signups/{signUpId}', { params: { path: { signUpId } } }))
}

function createSignUpQuery(signUpId: string) {
  return queryOptions({
    queryKey: queryKeys.signUp(signUpId),
    queryFn: async ({ client, signal }) => {
      const signUp = await fetchSignUp(signUpId)
      if (!signal.aborted) replaceListedSignUp(client, signUp)
      return signUp
    },
  })
}

/** Starts from the sign-up's row in a cached list, so that the sign-up opens at once and offline. */
export function useSignUp(signUpId: string) {
  const queryClient = useQueryClient()

  return useQuery({
    ...createSignUpQuery(signUpId),
    initialData: () => findCachedSignUp(queryClient, signUpId),
    initialDataUpdatedAt: 0,
  })
}

/** Fetches one cached sign-up again, in place of the lists that contain it. Supersedes a request in flight. */
export async function refreshSignUp(queryClient: QueryClient, signUpId: string): Promise<void> {
  if (!findCachedSignUp(queryClient, signUpId)) return
  await queryClient.cancelQueries({ queryKey: queryKeys.signUp(signUpId) })
  await queryClient.prefetchQuery({ ...createSignUpQuery(signUpId), staleTime: 0 })
}

export function cacheSignUp(queryClient: QueryClient, signUp: Schemas['SignUp']): void {
  queryClient.setQueryData(queryKeys.signUp(signUp.id), signUp)
  replaceListedSignUp(queryClient, signUp)
}

export function useEventSignUps(eventId: string) {
  return useQuery({
    queryKey: queryKeys.eventSignUps(eventId),
    queryFn: async () => {
      const page = await unwrapResponse(api.GET('/events/{eventId}/signups', { params: { path: { eventId } } }))
      return page.items
    },
  })
}

export function useCreateSignUp(groupId: string) {
  return useScheduleMutation((body: Schemas['SignUpInput']) =>
    unwrapResponse(api.POST('/groups/{groupId}/signups', { params: { path: { groupId } }, body }))
  )
}

export function useUpdateSignUp(signUpId: string) {
  return useScheduleMutation((body: Schemas['SignUpPatch']) =>
    unwrapResponse(api.PATCH('/signups/{signUpId}', { params: { path: { signUpId } }, body }))
  )
}

export function useDeleteSignUp(signUpId: string) {
  return useScheduleMutation((scope: Schemas['EditScope']) =>
    unwrapResponse(api.DELETE('/signups/{signUpId}', { params: { path: { signUpId }, query: { scope } } }))
  )
}

export function useRemoveClaim(slotId: string) {
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: (userId: string) =>
      unwrapResponse(api.DELETE('/slots/{slotId}/claims/{userId}', { params: { path: { slotId, userId } } })),
    onSuccess: (signUp) => cacheSignUp(queryClient, signUp),
  })
}

export function fetchSignUpSeries(seriesId: string): Promise<Schemas['SignUpSeries']> {
  return unwrapResponse(api.GET('/signup-series/{seriesId}', { params: { path: { seriesId } } }))
}

/** An edit needs the current version, so the series leaves the cache with its screen. */
export function useSignUpSeries(seriesId: string) {
  return useQuery({ queryKey: queryKeys.signUpSeries(seriesId), queryFn: () => fetchSignUpSeries(seriesId), gcTime: 0 })
}

/** Returns what saving `body` would do. While `body` is undefined or its preview loads, the last preview remains. */
export function useSignUpSeriesPreview(seriesId: string | undefined, body: Schemas['SignUpSeriesPatch'] | undefined) {
  return useQuery({
    queryKey: queryKeys.seriesPreview(seriesId, body),
    queryFn:
      seriesId && body
        ? () => unwrapResponse(api.POST('/signup-series/{seriesId}/preview', { params: { path: { seriesId } }, body }))
        : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  })
}

export function useUpdateSignUpSeries() {
  return useScheduleMutation(({ seriesId, body }: { seriesId: string; body: Schemas['SignUpSeriesPatch'] }) =>
    unwrapResponse(api.PATCH('/signup-series/{seriesId}', { params: { path: { seriesId } }, body }))
  )
}
