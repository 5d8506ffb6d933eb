import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Schemas } from '@/api/types'
import { Badge } from '@/components/Badge'
import { Card } from '@/components/Card'
import { GroupAvatar } from '@/components/GroupAvatar'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { UnreadBadge } from '@/components/UnreadBadge'
import { spacing } from '@/constants/layout'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import { createStyles } from '@/hooks/useTheme'

interface GroupCardProps {
  group: Schemas['Group']
  /** True for the group that the tabs show. */
  isActive: boolean
  onPress: () => void
}

export function GroupCard({ group, isActive, onPress }: GroupCardProps) {
  const { t } = useTranslation(['groups', 'common'])
  const styles = useStyles()
  const hasLargeText = useHasLargeText()
  const isPending = group.status === 'pending'
  const hasUnread = group.unreadCount > 0
  const details = isPending
    ? [t('picker.waiting')]
    : [
        t('common:householdCount', { count: group.householdCount }),
        ...(group.role === 'admin' ? [t('common:organizer')] : []),
      ]
  const unreadText = hasUnread ? [t('picker.unread', { count: group.unreadCount })] : []

  return (
    <Card
      aria-label={[group.name, ...details, ...unreadText].join(', ')}
      onPress={onPress}
      style={[styles.card, isActive && styles.active]}
    >
      {!hasLargeText && <GroupAvatar group={{ ...group, photoUrl: group.thumbnailUrl }} size={56} />}
      <View style={styles.text}>
        <Text variant="cardTitle">{group.name}</Text>
        {isPending ? (
          <Badge label={t('picker.waiting')} icon="clock" tone="warning" />
        ) : (
          <Text variant="secondary">{details.join(' · ')}</Text>
        )}
      </View>
      {hasUnread && <UnreadBadge count={group.unreadCount} />}
      {!hasLargeText && <Icon name="chevron-right" />}
    </Card>
  )
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  active: { borderColor: colors.primary },
  text: { flex: 1, gap: 2 },
}))
