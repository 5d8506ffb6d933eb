import { onlineManager, QueryClient, type QueryKey } from '@tanstack/react-query'

import { isRetryableError } from './errors'
import { persistedQueryKeys } from './queryKeys'

const STALE_TIME_MS = 60_000
const MAX_RETRY_COUNT = 2

/**
 * Creates the cache of one account. Requests are attempted offline too and fail with a NetworkError, so that no query
 * or mutation waits without an end. A query keeps its data when a refetch fails.
 */
export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && isRetryableError(error) && onlineManager.isOnline(),
      },
      mutations: { networkMode: 'always' },
    },
  })
  for (const queryKey of persistedQueryKeys) queryClient.setQueryDefaults(queryKey, { gcTime: Infinity })
  return queryClient
}

/** Marks the queries under each of `keys` as stale, and resolves when those on screen have refetched. */
export async function invalidateQueryKeys(queryClient: QueryClient, ...keys: QueryKey[]): Promise<void> {
  await Promise.all(keys.map((queryKey) => invalidateQueryKey(queryClient, queryKey)))
}

/** invalidateQueries joins a first fetch in flight, whose response may predate the change, so that one is repeated. */
async function invalidateQueryKey(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching', predicate: (query) => query.state.data === undefined })

  await Promise.all([
    queryClient.invalidateQueries({ queryKey }),
    ...loadingQueries.map(async (query) => {
      await Promise.allSettled([query.promise])
      await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true })
    }),
  ])
}

/** Applies `update` to the queries under `queryKey` and keeps their staleness. `update` returns undefined to skip. */
export function updateQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data | undefined
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { dataUpdatedAt, isInvalidated } = query.state
    queryClient.setQueryData<Data>(query.queryKey, (data) => data && update(data), { updatedAt: dataUpdatedAt })
    if (isInvalidated) query.invalidate()
  }
}
