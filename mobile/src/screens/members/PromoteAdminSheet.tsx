import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getErrorMessage } from '@/api/errors'
import { useMembers, useSetMemberRole } from '@/api/members'
import type { Schemas } from '@/api/types'
import { Button } from '@/components/Button'
import { ChoiceRow } from '@/components/ChoiceRow'
import { Notice } from '@/components/Notice'
import { PersonAvatar } from '@/components/PersonAvatar'
import { QueryBoundary } from '@/components/QueryBoundary'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'

interface PromoteAdminSheetProps {
  group: Schemas['Group']
  isVisible: boolean
  onClose: () => void
  /** Called after the group's new admin count is in the cache. */
  onPromoted: () => void
}

/** The step that a group's last admin takes before leaving it or deleting their account. */
export function PromoteAdminSheet({ group, isVisible, onClose, onPromoted }: PromoteAdminSheetProps) {
  const { t } = useTranslation('members')
  const membersQuery = useMembers(group.id)
  const setMemberRole = useSetMemberRole(group.id)
  const [selectedUserId, setSelectedUserId] = useState<string>()

  function promoteMember() {
    if (selectedUserId)
      setMemberRole.mutate({ userId: selectedUserId, role: 'admin' }, { onSuccess: () => onPromoted() })
  }

  const footer = (
    <>
      {setMemberRole.error && <Notice kind="error" message={getErrorMessage(setMemberRole.error)} />}
      <Button
        label={t('lastAdmin.confirm')}
        size="large"
        isDisabled={!selectedUserId}
        isLoading={setMemberRole.isPending}
        onPress={promoteMember}
      />
    </>
  )

  return (
    <Sheet title={t('lastAdmin.title')} isVisible={isVisible} onClose={onClose} footer={footer}>
      <Text variant="secondary">{t('lastAdmin.message', { name: group.name })}</Text>
      <QueryBoundary query={membersQuery}>
        {(members) => (
          <View role="radiogroup" aria-label={t('lastAdmin.title')}>
            {members
              .filter((member) => member.status === 'active' && member.role === 'member')
              .map(({ user, householdName }) => (
                <ChoiceRow
                  key={user.id}
                  leading={<PersonAvatar person={user} />}
                  title={user.displayName}
                  subtitle={householdName}
                  isSelected={user.id === selectedUserId}
                  onPress={() => setSelectedUserId(user.id)}
                />
              ))}
          </View>
        )}
      </QueryBoundary>
    </Sheet>
  )
}
