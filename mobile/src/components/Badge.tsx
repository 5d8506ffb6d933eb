import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { tones, type Tone } from '@/constants/colors'
import { compactMaxFontScale, radii, spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useTheme'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface BadgeProps {
  label: string
  tone?: Tone
  icon?: IconName
  style?: StyleProp<ViewStyle>
}

/** A short status, such as "New time" or "Organizer". */
export function Badge({ label, tone = 'primary', icon, style }: BadgeProps) {
  const colors = useColors()
  const { foreground, background } = tones[tone]

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text variant="badge" color={foreground} maxFontSizeMultiplier={compactMaxFontScale} style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
})
