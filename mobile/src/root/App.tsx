import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import { SnackbarHost } from '@/components/SnackbarHost'
import { fontAssets } from '@/constants/fonts'
import type { DeviceServices } from '@/device/DeviceServices'
import { DeviceServicesContext, useDeviceServices } from '@/device/DeviceServicesContext'
import { createStyles } from '@/hooks/useTheme'
import { useLanguagePreference } from '@/i18n/useLanguagePreference'
import { useInviteLinkListener } from '@/navigation/inviteLinks'
import { RootNavigator } from '@/navigation/RootNavigator'
import { useForegroundPushFilter } from '@/push/usePushRouting'
import { restoreStores } from '@/stores/restoreStores'
import { useUserId } from '@/stores/sessionStore'

import { AccountQueryProvider } from './AccountQueryProvider'
import { ErrorBoundary } from './ErrorBoundary'
import { useSignOutCleanup, useTokenRevocation } from './signOutEffects'

export function App({ deviceServices }: { deviceServices: DeviceServices }) {
  const styles = useStyles()
  const [areFontsLoaded, fontError] = useFonts(fontAssets)
  const [areStoresRestored, setAreStoresRestored] = useState(false)
  const isReady = areStoresRestored && (areFontsLoaded || fontError !== null)

  useEffect(() => {
    void restoreStores().then(() => setAreStoresRestored(true))
  }, [])

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceServicesContext value={deviceServices}>{isReady && <RestoredApp />}</DeviceServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
      <StatusBar style="auto" />
    </GestureHandlerRootView>
  )
}

function RestoredApp() {
  const { OverlayHost } = useDeviceServices()
  const userId = useUserId()
  useLanguagePreference()
  useInviteLinkListener()
  useForegroundPushFilter()
  useSignOutCleanup()
  useTokenRevocation()

  return (
    <>
      {/* The key discards the previous account's cache and screens. */}
      <AccountQueryProvider key={userId} userId={userId}>
        <ErrorBoundary>
          <RootNavigator isSignedIn={userId !== undefined} />
        </ErrorBoundary>
      </AccountQueryProvider>
      <SnackbarHost />
      <OverlayHost />
    </>
  )
}

const useStyles = createStyles((colors) => ({ root: { flex: 1, backgroundColor: colors.background } }))
