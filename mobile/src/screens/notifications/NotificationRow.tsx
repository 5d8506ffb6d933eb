import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Schemas } from '@/api/types'
import { Card } from '@/components/Card'
import type { IconName } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { Text } from '@/components/Text'
import { UnreadBadge } from '@/components/UnreadBadge'
import type { Tone } from '@/constants/colors'
import { spacing } from '@/constants/layout'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import { formatTimeAgo } from '@/i18n/format'
import { openNotificationTarget } from '@/push/openNotificationTarget'

const appearances: Record<Schemas['NotificationKind'], { name: IconName; tone: Tone }> = {
  message: { name: 'message-circle', tone: 'primary' },
  event: { name: 'calendar', tone: 'practice' },
  eventChanged: { name: 'alert-triangle', tone: 'warning' },
  signup: { name: 'clipboard', tone: 'warning' },
  comment: { name: 'message-square', tone: 'primary' },
  reminder: { name: 'bell', tone: 'practice' },
  joined: { name: 'user-plus', tone: 'tournament' },
  post: { name: 'file-text', tone: 'primary' },
  joinRequested: { name: 'user-plus', tone: 'tournament' },
  joinApproved: { name: 'user-check', tone: 'tournament' },
  rsvpRequested: { name: 'help-circle', tone: 'practice' },
}

export function NotificationRow({ notification, isNew }: { notification: Schemas['Notification']; isNew: boolean }) {
  const { t } = useTranslation('notifications')

  const queryClient = useQueryClient()
  const hasLargeText = useHasLargeText()
  const { title, body, kind, sentAt } = notification
  const timeAgo = formatTimeAgo(sentAt)
  const timeText = <Text variant="caption">{timeAgo}</Text>

  return (
    <Card
      aria-label={[isNew && t('new'), title, body, timeAgo].filter(Boolean).join('. ')}
      onPress={() => openNotificationTarget(notification, queryClient)}
      style={styles.card}
    >
      {!hasLargeText && <IconTile {...(appearances[kind] ?? appearances.reminder)} />}
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text variant="captionStrong" numberOfLines={hasLargeText ? 2 : 1} style={styles.text}>
            {title}
          </Text>
          {!hasLargeText && timeText}
          {isNew && <UnreadBadge />}
        </View>
        <Text variant={isNew ? 'bodyStrong' : 'body'}>{body}</Text>
        {hasLargeText && timeText}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, minWidth: 0 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: 2 },
})
