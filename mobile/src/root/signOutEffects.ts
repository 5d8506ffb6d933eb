import { Image } from 'expo-image'
import { useEffect } from 'react'

import { revokeToken } from '@/api/auth'
import { isRetryableError } from '@/api/errors'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { logError } from '@/diagnostics/deviceLog'
import { useIsForeground } from '@/hooks/useIsForeground'
import { useIsOnline } from '@/hooks/useIsOnline'
import { removeTokenToRevoke, useSessionStore } from '@/stores/sessionStore'
import { hideSnackbar } from '@/stores/snackbarStore'

/** Removes the account's pushes and cached photos from the device when its session ends, for whatever reason. */
export function useSignOutCleanup(): void {
  const { push } = useDeviceServices()

  useEffect(
    () =>
      useSessionStore.subscribe((state, previousState) => {
        if (state.session || !previousState.session) return
        hideSnackbar()
        Promise.all([push.unregister(), Image.clearMemoryCache(), Image.clearDiskCache()]).catch((error: unknown) =>
          logError('clean up after sign-out', error)
        )
      }),
    [push]
  )
}

/** Revokes the tokens of signed-out sessions. One that fails is retried at the next reconnect, foreground or launch. */
export function useTokenRevocation(): void {
  const token = useSessionStore((state) => state.tokensToRevoke[0])
  const isOnline = useIsOnline()
  const isForeground = useIsForeground()

  useEffect(() => {
    if (!token || !isOnline || !isForeground) return
    revokeToken(token).then(
      () => removeTokenToRevoke(token),
      (error: unknown) => isRetryableError(error) || removeTokenToRevoke(token)
    )
  }, [token, isOnline, isForeground])
}
