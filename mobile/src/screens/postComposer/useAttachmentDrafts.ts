import { randomUUID } from 'expo-crypto'
import { useEffect, useRef, useState } from 'react'

import type { Schemas } from '@/api/types'
import { useUploadFile } from '@/api/uploads'
import type { LocalFile } from '@/device/DeviceServices'

export interface AttachmentDraft {
  key: string
  kind: Schemas['UploadKind']
  name: string
  sizeBytes: number
  previewUrl?: string
  /** Absent for an attachment that the post already has. */
  file?: LocalFile
  /** The fraction sent, from 0 to 1. */
  progress: number
  /** Present once the upload has succeeded. */
  uploadId?: string
  error?: unknown
}

export type AttachmentDrafts = ReturnType<typeof useAttachmentDrafts>

export function isUploading(draft: AttachmentDraft): boolean {
  return !draft.uploadId && !draft.error
}

/** The composer's photos and files. They upload one at a time as soon as they are picked. */
export function useAttachmentDrafts(savedAttachments: Schemas['Attachment'][]) {
  const uploadFile = useUploadFile()
  const [initialDrafts] = useState(() => savedAttachments.flatMap(convertAttachment))
  const [drafts, setDrafts] = useState(initialDrafts)
  const [controllers] = useState(() => new Map<string, AbortController>())
  const queueRef = useRef(Promise.resolve())

  useEffect(() => () => controllers.forEach((controller) => controller.abort()), [controllers])

  function updateDraft(key: string, change: Partial<AttachmentDraft>) {
    setDrafts((current) => current.map((draft) => (draft.key === key ? { ...draft, ...change } : draft)))
  }

  async function uploadDraft(key: string, file: LocalFile, signal: AbortSignal) {
    if (signal.aborted) return
    try {
      const result = await uploadFile(file, { signal, onProgress: (progress) => updateDraft(key, { progress }) })
      // The server detects the type, so an image that was picked as a file becomes a photo.
      updateDraft(key, { uploadId: result.id, kind: result.kind, progress: 1 })
    } catch (error) {
      updateDraft(key, { error, progress: 0 })
    }
  }

  function enqueueUpload({ key, file }: AttachmentDraft) {
    if (!file) return
    const controller = new AbortController()
    controllers.set(key, controller)
    queueRef.current = queueRef.current.then(() => uploadDraft(key, file, controller.signal))
  }

  function addFiles(kind: AttachmentDraft['kind'], files: LocalFile[]) {
    const newDrafts = files.map((file) => createDraft(kind, file))
    setDrafts((current) => [...current, ...newDrafts])
    newDrafts.forEach(enqueueUpload)
  }

  function retryDraft(draft: AttachmentDraft) {
    updateDraft(draft.key, { error: undefined })
    enqueueUpload(draft)
  }

  function removeDraft({ key }: AttachmentDraft) {
    controllers.get(key)?.abort()
    setDrafts((current) => current.filter((draft) => draft.key !== key))
  }

  const hasChanges = drafts.length !== initialDrafts.length || drafts.some((draft) => draft.file)
  return { drafts, hasChanges, addFiles, retryDraft, removeDraft }
}

function createDraft(kind: AttachmentDraft['kind'], file: LocalFile): AttachmentDraft {
  return {
    key: randomUUID(),
    kind,
    name: file.name,
    sizeBytes: file.sizeBytes,
    previewUrl: file.uri,
    file,
    progress: 0,
  }
}

function convertAttachment({
  id,
  kind,
  name,
  sizeBytes,
  thumbnailUrl,
  uploadId,
}: Schemas['Attachment']): AttachmentDraft[] {
  return kind === 'link' ? [] : [{ key: id, kind, name, sizeBytes, previewUrl: thumbnailUrl, uploadId, progress: 1 }]
}
