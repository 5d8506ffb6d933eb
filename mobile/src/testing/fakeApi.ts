import type { Client, MethodResponse } from 'openapi-fetch'

import type { paths } from '@/api/schema.gen'
import type { Schemas } from '@/api/types'

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete'
type PathWithMethod<M extends Method> = {
  [P in keyof paths]: paths[P] extends Record<M, object> ? P : never
}[keyof paths]
// @ts-expect-error PathWithMethod selects the same paths as the constraint of MethodResponse, which tsc cannot prove.
type ResponseBody<M extends Method, P> = MethodResponse<Client<paths>, M, P>

interface RecordedRequest {
  method: string
  path: string
  query: Record<string, string>
  body: unknown
  token?: string
}

type Handler<Body> = (request: RecordedRequest) => Body | Response | Promise<Body | Response>

export const FAKE_API_URL = 'http://api.test'

let routes: { method: string; pattern: RegExp; handler: Handler<unknown> }[] = []
let requests: RecordedRequest[] = []

/** Answers the app's requests in Jest. The latest response set for a route applies; a route with none is 404. */
export const fakeApi = {
  /** `response` is a body, or a function that returns a body or a Response. A function that throws drops the connection. */
  respond<M extends Method, P extends PathWithMethod<M>>(
    method: M,
    path: P,
    response: ResponseBody<M, P> | Handler<ResponseBody<M, P>> | undefined
  ): void {
    const handler = typeof response === 'function' ? (response as Handler<unknown>) : () => response
    routes.unshift({ method, pattern: createPathPattern(path), handler })
  },

  fail<M extends Method>(
    method: M,
    path: PathWithMethod<M>,
    status: number,
    code: Schemas['ErrorCode'],
    field?: string
  ): void {
    routes.unshift({
      method,
      pattern: createPathPattern(path),
      handler: () => createErrorResponse(status, code, field),
    })
  },

  dropConnection<M extends Method>(method: M, path: PathWithMethod<M>): void {
    routes.unshift({
      method,
      pattern: createPathPattern(path),
      handler: () => Promise.reject(new TypeError('connection lost')),
    })
  },

  listRequests<M extends Method>(method: M, path: PathWithMethod<M>): RecordedRequest[] {
    return requests.filter((request) => request.method === method && createPathPattern(path).test(request.path))
  },

  reset(): void {
    routes = []
    requests = []
  },

  async fetch(request: Request): Promise<Response> {
    const recordedRequest = await recordRequest(request)
    const route = routes.find(
      ({ method, pattern }) => method === recordedRequest.method && pattern.test(recordedRequest.path)
    )
    if (!route) return createErrorResponse(404, 'not_found')
    const result = await route.handler(recordedRequest)
    if (result instanceof Response) return result
    return result === undefined ? new Response(null, { status: 204 }) : new Response(JSON.stringify(result))
  },
}

export function createErrorResponse(status: number, code: Schemas['ErrorCode'], field?: string): Response {
  return new Response(JSON.stringify({ code, message: code, field }), { status })
}

function createPathPattern(pathTemplate: string): RegExp {
  return new RegExp(`^${pathTemplate.replace(/{\w+}/g, '[^/]+')}$`)
}

async function recordRequest(request: Request): Promise<RecordedRequest> {
  const url = new URL(request.url)
  const bodyText = await request.text()
  const recordedRequest = {
    method: request.method.toLowerCase(),
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    body: bodyText ? JSON.parse(bodyText) : undefined,
    token: request.headers.get('Authorization')?.replace('Bearer ', ''),
  }
  requests.push(recordedRequest)
  return recordedRequest
}
