import { useNavigation } from '@react-navigation/native'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useLayoutEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useComments } from '@/api/comments'
import { usePost } from '@/api/posts'
import type { Schemas } from '@/api/types'
import { Badge } from '@/components/Badge'
import { Card } from '@/components/Card'
import { HeaderButton } from '@/components/HeaderButton'
import { LinkifiedText } from '@/components/LinkifiedText'
import { QueryBoundary } from '@/components/QueryBoundary'
import { SkeletonList } from '@/components/Skeleton'
import { screenMargin, spacing } from '@/constants/layout'
import { useRefreshControl } from '@/hooks/useRefreshControl'
import type { RootScreenProps } from '@/navigation/types'

import { CommentComposer } from './CommentComposer'
import { CommentListHeader } from './CommentListHeader'
import { CommentRow } from './CommentRow'
import { PostAttachments } from './PostAttachments'
import { PostByline } from './PostByline'
import { ThumbnailGrid } from './ThumbnailGrid'
import { usePostMenu } from './usePostMenu'

export function PostDetailScreen({ route }: RootScreenProps<'PostDetail'>) {
  const { t } = useTranslation('posts')
  const postQuery = usePost(route.params.postId)

  return (
    <QueryBoundary
      query={postQuery}
      skeleton={<SkeletonList count={3} leading="avatar" />}
      notFoundTitle={t('detail.unavailable')}
    >
      {(post) => <PostDetail post={post} isCommenting={route.params.isCommenting} refetchPost={postQuery.refetch} />}
    </QueryBoundary>
  )
}

interface PostDetailProps {
  post: Schemas['Post']
  /** Opens the screen with the comment box focused. */
  isCommenting?: boolean
  refetchPost: () => Promise<unknown>
}

function PostDetail({ post, isCommenting, refetchPost }: PostDetailProps) {
  const insets = useSafeAreaInsets()
  const listRef = useRef<FlashListRef<Schemas['Comment']>>(null)
  const commentsQuery = useComments(post.id)
  const refreshControl = useRefreshControl(() => Promise.all([refetchPost(), commentsQuery.refetch()]))
  useMenuButton(post)

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <FlashList
        ref={listRef}
        data={commentsQuery.data}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => <CommentRow comment={item} groupId={post.groupId} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <PostBody post={post} />
            <CommentListHeader commentCount={post.commentCount} query={commentsQuery} />
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
      <CommentComposer
        postId={post.id}
        autoFocus={isCommenting}
        onSent={() => requestAnimationFrame(() => listRef.current?.scrollToEnd())}
      />
    </KeyboardAvoidingView>
  )
}

function PostBody({ post }: { post: Schemas['Post'] }) {
  const { t } = useTranslation('posts')

  return (
    <Card>
      <ThumbnailGrid post={post} />
      <PostByline post={post}>{post.pinned && <Badge label={t('pinned')} icon="bookmark" tone="pinned" />}</PostByline>
      {post.text !== '' && <LinkifiedText text={post.text} selectable />}
      <PostAttachments post={post} />
    </Card>
  )
}

function useMenuButton(post: Schemas['Post']): void {
  const { t } = useTranslation('posts')
  const navigation = useNavigation()
  const showMenu = usePostMenu(post, navigation.goBack)

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => <HeaderButton icon="more-horizontal" label={t('detail.openMenu')} onPress={showMenu} />,
    })
    return () => navigation.setOptions({ headerRight: undefined })
  }, [navigation, showMenu, t])
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { padding: screenMargin },
  header: { gap: spacing.sm },
})
