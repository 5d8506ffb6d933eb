import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'

import type { LocalFile, PickPhotosOptions, PickPhotosResult } from '../DeviceServices'

const DEFAULT_MAX_DIMENSION = 2048
const JPEG_QUALITY = 0.85

export async function pickPhotos({
  source,
  maxCount = 1,
  maxDimension = DEFAULT_MAX_DIMENSION,
}: PickPhotosOptions): Promise<PickPhotosResult> {
  // The system's library picker runs outside the app and needs no permission.
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return { status: 'denied' }

  const result =
    source === 'camera'
      ? await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
      : await ImagePicker.launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
        })
  if (result.canceled) return { status: 'cancelled' }

  // One at a time, because a decoded 48-megapixel photo takes about 200 MB.
  const photos: LocalFile[] = []
  for (const asset of result.assets.slice(0, maxCount)) photos.push(await convertToJpeg(asset, maxDimension))
  return { status: 'picked', photos }
}

async function convertToJpeg(asset: ImagePicker.ImagePickerAsset, maxDimension: number): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(asset.uri)
  if (Math.max(asset.width, asset.height) > maxDimension) {
    context.resize(asset.width >= asset.height ? { width: maxDimension } : { height: maxDimension })
  }
  const image = await context.renderAsync()
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
  image.release()
  context.release()

  const baseName = asset.fileName?.replace(/\.\w+$/, '') ?? 'photo'
  return { uri, name: `${baseName}.jpg`, mimeType: 'image/jpeg', sizeBytes: new File(uri).size }
}
