import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { tones, type Tone } from '@/constants/colors'
import { defaultMaxFontScale, minTargetSize, radii, spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useTheme'

import { FirstLineIcon } from './FirstLineIcon'
import { Icon, type IconName } from './Icon'
import { IconButton } from './IconButton'
import { Text } from './Text'
import { Touchable } from './Touchable'

type NoticeKind = 'info' | 'success' | 'warning' | 'error' | 'offline'

interface NoticeProps {
  message: string
  kind?: NoticeKind
  icon?: IconName
  /** Set it for a notice outside the scrolling content, which would otherwise cover the screen in large text. */
  maxFontScale?: number
  onPress?: () => void
  onDismiss?: () => void
  style?: StyleProp<ViewStyle>
}

const appearances: Record<NoticeKind, { tone: Tone; icon: IconName }> = {
  info: { tone: 'practice', icon: 'info' },
  success: { tone: 'primary', icon: 'check' },
  warning: { tone: 'warning', icon: 'alert-triangle' },
  error: { tone: 'error', icon: 'alert-circle' },
  offline: { tone: 'pinned', icon: 'wifi-off' },
}

/** A tinted strip with one sentence. Pass `onPress` or `onDismiss`, not both. */
export function Notice({
  message,
  kind = 'info',
  icon = appearances[kind].icon,
  maxFontScale = defaultMaxFontScale,
  onPress,
  onDismiss,
  style,
}: NoticeProps) {
  const { t } = useTranslation()
  const colors = useColors()
  const { foreground, background } = tones[appearances[kind].tone]
  const containerStyle = [styles.notice, { backgroundColor: colors[background] }, style]
  const content = (
    <View style={styles.content}>
      <FirstLineIcon name={icon} size={16} color={foreground} textVariant="captionStrong" maxFontScale={maxFontScale} />
      <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={maxFontScale} style={styles.message}>
        {message}
      </Text>
    </View>
  )

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={[containerStyle, styles.pressable]}>
        {content}
        <Icon name="chevron-right" size={16} color={foreground} />
      </Touchable>
    )
  }
  return (
    <View role={kind === 'error' ? 'alert' : undefined} style={containerStyle}>
      {content}
      {onDismiss && (
        <IconButton icon="x" label={t('dismiss')} color={foreground} onPress={onDismiss} style={styles.dismiss} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  pressable: { minHeight: minTargetSize },
  content: { flex: 1, flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm },
  message: { flex: 1 },
  dismiss: { marginRight: -spacing.md },
})
