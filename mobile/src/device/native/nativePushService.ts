import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { i18n } from '@/i18n'

import type { PermissionStatus, PushService } from '../DeviceServices'

/** Must equal `defaultChannel` in app.config.ts and the server's `androidChannelID`. */
const CHANNEL_ID = 'default'

function getPermissionStatus({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return 'granted'
  return canAskAgain ? 'undetermined' : 'denied'
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('device:notificationChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  })
}

/** Uses the device's own APNs or FCM token, which the server passes to its push gateway. */
export const nativePushService: PushService = {
  async getPermission() {
    return getPermissionStatus(await Notifications.getPermissionsAsync())
  },

  async requestPermission() {
    // Android 13 shows its prompt only to an app that has a channel.
    await createAndroidChannel()
    return getPermissionStatus(await Notifications.requestPermissionsAsync())
  },

  async getToken() {
    await createAndroidChannel()
    const { type, data } = await Notifications.getDevicePushTokenAsync()
    return { platform: type === 'ios' ? 'ios' : 'android', pushToken: String(data) }
  },

  async unregister() {
    Notifications.clearLastNotificationResponse()
    await Notifications.dismissAllNotificationsAsync()
    await Notifications.unregisterForNotificationsAsync()
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      // An uncleared response would be reported again at the next subscription.
      Notifications.clearLastNotificationResponse()
      listener(response.notification.request.content.data)
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
    const launchResponse = Notifications.getLastNotificationResponse()
    if (launchResponse) handleResponse(launchResponse)
    return () => subscription.remove()
  },

  setForegroundFilter(shouldPresent) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const isPresented = shouldPresent(notification.request.content.data)
        return {
          shouldShowBanner: isPresented,
          shouldShowList: isPresented,
          shouldPlaySound: isPresented,
          shouldSetBadge: false,
        }
      },
    })
  },
}
