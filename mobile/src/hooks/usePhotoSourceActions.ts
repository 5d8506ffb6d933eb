import { useTranslation } from 'react-i18next'

import type { LocalFile, PickPhotosOptions, SheetAction } from '@/device/DeviceServices'
import { useDeviceServices } from '@/device/DeviceServicesContext'

/** Returns the library and camera actions of an action sheet. A denied permission offers Settings. */
export function usePhotoSourceActions(maxCount: number, onPick: (photos: LocalFile[]) => void): SheetAction[] {
  const { t } = useTranslation()
  const device = useDeviceServices()

  async function offerSettings() {
    const isConfirmed = await device.confirm({
      title: t('photo.deniedTitle'),
      message: t('photo.deniedMessage'),
      confirmLabel: t('photo.openSettings'),
    })
    if (isConfirmed) await device.openSettings()
  }

  async function pickPhotos(source: PickPhotosOptions['source']) {
    try {
      const result = await device.pickPhotos({ source, maxCount })
      if (result.status === 'denied') await offerSettings()
      if (result.status === 'picked') onPick(result.photos)
    } catch {
      await device.showAlert({ title: t('photo.failed') })
    }
  }

  return [
    { label: t('photo.choose'), onPress: () => void pickPhotos('library') },
    { label: t('photo.take'), onPress: () => void pickPhotos('camera') },
  ]
}
