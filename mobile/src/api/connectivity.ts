import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { getApiUrl } from './client'

/** Feeds the device's connectivity and the app's foreground state to TanStack Query. */
export function configureConnectivity(): void {
  // The default probe contacts a third party, and says nothing about whether our server is reachable.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: getApiUrl('/healthz'),
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  })
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false && state.isInternetReachable !== false))
  )
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) => {
      setFocused(status !== 'background')
      // iOS does not report a network change that happened while the app was suspended.
      if (status === 'active') void NetInfo.refresh()
    })
    return () => subscription.remove()
  })
}
