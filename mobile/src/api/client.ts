import createClient, { type Client, type Middleware } from 'openapi-fetch'

import { logEvent } from '@/diagnostics/deviceLog'
import { endSession, getSessionToken } from '@/stores/sessionStore'

import { createApiError, NetworkError } from './errors'
import type { paths } from './schema.gen'

const REQUEST_TIMEOUT_MS = 20_000

type FetchRequest = (request: Request) => Promise<Response>

interface ApiResult<Data> {
  data?: Data
  error?: unknown
  response: Response
}

/** The typed API client. `configureApi` assigns it before the first render. */
export let api: Client<paths>
let apiUrl: string

export function configureApi(baseUrl: string, fetchRequest: FetchRequest = fetchWithTimeout): void {
  apiUrl = baseUrl.replace(/\/$/, '')
  api = createClient<paths>({ baseUrl: apiUrl, fetch: fetchRequest })
  api.use(sessionMiddleware, loggingMiddleware)
}

/** Returns the absolute URL of `path`, such as the `photoUrl` of a model. */
export function getApiUrl(path: string): string {
  return apiUrl + path
}

export function createAuthHeaders(token = getSessionToken()): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {}
}

/** Resolves to the body of a successful response, and otherwise rejects with an ApiError or a NetworkError. */
export async function unwrapResponse<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    throw new NetworkError(cause)
  })
  if (!response.ok) throw createApiError(response.status, error)
  return data as Data
}

/**
 * Bounds the wait for a response and its body, because a weak signal can hold a request open for minutes. An abort is
 * not enough: on Android, expo/fetch never settles the read of a body whose connection is aborted or lost.
 */
function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController()
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      controller.abort()
      reject(new Error(`response is incomplete after ${REQUEST_TIMEOUT_MS} ms`))
    }, REQUEST_TIMEOUT_MS)
    fetchBufferedResponse(request, controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer))
  })
}

async function fetchBufferedResponse(request: Request, signal: AbortSignal): Promise<Response> {
  const response = await fetch(request, { signal })
  const body = await response.text()
  return new Response(body || null, { status: response.status, headers: response.headers })
}

const sessionMiddleware: Middleware = {
  onRequest({ request }) {
    const { Authorization } = createAuthHeaders()
    if (Authorization && !request.headers.has('Authorization')) request.headers.set('Authorization', Authorization)
  },
  onResponse({ request, response }) {
    // A late 401 for an earlier session's token must not end the current session.
    const usedCurrentToken = request.headers.get('Authorization') === createAuthHeaders().Authorization
    if (response.status === 401 && usedCurrentToken) endSession()
  },
}

// `schemaPath` is the route template, so the log holds no ids or invite codes.
const loggingMiddleware: Middleware = {
  onResponse: ({ request, response, schemaPath }) => logEvent(`${request.method} ${schemaPath} ${response.status}`),
  onError: ({ request, schemaPath }) => logEvent(`${request.method} ${schemaPath} no response`),
}
