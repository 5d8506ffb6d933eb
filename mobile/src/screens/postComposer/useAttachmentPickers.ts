import { useTranslation } from 'react-i18next'

import { getErrorCodeMessage } from '@/api/errors'
import type { LocalFile } from '@/device/DeviceServices'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { usePhotoSourceActions } from '@/hooks/usePhotoSourceActions'

import type { AttachmentDraft, AttachmentDrafts } from './useAttachmentDrafts'

type Kind = AttachmentDraft['kind']

const limits = {
  photo: { maxCount: 10, errorCode: 'too_many_photos' },
  file: { maxCount: 5, errorCode: 'too_many_files' },
} as const

/** Opens the photo and file pickers. A pick past a limit keeps what fits, and names the limit. */
export function useAttachmentPickers({ drafts, addFiles }: AttachmentDrafts) {
  const { t } = useTranslation('posts')
  const device = useDeviceServices()
  const countRemaining = (kind: Kind) =>
    Math.max(0, limits[kind].maxCount - drafts.filter((draft) => draft.kind === kind).length)
  const showLimit = (kind: Kind) => void device.showAlert({ title: getErrorCodeMessage(limits[kind].errorCode) })
  const photoActions = usePhotoSourceActions(countRemaining('photo'), (photos) => addWithinLimit('photo', photos))

  function addWithinLimit(kind: Kind, files: LocalFile[]) {
    addFiles(kind, files.slice(0, countRemaining(kind)))
    if (files.length > countRemaining(kind)) showLimit(kind)
  }

  function pickPhotos() {
    if (countRemaining('photo') === 0) showLimit('photo')
    else device.showActionSheet({ actions: photoActions })
  }

  function pickFiles() {
    if (countRemaining('file') === 0) return showLimit('file')
    device.pickDocuments({ allowsMultiple: true }).then(
      (files) => addWithinLimit('file', files),
      () => device.showAlert({ title: t('composer.pickFailed') })
    )
  }

  return { pickPhotos, pickFiles }
}
