import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState, Platform } from 'react-native'

import { getApiUrl } from './client'

/** Feeds the device's connectivity and the app's foreground state to TanStack Query. */
export function configureConnectivity(): void {
  // The default probe contacts a third party, and says nothing about whether our server is reachable.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: getApiUrl('/healthz'),
    reachabilityMethod: 'GET',
    async reachabilityTest(response) {
      // Android's own verdict reaches the listener despite `useNativeReachability`, and NetInfo corrects it only when
      // the probe's result changes. A network that fails the system's check would otherwise stay offline.
      onlineManager.setOnline(response.ok)
      return response.ok
    },
  })
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false && state.isInternetReachable !== false))
  )
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) => {
      setFocused(status !== 'background')
      // iOS does not report a network change that happened while the app was suspended.
      if (status === 'active' && Platform.OS === 'ios') void NetInfo.refresh()
    })
    return () => subscription.remove()
  })
}
