import { FAKE_API_URL } from '@/testing/fakeApi'

import { api, configureApi, unwrapResponse } from './client'
import { NetworkError } from './errors'

function mockFetch(response: Response): void {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(response)
}

beforeEach(() => configureApi(FAKE_API_URL))

afterEach(() => {
  jest.useRealTimers()
  jest.restoreAllMocks()
})

it('returns the body of a complete response', async () => {
  mockFetch(new Response('{"id":"user-1"}'))

  await expect(unwrapResponse(api.GET('/me'))).resolves.toEqual({ id: 'user-1' })
})

it('accepts a response without a body', async () => {
  mockFetch(new Response(null, { status: 204 }))

  await expect(unwrapResponse(api.POST('/auth/logout'))).resolves.toBeUndefined()
})

it('fails with a NetworkError when the body never arrives', async () => {
  jest.useFakeTimers()
  mockFetch(Object.assign(new Response(), { text: () => new Promise(() => {}) }))

  const result = unwrapResponse(api.GET('/me')).catch((error: unknown) => error)
  await jest.advanceTimersByTimeAsync(20_000)

  expect(await result).toBeInstanceOf(NetworkError)
})
