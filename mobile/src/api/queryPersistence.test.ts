import AsyncStorage from '@react-native-async-storage/async-storage'
import type { QueryClient, QueryKey } from '@tanstack/react-query'

import { createTestQueryClient } from '@/testing/testQueryClient'

import { ApiError } from './errors'
import { queryKeys } from './queryKeys'
import { deleteStoredQueries, persistQueries, restoreQueries } from './queryPersistence'

const eventKey = queryKeys.event('event-1')

const flushStorage = () => new Promise((resolve) => setTimeout(resolve))

async function storeQuery(userId: string, queryKey: QueryKey, data: unknown): Promise<QueryClient> {
  const queryClient = createTestQueryClient()
  persistQueries(queryClient, userId)
  queryClient.setQueryData(queryKey, data)
  await flushStorage()
  return queryClient
}

async function restoreClient(userId: string): Promise<QueryClient> {
  await flushStorage()
  const queryClient = createTestQueryClient()
  await restoreQueries(queryClient, userId)
  return queryClient
}

it('restores a stored query as stale data', async () => {
  await storeQuery('user-a', eventKey, { title: 'Practice' })

  const queryClient = await restoreClient('user-a')

  expect(queryClient.getQueryState(eventKey)).toMatchObject({ data: { title: 'Practice' }, isInvalidated: true })
})

it('stores only the first page of a list', async () => {
  await storeQuery('user-a', queryKeys.feed('group-1'), {
    pages: ['first', 'second'],
    pageParams: [undefined, 'cursor'],
  })

  const queryClient = await restoreClient('user-a')

  expect(queryClient.getQueryData(queryKeys.feed('group-1'))).toEqual({ pages: ['first'], pageParams: [null] })
})

it('does not store a query outside the allow-list', async () => {
  await storeQuery('user-a', queryKeys.shareLinks(), { items: [] })

  expect(await AsyncStorage.getAllKeys()).toEqual([])
})

it('drops the stored value of a query that outgrows the size limit', async () => {
  const queryClient = await storeQuery('user-a', eventKey, { notes: '' })

  queryClient.setQueryData(eventKey, { notes: 'x'.repeat(600_000) })
  await flushStorage()

  expect(await AsyncStorage.getAllKeys()).toEqual([])
})

it("does not restore another account's queries", async () => {
  await storeQuery('user-a', eventKey, { title: 'Practice' })

  const queryClient = await restoreClient('user-b')

  expect(queryClient.getQueryData(eventKey)).toBeUndefined()
})

it('deletes the stored queries of every other account', async () => {
  await storeQuery('user-a', eventKey, { title: 'Practice' })
  await storeQuery('user-b', eventKey, { title: 'Game' })

  await deleteStoredQueries('user-b')

  expect(await AsyncStorage.getAllKeys()).toEqual([expect.stringContaining('user-b')])
})

it('deletes the stored value of a resource that is no longer visible', async () => {
  const queryClient = await storeQuery('user-a', eventKey, { title: 'Practice' })
  const queryFn = () => Promise.reject(new ApiError(404, { code: 'not_found', message: 'event not found' }))

  await queryClient.prefetchQuery({ queryKey: eventKey, queryFn, staleTime: 0 })

  expect((await restoreClient('user-a')).getQueryData(eventKey)).toBeUndefined()
})

it('discards a corrupt entry and restores the others', async () => {
  await storeQuery('user-a', eventKey, { title: 'Practice' })
  const [corruptKey = ''] = await AsyncStorage.getAllKeys()
  await AsyncStorage.setItem(corruptKey, '{"state":')
  await storeQuery('user-a', queryKeys.groups(), [])

  const queryClient = await restoreClient('user-a')

  expect(queryClient.getQueryData(queryKeys.groups())).toEqual([])
  expect(await AsyncStorage.getItem(corruptKey)).toBeNull()
})

it('deletes the cache when the storage cannot read it', async () => {
  await storeQuery('user-a', eventKey, { title: 'Practice' })
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('row too big'))

  await restoreClient('user-a')

  expect(await AsyncStorage.getAllKeys()).toEqual([])
})
