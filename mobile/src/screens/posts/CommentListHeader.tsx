import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { useComments } from '@/api/comments'
import { getErrorMessage } from '@/api/errors'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { SectionLabel } from '@/components/SectionLabel'
import { SkeletonCard, SkeletonScreen } from '@/components/Skeleton'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'

interface CommentListHeaderProps {
  commentCount: number
  query: ReturnType<typeof useComments>
}

/** The heading of the comments, then the list's loading, error, empty or "earlier comments" state. */
export function CommentListHeader({ commentCount, query }: CommentListHeaderProps) {
  const { t } = useTranslation(['posts', 'common'])
  const hasFailed = (query.isError && !query.data) || query.isFetchNextPageError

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
      {hasFailed && <Notice kind="error" message={getErrorMessage(query.error)} />}
      {query.isLoadingError && <Button label={t('common:tryAgain')} variant="text" onPress={() => query.refetch()} />}
      {query.data?.length === 0 && (
        <Text variant="secondary" style={styles.empty}>
          {t('comments.empty')}
        </Text>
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

const styles = StyleSheet.create({ skeleton: { padding: 0 }, empty: { marginHorizontal: spacing.xs } })
