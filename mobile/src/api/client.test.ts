import { getLogEntries } from '@/diagnostics/deviceLog'
import { getSessionToken, startSession } from '@/stores/sessionStore'
import { createErrorResponse, FAKE_API_URL, fakeApi } from '@/testing/fakeApi'

import { api, configureApi, unwrapResponse } from './client'
import { getErrorMessage, isRetryableError, NetworkError } from './errors'
import { getImageSource } from './uploads'

const catchMeError = () => unwrapResponse(api.GET('/me')).catch((error: unknown) => error)

beforeEach(() => startSession('token-a', 'user-a'))

it("sends the session's token", async () => {
  await unwrapResponse(api.GET('/me'))

  expect(fakeApi.listRequests('get', '/me')[0]?.token).toBe('token-a')
})

it('rejects with the status, code and field of a refusal', async () => {
  fakeApi.fail('get', '/me', 400, 'past_time', 'start')

  expect(await catchMeError()).toMatchObject({ status: 400, code: 'past_time', field: 'start' })
})

it("treats a proxy's error page as retryable", async () => {
  fakeApi.respond('get', '/me', () => new Response('<h1>Not Found</h1>', { status: 404 }))

  expect(isRetryableError(await catchMeError())).toBe(true)
})

it('has a message for an error code that it does not know', async () => {
  fakeApi.respond('get', '/me', () => new Response('{"code":"newer_code","message":""}', { status: 409 }))

  expect(getErrorMessage(await catchMeError())).toBe('Something went wrong. Try again.')
})

it('ends the session on a 401', async () => {
  fakeApi.fail('get', '/me', 401, 'unauthorized')

  await catchMeError()

  expect(getSessionToken()).toBeUndefined()
})

it('keeps the session on a 503', async () => {
  fakeApi.fail('get', '/me', 503, 'unavailable')

  await catchMeError()

  expect(getSessionToken()).toBe('token-a')
})

it("ignores a late 401 for the previous session's token", async () => {
  fakeApi.respond('get', '/me', () => {
    startSession('token-b', 'user-b')
    return createErrorResponse(401, 'unauthorized')
  })

  await catchMeError()

  expect(getSessionToken()).toBe('token-b')
})

it('aborts a request that has no response after 20 seconds', async () => {
  jest.useFakeTimers()
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      (_request, init) => new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject))
    )
  configureApi(FAKE_API_URL)

  const error = catchMeError()
  await jest.advanceTimersByTimeAsync(20_000)

  expect(await error).toBeInstanceOf(NetworkError)
  fetchSpy.mockRestore()
  jest.useRealTimers()
})

it('logs the route template instead of the URL', async () => {
  await api.GET('/invites/{code}', { params: { path: { code: 'SECRETCODE' } } })

  expect(getLogEntries().at(-1)).toMatch(/Z GET \/invites\/{code} 404$/)
})

it('sends the token with images of the server only', () => {
  expect(getImageSource('/uploads/1')).toEqual({
    uri: `${FAKE_API_URL}/uploads/1`,
    headers: { Authorization: 'Bearer token-a' },
  })
  expect(getImageSource('file:///photo.jpg')).toEqual({ uri: 'file:///photo.jpg' })
})
