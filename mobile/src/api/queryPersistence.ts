import AsyncStorage from '@react-native-async-storage/async-storage'
import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core'
import { matchQuery, type InfiniteData, type Query, type QueryClient } from '@tanstack/react-query'

import { appVersion } from '@/constants/appVersion'
import { logError } from '@/diagnostics/deviceLog'

import { isNotFoundError } from './errors'
import { persistedQueryKeys } from './queryKeys'

const KEY_PREFIX = 'cubby.cache.'
const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000
/** AsyncStorage on Android cannot read a value of more than about 2 MB. */
const MAX_ENTRY_LENGTH = 500_000

/** Loads the stored queries of `userId` into `queryClient` as stale data. An unreadable cache is deleted. */
export async function restoreQueries(queryClient: QueryClient, userId: string): Promise<void> {
  try {
    await createPersister(userId).restoreQueries(queryClient)
    await queryClient.invalidateQueries({ refetchType: 'none' })
  } catch (error) {
    logError('restore query cache', error)
    await deleteStoredQueries()
  }
}

/** Stores each allow-listed query of `queryClient` whenever its data changes. Returns the function that stops it. */
export function persistQueries(queryClient: QueryClient, userId: string): () => void {
  const persister = createPersister(userId)
  const logFailure = (error: unknown) => logError('store query', error)
  const deleteQuery = (query: Query) => AsyncStorage.removeItem(`${getAccountPrefix(userId)}-${query.queryHash}`)

  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' && event.type !== 'removed') return
    if (!persistedQueryKeys.some((queryKey) => matchQuery({ queryKey }, event.query))) return
    if (event.type === 'removed' || isNotFoundError(event.query.state.error)) deleteQuery(event.query).catch(logFailure)
    else if (event.action.type === 'success') persister.persistQuery(event.query).catch(logFailure)
  })
}

/** Deletes the stored queries of every account except `keptUserId`. */
export async function deleteStoredQueries(keptUserId?: string): Promise<void> {
  try {
    const keys = await listKeys(KEY_PREFIX)
    await AsyncStorage.multiRemove(keys.filter((key) => !keptUserId || !key.startsWith(getAccountPrefix(keptUserId))))
  } catch (error) {
    logError('delete query cache', error)
  }
}

function createPersister(userId: string) {
  const prefix = getAccountPrefix(userId)
  return experimental_createQueryPersister({
    prefix,
    buster: appVersion,
    maxAge: MAX_AGE_MS,
    serialize: serializeFirstPage,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      setItem: (key, value) =>
        value.length <= MAX_ENTRY_LENGTH ? AsyncStorage.setItem(key, value) : AsyncStorage.removeItem(key),
      entries: async () => {
        const entries = await AsyncStorage.multiGet(await listKeys(prefix))
        return entries.map(([key, value]): [string, string] => [key, value ?? ''])
      },
    },
  })
}

function getAccountPrefix(userId: string): string {
  return KEY_PREFIX + userId
}

async function listKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys()
  return keys.filter((key) => key.startsWith(prefix))
}

function serializeFirstPage(query: PersistedQuery): string {
  const { data } = query.state
  if (!isInfiniteData(data)) return JSON.stringify(query)
  return JSON.stringify({
    ...query,
    state: { ...query.state, data: { pages: data.pages.slice(0, 1), pageParams: [null] } },
  })
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data
}
