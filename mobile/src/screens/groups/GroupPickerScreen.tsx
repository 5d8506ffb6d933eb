import { useLayoutEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { useGroups } from '@/api/groups'
import type { Schemas } from '@/api/types'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { HeaderButton } from '@/components/HeaderButton'
import { QueryBoundary } from '@/components/QueryBoundary'
import { Screen, ScrollScreen } from '@/components/Screen'
import { ScreenFooter } from '@/components/ScreenFooter'
import { useRefreshControl } from '@/hooks/useRefreshControl'
import { openGroupTab } from '@/navigation/navigationRef'
import type { RootScreenProps } from '@/navigation/types'
import { useActiveGroupId } from '@/stores/activeGroupStore'

import { GroupCard } from './GroupCard'

export function GroupPickerScreen({ navigation }: RootScreenProps<'GroupPicker'>) {
  const { t } = useTranslation('groups')
  const groupsQuery = useGroups()
  const activeGroupId = useActiveGroupId()
  const refreshControl = useRefreshControl(groupsQuery.refetch)

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <HeaderButton icon="user" label={t('picker.profile')} onPress={() => navigation.navigate('Account')} />
      ),
    })
  }, [navigation, t])

  function openGroup(group: Schemas['Group']) {
    if (group.status === 'active') openGroupTab(group.id)
    else navigation.navigate('PendingApproval', { groupId: group.id })
  }

  const actions = (
    <>
      <Button label={t('picker.create')} icon="plus" size="large" onPress={() => navigation.navigate('CreateGroup')} />
      <Button
        label={t('picker.join')}
        variant="tonal"
        size="large"
        onPress={() => navigation.navigate('JoinWithCode')}
      />
    </>
  )

  return (
    <QueryBoundary query={groupsQuery}>
      {(groups) => (
        <Screen>
          <ScrollScreen refreshControl={refreshControl}>
            {groups.length === 0 && (
              <EmptyState illustration="groups" title={t('picker.empty')} message={t('picker.emptyMessage')}>
                {actions}
              </EmptyState>
            )}
            {groups.map((group) => (
              <GroupCard
                key={group.id}
                group={group}
                isActive={group.id === activeGroupId}
                onPress={() => openGroup(group)}
              />
            ))}
          </ScrollScreen>
          {groups.length > 0 && <ScreenFooter>{actions}</ScreenFooter>}
        </Screen>
      )}
    </QueryBoundary>
  )
}
