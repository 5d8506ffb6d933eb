import { useEffect, useEffectEvent, useState } from 'react'

import { getErrorMessage, isRetryableError } from '@/api/errors'
import { useCreateScan, useScan, type ScanSource } from '@/api/scans'
import type { Schemas } from '@/api/types'
import { i18n } from '@/i18n'

type ScanState =
  | { status: 'idle' }
  /** `uploadFraction` is 1 once the server has the source. */
  | { status: 'running'; source: ScanSource; uploadFraction: number }
  /** `retry` is undefined when the same source would fail again. */
  | { status: 'failed'; message: string; retry?: () => void }

interface ScanProgress {
  state: ScanState
  startScan: (source: ScanSource) => void
  /** Abandons the scan and returns to the idle state. */
  resetScan: () => void
}

/** Runs one scan at a time. `onFinish` receives no items when the source has no dates or cannot be read. */
export function useScanProgress(
  groupId: string,
  onFinish: (items: Schemas['ScanItem'][], photo?: Schemas['Upload']) => void
): ScanProgress {
  const creation = useCreateScan(groupId)
  const scanQuery = useScan(creation.data?.scanId)
  const [uploadFraction, setUploadFraction] = useState(0)
  const [abortController, setAbortController] = useState<AbortController>()
  const scan = scanQuery.data
  const isFinished = scan?.status === 'ready' || scan?.failure?.cause === 'unreadable'

  function startScan(source: ScanSource) {
    const controller = new AbortController()
    setAbortController(controller)
    setUploadFraction(0)
    creation.mutate({ source, signal: controller.signal, onProgress: setUploadFraction })
  }

  function resetScan() {
    abortController?.abort()
    creation.reset()
  }

  const finishScan = useEffectEvent(() => {
    onFinish(scan?.items ?? [], creation.data?.photo)
    creation.reset()
  })
  useEffect(() => {
    if (isFinished) finishScan()
  }, [isFinished])
  // Stops the upload when the screen closes.
  useEffect(() => () => abortController?.abort(), [abortController])

  function getState(): ScanState {
    const source = creation.variables?.source
    const error = creation.error ?? scanQuery.error
    if (!source) return { status: 'idle' }
    if (error) {
      const retry = creation.error ? () => startScan(source) : () => void scanQuery.refetch()
      return { status: 'failed', message: getErrorMessage(error), retry: isRetryableError(error) ? retry : undefined }
    }
    if (scan?.failure && !isFinished) return { status: 'failed', message: formatFailure(scan.failure) }
    return { status: 'running', source, uploadFraction: creation.isSuccess ? 1 : uploadFraction }
  }

  return { state: getState(), startScan, resetScan }
}

function formatFailure({ cause, limit = 0, rowNumber = 0, cellText = '' }: Schemas['ScanFailure']): string {
  return i18n.t(`scan:failure.${cause}`, { limit, rowNumber, cellText })
}
