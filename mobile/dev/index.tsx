import Constants from 'expo-constants'
import { Platform } from 'react-native'

import type { DeviceServices } from '@/device/DeviceServices'
import { createNativeDeviceServices } from '@/device/native/createNativeDeviceServices'
import { registerApp } from '@/root/registerApp'

import { devStorageKeys } from './devStorageKeys'
import { exposeScreenshotControls } from './exposeScreenshotControls'
import { browserDeviceServices } from './fakes/browserDeviceServices'
import { fakePushService } from './fakes/fakePushService'
import { PushBanners } from './fakes/PushBanners'

const isBrowser = Platform.OS === 'web'
const apiPort = process.env.EXPO_PUBLIC_API_PORT || '8080'

/** The dev server runs on the machine that serves the bundle. A browser test names its own server. */
function getDevApiUrl(): string {
  if (isBrowser) return localStorage.getItem(devStorageKeys.apiUrl) ?? `http://${location.hostname}:${apiPort}`
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${apiPort}`
}

const platformServices: DeviceServices = isBrowser ? browserDeviceServices : createNativeDeviceServices(fakePushService)

function OverlayHost() {
  return (
    <>
      <platformServices.OverlayHost />
      <PushBanners />
    </>
  )
}

if (isBrowser) exposeScreenshotControls()

registerApp({ apiUrl: getDevApiUrl(), deviceServices: { ...platformServices, OverlayHost } })
