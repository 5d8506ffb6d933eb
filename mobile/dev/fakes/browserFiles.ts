import type { LocalFile, RemoteFile, UploadRequest, UploadResponse } from '@/device/DeviceServices'

/** Opens the browser's file chooser. Resolves to an empty list when it is cancelled. */
export function chooseFiles(mimeTypes: string[], allowsMultiple: boolean): Promise<LocalFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: mimeTypes.join(','),
    multiple: allowsMultiple,
  })

  return new Promise((resolve) => {
    input.oncancel = () => resolve([])
    input.onchange = () => resolve(Array.from(input.files ?? [], createLocalFile))
    input.click()
  })
}

function createLocalFile(file: File): LocalFile {
  return { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type, sizeBytes: file.size }
}

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
export async function uploadFile({
  url,
  headers,
  file,
  fields,
  onProgress,
  signal,
}: UploadRequest): Promise<UploadResponse> {
  const form = new FormData()
  for (const [name, value] of Object.entries(fields)) form.append(name, value)
  form.append('file', await (await fetch(file.uri)).blob(), file.name)

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest()
    request.open('POST', url)
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value)
    request.upload.onprogress = (event) => onProgress?.(event.loaded / event.total)
    request.onload = () => resolve({ status: request.status, body: request.responseText })
    request.onerror = request.onabort = () => reject(new Error(`upload to ${url} received no response`))
    signal?.addEventListener('abort', () => request.abort())
    request.send(form)
  })
}

export async function downloadRemoteFile({ url, headers, name }: RemoteFile): Promise<void> {
  const response = await fetch(url, { headers })
  if (!response.ok) throw new Error(`download of ${url} returned status ${response.status}`)
  downloadUrl(URL.createObjectURL(await response.blob()), name)
}

export function downloadUrl(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click()
}
