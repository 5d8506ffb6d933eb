import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useGroup } from '@/api/groups'
import type { Schemas } from '@/api/types'

import { NotFoundState } from './NotFoundState'
import { QueryBoundary } from './QueryBoundary'

interface GroupBoundaryProps {
  groupId: string
  children: (group: Schemas['Group']) => ReactNode
}

/** Renders `children` with the group for as long as the user is a member. */
export function GroupBoundary({ groupId, children }: GroupBoundaryProps) {
  const { t } = useTranslation('groups')
  const groupQuery = useGroup(groupId)

  return (
    <QueryBoundary query={groupQuery}>
      {(group) => (group ? children(group) : <NotFoundState title={t('notFound')} />)}
    </QueryBoundary>
  )
}
