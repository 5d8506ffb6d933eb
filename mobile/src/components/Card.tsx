import { View, type ViewProps } from 'react-native'

import { radii, spacing } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'

import { Touchable } from './Touchable'

interface CardProps extends ViewProps {
  /** Makes the whole card a button. Such a card must contain no other control. */
  onPress?: () => void
}

export function Card({ onPress, style, ...props }: CardProps) {
  const styles = useStyles()

  if (onPress) return <Touchable onPress={onPress} style={[styles.card, style]} {...props} />
  return <View style={[styles.card, style]} {...props} />
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}))
