import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Schemas } from '@/api/types'
import { Card } from '@/components/Card'
import { GroupAvatar } from '@/components/GroupAvatar'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { UnreadBadge } from '@/components/UnreadBadge'
import { getIdentityColors } from '@/constants/identityColors'
import { compactMaxFontScale, radii, spacing } from '@/constants/layout'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import { createStyles } from '@/hooks/useTheme'
import { formatTimeAgo } from '@/i18n/format'
import { useUserId } from '@/stores/sessionStore'

import { formatThreadPreview, getThreadTitle } from './threadText'

const TILE_SIZE = 48

export function ThreadCard({ thread, group }: { thread: Schemas['Thread']; group: Schemas['Group'] }) {
  const { t } = useTranslation('chat')
  const styles = useStyles()
  const navigation = useNavigation()
  const userId = useUserId()
  // Renders the card each minute, which keeps `timeAgo` current.
  useCurrentTime()
  const { lastMessage, unreadCount, isMuted } = thread
  const isUnread = unreadCount > 0
  const title = getThreadTitle(thread)
  const preview = formatThreadPreview(thread, userId)
  const timeAgo = lastMessage && formatTimeAgo(lastMessage.createdAt)
  const labelParts = [title, isUnread && t('unread', { count: unreadCount }), isMuted && t('muted'), preview, timeAgo]

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
      style={styles.card}
    >
      {thread.isGroupWide ? (
        <GroupAvatar group={group} size={TILE_SIZE} />
      ) : (
        <View style={styles.tile}>
          <Icon name="hash" size={22} color={getIdentityColors(thread.id).text} />
        </View>
      )}
      <View style={styles.text}>
        <View style={styles.line}>
          <Text variant="cardTitle" numberOfLines={2} style={styles.text}>
            {title}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={compactMaxFontScale}>
            {timeAgo}
          </Text>
        </View>
        <View style={styles.line}>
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
      </View>
    </Card>
  )
}

const useStyles = createStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 14 },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  text: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}))
