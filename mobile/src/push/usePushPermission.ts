import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useCallback, useEffect } from 'react'

import { registerDevice } from '@/api/notifications'
import { useServerConfig } from '@/api/serverConfig'
import type { PermissionStatus } from '@/device/DeviceServices'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { logError } from '@/diagnostics/deviceLog'
import { useIsForeground } from '@/hooks/useIsForeground'
import { useIsOnline } from '@/hooks/useIsOnline'
import { i18n } from '@/i18n'
import { usePreferencesStore } from '@/stores/preferencesStore'

const PERMISSION_QUERY_KEY = ['pushPermission']

/** Returns the notification permission, or undefined while it is unknown or the server sends no pushes. */
export function usePushPermission(): PermissionStatus | undefined {
  const { push } = useDeviceServices()
  const isPushEnabled = useServerConfig().data?.isPushEnabled
  // With no stale time, the permission is read again when the user returns from Settings.
  const permissionQuery = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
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
    queryClient.setQueryData(PERMISSION_QUERY_KEY, await device.push.requestPermission())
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

/** Sends the push token to the server at launch and at each return to the foreground, since the system may rotate it. */
export function usePushRegistration(): void {
  const { push } = useDeviceServices()
  const permission = usePushPermission()
  const isOnline = useIsOnline()
  const isForeground = useIsForeground()

  useEffect(() => {
    if (permission !== 'granted' || !isOnline || !isForeground) return
    push
      .getToken()
      .then(registerDevice)
      .catch((error: unknown) => logError('register device', error))
  }, [permission, isOnline, isForeground, push])
}
