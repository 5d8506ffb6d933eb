import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { IconName } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import type { Tone } from '@/constants/colors'
import { radii, spacing } from '@/constants/layout'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import { createStyles } from '@/hooks/useTheme'

interface AttachmentRowProps {
  icon: IconName
  tone: Tone
  title: string
  subtitle: string
  trailing: ReactNode
  /** Makes the row a button, so `trailing` must then be no control. */
  onPress?: () => void
}

/** The outlined row of a file, a web link, or a linked event or sign-up. */
export function AttachmentRow({ icon, tone, title, subtitle, trailing, onPress }: AttachmentRowProps) {
  const styles = useStyles()
  const hasLargeText = useHasLargeText()
  // The icon of a failed upload is its only mark, so it stays in large text.
  const hasIcon = !hasLargeText || tone === 'error'
  const content = (
    <>
      {hasIcon && <IconTile name={icon} tone={tone} />}
      <View style={styles.text}>
        <Text variant="button" color="headingText" numberOfLines={hasLargeText ? 3 : 2}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={hasLargeText ? 2 : 1}>
          {subtitle}
        </Text>
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </>
  )

  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  )
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingRight: 0,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, marginLeft: spacing.md },
  trailing: { minWidth: 44, alignItems: 'center' },
}))
