import { createNativeDeviceServices } from '@/device/native/createNativeDeviceServices'
import { nativePushService } from '@/device/native/nativePushService'
import { registerApp } from '@/root/registerApp'

const apiUrl = process.env.EXPO_PUBLIC_API_URL
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled')

registerApp({ apiUrl, deviceServices: createNativeDeviceServices(nativePushService) })
