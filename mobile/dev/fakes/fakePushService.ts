import AsyncStorage from '@react-native-async-storage/async-storage'
import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'

import { getApiUrl } from '@/api/client'
import type { PermissionStatus, PushService } from '@/device/DeviceServices'

import { devStorageKeys } from '../devStorageKeys'

const POLL_INTERVAL_MS = 1000

interface RecordedPush {
  title: string
  body: string
  data: unknown
}

export const useBannerStore = create<{ pushes: RecordedPush[] }>(() => ({ pushes: [] }))

const tapListeners = new Set<(data: unknown) => void>()
let shouldPresentPush: (data: unknown) => boolean = () => true

/** Receives the pushes that the dev server's fake sender records for this device's token. */
export const fakePushService: PushService = {
  async getPermission() {
    const status = await AsyncStorage.getItem(devStorageKeys.pushPermission)
    return (status as PermissionStatus | null) ?? 'undetermined'
  },

  async requestPermission() {
    await AsyncStorage.setItem(devStorageKeys.pushPermission, 'granted')
    return 'granted'
  },

  async getToken() {
    const pushToken = (await AsyncStorage.getItem(devStorageKeys.pushToken)) ?? randomUUID()
    await AsyncStorage.setItem(devStorageKeys.pushToken, pushToken)
    return { platform: 'ios', pushToken }
  },

  async unregister() {
    useBannerStore.setState({ pushes: [] })
    await AsyncStorage.multiRemove([devStorageKeys.pushToken, devStorageKeys.deliveredPushCount])
  },

  subscribeToTaps(listener) {
    tapListeners.add(listener)
    void deliverLaunchPush(listener)
    return () => tapListeners.delete(listener)
  },

  setForegroundFilter(shouldPresent) {
    shouldPresentPush = shouldPresent
  },
}

export function dismissBanner(push: RecordedPush): void {
  useBannerStore.setState(({ pushes }) => ({ pushes: pushes.filter((other) => other !== push) }))
}

export function tapBanner(push: RecordedPush): void {
  dismissBanner(push)
  tapListeners.forEach((listener) => listener(push.data))
}

/** Returns the function that stops the polling. */
export function startPushPolling(): () => void {
  // A failed poll means that the device is offline, and the next one catches up.
  const timer = setInterval(() => receivePushes().catch(() => undefined), POLL_INTERVAL_MS)
  return () => clearInterval(timer)
}

async function receivePushes(): Promise<void> {
  const pushToken = await AsyncStorage.getItem(devStorageKeys.pushToken)
  if (!pushToken) return
  const response = await fetch(getApiUrl(`/dev/pushes?pushToken=${pushToken}`))
  const { items: pushes } = (await response.json()) as { items: RecordedPush[] }
  const deliveredCount = Number(await AsyncStorage.getItem(devStorageKeys.deliveredPushCount))
  if (pushes.length === deliveredCount) return

  await AsyncStorage.setItem(devStorageKeys.deliveredPushCount, String(pushes.length))
  const presentedPushes = pushes.slice(deliveredCount).filter((push) => shouldPresentPush(push.data))
  useBannerStore.setState((state) => ({ pushes: [...state.pushes, ...presentedPushes] }))
}

async function deliverLaunchPush(listener: (data: unknown) => void): Promise<void> {
  const json = await AsyncStorage.getItem(devStorageKeys.launchPush)
  await AsyncStorage.removeItem(devStorageKeys.launchPush)
  if (json) listener(JSON.parse(json))
}
