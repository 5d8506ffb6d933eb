import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'

import { configureApi } from '@/api/client'
import { configureConnectivity } from '@/api/connectivity'
import type { DeviceServices } from '@/device/DeviceServices'

import { App } from './App'

/** Starts the app. The production and dev entries differ only in the arguments. */
export function registerApp({ apiUrl, deviceServices }: { apiUrl: string; deviceServices: DeviceServices }): void {
  void preventAutoHideAsync()
  configureApi(apiUrl)
  configureConnectivity()
  registerRootComponent(() => <App deviceServices={deviceServices} />)
}
