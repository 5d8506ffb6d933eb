import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useDeleteComment } from '@/api/comments'
import type { Schemas } from '@/api/types'
import { AuthorAvatar } from '@/components/AuthorAvatar'
import { IconButton } from '@/components/IconButton'
import { LinkifiedText } from '@/components/LinkifiedText'
import { Text } from '@/components/Text'
import { radii, spacing } from '@/constants/layout'
import type { SheetAction } from '@/device/DeviceServices'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { useConfirmedAction } from '@/hooks/useConfirmedAction'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import { useSafetyActions } from '@/hooks/useSafetyActions'
import { createStyles } from '@/hooks/useTheme'

import { getAuthorName } from './postText'
import { TimeAgo } from './TimeAgo'

interface CommentRowProps {
  comment: Schemas['Comment']
  groupId: string
}

export const CommentRow = memo(function CommentRow({ comment, groupId }: CommentRowProps) {
  const { t } = useTranslation('posts')
  const styles = useStyles()
  const hasLargeText = useHasLargeText()
  const showMenu = useCommentMenu({ comment, groupId })
  const name = getAuthorName(comment.author)

  return (
    <View style={styles.row}>
      {!hasLargeText && <AuthorAvatar author={comment.author} size={32} />}
      <View style={styles.bubble}>
        <View style={[styles.header, !hasLargeText && styles.headerRow]}>
          <Text variant="captionStrong" color="headingText" numberOfLines={hasLargeText ? 2 : 1} style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" numberOfLines={1} style={styles.time}>
            <TimeAgo time={comment.createdAt} />
          </Text>
        </View>
        <LinkifiedText text={comment.text} />
        <IconButton
          icon="more-horizontal"
          label={t('comments.openMenu', { name })}
          onPress={showMenu}
          style={styles.menuButton}
        />
      </View>
    </View>
  )
})

function useCommentMenu({ comment, groupId }: CommentRowProps): () => void {
  const { t } = useTranslation(['posts', 'common'])
  const device = useDeviceServices()
  const runConfirmedAction = useConfirmedAction()
  const listSafetyActions = useSafetyActions()
  const deleteComment = useDeleteComment(comment.postId)

  function confirmDelete() {
    const options = { title: t('comments.deleteTitle'), confirmLabel: t('common:delete'), isDestructive: true }
    void runConfirmedAction(options, () => deleteComment.mutateAsync(comment.id))
  }

  return function showCommentMenu() {
    const actions: SheetAction[] = [{ label: t('menu.copy'), onPress: () => void device.copyText(comment.text) }]
    actions.push(...listSafetyActions({ groupId, targetType: 'comment', targetId: comment.id, author: comment.author }))
    if (comment.canDelete) actions.push({ label: t('comments.delete'), isDestructive: true, onPress: confirmDelete })
    device.showActionSheet({ actions })
  }
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  bubble: {
    flex: 1,
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderTopLeftRadius: 6,
    backgroundColor: colors.surface,
  },
  header: { marginRight: spacing.xxl },
  headerRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
  menuButton: { position: 'absolute', top: -2, right: 0 },
}))
