import { StyleSheet } from 'react-native'

import { minTargetSize, spacing } from '@/constants/layout'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface HeaderButtonProps {
  label: string
  /** Replaces the visible label, which remains the accessible name. */
  icon?: IconName
  isDisabled?: boolean
  onPress: () => void
}

/** A button for a stack screen's `headerLeft` or `headerRight`. Like the header's title, it does not scale. */
export function HeaderButton({ label, icon, isDisabled, onPress }: HeaderButtonProps) {
  const color = isDisabled ? 'secondaryText' : 'primary'

  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      {icon ? (
        <Icon name={icon} size={22} color={color} />
      ) : (
        <Text variant="bodyStrong" color={color} allowFontScaling={false}>
          {label}
        </Text>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minWidth: minTargetSize,
    minHeight: minTargetSize,
    paddingHorizontal: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
