import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Tone } from '@/constants/colors'
import { spacing } from '@/constants/layout'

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
  onPress?: () => void
}

/** A row without side padding, for use in a ListCard, a Card or a Sheet. */
export function ListRow({ title, subtitle, icon, tone, leading, trailing, value, onPress, ...props }: ListRowProps) {
  const hasChevron = onPress !== undefined && trailing === undefined
  const content = (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={tone === 'error' ? 'error' : undefined}>
          {title}
        </Text>
        {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
      </View>
      {!!value && (
        <Text variant="secondary" style={styles.value}>
          {value}
        </Text>
      )}
      {hasChevron ? <Icon name="chevron-right" /> : trailing}
    </>
  )

  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Touchable onPress={onPress} style={styles.row} {...props}>
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 52, paddingVertical: spacing.sm },
  text: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
})
