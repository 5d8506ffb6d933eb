import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useUpdateMe } from '@/api/account'
import { getErrorMessage } from '@/api/errors'
import { useGroups } from '@/api/groups'
import type { Schemas } from '@/api/types'
import { GroupAvatar } from '@/components/GroupAvatar'
import { ListCard } from '@/components/ListCard'
import { ListRow } from '@/components/ListRow'
import { Notice } from '@/components/Notice'
import { SectionLabel } from '@/components/SectionLabel'
import { formatDuration } from '@/i18n/format'
import { PushDisabledNotice } from '@/push/PushDisabledNotice'

import { ChoiceSettingRow } from './ChoiceSettingRow'

const LEAD_TIMES_MIN = [15, 30, 60, 120, 1440]

export function NotificationSection({ user }: { user: Schemas['User'] }) {
  const { t } = useTranslation('profile')
  const navigation = useNavigation()
  const updateMe = useUpdateMe()
  const groups = useGroups().data?.filter((group) => group.status === 'active') ?? []
  const pendingLeadMin = updateMe.isPending ? updateMe.variables.reminderLeadMin : undefined

  return (
    <>
      <SectionLabel>{t('sections.notifications')}</SectionLabel>
      <PushDisabledNotice />
      {updateMe.error && <Notice kind="error" message={getErrorMessage(updateMe.error)} onDismiss={updateMe.reset} />}
      <ListCard>
        <ChoiceSettingRow
          icon="bell"
          title={t('leadTime.title')}
          options={LEAD_TIMES_MIN.map((value) => ({
            value,
            label: t('leadTime.option', { duration: formatDuration(value) }),
          }))}
          value={pendingLeadMin ?? user.reminderLeadMin}
          onChange={(reminderLeadMin) => updateMe.mutate({ reminderLeadMin })}
        />
        {groups.map((group) => (
          <ListRow
            key={group.id}
            leading={<GroupAvatar group={group} size={40} />}
            title={group.name}
            aria-label={t('groupNotifications', { groupName: group.name })}
            onPress={() => navigation.navigate('NotificationSettings', { groupId: group.id })}
          />
        ))}
      </ListCard>
    </>
  )
}
