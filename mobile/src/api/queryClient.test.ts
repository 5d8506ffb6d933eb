import { QueryObserver } from '@tanstack/react-query'

import { createTestQueryClient } from '@/testing/testQueryClient'

import { invalidateQueryKeys } from './queryClient'
import { queryKeys } from './queryKeys'

describe('invalidateQueryKeys', () => {
  it('fetches again after a first fetch that started before the change', async () => {
    const queryClient = createTestQueryClient()
    const queryKey = queryKeys.feed('group-1')
    const queryFn = jest.fn().mockResolvedValueOnce('before the change').mockResolvedValueOnce('after the change')
    const unsubscribe = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {})

    await invalidateQueryKeys(queryClient, queryKeys.feed())

    unsubscribe()
    expect(queryClient.getQueryData(queryKey)).toBe('after the change')
  })
})
