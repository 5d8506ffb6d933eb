import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { useComments } from '@/api/comments'
import { getErrorMessage } from '@/api/errors'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Notice } from '@/components/Notice'
import { RetryNotice } from '@/components/RetryNotice'
import { SectionLabel } from '@/components/SectionLabel'
import { SkeletonCard, SkeletonScreen } from '@/components/Skeleton'

interface CommentListHeaderProps {
  commentCount: number
  query: ReturnType<typeof useComments>
}

/** The heading of the comments, then the list's loading, error, empty or "earlier comments" state. */
export function CommentListHeader({ commentCount, query }: CommentListHeaderProps) {
  const { t } = useTranslation('posts')

  return (
    <>
      <SectionLabel>
        {commentCount > 0 ? t('comments.count', { count: commentCount }) : t('comments.title')}
      </SectionLabel>
      {query.isPending && (
        <SkeletonScreen style={styles.skeleton}>
          <SkeletonCard leading="avatar" />
        </SkeletonScreen>
      )}
      {query.isLoadingError && <RetryNotice error={query.error} onRetry={query.refetch} />}
      {query.isFetchNextPageError && <Notice kind="error" message={getErrorMessage(query.error)} />}
      {query.data?.length === 0 && (
        <EmptyState illustration="chat" title={t('comments.empty')} message={t('comments.emptyMessage')} />
      )}
      {query.hasNextPage && (
        <Button
          label={t('comments.showEarlier')}
          variant="text"
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ skeleton: { padding: 0 } })
