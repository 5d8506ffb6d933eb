import { setStringAsync } from 'expo-clipboard'
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics'
import { openSettings } from 'expo-linking'
import { Share } from 'react-native'

import { logError } from '@/diagnostics/deviceLog'

import type { DeviceServices, HapticFeedback, PushService } from '../DeviceServices'
import { ActionSheetHost } from './ActionSheetHost'
import { confirm, showActionSheet, showAlert } from './dialogs'
import { openRemoteFile, pickDocuments, sharePngImage, uploadFile } from './files'
import { composeMail, openMaps, openUrl } from './links'
import { NativeDateTimePicker } from './NativeDateTimePicker'
import { pickPhotos } from './photos'

const hapticPlayers: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
}

/** `push` is a parameter because the native push service needs a build with the project's push credentials. */
export function createNativeDeviceServices(push: PushService): DeviceServices {
  return {
    OverlayHost: ActionSheetHost,
    DateTimePicker: NativeDateTimePicker,
    showAlert,
    confirm,
    showActionSheet,
    pickPhotos,
    pickDocuments,
    uploadFile,
    openRemoteFile,
    sharePngImage,
    openUrl,
    openMaps,
    openSettings,
    composeMail,
    push,
    async shareText(message) {
      await Share.share({ message })
    },
    async copyText(text) {
      await setStringAsync(text)
    },
    playHaptic(feedback) {
      hapticPlayers[feedback]().catch((error: unknown) => logError('play haptic', error))
    },
  }
}
