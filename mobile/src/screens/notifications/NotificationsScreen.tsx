import { FlashList } from '@shopify/flash-list'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useMarkNotificationsRead, useNotifications } from '@/api/notifications'
import type { Schemas } from '@/api/types'
import { EmptyState } from '@/components/EmptyState'
import { NextPageFooter } from '@/components/NextPageFooter'
import { QueryBoundary } from '@/components/QueryBoundary'
import { CardSeparator, Screen, ScrollScreen, useContentPadding } from '@/components/Screen'
import { spacing } from '@/constants/layout'
import { useRefreshControl } from '@/hooks/useRefreshControl'
import { PushDisabledNotice } from '@/push/PushDisabledNotice'

import { NotificationRow } from './NotificationRow'

export function NotificationsScreen() {
  const { t } = useTranslation('notifications')
  const contentPadding = useContentPadding()
  const query = useNotifications()
  const refreshControl = useRefreshControl(query.refetch)
  const newIds = useMarkAsRead(query.data ?? [])

  return (
    <QueryBoundary query={query}>
      {(notifications) =>
        notifications.length === 0 ? (
          <ScrollScreen refreshControl={refreshControl}>
            <PushDisabledNotice />
            <EmptyState illustration="bell" title={t('empty.title')} message={t('empty.message')} />
          </ScrollScreen>
        ) : (
          <Screen>
            <FlashList
              data={notifications}
              extraData={newIds}
              keyExtractor={(notification) => notification.id}
              renderItem={({ item }) => <NotificationRow notification={item} isNew={newIds.has(item.id)} />}
              ItemSeparatorComponent={CardSeparator}
              ListHeaderComponent={<PushDisabledNotice style={styles.header} />}
              ListFooterComponent={<NextPageFooter query={query} />}
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={contentPadding}
              refreshControl={refreshControl}
              onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
            />
          </Screen>
        )
      }
    </QueryBoundary>
  )
}

/** Marks `notifications` as read, and returns the ids that have been unread during this visit so they stay marked. */
function useMarkAsRead(notifications: Schemas['Notification'][]): ReadonlySet<string> {
  const { mutate: markRead } = useMarkNotificationsRead()
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set())
  const unreadNotifications = notifications.filter((notification) => !notification.isRead)
  const newestUnreadSentAt = unreadNotifications[0]?.sentAt

  if (unreadNotifications.some(({ id }) => !newIds.has(id))) {
    setNewIds(new Set([...newIds, ...unreadNotifications.map(({ id }) => id)]))
  }

  useEffect(() => {
    if (newestUnreadSentAt) markRead(newestUnreadSentAt)
  }, [newestUnreadSentAt, markRead])

  return newIds
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.md } })
