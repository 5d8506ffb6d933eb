import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { useMe, useUpdateMe } from '@/api/account'
import { getDeviceTimeZone } from '@/device/timeZone'
import { useIsForeground } from '@/hooks/useIsForeground'
import { useIsOnline } from '@/hooks/useIsOnline'
import { getLanguage } from '@/i18n'
import { useOpenPendingInvite } from '@/navigation/inviteLinks'
import { OfflinePrefetch } from '@/offline/OfflinePrefetch'
import { startQueueWorker } from '@/offline/queueWorker'
import { usePushRegistration } from '@/push/usePushRegistration'
import { usePushTapRouting } from '@/push/usePushRouting'
import { useRealtime } from '@/realtime/useRealtime'

/** The background work of a signed-in app. Mounted once the navigator is ready, because some of it navigates. */
export function SessionEffects() {
  const queryClient = useQueryClient()
  useEffect(() => startQueueWorker(queryClient), [queryClient])
  // Keeps the user in the cache for offline use, and active so that the socket's session check refetches it.
  useMe()
  useRealtime()
  useDeviceSettingsSync()
  usePushRegistration()
  usePushTapRouting()
  useOpenPendingInvite()

  return <OfflinePrefetch />
}

/** Sends the time zone and language that notifications are written in: at launch, in the foreground and on a change. */
function useDeviceSettingsSync(): void {
  const { i18n } = useTranslation()
  const { mutate: updateMe } = useUpdateMe()
  const isOnline = useIsOnline()
  const isForeground = useIsForeground()

  useEffect(() => {
    if (isOnline && isForeground) updateMe({ timeZone: getDeviceTimeZone(), language: getLanguage() })
  }, [isOnline, isForeground, i18n.language, updateMe])
}
