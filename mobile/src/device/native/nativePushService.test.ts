import * as Notifications from 'expo-notifications'

import { nativePushService } from './nativePushService'

let mockLastResponse: object | null = null

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: 'android', data: 'fcm-token' }),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
}))

it.each([
  [true, true, 'granted'],
  [false, true, 'undetermined'],
  [false, false, 'denied'],
])('maps granted %s and canAskAgain %s to %s', async (granted, canAskAgain, expected) => {
  const status = { granted, canAskAgain } as Notifications.NotificationPermissionsStatus
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(status)

  expect(await nativePushService.getPermission()).toBe(expected)
})

it("returns the device's own push token", async () => {
  expect(await nativePushService.getToken()).toEqual({ platform: 'android', pushToken: 'fcm-token' })
})

it('reports the push that launched the app to the first subscription only', () => {
  mockLastResponse = { notification: { request: { content: { data: { notificationId: 'notification-1' } } } } }
  const listener = jest.fn()

  nativePushService.subscribeToTaps(listener)()
  nativePushService.subscribeToTaps(listener)()

  expect(listener.mock.calls).toEqual([[{ notificationId: 'notification-1' }]])
})
