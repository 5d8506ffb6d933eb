import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AuthorAvatar } from '@/components/AuthorAvatar'
import { Icon } from '@/components/Icon'
import { LinkifiedText } from '@/components/LinkifiedText'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { getIdentityColors } from '@/constants/identityColors'
import { compactMaxFontScale, radii, spacing } from '@/constants/layout'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import { useIsVisiblyPending } from '@/hooks/useIsVisiblyPending'
import { createStyles } from '@/hooks/useTheme'
import { formatDayHeading, formatTime } from '@/i18n/format'
import { getAuthorName } from '@/screens/posts/postText'

import type { DisplayedMessage, MessageItem } from './messageItems'
import { useMessageMenu } from './useMessageMenu'

const AVATAR_SIZE = 30
const TAIL_RADIUS = 6

type MessageRowProps = MessageItem & { groupId: string }

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const styles = useStyles()
  const { message, isOwn, isQueued, isFirstOfDay, isFirstOfRun, isLastOfRun } = props
  const isPending = useIsVisiblyPending(isQueued)
  const hasLargeText = useHasLargeText()

  return (
    <View testID="message-row" style={isFirstOfRun ? styles.firstOfRun : styles.restOfRun}>
      {isFirstOfDay && <DaySeparator time={message.createdAt} />}
      <View style={[styles.row, isOwn && styles.ownRow]}>
        {!isOwn && !hasLargeText && (
          <View style={styles.avatar}>
            {isLastOfRun && <AuthorAvatar author={message.author} size={AVATAR_SIZE} />}
          </View>
        )}
        <MessageBubble {...props} isPending={isPending} />
      </View>
      {isOwn && isLastOfRun && <OwnMessageStatus time={message.createdAt} isPending={isPending} />}
    </View>
  )
})

function MessageBubble({ isPending, ...props }: MessageRowProps & { isPending: boolean }) {
  const { t } = useTranslation(['chat', 'common'])
  const styles = useStyles()
  const showMenu = useMessageMenu(props)
  const hasLargeText = useHasLargeText()
  const { message, isOwn, isFirstOfRun } = props
  const isFilled = isOwn && !isPending
  const name = isOwn ? t('common:you') : getAuthorName(message.author)

  // The text is the accessible element, so that a screen reader reaches the links inside it.
  return (
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      onLongPress={showMenu}
      style={[
        styles.bubble,
        isOwn ? styles.ownBubble : styles.otherBubble,
        !isFirstOfRun && (isOwn ? styles.ownContinuation : styles.otherContinuation),
        isPending && styles.pendingBubble,
        hasLargeText && styles.wideBubble,
      ]}
    >
      {!isOwn && isFirstOfRun && <MessageByline message={message} />}
      <LinkifiedText
        text={message.text}
        color={isFilled ? 'onPrimary' : 'bodyText'}
        linkColor={isFilled ? 'onPrimary' : 'primary'}
        onLinkLongPress={showMenu}
        accessibilityHint={`${name}, ${isPending ? t('common:pending') : formatTime(message.createdAt)}`}
        accessibilityActions={[{ name: 'showMenu', label: t('messageOptions') }]}
        onAccessibilityAction={showMenu}
      />
    </Touchable>
  )
}

function MessageByline({ message: { author, createdAt } }: { message: DisplayedMessage }) {
  const styles = useStyles()
  const hasLargeText = useHasLargeText()

  return (
    <View style={!hasLargeText && styles.byline}>
      <Text
        variant="captionStrong"
        color={author && getIdentityColors(author.id).text}
        numberOfLines={1}
        style={styles.name}
      >
        {getAuthorName(author)}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={compactMaxFontScale} style={styles.time}>
        {formatTime(createdAt)}
      </Text>
    </View>
  )
}

function OwnMessageStatus({ time, isPending }: { time: string; isPending: boolean }) {
  const { t } = useTranslation()
  const styles = useStyles()

  return (
    <View style={styles.status}>
      {isPending && <Icon name="clock" size={13} />}
      <Text variant="caption" maxFontSizeMultiplier={compactMaxFontScale} style={styles.time}>
        {isPending ? t('pending') : formatTime(time)}
      </Text>
    </View>
  )
}

function DaySeparator({ time }: { time: string }) {
  const styles = useStyles()
  // Renders the separator each minute, so that "Today" changes at midnight.
  useCurrentTime()

  return (
    <Text variant="captionStrong" role="heading" isCentered style={styles.daySeparator}>
      {formatDayHeading(time)}
    </Text>
  )
}

const useStyles = createStyles((colors) => ({
  firstOfRun: { paddingTop: 10 },
  restOfRun: { paddingTop: 3 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  ownRow: { justifyContent: 'flex-end' },
  avatar: { width: AVATAR_SIZE },
  bubble: {
    maxWidth: '78%',
    paddingHorizontal: 13,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  otherBubble: { borderBottomLeftRadius: TAIL_RADIUS, borderColor: colors.surface, backgroundColor: colors.surface },
  ownBubble: { borderBottomRightRadius: TAIL_RADIUS, borderColor: colors.primary, backgroundColor: colors.primary },
  otherContinuation: { borderTopLeftRadius: TAIL_RADIUS },
  ownContinuation: { borderTopRightRadius: TAIL_RADIUS },
  wideBubble: { maxWidth: '92%' },
  pendingBubble: { borderStyle: 'dashed', backgroundColor: colors.primaryContainer },
  byline: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flexShrink: 1 },
  time: { flexShrink: 0, fontSize: 12 },
  status: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: spacing.xs, marginTop: 3 },
  daySeparator: { marginTop: spacing.sm, marginBottom: spacing.md, fontSize: 13 },
}))
