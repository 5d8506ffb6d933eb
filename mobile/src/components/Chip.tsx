import type { ReactNode } from 'react'

import { defaultMaxFontScale, minTargetSize, radii, spacing } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  label: string
  isSelected: boolean
  /** `radio` for one choice among several, `checkbox` for independent choices. */
  role?: 'radio' | 'checkbox'
  icon?: IconName
  trailing?: ReactNode
  maxFontScale?: number
  /** Truncates a long label, which otherwise wraps. */
  isSingleLine?: boolean
  /** Makes the selected state a tint, for a choice that is secondary or not yet confirmed. */
  isTonal?: boolean
}

export function Chip({
  label,
  isSelected,
  role = 'radio',
  icon,
  trailing,
  maxFontScale = defaultMaxFontScale,
  isSingleLine,
  isTonal,
  style,
  ...props
}: ChipProps) {
  const styles = useStyles()
  const selectedColor = isTonal ? 'primary' : 'onPrimary'
  const color = isSelected ? selectedColor : 'bodyText'

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && (isTonal ? styles.tonal : styles.selected), style]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="button"
        color={color}
        isCentered
        numberOfLines={isSingleLine ? 1 : undefined}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
      {trailing}
    </Touchable>
  )
}

const useStyles = createStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: minTargetSize,
    maxWidth: '100%',
    minHeight: minTargetSize,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  tonal: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
}))
