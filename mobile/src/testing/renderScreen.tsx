import { NavigationContainer, type ParamListBase } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query'
import { render } from '@testing-library/react-native'
import { useEffect, type ComponentType, type ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { SnackbarHost } from '@/components/SnackbarHost'
import { DeviceServicesContext } from '@/device/DeviceServicesContext'
import { navigationRef } from '@/navigation/navigationRef'
import type { RootParamList, RootScreenProps } from '@/navigation/types'
import { startQueueWorker } from '@/offline/queueWorker'
import { renderScreenLayout } from '@/offline/ScreenLayout'
import { setActiveGroupId } from '@/stores/activeGroupStore'
import { useSessionStore } from '@/stores/sessionStore'

import { TEST_GROUP_ID, TEST_USER_ID } from './accountFixtures'
import { createFakeDeviceServices, type FakeDeviceServices } from './fakeDeviceServices'
import { createTestQueryClient } from './testQueryClient'

interface RenderOptions {
  device?: FakeDeviceServices
  /** Defaults to true: the user TEST_USER_ID with the active group TEST_GROUP_ID. */
  isSignedIn?: boolean
  /** Routes that the screen navigates to. They render nothing; assert on `getCurrentRoute()`. */
  otherRoutes?: (keyof RootParamList)[]
}

interface RenderResult {
  device: FakeDeviceServices
  queryClient: QueryClient
}

const ROOT_ROUTE_NAME = 'Root'

const Stack = createNativeStackNavigator<ParamListBase>()

/** Renders `Screen` as the route `name`, above an empty route named "Root", with the app's providers and queue. */
export function renderScreen<Name extends keyof RootParamList>(
  name: Name,
  Screen: ComponentType<RootScreenProps<Name>>,
  params: RootParamList[Name],
  { device = createFakeDeviceServices(), isSignedIn = true, otherRoutes = [] }: RenderOptions = {}
): RenderResult {
  const queryClient = createTestQueryClient()
  if (isSignedIn) {
    useSessionStore.setState({ session: { token: 'test-token', userId: TEST_USER_ID } })
    setActiveGroupId(TEST_GROUP_ID)
  }

  render(
    <GestureHandlerRootView>
      <DeviceServicesContext value={device}>
        <QueryClientProvider client={queryClient}>
          <NavigationContainer
            ref={navigationRef}
            initialState={{ routes: [{ name: ROOT_ROUTE_NAME }, { name, params }] }}
          >
            <Stack.Navigator screenLayout={renderScreenLayout}>
              <Stack.Screen name={name} component={Screen as ComponentType} />
              {[ROOT_ROUTE_NAME, ...otherRoutes].map((routeName) => (
                <Stack.Screen key={routeName} name={routeName} component={EmptyScreen} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
          <QueueWorker queryClient={queryClient} />
          <SnackbarHost />
        </QueryClientProvider>
      </DeviceServicesContext>
    </GestureHandlerRootView>
  )
  return { device, queryClient }
}

/** Renders a part of a screen, or a tab screen, with the same providers as `renderScreen`. */
export function renderElement(element: ReactElement, options?: RenderOptions): RenderResult {
  return renderScreen('Tabs', () => element, undefined, options)
}

export function getCurrentRoute(): { name?: string; params?: object } {
  const route = navigationRef.getCurrentRoute()
  return { name: route?.name, params: route?.params }
}

function EmptyScreen() {
  return null
}

function QueueWorker({ queryClient }: { queryClient: QueryClient }) {
  useEffect(() => startQueueWorker(queryClient), [queryClient])
  return null
}
