import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { useGroup } from '@/api/groups'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { GroupBanner } from '@/components/GroupBanner'
import { QueryBoundary } from '@/components/QueryBoundary'
import { ScrollScreen } from '@/components/Screen'
import { useRefreshControl } from '@/hooks/useRefreshControl'
import { openGroupTab } from '@/navigation/navigationRef'
import type { RootScreenProps } from '@/navigation/types'
import { useExitGroup } from '@/screens/members/useExitGroup'

/** Realtime events refetch the group, so an admin's decision ends this screen without a refresh. */
export function PendingApprovalScreen({ navigation, route }: RootScreenProps<'PendingApproval'>) {
  const { t } = useTranslation('groups')
  const { groupId } = route.params
  const groupQuery = useGroup(groupId)
  const refreshControl = useRefreshControl(groupQuery.refetch)
  const { confirmWithdraw } = useExitGroup()
  const isApproved = groupQuery.data?.status === 'active'

  useEffect(() => {
    if (isApproved) openGroupTab(groupId)
  }, [isApproved, groupId])

  const viewGroupsButton = (
    <Button label={t('pending.viewGroups')} variant="tonal" onPress={() => navigation.popTo('GroupPicker')} />
  )

  return (
    <QueryBoundary query={groupQuery}>
      {(group) =>
        group ? (
          <ScrollScreen refreshControl={refreshControl}>
            <GroupBanner group={group} />
            <EmptyState
              illustration="waiting"
              title={t('pending.heading')}
              message={t('pending.message', { name: group.name })}
            >
              {viewGroupsButton}
              <Button label={t('pending.withdraw')} variant="text" onPress={() => confirmWithdraw(group)} />
            </EmptyState>
          </ScrollScreen>
        ) : (
          <ScrollScreen>
            <EmptyState illustration="groups" title={t('pending.declined')} message={t('pending.declinedMessage')}>
              {viewGroupsButton}
            </EmptyState>
          </ScrollScreen>
        )
      }
    </QueryBoundary>
  )
}
