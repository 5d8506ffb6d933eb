import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useIsForeground } from '@/hooks/useIsForeground'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useSessionStore } from '@/stores/sessionStore'

import { openRealtimeSocket } from './socket'

/** Holds the socket open while the app is online and in the foreground. */
export function useRealtime(): void {
  const queryClient = useQueryClient()
  const token = useSessionStore((state) => state.session?.token)
  const isOnline = useIsOnline()
  const isForeground = useIsForeground()

  useEffect(() => {
    if (token && isOnline && isForeground) return openRealtimeSocket(token, queryClient)
  }, [token, isOnline, isForeground, queryClient])
}
