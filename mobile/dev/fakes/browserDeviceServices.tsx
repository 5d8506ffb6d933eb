import type { DeviceServices } from '@/device/DeviceServices'
import { ActionSheetHost, showDrawnActionSheet } from '@/device/native/ActionSheetHost'

import { devStorageKeys } from '../devStorageKeys'
import { chooseFiles, downloadRemoteFile, downloadUrl, uploadFile } from './browserFiles'
import { FakeDateTimePicker } from './FakeDateTimePicker'
import { FakeDialogHost, showFakeDialog } from './FakeDialogHost'
import { fakePushService } from './fakePushService'

function OverlayHost() {
  return (
    <>
      <ActionSheetHost />
      <FakeDialogHost />
    </>
  )
}

async function showAlert(title: string, message?: string): Promise<void> {
  await showFakeDialog({ title, message })
}

/** Fakes for what a browser lacks. Where the phone would open another app, a dialog shows what that app would get. */
export const browserDeviceServices: DeviceServices = {
  OverlayHost,
  DateTimePicker: FakeDateTimePicker,
  showAlert: ({ title, message }) => showAlert(title, message),
  confirm: showFakeDialog,
  showActionSheet: showDrawnActionSheet,

  async pickPhotos({ source, maxCount = 1 }) {
    const isDenied = source === 'camera' && localStorage.getItem(devStorageKeys.cameraPermission) === 'denied'
    if (isDenied) return { status: 'denied' }
    const photos = await chooseFiles(['image/*'], source === 'library' && maxCount > 1)
    return photos.length > 0 ? { status: 'picked', photos: photos.slice(0, maxCount) } : { status: 'cancelled' }
  },
  pickDocuments: ({ mimeTypes = [], allowsMultiple = false } = {}) => chooseFiles(mimeTypes, allowsMultiple),
  uploadFile,
  openRemoteFile: downloadRemoteFile,

  shareText: (text) => showAlert('Share', text),
  sharePngImage: async ({ name, base64 }) => downloadUrl(`data:image/png;base64,${base64}`, name),
  copyText: (text) => navigator.clipboard.writeText(text),

  async openUrl(url) {
    if (await showFakeDialog({ title: 'Open link', message: url, confirmLabel: 'Open' })) window.open(url, '_blank')
  },
  openMaps: (location) => showAlert('Maps', location),
  openSettings: () => showAlert('Settings', 'A phone would open the settings of Cubby.'),
  composeMail: ({ recipient, subject, body }) => showAlert('Mail', `To: ${recipient}\nSubject: ${subject}\n\n${body}`),

  playHaptic: () => {},
  push: fakePushService,
}
