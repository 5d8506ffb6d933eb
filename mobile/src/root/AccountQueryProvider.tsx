import { QueryClientProvider } from '@tanstack/react-query'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useEffect, useState, type ReactNode } from 'react'

import { createQueryClient } from '@/api/queryClient'
import { deleteStoredQueries, persistQueries, restoreQueries } from '@/api/queryPersistence'

interface AccountQueryProviderProps {
  /** Undefined while signed out, when nothing is stored. */
  userId: string | undefined
  children: ReactNode
}

/** Gives `children` a query cache of their own, and renders them once the stored queries of `userId` are in it. */
export function AccountQueryProvider({ userId, children }: AccountQueryProviderProps) {
  const [queryClient] = useState(createQueryClient)
  const [isRestored, setIsRestored] = useState(!userId)

  useEffect(() => {
    void deleteStoredQueries(userId)
    if (userId) void restoreQueries(queryClient, userId).then(() => setIsRestored(true))
  }, [queryClient, userId])

  useEffect(() => {
    if (!isRestored) return
    hideSplashScreen()
    if (userId) return persistQueries(queryClient, userId)
  }, [isRestored, queryClient, userId])

  return <QueryClientProvider client={queryClient}>{isRestored && children}</QueryClientProvider>
}
