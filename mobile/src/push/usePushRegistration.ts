import { useEffect } from 'react'

import { registerDevice } from '@/api/notifications'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { logError } from '@/diagnostics/deviceLog'
import { useIsForeground } from '@/hooks/useIsForeground'
import { useIsOnline } from '@/hooks/useIsOnline'

import { usePushPermission } from './usePushPermission'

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
