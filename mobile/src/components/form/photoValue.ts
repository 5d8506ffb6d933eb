import { z } from 'zod'

import { useUploadFile } from '@/api/uploads'
import type { LocalFile } from '@/device/DeviceServices'

/** The value of a PhotoField: the URL of the saved photo, a newly picked file, or null for no photo. */
export type PhotoValue = string | LocalFile | null

export const photoSchema = z.custom<PhotoValue>()

/**
 * Returns a function that converts a PhotoValue to the API's `photoUploadId`: it uploads a picked file and returns the
 * upload's id, returns null for no photo, and returns undefined for the saved photo.
 */
export function useUploadPhoto(): (photo: PhotoValue) => Promise<string | null | undefined> {
  const uploadFile = useUploadFile()

  return async function uploadPhoto(photo) {
    if (photo === null) return null
    if (typeof photo === 'string') return undefined
    const upload = await uploadFile(photo)
    return upload.id
  }
}
