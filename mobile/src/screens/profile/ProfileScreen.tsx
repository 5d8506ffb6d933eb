import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useMe } from '@/api/account'
import { ListCard } from '@/components/ListCard'
import { ListRow } from '@/components/ListRow'
import { RetryNotice } from '@/components/RetryNotice'
import { ScrollScreen } from '@/components/Screen'
import { SectionLabel } from '@/components/SectionLabel'
import { Text } from '@/components/Text'
import { appVersion } from '@/constants/appVersion'

import { LanguageRow } from './LanguageRow'
import { NotificationSection } from './NotificationSection'
import { ProfileBanner, ProfileBannerSkeleton } from './ProfileBanner'
import { useConfirmSignOut } from './useConfirmSignOut'

/** Has no QueryBoundary, because signing out and Help must work when the user cannot be loaded. */
export function ProfileScreen() {
  const { t } = useTranslation(['profile', 'help', 'app'])
  const navigation = useNavigation()
  const confirmSignOut = useConfirmSignOut()
  const { data: user, error, refetch } = useMe()

  return (
    <ScrollScreen>
      {user && <ProfileBanner user={user} />}
      {!user && error && <RetryNotice error={error} onRetry={refetch} />}
      {!user && !error && <ProfileBannerSkeleton />}

      {user && <NotificationSection user={user} />}

      <SectionLabel>{t('sections.settings')}</SectionLabel>
      <ListCard>
        <ListRow
          icon="calendar"
          tone="practice"
          title={t('calendarLinks')}
          onPress={() => navigation.navigate('CalendarLinks')}
        />
        <LanguageRow />
        {!!user?.email && (
          <ListRow
            icon="lock"
            tone="pinned"
            title={t('password.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
        <ListRow
          icon="slash"
          tone="warning"
          title={t('blockedMembers')}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
        <ListRow icon="help-circle" title={t('help:title')} onPress={() => navigation.navigate('Help')} />
      </ListCard>

      <SectionLabel>{t('sections.account')}</SectionLabel>
      <ListCard>
        <ListRow icon="log-out" tone="neutral" title={t('signOut.action')} trailing={null} onPress={confirmSignOut} />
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
