import { infiniteQueryOptions, useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import { api, unwrapResponse } from './client'
import { cursorPagination, flattenPages } from './pagination'
import { invalidateQueryKeys } from './queryClient'
import { queryKeys } from './queryKeys'
import type { Schemas } from './types'

const notificationsQuery = infiniteQueryOptions({
  ...cursorPagination,
  queryKey: queryKeys.notifications(),
  queryFn: ({ pageParam: cursor }) => unwrapResponse(api.GET('/me/notifications', { params: { query: { cursor } } })),
})

export function useNotifications() {
  return useInfiniteQuery({ ...notificationsQuery, select: flattenPages })
}

export function useUnreadNotificationCount(): number {
  return useInfiniteQuery({ ...notificationsQuery, select: (data) => data.pages[0]?.unreadCount }).data ?? 0
}

export function useMarkNotificationsRead() {
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: (through: string) => unwrapResponse(api.PUT('/me/notifications/read-marker', { body: { through } })),
    onSuccess: () => invalidateQueryKeys(queryClient, queryKeys.notifications()),
  })
}

export function useNotificationPreferences(groupId: string) {
  return useQuery({
    queryKey: queryKeys.notificationPreferences(groupId),
    queryFn: () =>
      unwrapResponse(api.GET('/groups/{groupId}/notification-preferences', { params: { path: { groupId } } })),
  })
}

export function useSetNotificationPreferences(groupId: string) {
  const queryClient = useQueryClient()

  return useMutation({
    // Each request replaces all toggles, so requests must arrive in order.
    scope: { id: `notificationPreferences.${groupId}` },
    mutationFn: (body: Schemas['NotificationPreferences']) =>
      unwrapResponse(api.PUT('/groups/{groupId}/notification-preferences', { params: { path: { groupId } }, body })),
    onSuccess: (preferences) => queryClient.setQueryData(queryKeys.notificationPreferences(groupId), preferences),
  })
}

export function registerDevice(body: Schemas['DeviceInput']): Promise<void> {
  return unwrapResponse(api.PUT('/me/device', { body }))
}
