import { useState, type ReactNode, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'

import { defaultMaxFontScale, radii, spacing } from '@/constants/layout'
import { typography } from '@/constants/typography'
import { createStyles, useColors } from '@/hooks/useTheme'

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>
  hasError?: boolean
  leading?: ReactNode
  trailing?: ReactNode
}

/** A text box without a label. Forms use TextField. */
export function Input({ hasError, leading, trailing, style, onFocus, onBlur, ...props }: InputProps) {
  const colors = useColors()
  const styles = useInputStyles()
  const [isFocused, setIsFocused] = useState(false)

  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        maxFontSizeMultiplier={defaultMaxFontScale}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        style={[styles.text, props.multiline && styles.multiline, style]}
        {...props}
      />
      {trailing}
    </View>
  )
}

export const useInputStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  leading: { marginLeft: spacing.md, marginRight: -spacing.xs },
  text: {
    flex: 1,
    minWidth: 0,
    padding: spacing.md,
    fontFamily: typography.secondary.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.headingText,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}))
