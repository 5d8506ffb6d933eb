import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useMe } from '@/api/account'
import { getErrorMessage } from '@/api/errors'
import type { Schemas } from '@/api/types'
import { Avatar } from '@/components/Avatar'
import { Card } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { ListCard } from '@/components/ListCard'
import { ListRow } from '@/components/ListRow'
import { Notice } from '@/components/Notice'
import { ScrollScreen } from '@/components/Screen'
import { SectionLabel } from '@/components/SectionLabel'
import { SkeletonCard } from '@/components/Skeleton'
import { Text } from '@/components/Text'
import { appVersion } from '@/constants/appVersion'
import { spacing } from '@/constants/layout'
import { formatPhone } from '@/i18n/phone'

import { LanguageRow } from './LanguageRow'
import { NotificationSection } from './NotificationSection'
import { useConfirmSignOut } from './useConfirmSignOut'

/** Has no QueryBoundary, because signing out and Help must work when the user cannot be loaded. */
export function ProfileScreen() {
  const { t } = useTranslation(['profile', 'help', 'app'])
  const navigation = useNavigation()
  const confirmSignOut = useConfirmSignOut()
  const { data: user, error, refetch } = useMe()

  return (
    <ScrollScreen>
      {user && <UserCard user={user} />}
      {!user && error && <Notice kind="error" message={getErrorMessage(error)} onPress={() => refetch()} />}
      {!user && !error && <SkeletonCard leading="avatar" />}

      {user && <NotificationSection user={user} />}

      <SectionLabel>{t('sections.settings')}</SectionLabel>
      <ListCard>
        <ListRow icon="calendar" title={t('calendarLinks')} onPress={() => navigation.navigate('CalendarLinks')} />
        <LanguageRow />
        {!!user?.email && (
          <ListRow icon="lock" title={t('password.title')} onPress={() => navigation.navigate('ChangePassword')} />
        )}
        <ListRow icon="slash" title={t('blockedMembers')} onPress={() => navigation.navigate('BlockedMembers')} />
        <ListRow icon="help-circle" title={t('help:title')} onPress={() => navigation.navigate('Help')} />
      </ListCard>

      <SectionLabel>{t('sections.account')}</SectionLabel>
      <ListCard>
        <ListRow icon="log-out" title={t('signOut.action')} trailing={null} onPress={confirmSignOut} />
        <ListRow
          icon="trash-2"
          tone="error"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <Text variant="caption" isCentered>
        {t('app:version', { version: appVersion })}
      </Text>
    </ScrollScreen>
  )
}

function UserCard({ user }: { user: Schemas['User'] }) {
  const { t } = useTranslation('profile')
  const navigation = useNavigation()

  return (
    <Card style={styles.userCard}>
      <Avatar id={user.id} name={user.displayName} photoUrl={user.photoUrl} size={52} />
      <View style={styles.userText}>
        <Text variant="heading" role="heading">
          {user.displayName}
        </Text>
        <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
          {user.email ?? formatPhone(user.phone ?? '')}
        </Text>
      </View>
      <IconButton
        icon="edit-2"
        label={t('edit')}
        color="primary"
        background="primaryContainer"
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  userCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  userText: { flex: 1 },
})
