import AsyncStorage from '@react-native-async-storage/async-storage'
import type { StoreApi } from 'zustand'

import { persistedStores, restoreStores } from '@/stores/restoreStores'

export function resetStores(): void {
  for (const store of persistedStores as StoreApi<object>[]) store.setState(store.getInitialState(), true)
}

/** Simulates a new process: the stores lose their state and load what was saved. */
export async function restartStores(): Promise<void> {
  const savedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  resetStores()
  for (const [key, value] of savedEntries) await AsyncStorage.setItem(key, value ?? '')
  await restoreStores()
}
