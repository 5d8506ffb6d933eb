import * as ImagePicker from 'expo-image-picker'

import { pickPhotos } from './photos'

const mockResize = jest.fn()
const mockSave = jest.fn(async (_options: object) => ({ uri: 'file:///cache/converted.jpg' }))

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}))
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 1234 })) }))
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({ saveAsync: mockSave, release: jest.fn() }),
      release: jest.fn(),
    }),
  },
}))

function mockLibraryPhoto(width: number, height: number): void {
  const assets = [{ uri: 'file:///IMG_0042.HEIC', fileName: 'IMG_0042.HEIC', width, height }]
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets })
}

beforeEach(() => mockResize.mockClear())

it('converts a HEIC photo to JPEG', async () => {
  mockLibraryPhoto(800, 600)

  const result = await pickPhotos({ source: 'library' })

  const expectedPhoto = {
    uri: 'file:///cache/converted.jpg',
    name: 'IMG_0042.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 1234,
  }
  expect(result).toEqual({ status: 'picked', photos: [expectedPhoto] })
  expect(mockSave).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }))
})

it.each([
  [4032, 3024, [[{ width: 2048 }]]],
  [3024, 4032, [[{ height: 2048 }]]],
  [800, 600, []],
])('limits the longer side of a %d x %d photo without enlarging it', async (width, height, expectedCalls) => {
  mockLibraryPhoto(width, height)

  await pickPhotos({ source: 'library' })

  expect(mockResize.mock.calls).toEqual(expectedCalls)
})

it('reports a denied camera permission without opening the camera', async () => {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: false } as ImagePicker.PermissionResponse)

  expect(await pickPhotos({ source: 'camera' })).toEqual({ status: 'denied' })
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled()
})

it('reports a cancelled picker', async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null })

  expect(await pickPhotos({ source: 'library' })).toEqual({ status: 'cancelled' })
})
