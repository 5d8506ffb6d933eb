import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useActiveGroup } from '@/api/groups'
import { useThreads } from '@/api/threads'
import type { Schemas } from '@/api/types'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { FloatingButton } from '@/components/FloatingButton'
import { QueryBoundary } from '@/components/QueryBoundary'
import { CardSeparator, Screen } from '@/components/Screen'
import { SectionLabel } from '@/components/SectionLabel'
import { SkeletonList } from '@/components/Skeleton'
import { floatingButtonClearance, screenMargin, spacing } from '@/constants/layout'
import { useRefreshControl } from '@/hooks/useRefreshControl'

import { ThreadCard } from './ThreadCard'

export function ChatScreen() {
  const group = useActiveGroup()

  return <Screen>{group && <ThreadList key={group.id} group={group} />}</Screen>
}

function ThreadList({ group }: { group: Schemas['Group'] }) {
  const { t } = useTranslation('chat')
  const navigation = useNavigation()
  const threadsQuery = useThreads(group.id)
  const refreshControl = useRefreshControl(threadsQuery.refetch)
  const openCreateThread = () => navigation.navigate('CreateThread', { groupId: group.id })

  return (
    <QueryBoundary query={threadsQuery} skeleton={<SkeletonList />}>
      {(threads) => {
        const groupThread = threads.find((thread) => thread.isGroupWide)
        const topicThreads = threads.filter((thread) => !thread.isGroupWide)
        return (
          <>
            <FlashList
              data={topicThreads}
              keyExtractor={(thread) => thread.id}
              renderItem={({ item }) => <ThreadCard thread={item} group={group} />}
              ItemSeparatorComponent={CardSeparator}
              ListHeaderComponent={
                <>
                  {groupThread && <ThreadCard thread={groupThread} group={group} />}
                  {topicThreads.length > 0 && <SectionLabel style={styles.label}>{t('topics')}</SectionLabel>}
                </>
              }
              ListHeaderComponentStyle={topicThreads.length === 0 && styles.headerAboveEmptyState}
              ListEmptyComponent={
                <EmptyState illustration="chat" title={t('noTopics')} message={t('noTopicsMessage')}>
                  <Button label={t('newTopic')} icon="plus" onPress={openCreateThread} />
                </EmptyState>
              }
              maintainVisibleContentPosition={{ disabled: true }}
              refreshControl={refreshControl}
              contentContainerStyle={styles.list}
            />
            {topicThreads.length > 0 && <FloatingButton label={t('newTopic')} onPress={openCreateThread} />}
          </>
        )
      }}
    </QueryBoundary>
  )
}

const styles = StyleSheet.create({
  list: { padding: screenMargin, paddingBottom: floatingButtonClearance },
  headerAboveEmptyState: { marginBottom: spacing.xxl },
  label: { marginTop: 20, marginBottom: spacing.md },
})
