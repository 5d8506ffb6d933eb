import { useScrollToTop } from '@react-navigation/native'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useMemo, useRef } from 'react'
import { StyleSheet } from 'react-native'

import { getErrorMessage } from '@/api/errors'
import { useFeed } from '@/api/feed'
import { useActiveGroup } from '@/api/groups'
import type { Schemas } from '@/api/types'
import { CreateMenu } from '@/components/CreateMenu'
import { ErrorState } from '@/components/ErrorState'
import { NextPageFooter } from '@/components/NextPageFooter'
import { CardSeparator, Screen } from '@/components/Screen'
import { SkeletonCard, SkeletonScreen } from '@/components/Skeleton'
import { floatingButtonClearance, screenMargin } from '@/constants/layout'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import { useRefreshControl } from '@/hooks/useRefreshControl'

import { EmptyFeed } from './EmptyFeed'
import { buildFeedRows, type FeedRow } from './feedRows'
import { FeedRowView } from './FeedRowView'
import { HomeHeader } from './HomeHeader'

export function HomeScreen() {
  const group = useActiveGroup()

  // The key resets the scroll position when the active group changes.
  return group ? <GroupFeed key={group.id} group={group} /> : null
}

function GroupFeed({ group }: { group: Schemas['Group'] }) {
  const listRef = useRef<FlashListRef<FeedRow>>(null)
  const feedQuery = useFeed(group.id)
  const now = useCurrentTime()
  const rows = useMemo(() => buildFeedRows(feedQuery.data?.pages ?? [], now), [feedQuery.data, now])
  const refreshControl = useRefreshControl(feedQuery.refetch)
  useScrollToTop(listRef)

  function loadNextPage() {
    if (feedQuery.hasNextPage && !feedQuery.isFetchNextPageError) void feedQuery.fetchNextPage({ cancelRefetch: false })
  }

  function renderPlaceholder() {
    if (feedQuery.data) return <EmptyFeed group={group} />
    if (!feedQuery.error) return <FeedSkeleton />
    return <ErrorState message={getErrorMessage(feedQuery.error)} onRetry={() => feedQuery.refetch()} />
  }

  return (
    <Screen>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item: row }) => <FeedRowView row={row} groupId={group.id} />}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={<HomeHeader group={group} />}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={<NextPageFooter query={feedQuery} />}
        onEndReached={loadNextPage}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
      <CreateMenu groupId={group.id} />
    </Screen>
  )
}

function FeedSkeleton() {
  return (
    <SkeletonScreen style={styles.skeleton}>
      <SkeletonCard leading="avatar" />
      <SkeletonCard hasButtons />
      <SkeletonCard hasButtons />
    </SkeletonScreen>
  )
}

const styles = StyleSheet.create({
  content: { padding: screenMargin, paddingBottom: floatingButtonClearance },
  skeleton: { padding: 0, overflow: 'visible' },
})
