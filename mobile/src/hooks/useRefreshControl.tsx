import { useState, type ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'

import { useColors } from '@/hooks/useTheme'

/** Returns a list's `refreshControl`. It spins for the user's pull only, not for a background refetch. */
export function useRefreshControl(refetch: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const colors = useColors()
  const [isRefreshing, setIsRefreshing] = useState(false)

  function handleRefresh() {
    setIsRefreshing(true)
    void refetch().finally(() => setIsRefreshing(false))
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  )
}
