import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs'
import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { SafeAreaView } from 'react-native-safe-area-context'

import { useActiveGroup, useGroups } from '@/api/groups'
import { GroupHeader } from '@/components/GroupHeader'
import type { IconName } from '@/components/Icon'
import { QueryBoundary } from '@/components/QueryBoundary'
import { SkeletonList } from '@/components/Skeleton'
import { formatUnreadCount } from '@/components/UnreadBadge'
import { createStyles } from '@/hooks/useTheme'
import { renderScreenLayout } from '@/offline/ScreenLayout'
import { usePushOffer } from '@/push/usePushPermission'
import { ChatScreen } from '@/screens/chat/ChatScreen'
import { DirectoryScreen } from '@/screens/directory/DirectoryScreen'
import { HomeScreen } from '@/screens/home/HomeScreen'
import { ProfileScreen } from '@/screens/profile/ProfileScreen'
import { ScheduleScreen } from '@/screens/schedule/ScheduleScreen'

import { resetToGroupPicker } from './navigationRef'
import { useTabScreenOptions } from './navigationTheme'
import { TabIcon } from './TabIcon'
import type { TabParamList } from './types'

const Tab = createBottomTabNavigator<TabParamList>()

/** Shows the tabs while the user is an active member of the active group, and otherwise returns to the Group Picker. */
export function TabsScreen() {
  const styles = useStyles()
  const isFocused = useIsFocused()
  const groupsQuery = useGroups()
  const group = useActiveGroup()
  // A fetch in progress may bring a group that was joined or approved a moment ago.
  const isAccessLost = !group && groupsQuery.data !== undefined && !groupsQuery.isFetching

  useEffect(() => {
    if (isAccessLost && isFocused) resetToGroupPicker()
  }, [isAccessLost, isFocused])

  if (group) return <TabNavigator unreadCount={group.unreadCount} />
  return (
    <SafeAreaView style={styles.screen}>
      <QueryBoundary query={groupsQuery}>{() => <SkeletonList />}</QueryBoundary>
    </SafeAreaView>
  )
}

function TabNavigator({ unreadCount }: { unreadCount: number }) {
  const { t } = useTranslation('app')
  const screenOptions = useTabScreenOptions()
  const chatBadge = unreadCount > 0 ? formatUnreadCount(unreadCount) : undefined
  const chatLabel = unreadCount > 0 ? t('tabs.chatUnread', { count: unreadCount }) : t('tabs.chat')
  usePushOffer()

  return (
    <Tab.Navigator
      screenOptions={{ ...screenOptions, header: () => <GroupHeader /> }}
      screenLayout={renderScreenLayout}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={createTabOptions(t('tabs.home'), 'home')} />
      <Tab.Screen
        name="Schedule"
        component={ScheduleScreen}
        options={createTabOptions(t('tabs.schedule'), 'calendar')}
      />
      <Tab.Screen
        name="Chat"
        component={ChatScreen}
        options={{
          ...createTabOptions(t('tabs.chat'), 'message-circle'),
          tabBarBadge: chatBadge,
          tabBarAccessibilityLabel: chatLabel,
        }}
      />
      <Tab.Screen
        name="Directory"
        component={DirectoryScreen}
        options={createTabOptions(t('tabs.directory'), 'users')}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} options={createTabOptions(t('tabs.profile'), 'user')} />
    </Tab.Navigator>
  )
}

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => <TabIcon name={icon} isFocused={focused} />,
  }
}

const useStyles = createStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.background } }))
