import { focusManager } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

const MINUTE_MS = 60_000

/** Returns the current time. It updates at the start of each minute, and when the app returns to the foreground. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date())

  useEffect(() => {
    const updateTime = () => setNow(new Date())
    const timer = setTimeout(updateTime, MINUTE_MS - (now.getTime() % MINUTE_MS))
    const unsubscribe = focusManager.subscribe(updateTime)
    return () => {
      clearTimeout(timer)
      unsubscribe()
    }
  }, [now])

  return now
}
