import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { tones, type Tone } from '@/constants/colors'
import { minTargetSize, radii, spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useTheme'

import { Icon, type IconName } from './Icon'
import { IconButton } from './IconButton'
import { Text } from './Text'
import { Touchable } from './Touchable'

type NoticeKind = 'info' | 'success' | 'warning' | 'error' | 'offline'

interface NoticeProps {
  message: string
  kind?: NoticeKind
  icon?: IconName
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
  onPress,
  onDismiss,
  style,
}: NoticeProps) {
  const { t } = useTranslation()
  const colors = useColors()
  const { foreground, background } = tones[appearances[kind].tone]
  const containerStyle = [styles.notice, { backgroundColor: colors[background] }, style]
  const content = (
    <>
      <Icon name={icon} size={16} color={foreground} />
      <Text variant="captionStrong" color={foreground} style={styles.message}>
        {message}
      </Text>
    </>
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
  message: { flex: 1, paddingVertical: spacing.sm },
  dismiss: { marginRight: -spacing.md },
})
