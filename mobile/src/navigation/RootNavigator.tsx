import { NavigationContainer } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { logEvent } from '@/diagnostics/deviceLog'
import { renderScreenLayout } from '@/offline/ScreenLayout'
import { SessionEffects } from '@/root/SessionEffects'
import { useActiveGroupStore } from '@/stores/activeGroupStore'

import { navigationRef } from './navigationRef'
import { getStackScreenOptions, useNavigationTheme } from './navigationTheme'
import { renderAccountRoutes, renderHelpRoute } from './routes/accountRoutes'
import { renderAuthRoutes } from './routes/authRoutes'
import { renderChatRoutes } from './routes/chatRoutes'
import { renderEventRoutes } from './routes/eventRoutes'
import { renderGroupRoutes } from './routes/groupRoutes'
import { renderPostRoutes } from './routes/postRoutes'
import { renderSafetyRoutes } from './routes/safetyRoutes'
import { renderScanRoutes } from './routes/scanRoutes'
import { renderSignUpRoutes } from './routes/signUpRoutes'
import { Stack } from './Stack'
import { TabsScreen } from './TabsScreen'

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }) {
  const theme = useNavigationTheme()
  const [isReady, setIsReady] = useState(false)

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)} onStateChange={logRoute}>
      {isSignedIn ? <SignedInStack /> : <SignedOutStack />}
      {isSignedIn && isReady && <SessionEffects />}
    </NavigationContainer>
  )
}

function SignedOutStack() {
  const { t } = useTranslation().i18n

  return (
    <Stack.Navigator screenOptions={getStackScreenOptions}>
      {renderAuthRoutes(t)}
      {renderHelpRoute(t)}
    </Stack.Navigator>
  )
}

function SignedInStack() {
  const { t } = useTranslation().i18n
  const [initialRouteName] = useState<'Tabs' | 'GroupPicker'>(() =>
    useActiveGroupStore.getState().activeGroupId ? 'Tabs' : 'GroupPicker'
  )

  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={getStackScreenOptions}
      screenLayout={renderScreenLayout}
    >
      {/* Each tab applies the screen layout itself, below the group header. */}
      <Stack.Screen
        name="Tabs"
        component={TabsScreen}
        layout={({ children }) => children}
        options={{ title: t('app:name'), headerShown: false }}
      />
      {renderGroupRoutes(t)}
      {renderEventRoutes(t)}
      {renderSignUpRoutes(t)}
      {renderPostRoutes(t)}
      {renderChatRoutes(t)}
      {renderSafetyRoutes(t)}
      {renderScanRoutes(t)}
      {renderAccountRoutes(t)}
      {renderHelpRoute(t)}
    </Stack.Navigator>
  )
}

function logRoute(): void {
  logEvent(`screen ${navigationRef.getCurrentRoute()?.name}`)
}
