import { useDebouncedValue } from './useDebouncedValue'
import { useIsOnline } from './useIsOnline'

const PENDING_DELAY_MS = 400

/** Reports whether a queued write shows as "Pending": at once offline, and online only when the server is slow. */
export function useIsVisiblyPending(isQueued: boolean): boolean {
  const isOnline = useIsOnline()
  const isSlow = useDebouncedValue(isQueued, PENDING_DELAY_MS)

  return isQueued && (isSlow || !isOnline)
}
