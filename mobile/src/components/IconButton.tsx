import { StyleSheet } from 'react-native'

import type { ColorName } from '@/constants/colors'
import { minTargetSize, radii } from '@/constants/layout'
import { useColors } from '@/hooks/useTheme'

import { Icon, type IconName } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  icon: IconName
  /** The accessible name. */
  label: string
  color?: ColorName
  background?: ColorName
  isDisabled?: boolean
}

export function IconButton({ icon, label, color, background, isDisabled, style, ...props }: IconButtonProps) {
  const colors = useColors()

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: minTargetSize,
    height: minTargetSize,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
})
