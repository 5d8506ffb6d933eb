import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import { useBlockedUsers } from '@/api/safety'
import type { Schemas } from '@/api/types'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { ListCard } from '@/components/ListCard'
import { ListRow } from '@/components/ListRow'
import { Notice } from '@/components/Notice'
import { PersonAvatar } from '@/components/PersonAvatar'
import { QueryBoundary } from '@/components/QueryBoundary'
import { ScrollScreen } from '@/components/Screen'
import { SkeletonListCard } from '@/components/Skeleton'
import { useConfirmBlock } from '@/hooks/useConfirmBlock'
import { useRefreshControl } from '@/hooks/useRefreshControl'

/** The least window width at which a row holds an avatar, a name and the button. */
const AVATAR_MIN_WIDTH = 360

export function BlockedMembersScreen() {
  const { t } = useTranslation('safety')
  const blockedUsersQuery = useBlockedUsers()
  const refreshControl = useRefreshControl(blockedUsersQuery.refetch)

  return (
    <QueryBoundary query={blockedUsersQuery} skeleton={<SkeletonListCard leading="avatar" count={2} />}>
      {(people) => (
        <ScrollScreen refreshControl={refreshControl}>
          {people.length === 0 ? (
            <EmptyState illustration="directory" title={t('blocked.empty')} message={t('blocked.emptyMessage')} />
          ) : (
            <>
              <Notice message={t('block.message')} />
              <ListCard>
                {people.map((person) => (
                  <BlockedMemberRow key={person.id} person={person} />
                ))}
              </ListCard>
            </>
          )}
        </ScrollScreen>
      )}
    </QueryBoundary>
  )
}

function BlockedMemberRow({ person }: { person: Schemas['Person'] }) {
  const { t } = useTranslation('safety')
  const confirmBlock = useConfirmBlock()
  const hasAvatar = useWindowDimensions().width >= AVATAR_MIN_WIDTH

  return (
    <ListRow
      leading={hasAvatar && <PersonAvatar person={person} />}
      title={person.displayName}
      action={
        <Button
          label={t('unblock.confirm')}
          aria-label={t('unblock.action', { name: person.displayName })}
          variant="tonal"
          onPress={() => confirmBlock('unblock', person)}
        />
      }
    />
  )
}
