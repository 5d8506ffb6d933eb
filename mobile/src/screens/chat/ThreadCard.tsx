import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Schemas } from '@/api/types'
import { Card } from '@/components/Card'
import { GroupAvatar } from '@/components/GroupAvatar'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { UnreadBadge } from '@/components/UnreadBadge'
import { fixedColors } from '@/constants/colors'
import { getIdentityColors } from '@/constants/identityColors'
import { compactMaxFontScale, radii, spacing } from '@/constants/layout'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import { formatTimeAgo } from '@/i18n/format'
import { useUserId } from '@/stores/sessionStore'

import { formatThreadPreview, getThreadTitle } from './threadText'

const TILE_SIZE = 48

export function ThreadCard({ thread, group }: { thread: Schemas['Thread']; group: Schemas['Group'] }) {
  const { t } = useTranslation('chat')

  const navigation = useNavigation()
  const userId = useUserId()
  const hasLargeText = useHasLargeText()
  // Renders the card each minute, which keeps `timeAgo` current.
  useCurrentTime()
  const { lastMessage, unreadCount, isMuted } = thread
  const isUnread = unreadCount > 0
  const title = getThreadTitle(thread)
  const preview = formatThreadPreview(thread, userId)
  const timeAgo = lastMessage && formatTimeAgo(lastMessage.createdAt)
  const labelParts = [title, isUnread && t('unread', { count: unreadCount }), isMuted && t('muted'), preview, timeAgo]

  const timeText = !!timeAgo && (
    <Text variant="caption" maxFontSizeMultiplier={compactMaxFontScale}>
      {timeAgo}
    </Text>
  )

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
      style={styles.card}
    >
      {!hasLargeText &&
        (thread.isGroupWide ? <GroupAvatar group={group} size={TILE_SIZE} /> : <TopicTile threadId={thread.id} />)}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text variant="cardTitle" numberOfLines={hasLargeText ? undefined : 2} style={styles.text}>
            {title}
          </Text>
          {!hasLargeText && timeText}
        </View>
        <View style={styles.previewLine}>
          <Text
            variant="secondary"
            color={isUnread && !isMuted ? 'bodyText' : undefined}
            numberOfLines={2}
            style={styles.text}
          >
            {preview}
          </Text>
          {isMuted && <Icon name="bell-off" size={16} />}
          {isUnread && <UnreadBadge count={unreadCount} />}
        </View>
        {hasLargeText && timeText}
      </View>
    </Card>
  )
}

function TopicTile({ threadId }: { threadId: string }) {
  return (
    <View style={[styles.tile, { backgroundColor: getIdentityColors(threadId).fill }]}>
      <Icon name="hash" size={22} style={styles.tileIcon} />
    </View>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: 14 },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  tileIcon: { color: fixedColors.white },
  text: { flex: 1, minWidth: 0 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm, marginBottom: 2 },
  previewLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
})
