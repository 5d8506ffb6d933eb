import { File } from 'expo-file-system'

import { openRemoteFile, uploadFile } from './files'

const mockUpload = jest.fn()

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-file-system', () => ({
  Paths: {},
  UploadType: { MULTIPART: 1 },
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: Object.assign(
    jest.fn(() => ({ upload: mockUpload })),
    { downloadFileAsync: async () => ({ uri: 'file:///cache/shared/file' }) }
  ),
}))

it('reports upload progress as a fraction', async () => {
  mockUpload.mockImplementation((_url, options) => options.onProgress({ bytesSent: 50, totalBytes: 200 }))
  const file = { uri: 'file:///roster.pdf', name: 'roster.pdf', mimeType: 'application/pdf', sizeBytes: 200 }
  const onProgress = jest.fn()

  await uploadFile({ url: 'http://api.test/uploads', headers: {}, file, fields: {}, onProgress })

  expect(onProgress).toHaveBeenCalledWith(0.25)
})

it('keeps a download inside its directory whatever its name', async () => {
  await openRemoteFile({ url: 'http://api.test/uploads/1', headers: {}, name: '../../roster.pdf' })

  expect(File).toHaveBeenLastCalledWith(expect.anything(), '__.._roster.pdf')
})
