import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths, UploadType } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import type { LocalFile, PickDocumentsOptions, RemoteFile, UploadRequest, UploadResponse } from '../DeviceServices'

export async function pickDocuments({ mimeTypes, allowsMultiple }: PickDocumentsOptions = {}): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ type: mimeTypes ?? '*/*', multiple: allowsMultiple ?? false })
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    mimeType: mimeType ?? 'application/octet-stream',
    sizeBytes: size ?? new File(uri).size,
  }))
}

export function uploadFile({ url, headers, file, fields, onProgress, signal }: UploadRequest): Promise<UploadResponse> {
  return new File(file.uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    // A background session would wait for connectivity instead of failing.
    sessionType: 'foreground',
    fieldName: 'file',
    mimeType: file.mimeType,
    parameters: fields,
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
  })
}

export async function openRemoteFile({ url, headers, name }: RemoteFile): Promise<void> {
  const file = await File.downloadFileAsync(url, createSharedFile(name), { headers, idempotent: true })
  await shareAsync(file.uri)
}

export async function sharePngImage({ name, base64 }: { name: string; base64: string }): Promise<void> {
  const file = createSharedFile(name)
  file.write(base64, { encoding: 'base64' })
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' })
}

/** Another user chose `name`, so it is reduced to one path segment inside the cache directory. */
function createSharedFile(name: string): File {
  const directory = new Directory(Paths.cache, 'shared')
  directory.create({ idempotent: true })
  return new File(directory, name.replace(/[/\\:*?"<>|%#]|^\.+/g, '_'))
}
