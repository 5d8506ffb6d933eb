import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '@/api/errors'
import { useGroup } from '@/api/groups'
import { useNotificationPreferences, useSetNotificationPreferences } from '@/api/notifications'
import type { Schemas } from '@/api/types'
import type { IconName } from '@/components/Icon'
import { ListCard } from '@/components/ListCard'
import { Notice } from '@/components/Notice'
import { QueryBoundary } from '@/components/QueryBoundary'
import { ScrollScreen } from '@/components/Screen'
import { SectionLabel } from '@/components/SectionLabel'
import { SkeletonListCard } from '@/components/Skeleton'
import { SwitchRow } from '@/components/SwitchRow'
import type { RootScreenProps } from '@/navigation/types'
import { PushDisabledNotice } from '@/push/PushDisabledNotice'

type Preferences = Schemas['NotificationPreferences']

const toggles: { name: keyof Preferences; icon: IconName }[] = [
  { name: 'chat', icon: 'message-circle' },
  { name: 'posts', icon: 'file-text' },
  { name: 'events', icon: 'calendar' },
  { name: 'reminders', icon: 'bell' },
  { name: 'members', icon: 'user-plus' },
]

export function NotificationSettingsScreen({ route }: RootScreenProps<'NotificationSettings'>) {
  const { groupId } = route.params
  const preferencesQuery = useNotificationPreferences(groupId)

  return (
    <QueryBoundary query={preferencesQuery} skeleton={<SkeletonListCard />}>
      {(preferences) => <PreferenceList groupId={groupId} savedPreferences={preferences} />}
    </QueryBoundary>
  )
}

function PreferenceList({ groupId, savedPreferences }: { groupId: string; savedPreferences: Preferences }) {
  const { t } = useTranslation('notifications')
  const group = useGroup(groupId).data
  const save = useSetNotificationPreferences(groupId)
  // `save.variables` updates after the press has rendered, which would move the switch back for a frame.
  const [editedPreferences, setEditedPreferences] = useState<Preferences>()
  const preferences = editedPreferences ?? savedPreferences
  // Only admins are notified of new members.
  const visibleToggles = toggles.filter(({ name }) => name !== 'members' || group?.role === 'admin')

  function savePreferences(nextPreferences: Preferences) {
    setEditedPreferences(nextPreferences)
    // Each request holds all toggles, so only a failure of the latest one reverts them.
    save.mutate(nextPreferences, { onError: () => setEditedPreferences(undefined) })
  }

  return (
    <ScrollScreen>
      <PushDisabledNotice />
      {save.error && <Notice kind="error" message={getErrorMessage(save.error)} onDismiss={save.reset} />}
      <SectionLabel>{group?.name}</SectionLabel>
      <ListCard>
        {visibleToggles.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`settings.${name}`)}
            value={preferences[name]}
            onValueChange={(isEnabled) => savePreferences({ ...preferences, [name]: isEnabled })}
          />
        ))}
      </ListCard>
      <Notice message={t('settings.alwaysSent')} />
    </ScrollScreen>
  )
}
