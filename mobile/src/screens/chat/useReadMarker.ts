import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'

import { useSetReadMarker } from '@/api/threads'
import type { Schemas } from '@/api/types'
import { useIsForeground } from '@/hooks/useIsForeground'
import { useIsOnline } from '@/hooks/useIsOnline'

/** Marks `thread` as read through `sequence` while it has unread messages and is on screen. */
export function useReadMarker(thread: Schemas['Thread'], sequence: number | undefined): void {
  const { mutate: setReadMarker } = useSetReadMarker(thread)
  const isFocused = useIsFocused()
  const isForeground = useIsForeground()
  const isOnline = useIsOnline()
  const shouldMark = thread.unreadCount > 0 && isFocused && isForeground && isOnline

  useEffect(() => {
    if (shouldMark && sequence !== undefined) setReadMarker(sequence)
  }, [shouldMark, sequence, setReadMarker])
}
