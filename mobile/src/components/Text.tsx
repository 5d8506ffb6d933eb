import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native'

import type { ColorName } from '@/constants/colors'
import { defaultMaxFontScale, titleMaxFontScale } from '@/constants/layout'
import { typography, type TextVariant } from '@/constants/typography'
import { useColors } from '@/hooks/useTheme'

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  isCentered?: boolean
}

const defaultColors: Record<TextVariant, ColorName> = {
  display: 'headingText',
  title: 'headingText',
  heading: 'headingText',
  cardTitle: 'headingText',
  body: 'bodyText',
  bodyStrong: 'headingText',
  button: 'bodyText',
  secondary: 'secondaryText',
  caption: 'secondaryText',
  captionStrong: 'secondaryText',
  badge: 'secondaryText',
  label: 'secondaryText',
}

/** At these limits each heading remains larger than the next smaller variant. */
const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: titleMaxFontScale,
  title: titleMaxFontScale,
  heading: 1.75,
  cardTitle: 1.9,
}

export function Text({ variant = 'body', color = defaultColors[variant], isCentered, style, ...props }: TextProps) {
  const colors = useColors()

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant] ?? defaultMaxFontScale}
      style={[variantStyles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...props}
    />
  )
}

const variantStyles = StyleSheet.create(typography)
const styles = StyleSheet.create({ centered: { textAlign: 'center' } })
