import { i18n } from '@/i18n'

import type { Schemas } from './types'

type ErrorCode = Schemas['ErrorCode']

/** The server answered with an error status. */
export class ApiError extends Error {
  readonly name = 'ApiError'
  readonly status: number
  readonly code: ErrorCode
  /** The offending input, as a dotted path such as "slots.0.capacity". */
  readonly field?: string

  constructor(status: number, body: Schemas['Error']) {
    super(body.message)
    this.status = status
    this.code = body.code
    this.field = body.field
  }
}

/** No response arrived. The server may have applied the request nevertheless. */
export class NetworkError extends Error {
  readonly name = 'NetworkError'

  constructor(cause: unknown) {
    super('request received no response', { cause })
  }
}

/** Builds the ApiError of a response. A body that is not a coded error, such as a proxy's page, is "unavailable". */
export function createApiError(status: number, body: unknown): ApiError {
  const isCodedError = typeof body === 'object' && body !== null && 'code' in body
  if (isCodedError) return new ApiError(status, body as Schemas['Error'])
  return new ApiError(status, { code: 'unavailable', message: `response with status ${status} has no error code` })
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code
}

/** Reports whether the resource is deleted, or no longer visible to the user. */
export function isNotFoundError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found')
}

/** Reports whether the same request may succeed later. Any other ApiError is a refusal. */
export function isRetryableError(error: unknown): boolean {
  if (error instanceof NetworkError) return true
  return error instanceof ApiError && (error.status === 429 || error.status >= 500 || error.code === 'unavailable')
}

/** Returns the user's text for `code`. A newer server may send a code that this version does not know. */
export function getErrorCodeMessage(code: ErrorCode): string {
  return i18n.t(`errors:codes.${code}`, { defaultValue: i18n.t('errors:codes.internal') })
}

/** Returns the user's text for anything that a request throws. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) return i18n.t('errors:network')
  return getErrorCodeMessage(error instanceof ApiError ? error.code : 'internal')
}
