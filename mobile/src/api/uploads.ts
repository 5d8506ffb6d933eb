import type { ImageSource } from 'expo-image'
import { useCallback, useMemo } from 'react'

import type { LocalFile, UploadRequest, UploadResponse } from '@/device/DeviceServices'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { logEvent } from '@/diagnostics/deviceLog'

import { createAuthHeaders, getApiUrl } from './client'
import { ApiError, createApiError, NetworkError } from './errors'
import type { Schemas } from './types'

export const MAX_UPLOAD_BYTES = 25 * 1024 * 1024

type UploadOptions = Pick<UploadRequest, 'onProgress' | 'signal'>

/** Returns the expo-image source of `url`. A server path gets the session's token; any other URI gets none. */
export function getImageSource(url: string): ImageSource {
  return url.startsWith('/') ? { uri: getApiUrl(url), headers: createAuthHeaders() } : { uri: url }
}

/** Returns a `getImageSource` result that is stable between renders, so that the image is not reloaded. */
export function useImageSource(url: string | undefined): ImageSource | undefined {
  return useMemo(() => (url ? getImageSource(url) : undefined), [url])
}

/** Returns a function that uploads a file, and rejects with an ApiError or a NetworkError. */
export function useUploadFile(): (file: LocalFile, options?: UploadOptions) => Promise<Schemas['Upload']> {
  const deviceServices = useDeviceServices()

  return useCallback(
    async (file, options) => {
      if (file.sizeBytes > MAX_UPLOAD_BYTES) {
        throw new ApiError(413, { code: 'file_too_large', message: `${file.sizeBytes} bytes exceed the upload limit` })
      }
      const request = { url: getApiUrl('/uploads'), headers: createAuthHeaders(), file, fields: { name: file.name } }
      const response = await deviceServices.uploadFile({ ...request, ...options }).catch((cause: unknown) => {
        throw new NetworkError(cause)
      })
      return parseUploadResponse(response)
    },
    [deviceServices]
  )
}

/** Returns a function that downloads an attachment and offers it to other apps, and rejects with a NetworkError. */
export function useOpenAttachment(): (attachment: { url: string; name: string }) => Promise<void> {
  const deviceServices = useDeviceServices()

  return useCallback(
    ({ url, name }) =>
      deviceServices
        .openRemoteFile({ url: getApiUrl(url), headers: createAuthHeaders(), name })
        .catch((cause: unknown) => Promise.reject(new NetworkError(cause))),
    [deviceServices]
  )
}

function parseUploadResponse({ status, body }: UploadResponse): Schemas['Upload'] {
  logEvent(`POST /uploads ${status}`)
  let json: unknown
  try {
    json = JSON.parse(body)
  } catch {
    throw createApiError(status, body)
  }
  if (status !== 201) throw createApiError(status, json)
  return json as Schemas['Upload']
}
