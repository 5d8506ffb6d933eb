import { skipToken, useMutation, useQuery } from '@tanstack/react-query'

import type { LocalFile, UploadRequest } from '@/device/DeviceServices'
import { getDeviceTimeZone } from '@/device/timeZone'

import { api, unwrapResponse } from './client'
import { ApiError, isNotFoundError } from './errors'
import { queryKeys } from './queryKeys'
import { useUploadFile } from './uploads'

const MAX_IMPORT_BYTES = 5 * 1024 * 1024
const POLL_INTERVAL_MS = 700

export type ScanSource = { kind: 'photo' | 'file'; file: LocalFile } | { kind: 'text'; text: string }

interface ScanRequest extends Pick<UploadRequest, 'onProgress' | 'signal'> {
  source: ScanSource
}

/** Uploads the source's file, if it has one, and starts its scan. */
export function useCreateScan(groupId: string) {
  const uploadFile = useUploadFile()

  return useMutation({
    async mutationFn({ source, onProgress, signal }: ScanRequest) {
      if (source.kind === 'file') validateImportSize(source.file)
      const upload = source.kind === 'text' ? undefined : await uploadFile(source.file, { onProgress, signal })
      const text = source.kind === 'text' ? source.text : undefined
      const body = { groupId, timeZone: getDeviceTimeZone(), uploadId: upload?.id, text }
      const scan = await unwrapResponse(api.POST('/scans', { body }))
      return { scanId: scan.id, photo: upload?.kind === 'photo' ? upload : undefined }
    },
  })
}

/** Polls `scanId` until it is ready or has failed. Polling continues through network errors. */
export function useScan(scanId: string | undefined) {
  return useQuery({
    queryKey: queryKeys.scan(scanId),
    queryFn: scanId ? () => unwrapResponse(api.GET('/scans/{scanId}', { params: { path: { scanId } } })) : skipToken,
    refetchInterval({ state }) {
      const isReading = (state.data?.status ?? 'reading') === 'reading'
      return isReading && !isNotFoundError(state.error) ? POLL_INTERVAL_MS : false
    },
    gcTime: 0,
  })
}

/** Refuses an oversized file before it is uploaded. An image has the higher limit of any upload. */
function validateImportSize({ mimeType, sizeBytes }: LocalFile): void {
  if (mimeType.startsWith('image/') || sizeBytes <= MAX_IMPORT_BYTES) return
  throw new ApiError(400, { code: 'import_too_large', message: `${sizeBytes} bytes exceed the import limit` })
}
