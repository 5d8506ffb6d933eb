import { useMemo, useState, type RefObject } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'

import { useMessages } from '@/api/messages'
import type { Schemas } from '@/api/types'
import { EmptyState } from '@/components/EmptyState'
import { IconButton } from '@/components/IconButton'
import { NextPageFooter } from '@/components/NextPageFooter'
import { QueryBoundary } from '@/components/QueryBoundary'
import { ScrollScreen } from '@/components/Screen'
import { screenMargin, spacing } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'
import { usePendingMessages } from '@/stores/offlineQueueStore'
import { useUserId } from '@/stores/sessionStore'

import { listMessageItems, type MessageItem } from './messageItems'
import { MessageRow } from './MessageRow'
import { MessageSkeleton } from './MessageSkeleton'
import { useReadMarker } from './useReadMarker'

/** Within this scroll offset of the newest message, the list follows new messages. */
const FOLLOW_OFFSET = 160

interface MessageHistoryProps {
  thread: Schemas['Thread']
  listRef: RefObject<FlatList<MessageItem> | null>
}

/** The confirmed and the queued messages of `thread`, with their loading, error and empty states. */
export function MessageHistory({ thread, listRef }: MessageHistoryProps) {
  const { t } = useTranslation('chat')
  const userId = useUserId()
  const messagesQuery = useMessages(thread.id)
  const { data: messages, error, refetch } = messagesQuery
  const pendingWrites = usePendingMessages(thread.id)
  const items = useMemo(
    () => listMessageItems(messages ?? [], pendingWrites, userId),
    [messages, pendingWrites, userId]
  )
  useReadMarker(thread, messages?.[0]?.sequence)
  // Queued messages show even when the history cannot be loaded.
  const data = items.length > 0 ? items : messages

  return (
    <QueryBoundary query={{ data, error, refetch }} skeleton={<MessageSkeleton />} notFoundTitle={t('unavailable')}>
      {() =>
        items.length > 0 ? (
          <MessageList thread={thread} listRef={listRef} items={items} query={messagesQuery} />
        ) : (
          <ScrollScreen keyboardDismissMode="on-drag">
            <EmptyState illustration="chat" title={t('noMessages')} message={t('noMessagesMessage')} />
          </ScrollScreen>
        )
      }
    </QueryBoundary>
  )
}

interface MessageListProps extends MessageHistoryProps {
  items: MessageItem[]
  query: ReturnType<typeof useMessages>
}

/** An inverted FlatList stays anchored to the composer while the keyboard moves. FlashList 2.0 cannot be inverted. */
function MessageList({ thread, listRef, items, query }: MessageListProps) {
  const { t } = useTranslation('chat')
  const styles = useStyles()
  const [isScrolledBack, setIsScrolledBack] = useState(false)

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={items}
        keyExtractor={(item) => item.message.id}
        renderItem={({ item }) => <MessageRow groupId={thread.groupId} {...item} />}
        ListFooterComponent={<NextPageFooter query={query} />}
        onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
        onEndReachedThreshold={1}
        initialNumToRender={15}
        windowSize={5}
        maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_OFFSET }}
        onScroll={(event) => setIsScrolledBack(event.nativeEvent.contentOffset.y > FOLLOW_OFFSET)}
        scrollEventThrottle={50}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        testID="message-list"
      />
      {isScrolledBack && (
        <IconButton
          icon="chevron-down"
          label={t('scrollToLatest')}
          color="primary"
          background="surface"
          onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
          style={styles.latestButton}
        />
      )}
    </>
  )
}

const useStyles = createStyles((colors) => ({
  content: { paddingHorizontal: screenMargin, paddingVertical: spacing.md },
  latestButton: {
    position: 'absolute',
    right: screenMargin,
    bottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    boxShadow: `0 2px 8px ${colors.floatingShadow}`,
  },
}))
