import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useMembers } from '@/api/members'
import type { Schemas } from '@/api/types'
import { GroupBoundary } from '@/components/GroupBoundary'
import { ListCard } from '@/components/ListCard'
import { ListRow } from '@/components/ListRow'
import { QueryBoundary } from '@/components/QueryBoundary'
import { Screen, useContentPadding } from '@/components/Screen'
import { SectionLabel } from '@/components/SectionLabel'
import { SkeletonListCard } from '@/components/Skeleton'
import { spacing } from '@/constants/layout'
import { useRefreshControl } from '@/hooks/useRefreshControl'
import type { RootScreenProps } from '@/navigation/types'
import { ReportsRow } from '@/screens/safety/ReportsRow'

import { ExitGroupButton } from './ExitGroupButton'
import { JoinRequestCard } from './JoinRequestCard'
import { MemberRow } from './MemberRow'
import { useMemberActions } from './useMemberActions'

export function MembersScreen({ route }: RootScreenProps<'Members'>) {
  return (
    <Screen>
      <GroupBoundary groupId={route.params.groupId}>{(group) => <MemberList group={group} />}</GroupBoundary>
    </Screen>
  )
}

function MemberList({ group }: { group: Schemas['Group'] }) {
  const membersQuery = useMembers(group.id)
  const refreshControl = useRefreshControl(membersQuery.refetch)
  const contentPadding = useContentPadding()
  const listMemberActions = useMemberActions(group)

  return (
    <QueryBoundary query={membersQuery} skeleton={<SkeletonListCard leading="avatar" count={6} />}>
      {(members) => {
        const activeMembers = members.filter((member) => member.status === 'active')
        return (
          <FlashList
            data={activeMembers}
            keyExtractor={(member) => member.user.id}
            renderItem={({ item, index }) => (
              <MemberRow
                member={item}
                actions={listMemberActions(item)}
                isFirst={index === 0}
                isLast={index === activeMembers.length - 1}
              />
            )}
            ListHeaderComponent={<MemberListHeader group={group} members={members} />}
            ListFooterComponent={<ExitGroupButton group={group} />}
            ListFooterComponentStyle={styles.footer}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={contentPadding}
          />
        )
      }}
    </QueryBoundary>
  )
}

function MemberListHeader({ group, members }: { group: Schemas['Group']; members: Schemas['Member'][] }) {
  const { t } = useTranslation(['members', 'groups'])
  const navigation = useNavigation()
  const pendingMembers = members.filter((member) => member.status === 'pending')

  return (
    <View style={styles.header}>
      {group.role === 'admin' && (
        <ListCard>
          <ListRow
            icon="user-plus"
            title={t('groups:invite.title')}
            onPress={() => navigation.navigate('Invite', { groupId: group.id })}
          />
          <ReportsRow groupId={group.id} />
        </ListCard>
      )}
      {pendingMembers.length > 0 && (
        <SectionLabel color="warning">{t('pending', { count: pendingMembers.length })}</SectionLabel>
      )}
      {pendingMembers.map((member) => (
        <JoinRequestCard key={member.user.id} groupId={group.id} member={member} />
      ))}
      <SectionLabel>{t('count', { count: members.length - pendingMembers.length })}</SectionLabel>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
  footer: { marginTop: spacing.xl },
})
