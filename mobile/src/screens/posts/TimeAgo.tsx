import { useCurrentTime } from '@/hooks/useCurrentTime'
import { formatTimeAgo } from '@/i18n/format'

/** "5 min ago", for use inside a Text. It renders again each minute, without its memoized row. */
export function TimeAgo({ time }: { time: string }) {
  useCurrentTime()

  return formatTimeAgo(time)
}
