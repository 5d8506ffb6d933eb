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

export function Text({ variant = 'body', color = defaultColors[variant], isCentered, style, ...props }: TextProps) {
  const colors = useColors()
  const isTitle = variant === 'display' || variant === 'title'

  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? titleMaxFontScale : defaultMaxFontScale}
      style={[variantStyles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...props}
    />
  )
}

const variantStyles = StyleSheet.create(typography)
const styles = StyleSheet.create({ centered: { textAlign: 'center' } })
