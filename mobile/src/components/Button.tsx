import { ActivityIndicator, StyleSheet } from 'react-native'

import type { ColorName } from '@/constants/colors'
import { defaultMaxFontScale, minTargetSize, radii, spacing, titleMaxFontScale } from '@/constants/layout'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import { useColors } from '@/hooks/useTheme'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

export type ButtonVariant = 'primary' | 'tonal' | 'outline' | 'text' | 'destructive'

interface ButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  label: string
  variant?: ButtonVariant
  /** `large` is for a screen's main action; `compact` reduces the side padding for a row of buttons. */
  size?: 'compact' | 'regular' | 'large'
  icon?: IconName
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean
  isDisabled?: boolean
  maxFontScale?: number
}

interface ButtonColors {
  foreground: ColorName
  background?: ColorName
  border?: ColorName
}

const variantColors: Record<ButtonVariant, ButtonColors> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  outline: { foreground: 'bodyText', background: 'surface', border: 'outline' },
  text: { foreground: 'primary' },
  destructive: { foreground: 'error', background: 'errorContainer' },
}

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  if (!isDisabled) return variantColors[variant]
  return { foreground: 'secondaryText', background: variant === 'text' ? undefined : 'muted' }
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  maxFontScale = size === 'large' ? titleMaxFontScale : defaultMaxFontScale,
  style,
  ...props
}: ButtonProps) {
  const colors = useColors()
  const hasLargeText = useHasLargeText()
  const { foreground, background, border } = getButtonColors(variant, isDisabled)

  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && !hasLargeText && icon && <Icon name={icon} size={17} color={foreground} />}
      <Text
        variant="button"
        color={foreground}
        isCentered
        maxFontSizeMultiplier={maxFontScale}
        style={[styles.label, size === 'large' && styles.largeLabel]}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: minTargetSize,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { paddingHorizontal: spacing.sm, gap: 6 },
  regular: { paddingHorizontal: 20 },
  large: { paddingHorizontal: spacing.xl, minHeight: 52 },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 16, lineHeight: 22 },
})
