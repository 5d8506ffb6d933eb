import { View, type StyleProp, type ViewStyle } from 'react-native'

import { radii } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'

import { Text } from './Text'

const MAX_DISPLAYED_COUNT = 99

export function formatUnreadCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count)
}

interface UnreadBadgeProps {
  /** Without a count the badge is a dot. */
  count?: number
  style?: StyleProp<ViewStyle>
}

/** A decorative unread mark. The control around it states the count in its accessible name. */
export function UnreadBadge({ count, style }: UnreadBadgeProps) {
  const styles = useStyles()

  if (count === undefined) return <View style={[styles.dot, style]} />
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="badge" color="onHighlight" isCentered allowFontScaling={false}>
        {formatUnreadCount(count)}
      </Text>
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  dot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: colors.highlight },
  badge: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.highlight,
  },
}))
