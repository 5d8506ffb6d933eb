import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { Schemas } from '@/api/types'
import { Card } from '@/components/Card'
import { FirstLineIcon } from '@/components/FirstLineIcon'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { LinkifiedText } from '@/components/LinkifiedText'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { minTargetSize, spacing } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'

import { ThumbnailGrid } from './ThumbnailGrid'
import { PostAttachments } from './PostAttachments'
import { PostByline } from './PostByline'
import { getAuthorName } from './postText'
import { usePostMenu } from './usePostMenu'

const PREVIEW_LINE_COUNT = 6
const MAX_PREVIEW_LENGTH = 320

interface PostPartProps {
  post: Schemas['Post']
  onOpen: () => void
}

export const PostCard = memo(function PostCard({ post }: { post: Schemas['Post'] }) {
  const { t } = useTranslation('posts')
  const styles = useStyles()
  const navigation = useNavigation()
  const showMenu = usePostMenu(post)
  const openPost = () => navigation.navigate('PostDetail', { postId: post.id })
  const menuButton = (
    <IconButton
      icon="more-horizontal"
      label={t('menu.open', { name: getAuthorName(post.author) })}
      color={post.pinned ? 'pinned' : undefined}
      onPress={showMenu}
      style={styles.menuButton}
    />
  )

  // The card is not one accessible element, so that a screen reader reaches the controls inside it.
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={openPost}>
      <Card style={post.pinned && styles.pinnedCard}>
        <ThumbnailGrid post={post} />
        {post.pinned ? (
          <View style={styles.pinnedHeader}>
            <PinnedLabel post={post} onOpen={openPost} />
            {menuButton}
          </View>
        ) : (
          <PostByline post={post}>{menuButton}</PostByline>
        )}
        {post.text !== '' && <TextPreview post={post} onOpen={openPost} />}
        <PostAttachments post={post} />
        {(!post.pinned || post.commentCount > 0) && <CommentsButton post={post} />}
      </Card>
    </Pressable>
  )
})

function PinnedLabel({ post, onOpen }: PostPartProps) {
  const { t } = useTranslation('posts')
  const styles = useStyles()

  return (
    <Touchable onPress={onOpen} style={styles.pinnedLabel}>
      <FirstLineIcon name="bookmark" color="pinned" textVariant="label" />
      <Text variant="label" color="pinned" numberOfLines={2} style={styles.flexible}>
        {`${t('pinned')} · ${getAuthorName(post.author)}`}
      </Text>
    </Touchable>
  )
}

function TextPreview({ post: { text, pinned }, onOpen }: PostPartProps) {
  const { t } = useTranslation('posts')
  const color = pinned ? 'pinned' : 'primary'
  const isTruncated = text.length > MAX_PREVIEW_LENGTH || text.split('\n').length > PREVIEW_LINE_COUNT

  return (
    <View>
      <LinkifiedText text={text} linkColor={color} numberOfLines={isTruncated ? PREVIEW_LINE_COUNT : undefined} />
      {isTruncated && (
        <Touchable hitSlop={spacing.md} onPress={onOpen}>
          <Text variant="button" color={color}>
            {t('readMore')}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

/** Opens the post's comments, with the keyboard if there are none to read. */
function CommentsButton({ post: { id, commentCount, pinned } }: { post: Schemas['Post'] }) {
  const { t } = useTranslation('posts')
  const navigation = useNavigation()
  const styles = useStyles()
  const color = pinned ? 'pinned' : 'primary'

  return (
    <Touchable
      onPress={() => navigation.navigate('PostDetail', { postId: id, isCommenting: commentCount === 0 })}
      style={[styles.inlineButton, styles.commentsButton, !pinned && styles.dividedButton]}
    >
      <Icon name="message-circle" size={17} color={color} />
      <Text variant="captionStrong" color={color}>
        {commentCount > 0 ? t('comments.count', { count: commentCount }) : t('comments.add')}
      </Text>
    </Touchable>
  )
}

// Negative margins keep the 44 pt targets from adding empty space to the card.
const useStyles = createStyles((colors) => ({
  pinnedCard: { backgroundColor: colors.pinnedContainer },
  pinnedHeader: { flexDirection: 'row', marginTop: -14, marginBottom: -22, zIndex: 1 },
  pinnedLabel: { flex: 1, flexDirection: 'row', gap: 6, paddingVertical: 14 },
  menuButton: { marginRight: -spacing.sm },
  inlineButton: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: minTargetSize },
  commentsButton: { marginTop: -spacing.sm, marginBottom: -spacing.md },
  dividedButton: {
    marginTop: 0,
    marginBottom: -spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  flexible: { flex: 1 },
}))
