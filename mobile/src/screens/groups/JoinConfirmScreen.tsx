import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { hasErrorCode } from '@/api/errors'
import { groupsQuery } from '@/api/groups'
import { useInvite } from '@/api/invites'
import type { Schemas } from '@/api/types'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { QueryBoundary } from '@/components/QueryBoundary'
import { ScrollScreen } from '@/components/Screen'
import type { RootScreenProps } from '@/navigation/types'

import { JoinAsAdultForm, JoinSkeleton, JoinWithHouseholdForm } from './JoinForms'
import { useEnterGroup } from './useEnterGroup'

export function JoinConfirmScreen({ navigation, route }: RootScreenProps<'JoinConfirm'>) {
  const { t } = useTranslation('groups')
  const { code } = route.params
  const inviteQuery = useInvite(code)

  if (hasErrorCode(inviteQuery.error, 'invalid_invite')) {
    return (
      <ScrollScreen>
        <EmptyState illustration="search" title={t('join.invalidTitle')} message={t('join.invalidMessage')}>
          <Button label={t('join.enterCode')} onPress={() => navigation.replace('JoinWithCode')} />
        </EmptyState>
      </ScrollScreen>
    )
  }
  return (
    <QueryBoundary key={code} query={inviteQuery} skeleton={<JoinSkeleton />}>
      {(invite) => {
        if (invite.membershipStatus) return <MemberRedirect id={invite.groupId} status={invite.membershipStatus} />
        if (invite.householdName) return <JoinAsAdultForm code={code} invite={invite} />
        return <JoinWithHouseholdForm code={code} invite={invite} />
      }}
    </QueryBoundary>
  )
}

/** Opens the group for a user who has already joined it, possibly on another device. */
function MemberRedirect({ id, status }: Pick<Schemas['Group'], 'id' | 'status'>) {
  const queryClient = useQueryClient()
  const enterGroup = useEnterGroup()

  useEffect(() => {
    let isMounted = true
    void queryClient.prefetchQuery({ ...groupsQuery, staleTime: 0 }).then(() => isMounted && enterGroup({ id, status }))
    return () => {
      isMounted = false
    }
  }, [queryClient, enterGroup, id, status])

  return <JoinSkeleton />
}
