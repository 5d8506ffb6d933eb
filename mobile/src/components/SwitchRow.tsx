import { Pressable, StyleSheet, Switch, View } from 'react-native'

import { fixedColors } from '@/constants/colors'
import { spacing } from '@/constants/layout'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import { useColors } from '@/hooks/useTheme'

import { ListRow, type ListRowProps } from './ListRow'

export interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean
  isDisabled?: boolean
  onValueChange: (value: boolean) => void
}

/** A press on the label toggles the switch too. Assistive technology sees the switch as the only control. */
export function SwitchRow({ value, isDisabled, onValueChange, ...props }: SwitchRowProps) {
  const colors = useColors()
  const hasLargeText = useHasLargeText()

  return (
    <View style={hasLargeText ? styles.column : styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => !isDisabled && onValueChange(!value)}
        style={!hasLargeText && styles.label}
      >
        <ListRow {...props} />
      </Pressable>
      <Switch
        aria-label={props.title}
        value={value}
        disabled={isDisabled}
        onValueChange={onValueChange}
        hitSlop={spacing.md}
        trackColor={{ false: colors.switchTrack, true: colors.primary }}
        ios_backgroundColor={colors.switchTrack}
        thumbColor={fixedColors.white}
        style={hasLargeText ? styles.stackedSwitch : styles.switch}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { paddingBottom: spacing.md },
  label: { flex: 1 },
  // The Switch of iOS defaults to "flex-start", which overrides the row's alignment.
  switch: { alignSelf: 'center' },
  stackedSwitch: { alignSelf: 'flex-start' },
})
