import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ScanSource } from '@/api/scans'
import type { PickPhotosOptions } from '@/device/DeviceServices'
import { useDeviceServices } from '@/device/DeviceServicesContext'

/** The size at which the server stores a photo. Small print needs all of it. */
const PHOTO_MAX_DIMENSION = 3000

interface SourcePickers {
  isCameraDenied: boolean
  pickPhoto: (source: PickPhotosOptions['source']) => Promise<void>
  pickFile: () => Promise<void>
}

export function useSourcePickers(onSelect: (source: ScanSource) => void): SourcePickers {
  const { t } = useTranslation(['scan', 'common'])
  const device = useDeviceServices()
  const [isCameraDenied, setIsCameraDenied] = useState(false)

  async function pickPhoto(source: PickPhotosOptions['source']) {
    try {
      const result = await device.pickPhotos({ source, maxDimension: PHOTO_MAX_DIMENSION })
      if (source === 'camera') setIsCameraDenied(result.status === 'denied')
      if (result.status === 'picked' && result.photos[0]) onSelect({ kind: 'photo', file: result.photos[0] })
    } catch {
      await device.showAlert({ title: t('common:photo.failed') })
    }
  }

  async function pickFile() {
    try {
      // No type filter: Android labels CSV and ICS files inconsistently, and the server detects the format.
      const [file] = await device.pickDocuments()
      if (file) onSelect({ kind: 'file', file })
    } catch {
      await device.showAlert({ title: t('sources.fileFailed') })
    }
  }

  return { isCameraDenied, pickPhoto, pickFile }
}
