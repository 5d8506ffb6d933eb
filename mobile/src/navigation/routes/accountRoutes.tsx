import { HelpScreen } from '@/screens/help/HelpScreen'
import { NotificationSettingsScreen } from '@/screens/notifications/NotificationSettingsScreen'
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen'
import { ChangePasswordScreen } from '@/screens/profile/ChangePasswordScreen'
import { DeleteAccountScreen } from '@/screens/profile/DeleteAccountScreen'
import { EditProfileScreen } from '@/screens/profile/EditProfileScreen'
import { ProfileScreen } from '@/screens/profile/ProfileScreen'

import { formScreenOptions } from '../formScreenOptions'
import { Stack } from '../Stack'
import type { RoutesTranslate } from '../types'

export type AccountParamList = {
  /** The Profile screen for a user who has no group, and therefore no tabs. */
  Account: undefined
  EditProfile: undefined
  ChangePassword: undefined
  DeleteAccount: undefined
  Notifications: undefined
  NotificationSettings: { groupId: string }
  Help: undefined
}

export function renderAccountRoutes(t: RoutesTranslate) {
  return (
    <Stack.Group>
      <Stack.Screen name="Account" component={ProfileScreen} options={{ title: t('app:tabs.profile') }} />
      <Stack.Screen
        name="DeleteAccount"
        component={DeleteAccountScreen}
        options={{ title: t('profile:deletion.title') }}
      />
      <Stack.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={{ title: t('notifications:title') }}
      />
      <Stack.Screen
        name="NotificationSettings"
        component={NotificationSettingsScreen}
        options={{ title: t('notifications:settings.title') }}
      />
      <Stack.Group screenOptions={formScreenOptions}>
        <Stack.Screen name="EditProfile" component={EditProfileScreen} options={{ title: t('profile:edit') }} />
        <Stack.Screen
          name="ChangePassword"
          component={ChangePasswordScreen}
          options={{ title: t('profile:password.header') }}
        />
      </Stack.Group>
    </Stack.Group>
  )
}

/** Help is part of both stacks, because a user who cannot sign in needs it too. */
export function renderHelpRoute(t: RoutesTranslate) {
  return <Stack.Screen name="Help" component={HelpScreen} options={{ title: t('help:title') }} />
}
