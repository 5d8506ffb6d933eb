import AsyncStorage from '@react-native-async-storage/async-storage'
import type { ZodType } from 'zod'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

/**
 * Creates a zustand store that is saved in AsyncStorage under `name`. It holds `initialState` until `restoreStores`
 * has run, and also afterwards when the stored value does not match `schema`.
 */
export function createPersistedStore<State extends object>(name: string, schema: ZodType<State>, initialState: State) {
  return create<State>()(
    persist(() => initialState, {
      name: `cubby.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      merge: (storedState, currentState) => schema.safeParse(storedState).data ?? currentState,
    })
  )
}
