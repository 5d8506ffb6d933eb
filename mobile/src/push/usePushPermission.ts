import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useCallback, useEffect } from 'react'

import { queryKeys } from '@/api/queryKeys'
import { useServerConfig } from '@/api/serverConfig'
import type { PermissionStatus } from '@/device/DeviceServices'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { i18n } from '@/i18n'
import { usePreferencesStore } from '@/stores/preferencesStore'

/** Returns the notification permission, or undefined while it is unknown or the server sends no pushes. */
export function usePushPermission(): PermissionStatus | undefined {
  const { push } = useDeviceServices()
  const isPushEnabled = useServerConfig().data?.isPushEnabled
  // With no stale time, the permission is read again when the user returns from Settings.
  const permissionQuery = useQuery({
    queryKey: queryKeys.pushPermission(),
    queryFn: () => push.getPermission(),
    staleTime: 0,
  })

  return isPushEnabled ? permissionQuery.data : undefined
}

/** Returns a function that shows the system's prompt, or opens Settings when the prompt can no longer be shown. */
export function useEnablePush(): () => Promise<void> {
  const device = useDeviceServices()
  const queryClient = useQueryClient()

  return useCallback(async () => {
    if ((await device.push.getPermission()) === 'denied') return device.openSettings()
    queryClient.setQueryData(queryKeys.pushPermission(), await device.push.requestPermission())
  }, [device, queryClient])
}

/** Gives the reason for notifications before the system's prompt, once on each device. */
export function usePushOffer(): void {
  const device = useDeviceServices()
  const permission = usePushPermission()
  const enablePush = useEnablePush()

  useEffect(() => {
    if (permission !== 'undetermined' || usePreferencesStore.getState().hasOfferedPush) return
    usePreferencesStore.setState({ hasOfferedPush: true })
    void device
      .confirm({
        title: i18n.t('notifications:offer.title'),
        message: i18n.t('notifications:offer.message'),
        confirmLabel: i18n.t('notifications:offer.accept'),
        cancelLabel: i18n.t('notifications:offer.decline'),
      })
      .then((isAccepted) => (isAccepted ? enablePush() : undefined))
  }, [permission, device, enablePush])
}
