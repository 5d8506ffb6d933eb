import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useUnreadNotificationCount } from '@/api/notifications'
import { spacing } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'

import { GroupSwitcher } from './GroupSwitcher'
import { IconButton } from './IconButton'
import { UnreadBadge } from './UnreadBadge'

/** The header of the tabs: the Group Picker button, the group switcher and the bell. */
export function GroupHeader() {
  const { t } = useTranslation('groups')
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const navigation = useNavigation()
  const unreadCount = useUnreadNotificationCount()

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <IconButton
        icon="grid"
        label={t('header.allGroups')}
        color="headingText"
        onPress={() => navigation.navigate('GroupPicker')}
      />
      <GroupSwitcher />
      <View>
        <IconButton
          icon="bell"
          label={
            unreadCount > 0 ? t('header.notificationsWithUnread', { count: unreadCount }) : t('header.notifications')
          }
          color="headingText"
          onPress={() => navigation.navigate('Notifications')}
        />
        {unreadCount > 0 && <UnreadBadge count={unreadCount} style={styles.badge} />}
      </View>
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
    backgroundColor: colors.surface,
  },
  badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
}))
