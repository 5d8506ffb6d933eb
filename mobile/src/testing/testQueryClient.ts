import type { QueryClient } from '@tanstack/react-query'

import { createQueryClient } from '@/api/queryClient'

/** The app's query client without retries, and without the garbage collection timers that would keep Jest running. */
export function createTestQueryClient(): QueryClient {
  const queryClient = createQueryClient()
  const { queries, mutations } = queryClient.getDefaultOptions()
  queryClient.setDefaultOptions({
    queries: { ...queries, retry: false, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  })
  return queryClient
}
