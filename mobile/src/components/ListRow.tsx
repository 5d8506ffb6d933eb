import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Tone } from '@/constants/colors'
import { spacing } from '@/constants/layout'
import { useHasLargeText } from '@/hooks/useHasLargeText'

import { Icon, type IconName } from './Icon'
import { IconTile } from './IconTile'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked' | 'disabled'> {
  title: string
  subtitle?: string
  icon?: IconName
  /** Tone of the icon. `error` also colors the title. */
  tone?: Tone
  leading?: ReactNode
  /** Replaces the chevron of a pressable row. `null` removes it. */
  trailing?: ReactNode
  /** The current setting, shown before the chevron. */
  value?: string
  /** A button with a text label, at the end of a row that has no `onPress`. */
  action?: ReactNode
  onPress?: () => void
}

/**
 * A row without side padding, for use in a ListCard, a Card or a Sheet. In large text it omits `icon` and `leading`,
 * and moves `value` and `action` below the title.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  value,
  action,
  onPress,
  ...props
}: ListRowProps) {
  const hasLargeText = useHasLargeText()
  const hasChevron = onPress !== undefined && trailing === undefined
  const content = (
    <>
      {!hasLargeText && (icon ? <IconTile name={icon} tone={tone} /> : leading)}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={tone === 'error' ? 'error' : undefined}>
          {title}
        </Text>
        {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
        {hasLargeText && !!value && <Text variant="secondary">{value}</Text>}
      </View>
      {!hasLargeText && !!value && (
        <Text variant="secondary" style={styles.value}>
          {value}
        </Text>
      )}
      {hasChevron ? <Icon name="chevron-right" /> : trailing}
      {!!action && <View style={hasLargeText && styles.stackedAction}>{action}</View>}
    </>
  )

  if (!onPress) return <View style={[styles.row, hasLargeText && styles.wrappingRow]}>{content}</View>
  return (
    <Touchable onPress={onPress} style={styles.row} {...props}>
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 52, paddingVertical: spacing.sm },
  wrappingRow: { flexWrap: 'wrap', alignContent: 'center' },
  text: { flex: 1 },
  stackedAction: { width: '100%' },
  value: { maxWidth: '45%', textAlign: 'right' },
})
